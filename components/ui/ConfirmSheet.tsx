import { useWrite } from '@/src/hooks/useWrite';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** If this rejects, the failure is shown and the sheet stays open. */
  onConfirm(): Promise<void>;
  onCancel(): void;
}

/** Asks before an irreversible action. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { trackWrite, isPending } = useWrite();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isDisabled={isPending}
            onPress={() => trackWrite(onConfirm())}
          />
          <Button label="Cancel" variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText color="inkSecondary">{message}</AppText>
    </Sheet>
  );
}
