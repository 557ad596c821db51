import { LoadingState, StateMessage } from '@/components/ui/StateMessage';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';

/** Shown in place of content that needs the whole history while `historyStatus` is not `ready`. */
export function HistoryFallback() {
  const hasFailed = useAppState((state) => state.historyStatus === 'failed');
  const { loadData } = useAppActions();

  if (!hasFailed) return <LoadingState label="Opening your journal" />;
  return (
    <StateMessage
      icon="alert-circle-outline"
      title="Older dreams didn’t load"
      message="They’re still on this phone, and nothing has been changed."
      action={{ label: 'Try again', onPress: loadData }}
    />
  );
}
