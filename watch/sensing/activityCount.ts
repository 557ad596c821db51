import { SECOND_MS } from '@/src/domain/time';
import type { AccelerationBatch, ActivityCount } from '@/watch/hostProtocol';

import { createBandPassFilter } from './bandPassFilter';
import { ACTIVITY_SPAN_MS } from './epochSignals';

export const SAMPLE_INTERVAL_MS = 20;
/** Interpolation across a longer interval would report movement as stillness. */
const MAX_SAMPLE_INTERVAL_MS = 125;
/** A span with less than half of its samples has no count. */
const MIN_SPAN_SAMPLE_COUNT = ACTIVITY_SPAN_MS / SAMPLE_INTERVAL_MS / 2;
const MAX_ACCELERATION_G = 32;

// The count of Walch et al. (2019), on which the stage estimator is trained.
const LEVEL_STEP_G = 5 / 128;
const MIN_LEVEL = 1;
const MAX_LEVEL = 129;
const COUNT_OFFSET = 18;
const COUNT_SCALE = 3.07;
const STILL_LEVEL_SUM = (ACTIVITY_SPAN_MS / SECOND_MS) * MIN_LEVEL;

type Samples = Pick<AccelerationBatch, 'monotonicMs' | 'z'>;

export interface ActivityCounter {
  /**
   * Returns the counts of the spans that `samples` complete. Ignores a sample that is implausible,
   * out of order or later than `latestMs`.
   */
  addSamples(samples: Samples, latestMs?: number): ActivityCount[];
  /** Holds the signal constant from `startMs` to `endMs`. Add intervals in order of `startMs`. */
  addMask(startMs: number, endMs: number): void;
  /** Removes the masks that start after `afterMs`. */
  cancelMasks(afterMs: number): void;
}

/** Resamples z-axis samples to 50 Hz and counts activity in 15 s spans that start at `originMs`. */
export function createActivityCounter(originMs: number): ActivityCounter {
  let applyFilter = createBandPassFilter();
  let masks: { startMs: number; endMs: number }[] = [];
  let completedCounts: ActivityCount[] = [];
  let previousZ = 0;
  /** The first sample after a dropout. Subtracting it keeps gravity from ringing the filter. */
  let gravityZ = 0;
  /** The resampled values of the current second. */
  let block: number[] = [];
  let levelSum = STILL_LEVEL_SUM;
  let spanSampleCount = 0;

  // These times are relative to `originMs`.
  let previousMs = -Infinity;
  let gridMs = 0;
  let blockEndMs = SECOND_MS;
  let spanEndMs = ACTIVITY_SPAN_MS;

  function closeSpan(): void {
    if (spanSampleCount >= MIN_SPAN_SAMPLE_COUNT) {
      const count = Math.max(0, (levelSum - COUNT_OFFSET) * COUNT_SCALE);
      completedCounts.push({
        monotonicMs: originMs + spanEndMs,
        count: Math.round(count * 100) / 100,
      });
    }
    levelSum = STILL_LEVEL_SUM;
    spanSampleCount = 0;
    spanEndMs = getNextMultiple(gridMs, ACTIVITY_SPAN_MS);
  }

  function closeBlock(): void {
    applyFilter(block);
    const peakG = Math.max(0, Math.max(...block), -Math.min(...block));
    levelSum += Math.min(Math.floor(peakG / LEVEL_STEP_G), MAX_LEVEL - MIN_LEVEL);
    spanSampleCount += block.length;
    block = [];
    blockEndMs = getNextMultiple(gridMs, SECOND_MS);
    if (gridMs >= spanEndMs) closeSpan();
  }

  function restartAfterDropout(sampleMs: number, z: number): void {
    gridMs = Math.max(gridMs, Math.ceil(sampleMs / SAMPLE_INTERVAL_MS) * SAMPLE_INTERVAL_MS);
    closeBlock();
    applyFilter = createBandPassFilter();
    gravityZ = z;
    previousZ = z;
    previousMs = sampleMs - SAMPLE_INTERVAL_MS;
  }

  function isMasked(monotonicMs: number): boolean {
    while (masks.length > 0 && masks[0].endMs < monotonicMs) masks.shift();
    return masks.length > 0 && masks[0].startMs <= monotonicMs;
  }

  function addSamples(
    { monotonicMs, z: zValues }: Samples,
    latestMs = Number.MAX_SAFE_INTEGER,
  ): ActivityCount[] {
    completedCounts = [];
    const sampleCount = monotonicMs.length;
    for (let index = 0; index < sampleCount; index++) {
      const timestampMs = monotonicMs[index];
      const sampleMs = timestampMs - originMs;
      let z = zValues[index];
      // JSON carries NaN as null, which comparisons would coerce to 0.
      const isPlausible = z !== null && z > -MAX_ACCELERATION_G && z < MAX_ACCELERATION_G;
      if (!(isPlausible && sampleMs > previousMs && timestampMs <= latestMs)) continue;

      if (sampleMs - previousMs > MAX_SAMPLE_INTERVAL_MS) restartAfterDropout(sampleMs, z);
      if (masks.length > 0 && isMasked(timestampMs)) z = previousZ;

      const slope = (z - previousZ) / (sampleMs - previousMs);
      while (gridMs <= sampleMs) {
        block.push(z - slope * (sampleMs - gridMs) - gravityZ);
        gridMs += SAMPLE_INTERVAL_MS;
        if (gridMs === blockEndMs) closeBlock();
      }
      previousMs = sampleMs;
      previousZ = z;
    }
    return completedCounts;
  }

  return {
    addSamples,
    addMask(startMs, endMs) {
      masks.push({ startMs, endMs });
    },
    cancelMasks(afterMs) {
      masks = masks.filter(({ startMs }) => startMs <= afterMs);
    },
  };
}

function getNextMultiple(value: number, step: number): number {
  return (Math.floor(value / step) + 1) * step;
}
