import { HistoryFallback } from '@/components/shell/HistoryFallback';
import { BackHeader } from '@/components/ui/Headers';
import { ListScreen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppState, useIsHistoryReady } from '@/src/hooks/useAppStore';

import { NightListCard } from './NightListCard';

export function NightsScreen() {
  const sessions = useAppState((state) => state.sessions);
  const isHistoryReady = useIsHistoryReady();

  return (
    <ListScreen
      header={<BackHeader title="Nights" />}
      data={isHistoryReady ? sessions : []}
      renderItem={({ item }) => <NightListCard session={item} />}
      ListEmptyComponent={
        isHistoryReady ? (
          <StateMessage
            icon="moon-outline"
            title="No nights yet"
            message="Press Start on your watch at bedtime, and each night’s report is kept here."
          />
        ) : (
          <HistoryFallback />
        )
      }
    />
  );
}
