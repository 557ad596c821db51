import { Button } from '@/components/ui/Button';
import { FigureCard, FigurePair } from '@/components/ui/Figure';
import { BackHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { PLAYS_PER_ROUND, type TrainingRound } from '@/src/domain/trainingRound';
import { navigateBack } from '@/src/navigation/navigateBack';

export function RoundSummaryScreen({
  round,
  onRestart,
}: {
  round: TrainingRound;
  onRestart(): void;
}) {
  const footer = (
    <>
      <Button label="Another round" variant="quiet" isCompact onPress={onRestart} />
      <Button label="Done" onPress={navigateBack} />
    </>
  );

  return (
    <Screen header={<BackHeader title="Rhythm training" />} footer={footer}>
      <StateMessage
        icon="pulse"
        title={round.plays === PLAYS_PER_ROUND ? 'Round complete' : 'Round ended'}
        message={
          round.plays === 0
            ? 'The rhythm hadn’t played yet, so there was nothing to save.'
            : 'When you feel this rhythm tonight, ask the same question.'
        }
      />
      <FigurePair>
        <FigureCard label="Plays" value={`${round.plays} of ${PLAYS_PER_ROUND}`} />
        <FigureCard label="Reality checks" value={String(round.checksDone)} />
      </FigurePair>
    </Screen>
  );
}
