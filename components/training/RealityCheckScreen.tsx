import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { toCalendarDate } from '@/src/domain/calendar';
import { HOUR_MS } from '@/src/domain/time';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useRhythmPlayer } from '@/src/hooks/useRhythmPlayer';
import { useServices } from '@/src/hooks/useServices';
import { useWrite } from '@/src/hooks/useWrite';
import { navigateBack } from '@/src/navigation/navigateBack';

import { getRealityCheck } from './realityChecks';
import { RhythmPrompt } from './RhythmPrompt';

/** Opened by a reminder: one play and one check, saved as a TrainingSession. */
export function RealityCheckScreen() {
  const { clock } = useServices();
  const settings = useAppState((state) => state.settings);
  const { saveTrainingSession } = useAppActions();
  const { trackWrite, isPending } = useWrite();
  const { playRhythm, activeBeatIndex } = useRhythmPlayer();
  const [at] = useState(() => clock.getNow());

  const playOnMount = useEffectEvent(() => playRhythm(settings));
  useEffect(() => playOnMount(), []);

  async function handleDone() {
    const trainingSession = {
      id: randomUUID(),
      at,
      date: toCalendarDate(at),
      rhythm: settings.rhythm,
      plays: 1,
      checksDone: 1,
    };
    if (await trackWrite(saveTrainingSession(trainingSession))) navigateBack();
  }

  const footer = (
    <>
      <Button
        label="Play it again"
        variant="quiet"
        isCompact
        onPress={() => playRhythm(settings)}
      />
      <Button
        label="Reality check done"
        icon="checkmark"
        onPress={handleDone}
        isDisabled={isPending}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title="Reality check" />} footer={footer}>
      <RhythmPrompt
        rhythm={settings.rhythm}
        activeBeatIndex={activeBeatIndex}
        title="Is this a dream?"
        text={getRealityCheck(Math.floor(at / HOUR_MS))}
      />
    </Screen>
  );
}
