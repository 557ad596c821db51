import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAppActions } from '@/src/hooks/useAppStore';

const FAILURE_MESSAGES = {
  newerFormat: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Dreamwick to continue',
    message:
      'Your journal was saved by a newer version of the app. This version has left it untouched.',
  },
  failed: {
    icon: 'alert-circle-outline',
    title: 'Your journal didn’t open',
    message:
      'The phone’s storage isn’t responding. Nothing has been changed. If it happens again, restart your phone.',
  },
  eraseFailed: {
    icon: 'trash-outline',
    title: 'Deleting didn’t finish',
    message: 'Part of your data may already be gone. Try again to erase the rest.',
  },
} as const;

export function LoadFailureScreen({ loadStatus }: { loadStatus: keyof typeof FAILURE_MESSAGES }) {
  const { loadData } = useAppActions();
  return (
    <Screen>
      <StateMessage
        {...FAILURE_MESSAGES[loadStatus]}
        action={
          loadStatus === 'newerFormat' ? undefined : { label: 'Try again', onPress: loadData }
        }
      />
    </Screen>
  );
}
