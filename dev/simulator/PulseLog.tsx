import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import {
  formatCue,
  RHYTHM_DEFINITIONS,
  RHYTHMS,
  STRENGTH_DEFINITIONS,
  STRENGTHS,
} from '@/src/domain/rhythms';
import type { Pulse } from '@/watch/hostProtocol';

import { formatClockTime } from './formatClock';
import { useSimulationState } from './useSimulation';

/** Identifies a cue by its haptic type and pulse count, which differ for all nine. */
function describePulses(pulses: readonly Pulse[]): string {
  const cue = RHYTHMS.flatMap((rhythm) => STRENGTHS.map((strength) => ({ rhythm, strength }))).find(
    ({ rhythm, strength }) => {
      const { watchHaptic, watchRepeatOffsetsMs } = STRENGTH_DEFINITIONS[strength];
      const pulseCount =
        RHYTHM_DEFINITIONS[rhythm].beatOffsetsMs.length * watchRepeatOffsetsMs.length;
      return pulses[0].haptic === watchHaptic && pulses.length === pulseCount;
    },
  );
  return cue ? formatCue(cue) : 'Buzz';
}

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
              {describePulses(pulses)}
            </AppText>
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ log: { height: 96 } });
