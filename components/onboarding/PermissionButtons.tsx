import { Button } from '@/components/ui/Button';
import { useWrite } from '@/src/hooks/useWrite';

interface PermissionButtonsProps {
  label: string;
  requestPermission(): Promise<unknown>;
  onNext(): void;
}

/** Continues whatever the answer is: only the disclaimer blocks onboarding. */
export function PermissionButtons({ label, requestPermission, onNext }: PermissionButtonsProps) {
  const { trackWrite, isPending } = useWrite();

  async function handleRequest() {
    await trackWrite(requestPermission(), {
      failureText: 'Your phone didn’t show the request. You’ll be asked again when it’s needed.',
    });
    onNext();
  }

  return (
    <>
      <Button label="Not now" variant="quiet" isCompact onPress={onNext} />
      <Button label={label} onPress={handleRequest} isDisabled={isPending} />
    </>
  );
}
