import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { BEDTIME } from '@/dev/simulation/simulationStore';
import { EPOCH_MS, HOUR_MS, MINUTE_MS } from '@/src/domain/time';

import { formatClockDate, formatClockTime } from './formatClock';
import { useSimulation, useSimulationState } from './useSimulation';

const MORNING = '08:00';
const NIGHT_SCREEN_IDS = ['starting', 'running', 'awake', 'wbtb', 'alarm'];

export function TimeControls() {
  const { advanceBy, skipTo, updateControls, store } = useSimulation();
  const now = useSimulationState((state) => state.now);
  const isPaused = useSimulationState((state) => state.isPaused && !state.isPlayingNight);
  const canPlayNight = useSimulationState(
    (state) => !state.isPlayingNight && NIGHT_SCREEN_IDS.includes(state.watchScreen?.id ?? ''),
  );

  const skips = {
    '+30 s': () => advanceBy(EPOCH_MS),
    '+10 min': () => advanceBy(10 * MINUTE_MS),
    '+1 h': () => advanceBy(HOUR_MS),
    Morning: () => skipTo(MORNING),
    Evening: () => {
      skipTo(BEDTIME);
      // The watch charges during the day.
      updateControls({ batteryPct: 100 });
    },
  };

  return (
    <Card>
      <Row gap={4}>
        <Column gap={0} isFlexible>
          <AppText variant="caption" color="inkSecondary">
            {formatClockDate(now)}
          </AppText>
          <Quantity text={formatClockTime(now)} />
        </Column>
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? 'Resume the clock' : 'Pause the clock'}
          onPress={() => store.setState({ isPaused: !isPaused, isPlayingNight: false })}
        />
        <Button
          label="Play night"
          icon="play-forward"
          isCompact
          isDisabled={!canPlayNight}
          onPress={() => store.setState({ isPlayingNight: true })}
        />
      </Row>
      <View role="group" aria-label="Skip ahead" style={styles.skips}>
        {Object.entries(skips).map(([label, onPress]) => (
          <View key={label} style={styles.skip}>
            <Button label={label} variant="secondary" isCompact onPress={onPress} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  skips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  skip: { flexGrow: 1, minWidth: '30%' },
});
