import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { CARD_GAP } from '@/src/theme/metrics';

import { DeviceControls } from './DeviceControls';
import { GuideCard } from './GuideCard';
import { PulseLog } from './PulseLog';
import { SampleDataButton } from './SampleDataButton';
import { SleeperControls } from './SleeperControls';
import { TimeControls } from './TimeControls';
import { WatchFrame } from './WatchFrame';

export function SimulatorPanel() {
  return (
    <View style={styles.columns}>
      <Column gap={CARD_GAP} style={styles.watchColumn}>
        <GuideCard />
        <WatchFrame />
        <PulseLog />
      </Column>
      <Column gap={CARD_GAP} style={styles.controlColumn}>
        <TimeControls />
        <SleeperControls />
        <DeviceControls />
        <SampleDataButton />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 24, rowGap: CARD_GAP },
  watchColumn: { flexGrow: 1, flexBasis: 280 },
  controlColumn: { flexGrow: 3, flexShrink: 1, flexBasis: 340 },
});
