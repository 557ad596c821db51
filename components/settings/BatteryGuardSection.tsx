import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ControlRow, RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { BATTERY_GUARD_MAX_PCT, BATTERY_GUARD_MIN_PCT } from '@/src/domain/limits';

interface BatteryGuardSectionProps {
  thresholdPct: number;
  onChange(thresholdPct: number): void;
}

export function BatteryGuardSection({ thresholdPct, onChange }: BatteryGuardSectionProps) {
  return (
    <Section title="Watch" footnote="At this charge the watch ends the night and keeps its report.">
      <RowGroup>
        <ControlRow label="Battery guard">
          <Row gap={0}>
            <IconButton
              icon="remove"
              label="Lower the battery guard"
              isDisabled={thresholdPct <= BATTERY_GUARD_MIN_PCT}
              onPress={() => onChange(thresholdPct - 1)}
            />
            <AppText variant="lead" isCentered style={styles.value}>
              {thresholdPct}%
            </AppText>
            <IconButton
              icon="add"
              label="Raise the battery guard"
              isDisabled={thresholdPct >= BATTERY_GUARD_MAX_PCT}
              onPress={() => onChange(thresholdPct + 1)}
            />
          </Row>
        </ControlRow>
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 64 } });
