import AsyncStorage from '@react-native-async-storage/async-storage';

import { Button } from '@/components/ui/Button';
import { addSampleData } from '@/dev/sampleData/addSampleData';

import { useSimulation } from './useSimulation';

export function SampleDataButton() {
  const { clock } = useSimulation();

  async function handlePress() {
    await addSampleData(AsyncStorage, { now: clock.getNow() });
    // The running app has cached its tables, so it must relaunch to read the new rows.
    location.reload();
  }

  return (
    <Button
      label="Add three months of sample data"
      icon="albums-outline"
      variant="secondary"
      isCompact
      onPress={handlePress}
    />
  );
}
