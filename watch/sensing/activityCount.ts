import { SECOND_MS } from '@/src/domain/time';
import type { AccelerationBatch, ActivityCount } from '@/watch/hostProtocol';

import { applyBandPassFilter } from './bandPassFilter';
import { ACTIVITY_SPAN_MS } from './epochSignals';

export const SAMPLE_INTERVAL_MS = 20;
const SAMPLES_PER_SECOND = SECOND_MS / SAMPLE_INTERVAL_MS;
const SPAN_SAMPLE_COUNT = ACTIVITY_SPAN_MS / SAMPLE_INTERVAL_MS;
/** Signal on both sides of a span, within which the filter's transients decay. */
const PADDING_MS = SECOND_MS;
const PADDING_SAMPLE_COUNT = PADDING_MS / SAMPLE_INTERVAL_MS;
const WINDOW_SAMPLE_COUNT = SPAN_SAMPLE_COUNT + 2 * PADDING_SAMPLE_COUNT;

/** A longer interval is a dropout: interpolation would report movement in it as stillness. */
const MAX_SAMPLE_INTERVAL_MS = 125;
/** A longer interval aliases the upper edge of the 3 to 11 Hz band. */
const NYQUIST_INTERVAL_MS = 45;
const MAX_ACCELERATION_G = 32;

// The count of Walch et al. (2019), on which the stage estimator is trained.
const LEVEL_STEP_G = 5 / 128;
const MAX_LEVEL = 129;
const COUNT_OFFSET = 18;
const COUNT_SCALE = 3.07;
export const MAX_ACTIVITY_COUNT =
  ((ACTIVITY_SPAN_MS / SECOND_MS) * MAX_LEVEL - COUNT_OFFSET) * COUNT_SCALE;

type Samples = Pick<AccelerationBatch, 'monotonicMs' | 'z'>;

export interface ActivityCounter {
  /**
   * Returns the counts of the spans that end at least `PADDING_MS` before the last sample.
   * Ignores a sample that is implausible, out of order or later than `latestMs`.
   */
  addSamples(samples: Samples, latestMs?: number): ActivityCount[];
  /** Returns the counts of the remaining spans that end by `untilMs`, from the samples so far. */
  closeSpans(untilMs: number): ActivityCount[];
  /** Holds the signal constant from `startMs` to `endMs`. Add masks in order of `startMs`. */
  addMask(startMs: number, endMs: number): void;
  /** Removes the masks that start after `afterMs`. */
  cancelMasks(afterMs: number): void;
}

/** Interpolates one window at 50 Hz. Returns null if over half of it is missing or undersampled. */
function resampleWindow({ monotonicMs, z }: Samples, startMs: number): number[] | null {
  const values: number[] = [];
  const lastIndex = z.length - 1;
  // Without this offset, gravity would ring the filter.
  const gravityZ = z[0];
  let index = 0;
  let coveredCount = 0;
  for (let gridIndex = 0; gridIndex < WINDOW_SAMPLE_COUNT; gridIndex++) {
    const gridMs = startMs + gridIndex * SAMPLE_INTERVAL_MS;
    while (index < lastIndex && monotonicMs[index + 1] <= gridMs) index++;

    const sampleMs = monotonicMs[index];
    const intervalMs = index < lastIndex ? monotonicMs[index + 1] - sampleMs : Infinity;
    let value = z[index];
    if (sampleMs <= gridMs && intervalMs <= MAX_SAMPLE_INTERVAL_MS) {
      value += ((z[index + 1] - value) * (gridMs - sampleMs)) / intervalMs;
      if (intervalMs <= NYQUIST_INTERVAL_MS) coveredCount++;
    }
    values[gridIndex] = value - gravityZ;
  }
  return coveredCount >= WINDOW_SAMPLE_COUNT / 2 ? values : null;
}

