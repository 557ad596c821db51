import type { Calibration } from '@/src/domain/nightRecords';
import type { EpochSignals } from '@/watch/sensing/epochSignals';

import { createEpochMeasurer, isDeepSleepLikely, isDreamingLikely } from '../stageConditions';
import { createLevelFeatures } from './levelFeatures';
import { EPOCHS_PER_MINUTE, MovingAverage } from './runningStatistics';
import { createVariabilityFeatures } from './variabilityFeatures';

const MOTION_THRESHOLDS = [0.25, 0.65, 0.85];

/** Returns a function to call once per epoch, in order. It returns null for a gap. */
export function createFeatureExtractor(
  calibration: Calibration,
): (signals: EpochSignals) => number[] | null {
  const measureEpoch = createEpochMeasurer();
  const getLevelFeatures = createLevelFeatures(calibration);
  const getVariabilityFeatures = createVariabilityFeatures();
  const motionAverages = [0.5, 3, 10].map((timeConstant) => new MovingAverage(timeConstant));
  let stillEpochCounts = MOTION_THRESHOLDS.map(() => 0);
  let elapsedMin = 0;

  return (signals) => {
    const measures = measureEpoch(signals);
    elapsedMin += 1 / EPOCHS_PER_MINUTE;
    if (!measures) return null;
    stillEpochCounts = stillEpochCounts.map((count, index) =>
      measures.motion > MOTION_THRESHOLDS[index] ? 0 : Math.min(240, count + 1),
    );
    return [
      ...getLevelFeatures(measures.hrBpm),
      ...getVariabilityFeatures(
        signals.heartRateBpm.filter((bpm) => bpm !== null),
        stillEpochCounts[0] < 2 ? 0.05 : 1,
      ),
      ...motionAverages.map((average) => Math.sqrt(average.update(measures.motion))),
      ...stillEpochCounts.map(Math.log1p),
      Number(isDreamingLikely(measures, calibration)),
      Number(isDeepSleepLikely(measures, calibration)),
      Math.min(elapsedMin, 420),
      Math.min(elapsedMin, 90),
      Math.exp(-elapsedMin / 15),
    ];
  };
}
