import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';

import { formatClockTime } from './formatClock';
import { useSimulationState } from './useSimulation';

export function PulseLog() {
  const pulseLog = useSimulationState((state) => state.pulseLog);
  return (
    <Card>
      <AppText variant="overline" color="inkSecondary">
        On the wrist
      </AppText>
      <ScrollView role="log" aria-label="Haptics played" tabIndex={0} style={styles.log}>
        {pulseLog.length === 0 && (
          <AppText variant="note" color="inkSecondary">
            Each time the watch taps, it’s listed here.
          </AppText>
        )}
        {pulseLog.toReversed().map(({ at, pulses }, index) => (
          <Row key={index} isSpread>
            <AppText variant="control">{formatClockTime(at)}</AppText>
            <AppText variant="note" color="inkSecondary">
              {pulses.length} “{pulses[0].haptic}” taps
            </AppText>
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ log: { height: 96 } });
