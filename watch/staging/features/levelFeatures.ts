import type { Calibration } from '@/src/domain/nightRecords';

import { type HeartRateSeries, sortRecentValues } from './heartRateSeries';
import { getSortedQuantile, SlidingWindow } from './runningStatistics';

const RECENT_WINDOWS_MIN = [0.5, 2, 6, 10];
const REFERENCE_WINDOWS_MIN = [30, 90, 240];
/** How many epochs of each reference window the calibration fills at the start of the night. */
const CALIBRATION_EPOCH_COUNT = 4;
const TYPICAL_DIFFERENCE_BPM = 3;

/** Linear for small differences and logarithmic for large ones, which are often sensor faults. */
function compressDifference(differenceBpm: number): number {
  return Math.asinh(differenceBpm / TYPICAL_DIFFERENCE_BPM);
}

function computeRecentQuantiles(series: HeartRateSeries, lengthMin: number) {
  const sortedValues = sortRecentValues(series, lengthMin);
  return {
    low: getSortedQuantile(sortedValues, 0.1),
    median: getSortedQuantile(sortedValues, 0.5),
    high: getSortedQuantile(sortedValues, 0.9),
  };
}

/** How high the heart rate of the last minutes is, relative to the preceding hours. */
export function createLevelFeatures({
  restingHr,
}: Calibration): (hrBpm: number, series: HeartRateSeries) => number[] {
  const references = REFERENCE_WINDOWS_MIN.map(
    (lengthMin) => new SlidingWindow(lengthMin, restingHr, CALIBRATION_EPOCH_COUNT),
  );
  const [shortReference, cycleReference, longReference] = references;

  return (hrBpm, series) => {
    for (const reference of references) reference.push(hrBpm);

    const recentFeatures = RECENT_WINDOWS_MIN.flatMap((lengthMin) => {
      const { low, median, high } = computeRecentQuantiles(series, lengthMin);
      return [
        // Low quantiles keep a long REM period from raising its own reference.
        compressDifference(median - shortReference.getQuantile(0.3)),
        compressDifference(median - cycleReference.getQuantile(0.2)),
        compressDifference(low - cycleReference.getQuantile(0.3)),
        compressDifference(median - low),
        compressDifference(high - median),
        ...references.map((reference) => reference.getRank(median)),
      ];
    });
    return [
      ...recentFeatures,
      Math.log1p(cycleReference.getQuantile(0.8) - cycleReference.getQuantile(0.2)),
      Math.log(longReference.getQuantile(0.5)),
    ];
  };
}
