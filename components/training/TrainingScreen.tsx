import { router } from 'expo-router';
import { useState } from 'react';

import { CuePicker } from '@/components/cue/CuePicker';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { NightCard } from '@/components/ui/NightCard';
import { Notice } from '@/components/ui/Notice';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { formatRhythm } from '@/src/domain/rhythms';
import {
  PLAY_INTERVAL_MAX_S,
  PLAY_INTERVAL_MIN_S,
  PLAYS_PER_ROUND,
} from '@/src/domain/trainingRound';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';

import { RoundScreen } from './RoundScreen';

export function TrainingScreen() {
  const settings = useAppState((state) => state.settings);
  const planRhythm = useAppState((state) => state.plan?.rhythm);
  const { updateSettings } = useAppActions();
  const { trackWrite } = useWrite();
  const [roundNumber, setRoundNumber] = useState(0);
  const startRound = () => setRoundNumber(roundNumber + 1);

  if (roundNumber > 0)
    return <RoundScreen key={roundNumber} cue={settings} onRestart={startRound} />;
  return (
    <Screen
      header={<BackHeader title="Rhythm training" />}
      footer={<Button label="Start round" icon="play" onPress={startRound} />}
    >
      <NightCard>
        <AppText variant="lead">
          Teach the rhythm to mean{' '}
          <AppText variant="lead" color="ember">
            “this is a dream”.
          </AppText>
        </AppText>
        <AppText variant="note" color="inkSecondary">
          Hold your phone. It plays the rhythm {PLAYS_PER_ROUND} times, {PLAY_INTERVAL_MIN_S} to{' '}
          {PLAY_INTERVAL_MAX_S} seconds apart. Each time, do a reality check: a quick test of
          whether you’re awake.
        </AppText>
      </NightCard>
      <Section
        title="Your cue"
        footnote="New plans start from this cue too, so you sleep with the one you practise."
      >
        <CuePicker cue={settings} onChange={(changes) => trackWrite(updateSettings(changes))} />
      </Section>
      {planRhythm && planRhythm !== settings.rhythm && (
        <Notice
          icon="watch-outline"
          title="Your watch has another rhythm"
          message="Practise the one it will play, or send a new plan with this one."
          action={{
            label: `Practise ${formatRhythm(planRhythm)}`,
            onPress: () => trackWrite(updateSettings({ rhythm: planRhythm })),
          }}
        />
      )}

      <RowGroup>
        <LinkRow
          icon="notifications-outline"
          label="Reminders"
          description="Practise through the day"
          onPress={() => router.push('/reminders')}
        />
      </RowGroup>
    </Screen>
  );
}
