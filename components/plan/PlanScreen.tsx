import { router } from 'expo-router';
import { useState } from 'react';

import { CuePicker } from '@/components/cue/CuePicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { BackHeader } from '@/components/ui/Headers';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { formatCue } from '@/src/domain/rhythms';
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
  const lastPlan = useAppState((state) => state.plan);
  const { sendPlan } = useAppActions();
  const { trackWrite, isPending } = useWrite();
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function handleSend() {
    setIsSubmitted(true);
    if (form.error) return;
    const successText = 'Plan saved for your next Start';
    if (await trackWrite(sendPlan(form.values), { successText })) navigateBack();
  }

  const footer = (
    <>
      {lastPlan && formatCue(lastPlan) !== formatCue(form.values) && (
        <AppText variant="caption" color="inkSecondary" isCentered>
          Cue changes from {formatCue(lastPlan)} to {formatCue(form.values)}
        </AppText>
      )}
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
      <WakeTimeCard form={form} isSubmitted={isSubmitted} />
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
