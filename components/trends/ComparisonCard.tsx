import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stack';
import { formatPercent } from '@/src/domain/quantities';
import { createThemedStyles } from '@/src/theme/colorContext';

export interface ComparisonSide {
  label: string;
  counts: string;
  /** From 0 to 1; null while there are too few nights. */
  value: number | null;
}

interface ComparisonCardProps {
  title: string;
  sides: readonly ComparisonSide[];
  isLucidRate: boolean;
}

export function ComparisonCard({ title, sides, isLucidRate }: ComparisonCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <Column role="group" aria-label={title} gap={12}>
        <AppText variant="strong">{title}</AppText>
        {sides.map(({ label, counts, value }) => (
          <Column key={label} accessible gap={6}>
            <Row>
              <Column gap={0} isFlexible>
                <AppText variant="control">{label}</AppText>
                <AppText variant="caption" color="inkSecondary">
                  {counts}
                </AppText>
              </Column>
              <AppText variant="lead" color={value === null ? 'inkSecondary' : 'ink'}>
                {formatPercent(value)}
              </AppText>
            </Row>
            {value !== null && (
              <View style={styles.track}>
                <View
                  style={[styles.bar, isLucidRate && styles.lucidBar, { width: `${value * 100}%` }]}
                />
              </View>
            )}
          </Column>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: 3, backgroundColor: colors.inset },
  bar: { height: 6, borderRadius: 3, backgroundColor: colors.stages.light },
  lucidBar: { backgroundColor: colors.ember },
}));
