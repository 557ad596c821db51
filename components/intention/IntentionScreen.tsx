import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useFormState } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { intentionFormSchema } from '@/src/domain/inputRules';
import { INTENTION_MAX_LENGTH } from '@/src/domain/limits';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useLeaveGuard } from '@/src/hooks/useScreenLifecycle';
import { useWrite } from '@/src/hooks/useWrite';

import { RehearsalCard } from './RehearsalCard';

export function IntentionScreen() {
  const intention = useAppState((state) => state.settings.intention);
  const { updateSettings } = useAppActions();
  const { trackWrite, isPending } = useWrite();
  const form = useForm({
    resolver: zodResolver(intentionFormSchema),
    defaultValues: { intention },
    mode: 'onChange',
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const { isLeaveBlocked, leaveScreen, stayOnScreen } = useLeaveGuard(isDirty);

  const handleSave = handleSubmit(async (changes) => {
    if (await trackWrite(updateSettings(changes), { successText: 'Intention saved' }))
      leaveScreen();
  });

  return (
    <Screen
      header={<BackHeader title="MILD intention" />}
      footer={
        <Button
          label={isDirty ? 'Save intention' : 'Done'}
          variant={isDirty ? 'primary' : 'secondary'}
          onPress={isDirty ? handleSave : leaveScreen}
          isDisabled={isPending}
        />
      }
    >
      <Column gap={16}>
        <AppText variant="note" color="inkSecondary">
          MILD, or mnemonic induction of lucid dreams, means falling asleep while reminding yourself
          to notice the next dream.
        </AppText>
        <FormTextField
          form={form}
          name="intention"
          label="Your intention"
          characterLimit={INTENTION_MAX_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
      </Column>
      <RehearsalCard />
      {isLeaveBlocked && <DiscardSheet onDiscard={leaveScreen} onKeep={stayOnScreen} />}
    </Screen>
  );
}
