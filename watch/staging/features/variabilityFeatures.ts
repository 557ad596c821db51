import { type HeartRateSeries, sortRecentValues } from './heartRateSeries';
import { getSortedQuantile, MovingAverage } from './runningStatistics';

/** 5 s, 30 s and 2 min. */
const LAG_SLOT_COUNTS = [1, 6, 24];
const TIME_CONSTANTS_MIN = [1, 8];
const BASELINE_TIME_CONSTANT_MIN = 120;
const LOCAL_MEDIAN_WINDOW_MIN = 2;
/** Keeps one surge or sensor fault from dominating an average. */
const MAX_DIFFERENCE_BPM = 8;
/** Readings are whole numbers, so the ratios of smaller differences are rounding noise. */
const NOISE_FLOOR = 0.3;

/** Means of `|d|`, `d * d` and `d * |d|` over heart-rate differences `d`. */
interface Moments {
  magnitude: number;
  square: number;
  signedSquare: number;
}

function computeMoments(differences: readonly number[]): Moments {
  const moments = { magnitude: 0, square: 0, signedSquare: 0 };
  for (const difference of differences) {
    const magnitude = Math.min(Math.abs(difference), MAX_DIFFERENCE_BPM);
    moments.magnitude += magnitude / differences.length;
    moments.square += magnitude ** 2 / differences.length;
    moments.signedSquare += (Math.sign(difference) * magnitude ** 2) / differences.length;
  }
  return moments;
}

/** Returns the new values' differences from the value at each lag, and from the local median. */
function computeDifferences(series: HeartRateSeries): number[][] {
  const { values, firstNewIndex } = series;
  const newValues = values.slice(firstNewIndex);
  const localMedian = getSortedQuantile(sortRecentValues(series, LOCAL_MEDIAN_WINDOW_MIN), 0.5);
  return [
    ...LAG_SLOT_COUNTS.map((lag) =>
      newValues.map((bpm, offset) => bpm - values[firstNewIndex + offset - lag]),
    ),
    newValues.map((bpm) => bpm - localMedian),
  ];
}

/** Smooths the moments and returns their log amplitude, burstiness and skew. */
function createShapeTracker(
  timeConstantMin: number,
): (moments: Moments, weight: number) => number[] {
  const magnitudeAverage = new MovingAverage(timeConstantMin);
  const squareAverage = new MovingAverage(timeConstantMin);
  const signedSquareAverage = new MovingAverage(timeConstantMin);

  return (moments, weight) => {
    const magnitude = magnitudeAverage.update(moments.magnitude, weight) + NOISE_FLOOR;
    const square = squareAverage.update(moments.square, weight) + NOISE_FLOOR;
    const signedSquare = signedSquareAverage.update(moments.signedSquare, weight);
    return [Math.log(magnitude), Math.sqrt(square) / magnitude, signedSquare / square];
  };
}

/**
 * The size and shape of heart-rate swings, as measured and relative to the last two hours. Swings
 * tend to be slow and even in REM sleep, and to come as short upward bursts in light sleep.
 */
export function createVariabilityFeatures(): (series: HeartRateSeries, weight: number) => number[] {
  const trackerGroups = Array.from({ length: LAG_SLOT_COUNTS.length + 1 }, () =>
    TIME_CONSTANTS_MIN.map(createShapeTracker),
  );
  const baselines: MovingAverage[] = [];

  return (series, weight) => {
    const shapeFeatures = computeDifferences(series).flatMap((differences, groupIndex) => {
      const moments = computeMoments(differences);
      return trackerGroups[groupIndex].flatMap((trackShape) =>
        trackShape(moments, weight * differences.length),
      );
    });
    const relativeFeatures = shapeFeatures.map((value, index) => {
      baselines[index] ??= new MovingAverage(BASELINE_TIME_CONSTANT_MIN);
      return value - baselines[index].update(value);
    });
    return [...shapeFeatures, ...relativeFeatures];
  };
}
