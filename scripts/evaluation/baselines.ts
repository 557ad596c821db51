import { mean } from 'simple-statistics';

import type { LabeledRecording } from '@/dev/recordings/recording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import type { Calibration } from '@/src/domain/nightRecords';
import { AWAKE_MOTION_THRESHOLD } from '@/watch/night/cueGate';
import { measureBaselines, POPULATION_CALIBRATION } from '@/watch/staging/calibration';
import {
  createEpochMeasurer,
  isDeepSleepLikely,
  isDreamingLikely,
} from '@/watch/staging/stageConditions';
import type { StageEstimatorFactory } from '@/watch/staging/stageEstimator';

import type { HeldOutNight } from './crossValidate';
import type { NightTotals } from './scoreNight';

/** Calls every epoch REM, so that the gate plays a cue whenever the clock and the backoff allow. */
export const createTimerEstimator: StageEstimatorFactory = () => () => 'rem';

/** Applies the two stage conditions to each epoch, with no model. */
export const createConditionsEstimator: StageEstimatorFactory = (calibration) => {
  const measureEpoch = createEpochMeasurer();
  return (signals) => {
    const measures = measureEpoch(signals);
    if (!measures || measures.motion > AWAKE_MOTION_THRESHOLD) return 'wake';
    if (isDreamingLikely(measures, calibration)) return 'rem';
    return isDeepSleepLikely(measures, calibration) ? 'deep' : 'light';
  };
};

/** The calibration on which a watch would converge if every night were `recording`. */
export function measureOwnCalibration({ rows, stages }: LabeledRecording): Calibration {
  const epochs = splitIntoEpochs(rows).map((signals, index) => ({ signals, stage: stages[index] }));
  return { ...POPULATION_CALIBRATION, ...measureBaselines(epochs) };
}

export function predictAverageTotals({ trainingNights }: HeldOutNight): NightTotals {
  return {
    remMinutes: mean(trainingNights.map(({ totals }) => totals.remMinutes)),
    latencyMin: mean(trainingNights.map(({ totals }) => totals.latencyMin)),
  };
}

/** Like `predictAverageTotals`, with the dreaming minutes in proportion to the night's length. */
export function predictScaledAverageTotals(heldOut: HeldOutNight): NightTotals {
  const { remMinutes, latencyMin } = predictAverageTotals(heldOut);
  const meanRowCount = mean(heldOut.trainingNights.map(({ rows }) => rows.length));
  return { remMinutes: (remMinutes * heldOut.night.rows.length) / meanRowCount, latencyMin };
}
