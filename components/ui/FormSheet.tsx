import { type ReactNode, useState } from 'react';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  isSaving: boolean;
  saveLabel: string;
  onSave(): void;
  onClose(): void;
  /** Omitted for a record that has not been saved yet. */
  deletion?: { label: string; message: string; onDelete(): Promise<void> };
  children: ReactNode;
}

/** A sheet that edits one record. It confirms before it deletes the record or discards changes. */
export function FormSheet({
  title,
  isDirty,
  isSaving,
  saveLabel,
  onSave,
  onClose,
  deletion,
  children,
}: FormSheetProps) {
  const [confirmation, setConfirmation] = useState<'discard' | 'delete' | null>(null);
  const cancelConfirmation = () => setConfirmation(null);

  return (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setConfirmation('discard') : onClose}
        footer={<Button label={saveLabel} onPress={onSave} isDisabled={isSaving} />}
      >
        {children}
        {deletion && (
          <Button
            label={deletion.label}
            icon="trash-outline"
            variant="destructive"
            isCompact
            onPress={() => setConfirmation('delete')}
          />
        )}
      </Sheet>
      {confirmation === 'discard' && (
        <DiscardSheet onDiscard={onClose} onKeep={cancelConfirmation} />
      )}
      {confirmation === 'delete' && deletion && (
        <ConfirmSheet
          title={`${deletion.label}?`}
          message={deletion.message}
          confirmLabel="Delete"
          onConfirm={() => deletion.onDelete().then(onClose)}
          onCancel={cancelConfirmation}
        />
      )}
    </>
  );
}
