import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { Screen } from '@/components/ui/Screen';
import { SegmentedProgress } from '@/components/ui/SegmentedProgress';
import { PLAYS_PER_ROUND } from '@/src/domain/trainingRound';
import type { CueSettings } from '@/src/hooks/useRhythmPlayer';
import { useTrainingRound } from '@/src/hooks/useTrainingRound';

import { getRealityCheck } from './realityChecks';
import { RhythmPrompt } from './RhythmPrompt';
import { RoundSummaryScreen } from './RoundSummaryScreen';

export function RoundScreen({ cue, onRestart }: { cue: CueSettings; onRestart(): void }) {
  const { round, activeBeatIndex, dispatch } = useTrainingRound(cue);
  if (round.isFinished) return <RoundSummaryScreen round={round} onRestart={onRestart} />;

  const footer = (
    <>
      <Button label="End round" variant="quiet" isCompact onPress={() => dispatch('stopped')} />
      <Button
        label="Reality check done"
        icon="checkmark"
        isDisabled={!round.isCheckDue}
        onPress={() => dispatch('checkDone')}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title="Rhythm training" />} footer={footer}>
      <KeepAwake />
      <SegmentedProgress label="Plays" completedCount={round.plays} totalCount={PLAYS_PER_ROUND} />
      <AppText variant="overline" color="inkSecondary" isCentered>
        {round.plays} of {PLAYS_PER_ROUND} played
      </AppText>
      <RhythmPrompt
        rhythm={cue.rhythm}
        activeBeatIndex={activeBeatIndex}
        title={round.isCheckDue ? 'Is this a dream?' : 'Let your mind wander'}
        text={round.isCheckDue ? getRealityCheck(round.plays) : 'The rhythm will come by surprise.'}
      />
    </Screen>
  );
}
