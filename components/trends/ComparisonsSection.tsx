import { useDeferredValue } from 'react';

import { Section } from '@/components/ui/Section';
import {
  compareLucidRates,
  COMPARISON_MIN_NIGHTS,
  computeAwakeningRates,
} from '@/src/domain/comparisons';
import { formatCount } from '@/src/domain/quantities';
import { formatStrength } from '@/src/domain/rhythms';
import type { LucidRate, Night } from '@/src/domain/trends';

import { ComparisonCard, type ComparisonSide } from './ComparisonCard';

function createLucidSide(
  label: string,
  { value, lucidNightCount, nightCount }: LucidRate,
): ComparisonSide {
  return {
    label,
    value,
    counts:
      nightCount === 0
        ? 'No nights yet'
        : `Lucid on ${lucidNightCount} of ${formatCount(nightCount, 'night')}`,
  };
}

export function ComparisonsSection(props: { nights: readonly Night[] }) {
  // This section is off screen when the range changes, so it updates after the rest.
  const nights = useDeferredValue(props.nights);
  const byCues = compareLucidRates(nights, ({ cueCount }) => cueCount > 0);
  const byWbtb = compareLucidRates(nights, ({ wbtbInterval }) => wbtbInterval !== null);
  const awakeningSides = computeAwakeningRates(nights).map((rate) => ({
    label: formatStrength(rate.strength),
    value: rate.value,
    counts: `${rate.awakeningCount} of ${formatCount(rate.cueCount, 'cue')} over ${formatCount(rate.nightCount, 'night')}`,
  }));

  return (
    <Section
      title="Side by side"
      footnote={`A rate appears once each side has ${COMPARISON_MIN_NIGHTS} nights. These are counts from your own nights; they can’t show that one thing caused another.`}
    >
      <ComparisonCard
        title="Lucid rate and cues"
        isLucidRate
        sides={[
          createLucidSide('With cues', byCues.matching),
          createLucidSide('Without', byCues.other),
        ]}
      />
      <ComparisonCard
        title="Lucid rate and Wake Back to Bed"
        isLucidRate
        sides={[
          createLucidSide('With it', byWbtb.matching),
          createLucidSide('Without', byWbtb.other),
        ]}
      />
      {awakeningSides.length > 0 && (
        <ComparisonCard
          title="Cues that woke you, by strength"
          isLucidRate={false}
          sides={awakeningSides}
        />
      )}
    </Section>
  );
}
