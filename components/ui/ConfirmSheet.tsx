import { useEffect, useState } from 'react';

import { useWrite } from '@/src/hooks/useWrite';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** The second tap of a double tap can land on the confirm button, so it starts disabled. */
const DOUBLE_TAP_TIMEOUT_MS = 600;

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
  const [canConfirm, setCanConfirm] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(() => setCanConfirm(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isDisabled={isPending || !canConfirm}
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
