import { type Href, router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { chooseNextStep, type NextStep } from '@/src/domain/timeOfDayRules';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useClockValue, useToday } from '@/src/hooks/useClock';
import { useWrite } from '@/src/hooks/useWrite';
import { CARD_GAP } from '@/src/theme/metrics';

const STEP_BUTTONS: Record<NextStep, { label: string; icon: IconName; href: Href }> = {
  plan: { label: 'Plan tonight', icon: 'moon-outline', href: '/plan' },
  train: { label: 'Train now', icon: 'pulse', href: '/training' },
  createEntry: { label: 'Catch a dream', icon: 'create-outline', href: '/dream/new' },
  rehearse: { label: 'Rehearse your intention', icon: 'flame-outline', href: '/intention' },
};

interface HomeActionsProps {
  isWatchSupported: boolean;
  isWatchPaired: boolean;
}

/** The next step for the time of day as the main button, and the other steps below it. */
export function HomeActions({ isWatchSupported, isWatchPaired }: HomeActionsProps) {
  const today = useToday();
  const entries = useAppState((state) => state.entries);
  const isNoRecall = useAppState((state) => state.noRecallDates.has(today));
  const planCreatedAt = useAppState((state) => state.plan?.createdAt ?? null);
  const { setNoRecall } = useAppActions();
  const { trackWrite } = useWrite();

  const isMorningRecorded = isNoRecall || entries.some(({ date }) => date === today);
  const nextStep = useClockValue((now) =>
    chooseNextStep(now, { isMorningRecorded, planCreatedAt, isWatchPaired }),
  );
  const availableSteps: NextStep[] = isWatchSupported
    ? ['plan', 'train', 'createEntry']
    : ['train', 'createEntry'];

  return (
    <>
      <StepButton step={nextStep} isPrimary />
      <View style={styles.row}>
        {availableSteps
          .filter((step) => step !== nextStep)
          .map((step) => (
            <View key={step} style={styles.cell}>
              <StepButton step={step} isPrimary={false} />
            </View>
          ))}
      </View>
      {nextStep === 'createEntry' && !isMorningRecorded && (
        <Button
          label="No dream remembered"
          variant="quiet"
          isCompact
          onPress={() =>
            trackWrite(setNoRecall(today, true), {
              successText: 'Morning marked. Some are like that.',
            })
          }
        />
      )}
    </>
  );
}

function StepButton({ step, isPrimary }: { step: NextStep; isPrimary: boolean }) {
  const { label, icon, href } = STEP_BUTTONS[step];
  return (
    <Button
      label={label}
      icon={icon}
      variant={isPrimary ? 'primary' : 'secondary'}
      isCompact={!isPrimary}
      onPress={() => router.navigate(href)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
