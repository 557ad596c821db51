import { SECOND_MS } from './time';

export const PLAYS_PER_ROUND = 10;
export const PLAY_INTERVAL_MIN_S = 20;
export const PLAY_INTERVAL_MAX_S = 90;

export interface TrainingRound {
  plays: number;
  checksDone: number;
  /** True from a play until its reality check. */
  isCheckDue: boolean;
  isFinished: boolean;
}

export const INITIAL_ROUND: TrainingRound = {
  plays: 0,
  checksDone: 0,
  isCheckDue: false,
  isFinished: false,
};

export type TrainingEvent = 'intervalElapsed' | 'checkDone' | 'stopped';

export function reduceTrainingRound(round: TrainingRound, event: TrainingEvent): TrainingRound {
  if (round.isFinished) return round;
  const isLastPlay = round.plays === PLAYS_PER_ROUND;

  switch (event) {
    case 'intervalElapsed':
      if (isLastPlay) return { ...round, isFinished: true };
      return { ...round, plays: round.plays + 1, isCheckDue: true };
    case 'checkDone':
      if (!round.isCheckDue) return round;
      return {
        ...round,
        checksDone: round.checksDone + 1,
        isCheckDue: false,
        isFinished: isLastPlay,
      };
    case 'stopped':
      return { ...round, isFinished: true };
  }
}

/** Maps `randomFraction`, from 0 to 1, to the delay before the next play. */
export function getPlayIntervalMs(randomFraction: number): number {
  return (
    (PLAY_INTERVAL_MIN_S + randomFraction * (PLAY_INTERVAL_MAX_S - PLAY_INTERVAL_MIN_S)) * SECOND_MS
  );
}
