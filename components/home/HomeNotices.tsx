import { Notice } from '@/components/ui/Notice';
import { formatCount } from '@/src/domain/quantities';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';

export function HomeNotices({ isErasePending }: { isErasePending: boolean }) {
  const quarantinedCount = useAppState((state) => state.quarantinedCount);
  const { dismissQuarantineNotice } = useAppActions();
  const { trackWrite } = useWrite();

  return (
    <>
      {quarantinedCount > 0 && (
        <Notice
          isWarning
          icon="warning-outline"
          title="Some data couldn’t be read"
          message={`Dreamwick has set aside ${formatCount(quarantinedCount, 'damaged item')}, untouched. Everything else opened normally.`}
          action={{ label: 'Dismiss', onPress: () => trackWrite(dismissQuarantineNotice()) }}
        />
      )}
      {isErasePending && (
        <Notice
          isWarning
          icon="watch-outline"
          title="Reconnect your watch before sleeping"
          message="It still has data to erase, and a night started before then would be erased too. Bring it close and open Dreamwick on it."
        />
      )}
    </>
  );
}
