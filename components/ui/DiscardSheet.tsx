import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard(): void | Promise<void>;
  onKeep(): void;
}

export function DiscardSheet({ onDiscard, onKeep }: DiscardSheetProps) {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed hasn’t been saved."
      confirmLabel="Discard"
      onConfirm={async () => onDiscard()}
      onCancel={onKeep}
    />
  );
}
