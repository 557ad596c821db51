export const HEART_RATE_SLOT_MS = 5000;
export const ACTIVITY_SPAN_MS = 15_000;

/** The summed activity count at which `motion` is 0.5. */
const MOTION_HALF_COUNT = 20;

/** The validated sensor data of one epoch. */
export interface EpochSignals {
  /** Six slots of `HEART_RATE_SLOT_MS`; null where there was no plausible reading. */
  heartRateBpm: (number | null)[];
  /** Two spans of `ACTIVITY_SPAN_MS`; null where there was no motion data. */
  activityCounts: (number | null)[];
}

function sumPresentValues(values: readonly (number | null)[]): { sum: number; count: number } {
  const presentValues = values.filter((value) => value !== null);
  return { sum: presentValues.reduce((sum, value) => sum + value, 0), count: presentValues.length };
}

export function computeMeanHeartRate(signals: EpochSignals): number | null {
  const { sum, count } = sumPresentValues(signals.heartRateBpm);
  return count === 0 ? null : sum / count;
}

export function computeMotion(signals: EpochSignals): number | null {
  const { sum, count } = sumPresentValues(signals.activityCounts);
  return count === 0 ? null : sum / (sum + MOTION_HALF_COUNT);
}

/** One missing activity count makes a gap, because movement in its span would pass for stillness. */
export function isGap(signals: EpochSignals): boolean {
  return computeMeanHeartRate(signals) === null || signals.activityCounts.includes(null);
}
