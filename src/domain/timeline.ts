import type { Epoch, SleepSession, Stage } from './nightRecords';
import { getUtcOffsetMs, HOUR_MS, MINUTE_MS } from './time';

// Reduces a night's epochs to what its charts draw.

/** Consecutive epochs of one stage. `endIndex` is exclusive. */
export type StageRun = { stage: Stage | null; startIndex: number; endIndex: number };

export function groupStageRuns(epochs: readonly Epoch[]): StageRun[] {
  const runs: StageRun[] = [];
  epochs.forEach(({ stage }, index) => {
    const lastRun = runs.at(-1);
    if (lastRun?.stage === stage) lastRun.endIndex = index + 1;
    else runs.push({ stage, startIndex: index, endIndex: index + 1 });
  });
  return runs;
}

/** `position` runs from 0 at the night's start to 1 at its end. */
export type HeartRatePoint = { position: number; bpm: number | null };

/** Averages the epochs around evenly spaced positions. A point with no reading near it is null. */
export function downsampleHeartRate(
  epochs: readonly Epoch[],
  maxIntervalCount: number,
): HeartRatePoint[] {
  if (epochs.length === 0) return [];
  const intervalCount = Math.min(epochs.length, maxIntervalCount);
  const epochsPerInterval = epochs.length / intervalCount;

  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const startIndex = Math.max(0, Math.floor((index - 0.5) * epochsPerInterval));
    const endIndex = Math.ceil((index + 0.5) * epochsPerInterval);
    const readings = epochs.slice(startIndex, endIndex).flatMap(({ hrBpm }) => hrBpm ?? []);
    const totalBpm = readings.reduce((sum, bpm) => sum + bpm, 0);
    return {
      position: index / intervalCount,
      bpm: readings.length === 0 ? null : totalBpm / readings.length,
    };
  });
}

/** Every UTC offset is a multiple of this, so each local whole hour falls on one of these steps. */
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Returns at most `maxCount` evenly spaced instants at which the night's clock showed a whole hour. */
export function listHourTicks(
  { startAt, endAt, timeZone }: Pick<SleepSession, 'startAt' | 'endAt' | 'timeZone'>,
  maxCount: number,
): number[] {
  const wholeHours = [];
  for (
    let at = Math.ceil(startAt / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    at <= endAt;
    at += QUARTER_HOUR_MS
  ) {
    if ((at + getUtcOffsetMs(timeZone, at)) % HOUR_MS === 0) wholeHours.push(at);
  }
  const stride = Math.ceil(wholeHours.length / maxCount);
  return wholeHours.filter((_, index) => index % stride === 0);
}
