import { router } from 'expo-router';

import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useIsHistoryReady } from '@/src/hooks/useAppStore';

import { HistoryFallback } from './HistoryFallback';

export function NotFoundScreen({ title, message }: { title: string; message: string }) {
  return (
    <Screen header={<BackHeader title="Dreamwick" />}>
      <StateMessage
        icon="cloudy-night-outline"
        title={title}
        message={message}
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

/** For an id that is not in the state. The record counts as deleted only once the history has loaded. */
export function MissingRecordScreen({ recordName }: { recordName: string }) {
  const isHistoryReady = useIsHistoryReady();
  if (isHistoryReady) {
    return (
      <NotFoundScreen
        title={`This ${recordName} can’t be found`}
        message="It was deleted, or it couldn’t be read this time."
      />
    );
  }
  return (
    <Screen header={<BackHeader title="Dreamwick" />}>
      <HistoryFallback />
    </Screen>
  );
}
