import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { FigureCard, FigurePair } from '@/components/ui/Figure';
import { Column } from '@/components/ui/Stack';
import { computeChange } from '@/src/domain/comparisons';
import { formatCount, formatMinutes, formatPercent, MISSING_VALUE } from '@/src/domain/quantities';
import { computeLucidRate, computeMeanDreamingMinutes, type Night } from '@/src/domain/trends';

interface TrendFiguresProps {
  current: readonly Night[];
  previous: readonly Night[];
  dayCount: number;
}

export function TrendFigures({ current, previous, dayCount }: TrendFiguresProps) {
  const [lucidRate, previousLucidRate] = [current, previous].map(computeLucidRate);
  const [dreaming, previousDreaming] = [current, previous].map(computeMeanDreamingMinutes);
  const lucidChange = computeChange(lucidRate, previousLucidRate);
  const dreamingChange = computeChange(dreaming, previousDreaming);

  return (
    <FigurePair>
      <FigureCard
        label="Lucid rate"
        value={formatPercent(lucidRate.value)}
        color="ember"
        note={`Lucid on ${lucidRate.lucidNightCount} of ${formatCount(lucidRate.nightCount, 'night')} with a dream`}
      >
        {lucidChange !== null && (
          <Change
            amount={lucidChange * 100}
            unit="pts"
            basis={`from ${previousLucidRate.lucidNightCount} of ${previousLucidRate.nightCount} in the ${dayCount} days before`}
          />
        )}
      </FigureCard>
      <FigureCard
        label="Dream time"
        value={dreaming.value === null ? MISSING_VALUE : formatMinutes(dreaming.value)}
        note={
          dreaming.nightCount === 0
            ? 'Measured by an Apple Watch'
            : `Average of ${formatCount(dreaming.nightCount, 'night')} with the watch`
        }
      >
        {dreamingChange !== null && (
          <Change
            amount={dreamingChange}
            unit="min"
            basis={`against ${previousDreaming.nightCount} nights in the ${dayCount} days before`}
          />
        )}
      </FigureCard>
    </FigurePair>
  );
}

function Change({ amount, unit, basis }: { amount: number; unit: string; basis: string }) {
  const roundedAmount = Math.round(amount);
  return (
    <Column gap={4} style={styles.change}>
      {roundedAmount === 0 && <Badge label="No change" />}
      {roundedAmount > 0 && (
        <Badge label={`Up ${roundedAmount} ${unit}`} tone="success" icon="caret-up" />
      )}
      {roundedAmount < 0 && <Badge label={`Down ${-roundedAmount} ${unit}`} icon="caret-down" />}
      <AppText variant="caption" color="inkSecondary">
        {basis}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ change: { alignItems: 'flex-start', paddingTop: 6 } });