function computeCount(filteredWindow: readonly number[]): number {
  let levelSum = 0;
  for (let offset = 0; offset < SPAN_SAMPLE_COUNT; offset += SAMPLES_PER_SECOND) {
    const startIndex = PADDING_SAMPLE_COUNT + offset;
    const values = filteredWindow.slice(startIndex, startIndex + SAMPLES_PER_SECOND);
    const peakG = Math.max(Math.max(...values), -Math.min(...values));
    levelSum += Math.min(Math.floor(peakG / LEVEL_STEP_G) + 1, MAX_LEVEL);
  }
  return Math.round(Math.max(0, levelSum - COUNT_OFFSET) * COUNT_SCALE * 100) / 100;
}

/** Counts activity in 15 s spans that start at `originMs`. A span without enough data is omitted. */
export function createActivityCounter(originMs: number): ActivityCounter {
  const bufferedMs: number[] = [];
  const bufferedZ: number[] = [];
  let masks: { startMs: number; endMs: number }[] = [];
  let spanIndex = 0;
  let previousMs = -Infinity;
  let previousZ = 0;
  /** Cancels the step across each dropout, which would ring the filter. */
  let dropoutOffsetZ = 0;

  function isMasked(sampleMs: number): boolean {
    while (masks.length > 0 && masks[0].endMs < sampleMs) masks.shift();
    return masks.length > 0 && masks[0].startMs <= sampleMs;
  }

  /** Keeps the last sample before `startMs`, which interpolation needs. */
  function discardSamplesBefore(startMs: number): void {
    let discardCount = 0;
    while (bufferedMs[discardCount + 1] <= startMs) discardCount++;
    bufferedMs.splice(0, discardCount);
    bufferedZ.splice(0, discardCount);
  }

  function closeSpans(untilMs: number): ActivityCount[] {
    const counts: ActivityCount[] = [];
    while (originMs + (spanIndex + 1) * ACTIVITY_SPAN_MS <= untilMs) {
      const spanStartMs = originMs + spanIndex * ACTIVITY_SPAN_MS;
      const spanEndMs = spanStartMs + ACTIVITY_SPAN_MS;
      spanIndex++;
      discardSamplesBefore(spanStartMs - PADDING_MS);
      // Skips the many empty spans before a relaunch without resampling each.
      if (bufferedMs.length < 2 || bufferedMs[1] > spanEndMs) continue;

      const values = resampleWindow(
        { monotonicMs: bufferedMs, z: bufferedZ },
        spanStartMs - PADDING_MS,
      );
      if (!values) continue;
      applyBandPassFilter(values);
      const count = computeCount(values);
      // A span whose last samples have not arrived can show movement, but not stillness.
      const isComplete = previousMs >= spanEndMs - PADDING_MS;
      if (isComplete || count > 0) counts.push({ monotonicMs: spanEndMs, count });
    }
    return counts;
  }

  function addSamples(samples: Samples, latestMs = Number.MAX_SAFE_INTEGER): ActivityCount[] {
    const { monotonicMs, z: zValues } = samples;
    const sampleCount = monotonicMs.length;
    for (let index = 0; index < sampleCount; index++) {
      const sampleMs = monotonicMs[index];
      let z = zValues[index];
      // JSON carries NaN as null, which the comparisons would coerce to 0.
      const isPlausible = z !== null && z > -MAX_ACCELERATION_G && z < MAX_ACCELERATION_G;
      if (!(isPlausible && sampleMs > previousMs && sampleMs <= latestMs)) continue;

      if (masks.length > 0 && isMasked(sampleMs)) z = previousZ;
      if (sampleMs - previousMs > MAX_SAMPLE_INTERVAL_MS) dropoutOffsetZ += z - previousZ;
      bufferedMs.push(sampleMs);
      bufferedZ.push(z - dropoutOffsetZ);
      previousMs = sampleMs;
      previousZ = z;
    }
    return closeSpans(previousMs - PADDING_MS);
  }

  return {
    addSamples,
    closeSpans,
    addMask(startMs, endMs) {
      masks.push({ startMs, endMs });
    },
    cancelMasks(afterMs) {
      masks = masks.filter(({ startMs }) => startMs <= afterMs);
    },
  };
}
