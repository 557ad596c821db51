import { mean, sum } from 'simple-statistics';

import type { Epoch, Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS } from '@/src/domain/time';
import { type Cue, evaluateCue, isCueDue } from '@/watch/night/cueGate';
import {
  computeMeanHeartRate,
  computeMotion,
  type EpochSignals,
} from '@/watch/sensing/epochSignals';
import {
  createStageDecider,
  type DecisionParameters,
  type EpochEvidence,
  REM_LATENCY_EPOCH_COUNT,
} from '@/watch/staging/stageDecision';

const REM_THRESHOLDS = [0.3, 0.325, 0.35, 0.375, 0.4, 0.425, 0.45, 0.475, 0.5];
/** Strictest first. */
const SUSTAINED_REM_THRESHOLDS = [0.8, 0.775, 0.75, 0.725, 0.7, 0.675, 0.65, 0.625, 0.6];
const TARGET_REM_CUES_PER_NIGHT = 3.5;

/** A night as predicted by a network that was not fitted to it. */
export type PredictedNight = {
  signals: EpochSignals;
  evidence: EpochEvidence | null;
  labStage: Stage | null;
}[];

function countRemEpochs(stages: readonly (Stage | null)[]): number {
  return stages.filter((stage) => stage === 'rem').length;
}

function decideStages(night: PredictedNight, parameters: DecisionParameters): Stage[] {
  const decideStage = createStageDecider(parameters);
  return night.map(({ evidence }) => decideStage(evidence, false));
}

/** Applies the cue gate directly, because the whole watch program is too slow for a grid search. */
function countRemCues(night: PredictedNight, parameters: DecisionParameters): number {
  const cueWindowOffsetMs = (night.length * EPOCH_MS) / 2;
  const epochs: Epoch[] = [];
  const cues: Cue[] = [];
  decideStages(night, parameters).forEach((stage, index) => {
    const { signals } = night[index];
    epochs.push({ stage, hrBpm: computeMeanHeartRate(signals), motion: computeMotion(signals) });
    const lastCue = cues.at(-1);
    if (lastCue) lastCue.outcome ??= evaluateCue(lastCue, epochs);
    if (isCueDue(epochs, cues, cueWindowOffsetMs))
      cues.push({ epochIndex: index + 1, outcome: null });
  });
  return cues.filter(({ epochIndex }) => night.at(epochIndex)?.labStage === 'rem').length;
}

function countSleepEpochsAfterRemLatency(night: PredictedNight): number {
  const sleepEpochs = night.filter(({ labStage }) => labStage !== null && labStage !== 'wake');
  return Math.max(0, sleepEpochs.length - REM_LATENCY_EPOCH_COUNT);
}

/**
 * Selects the strictest `sustainedRemThreshold` that reaches `TARGET_REM_CUES_PER_NIGHT` (or else
 * the most lenient), with the `remThreshold` that best reproduces the lab's total of REM sleep.
 */
export function fitDecision(nights: readonly PredictedNight[]): DecisionParameters {
  const labRemCount = countRemEpochs(nights.flat().map(({ labStage }) => labStage));
  const remShare = labRemCount / sum(nights.map(countSleepEpochsAfterRemLatency));
  if (!(remShare > 0 && remShare < 1)) {
    throw new Error(
      `expected whole nights with REM and other sleep, found a remShare of ${remShare}`,
    );
  }

  const candidates = SUSTAINED_REM_THRESHOLDS.map((sustainedRemThreshold) => {
    const options = REM_THRESHOLDS.map((remThreshold) => ({
      remShare,
      remThreshold,
      sustainedRemThreshold,
    }));
    const errors = options.map((parameters) => {
      const remCount = sum(nights.map((night) => countRemEpochs(decideStages(night, parameters))));
      return Math.abs(remCount - labRemCount);
    });
    return options[errors.indexOf(Math.min(...errors))];
  });
  const reachesTarget = (parameters: DecisionParameters) =>
    mean(nights.map((night) => countRemCues(night, parameters))) >= TARGET_REM_CUES_PER_NIGHT;
  return candidates.find(reachesTarget) ?? candidates[candidates.length - 1];
}
