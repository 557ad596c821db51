import { router } from 'expo-router';
import { useState } from 'react';

import { CuePicker } from '@/components/cue/CuePicker';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { BackHeader } from '@/components/ui/Headers';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { usePlanForm } from '@/src/hooks/usePlanForm';
import { useWrite } from '@/src/hooks/useWrite';
import { navigateBack } from '@/src/navigation/navigateBack';

import { WakeOptions } from './WakeOptions';
import { WakeTimeCard } from './WakeTimeCard';

const REFUSAL_TEXTS = {
  wakeTime: 'Not sent. Check the wake time.',
  wbtbTime: 'Not sent. Check the Wake Back to Bed time.',
};

export function PlanScreen() {
  const form = usePlanForm();
  const intention = useAppState((state) => state.settings.intention);
  const { sendPlan } = useAppActions();
  const { trackWrite, isPending } = useWrite();
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function handleSend() {
    setIsSubmitted(true);
    if (form.error) return;
    const successText = 'Plan saved. Press Start on your watch at bedtime.';
    if (await trackWrite(sendPlan(form.values), { successText })) navigateBack();
  }

  const footer = (
    <>
      {isSubmitted && form.error && <FieldError message={REFUSAL_TEXTS[form.error.field]} />}
      <Button
        label="Send to watch"
        icon="watch-outline"
        onPress={handleSend}
        isDisabled={isPending}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title="Plan tonight" />} footer={footer}>
      <WakeTimeCard form={form} />
      <WakeOptions form={form} />
      <RowGroup>
        <LinkRow
          label="Intention"
          description={`“${intention}”`}
          onPress={() => router.push('/intention')}
        />
      </RowGroup>
      <Section title="Tonight’s cue" footnote="Tap a rhythm or a strength to feel it.">
        <CuePicker cue={form.values} onChange={form.updateValues} />
      </Section>
    </Screen>
  );
}
