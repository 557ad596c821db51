import type { Stage } from '@/src/domain/nightRecords';
import { MIN_DREAMING_EPOCH_COUNT } from '@/watch/night/cueGate';

import type { EpochObservation } from './features/epochObserver';
import { EPOCHS_PER_MINUTE } from './features/runningStatistics';
import type { StageProbabilities } from './network';

const WAKE_THRESHOLD = 0.5;
const CLEAR_DREAMING_EPOCH_COUNT = 5 * EPOCHS_PER_MINUTE;
const CLEAR_DEEP_SLEEP_EPOCH_COUNT = 10 * EPOCHS_PER_MINUTE;

/** REM sleep is rare in the first 70 minutes of sleep. */
export const REM_LATENCY_EPOCH_COUNT = 70 * EPOCHS_PER_MINUTE;
/** Damps the REM correction early in the night, when the expected total is near zero. */
const REM_CORRECTION_DAMPING_EPOCH_COUNT = 20 * EPOCHS_PER_MINUTE;

/** Fitted by `npm run train`. */
export interface DecisionParameters {
  /** The typical share of REM in the sleep that follows `REM_LATENCY_EPOCH_COUNT`. */
  remShare: number;
  /** The probability at which an epoch is REM. */
  remThreshold: number;
  /** The higher probability at which a run of REM may reach the length that permits a cue. */
  sustainedRemThreshold: number;
}

export interface EpochEvidence extends Omit<EpochObservation, 'features'> {
  probabilities: StageProbabilities;
}

/**
 * Some people's heart rate shows REM sleep much more clearly than others'. The returned function
 * lowers the odds of REM when the night so far has more of it than is typical, and raises them, by
 * a factor below e, when it has less.
 */
function createRemCorrector(remShare: number): (probabilities: StageProbabilities) => number {
  let sleepEpochCount = 0;
  let remEpochCount = 0;

  return ({ wake, rem }) => {
    sleepEpochCount += 1 - wake;
    remEpochCount += rem;
    const expectedCount = remShare * Math.max(0, sleepEpochCount - REM_LATENCY_EPOCH_COUNT);
    const relativeExcess =
      (remEpochCount - expectedCount) / (expectedCount + REM_CORRECTION_DAMPING_EPOCH_COUNT);
    return rem / (rem + (1 - rem) * Math.exp(relativeExcess));
  };
}

/** Returns a function to call once per epoch, in order, with null `evidence` for a gap. */
export function createStageDecider(
  parameters: DecisionParameters,
): (evidence: EpochEvidence | null, isKnownWake: boolean) => Stage {
  const correctRemProbability = createRemCorrector(parameters.remShare);
  let isSleepEstablished = false;
  let remRunLength = 0;

  function selectStage(evidence: EpochEvidence): Stage {
    const { wake, light, deep } = evidence.probabilities;
    isSleepEstablished ||= evidence.isSettled && wake <= WAKE_THRESHOLD;
    if (!isSleepEstablished) return 'wake';

    const remProbability = correctRemProbability(evidence.probabilities);
    if (evidence.dreamingRunLength >= CLEAR_DREAMING_EPOCH_COUNT) return 'rem';
    if (evidence.deepSleepRunLength >= CLEAR_DEEP_SLEEP_EPOCH_COUNT) return 'deep';
    if (wake > WAKE_THRESHOLD) return 'wake';

    const isSustained = remRunLength + 1 >= MIN_DREAMING_EPOCH_COUNT;
    const threshold = isSustained ? parameters.sustainedRemThreshold : parameters.remThreshold;
    if (remProbability >= threshold) return 'rem';
    return deep > light ? 'deep' : 'light';
  }

  return (evidence, isKnownWake) => {
    if (isKnownWake) isSleepEstablished = false;
    const stage = evidence && !isKnownWake ? selectStage(evidence) : 'wake';
    remRunLength = stage === 'rem' ? remRunLength + 1 : 0;
    return stage;
  };
}
