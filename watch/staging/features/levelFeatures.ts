import type { Calibration } from '@/src/domain/nightRecords';

import { SlidingWindow } from './runningStatistics';

const RECENT_WINDOWS_MIN = [0.5, 2, 6];
const REFERENCE_WINDOWS_MIN = [30, 90, 240];
/** How many epochs of each reference window the calibration fills at the start of the night. */
const CALIBRATION_EPOCH_COUNT = 4;

/** How high the recent heart rate is, relative to the preceding hours. */
export function createLevelFeatures(calibration: Calibration): (hrBpm: number) => number[] {
  const { restingHr } = calibration;
  const recentWindows = RECENT_WINDOWS_MIN.map((length) => new SlidingWindow(length, restingHr));
  const referenceWindows = REFERENCE_WINDOWS_MIN.map(
    (length) => new SlidingWindow(length, restingHr, CALIBRATION_EPOCH_COUNT),
  );

  return (hrBpm) => {
    for (const slidingWindow of [...recentWindows, ...referenceWindows]) slidingWindow.push(hrBpm);
    return recentWindows.flatMap((recent) =>
      referenceWindows.flatMap((reference) => [
        Math.asinh((recent.getQuantile(0.5) - reference.getQuantile(0.3)) / 3),
        reference.getRank(recent.getQuantile(0.5)),
      ]),
    );
  };
}
