import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppActions } from '@/src/hooks/useAppStore';

export function LoadFailureScreen({ isNewerFormat }: { isNewerFormat: boolean }) {
  const { loadData } = useAppActions();
  return (
    <Screen>
      {isNewerFormat ? (
        <StateMessage
          icon="arrow-up-circle-outline"
          title="Update Dreamwick to continue"
          message="Your journal was saved by a newer version of the app. This version has left it untouched."
        />
      ) : (
        <StateMessage
          icon="alert-circle-outline"
          title="Your journal didn’t open"
          message="The phone’s storage couldn’t be read. Nothing has been changed. If it happens again, restart your phone."
          action={{ label: 'Try again', onPress: loadData }}
        />
      )}
    </Screen>
  );
}
