import { standardDeviation } from 'simple-statistics';

import type { Calibration } from '@/src/domain/nightRecords';
import {
  computeMeanHeartRate,
  computeMotion,
  type EpochSignals,
} from '@/watch/sensing/epochSignals';

const VARIABILITY_WINDOW_EPOCHS = 4;
const DREAMING_VARIABILITY_SD_COUNT = 1;
/** The typical ratio of variability in lab-scored deep sleep to its baseline. */
const STEADY_VARIABILITY_RATIO = 0.4;

/** The measures of an epoch that are compared with the calibration. */
export interface EpochMeasures {
  hrBpm: number;
  /** The standard deviation of the last two minutes of readings, in bpm. */
  hrVariability: number;
  motion: number;
}

/** Returns a function to call once per epoch, in order. It returns null for a gap. */
export function createEpochMeasurer(): (signals: EpochSignals) => EpochMeasures | null {
  let recentEpochs: EpochSignals[] = [];

  return (signals) => {
    recentEpochs = [...recentEpochs, signals].slice(-VARIABILITY_WINDOW_EPOCHS);
    const hrBpm = computeMeanHeartRate(signals);
    const motion = computeMotion(signals);
    if (hrBpm === null || motion === null) return null;

    const readings = recentEpochs.flatMap((epoch) => epoch.heartRateBpm);
    const hrVariability = standardDeviation(readings.filter((bpm) => bpm !== null));
    return { hrBpm, hrVariability, motion };
  };
}

export function isStill({ motion }: EpochMeasures, calibration: Calibration): boolean {
  return motion < calibration.stillnessBaseline;
}

/** Still, with heart-rate variability at least one standard deviation above its baseline. */
export function isDreamingLikely(measures: EpochMeasures, calibration: Calibration): boolean {
  const threshold = calibration.hrVarBaseline + DREAMING_VARIABILITY_SD_COUNT * calibration.hrVarSd;
  return isStill(measures, calibration) && measures.hrVariability >= threshold;
}

/** Still, with a low and steady heart rate. */
export function isDeepSleepLikely(measures: EpochMeasures, calibration: Calibration): boolean {
  return (
    isStill(measures, calibration) &&
    measures.hrBpm <= calibration.restingHr &&
    measures.hrVariability < STEADY_VARIABILITY_RATIO * calibration.hrVarBaseline
  );
}
