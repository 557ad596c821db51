import type { EpochSignals } from '@/watch/sensing/epochSignals';

import { EPOCHS_PER_MINUTE, MovingAverage } from './runningStatistics';

/** The smallest nonzero activity count, which filter noise alone can cause. */
const NOISE_COUNT = 3.07;
/** Summed counts of a small, a medium and a large movement. */
const MOVEMENT_COUNT_THRESHOLDS = [7, 40, 120];
const TYPICAL_ACTIVITY_COUNT = 10;
const TIME_CONSTANTS_MIN = [1, 10];
const MAX_STILL_EPOCH_COUNT = 120 * EPOCHS_PER_MINUTE;

function compressCount(activityCount: number): number {
  return Math.log1p(activityCount / TYPICAL_ACTIVITY_COUNT);
}

/** How much the wrist has moved, and how long ago. */
export function createMotionFeatures(): (signals: EpochSignals) => number[] {
  const averages = TIME_CONSTANTS_MIN.map((timeConstantMin) => new MovingAverage(timeConstantMin));
  let stillEpochCounts = MOVEMENT_COUNT_THRESHOLDS.map(() => 0);

  return (signals) => {
    const [firstCount, secondCount] = signals.activityCounts.map((count) =>
      Math.max(0, (count ?? 0) - NOISE_COUNT),
    );
    const totalCount = firstCount + secondCount;
    stillEpochCounts = MOVEMENT_COUNT_THRESHOLDS.map((threshold, index) =>
      totalCount > threshold ? 0 : Math.min(stillEpochCounts[index] + 1, MAX_STILL_EPOCH_COUNT),
    );
    return [
      compressCount(totalCount),
      compressCount(secondCount),
      ...averages.map((average) => Math.sqrt(average.update(compressCount(totalCount)))),
      ...stillEpochCounts.map(Math.log1p),
    ];
  };
}
