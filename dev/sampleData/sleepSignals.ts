import type { Epoch, Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';

import type { Random } from './random';

const EPOCHS_PER_MINUTE = MINUTE_MS / EPOCH_MS;

const STAGE_SIGNALS: Record<
  Stage,
  { offsetBpm: number; noiseBpm: number; moveProbability: number }
> = {
  wake: { offsetBpm: 13, noiseBpm: 3, moveProbability: 0.75 },
  light: { offsetBpm: 2, noiseBpm: 1.2, moveProbability: 0.04 },
  deep: { offsetBpm: -2, noiseBpm: 0.6, moveProbability: 0.005 },
  rem: { offsetBpm: 7, noiseBpm: 2.8, moveProbability: 0.01 },
};
const CIRCADIAN_DIP_BPM = 5;
const HEART_RATE_SMOOTHING = 0.25;

/** Cycles of about 90 minutes, in which deep sleep shortens and REM lengthens. */
export function generateStages(
  random: Random,
  epochCount: number,
  isRemFragmented: boolean,
): Stage[] {
  const stages: Stage[] = [];
  function appendStage(stage: Stage, minMinutes: number, maxMinutes: number): void {
    const length = Math.round(random.sampleUniform(minMinutes, maxMinutes) * EPOCHS_PER_MINUTE);
    for (let index = 0; index < length; index += 1) stages.push(stage);
  }

  appendStage('wake', 5, 26);
  for (let cycleIndex = 0; stages.length < epochCount; cycleIndex += 1) {
    const deepMinutes = Math.max(0, 38 - 12 * cycleIndex);
    const remMinutes = Math.min(32, 10 + 7 * cycleIndex);
    appendStage('light', 14, 28);
    appendStage('deep', 0.7 * deepMinutes, 1.2 * deepMinutes);
    appendStage('light', 18, 36);
    if (isRemFragmented) {
      // Each run is shorter than the five epochs that a cue requires.
      for (let runIndex = 0; runIndex < remMinutes / 4; runIndex += 1) {
        appendStage('rem', 1.5, 2);
        appendStage('light', 1, 3);
      }
    } else {
      appendStage('rem', 0.6 * remMinutes, 1.3 * remMinutes);
    }
    if (random.sampleBoolean(0.5)) appendStage('wake', 0.5, 4);
  }
  return stages.slice(0, epochCount);
}

/** Returns a function that generates consecutive epochs. `nightFraction` runs from 0 to 1. */
export function createEpochGenerator(random: Random) {
  const restingBpm = random.sampleUniform(55, 61);
  let hrBpm = restingBpm + STAGE_SIGNALS.wake.offsetBpm;

  return (stage: Stage | null, nightFraction: number): Epoch => {
    if (stage === null) return { stage, hrBpm: null, motion: null };

    const { offsetBpm, noiseBpm, moveProbability } = STAGE_SIGNALS[stage];
    const targetBpm =
      restingBpm + offsetBpm - CIRCADIAN_DIP_BPM * Math.sin(0.85 * Math.PI * nightFraction);
    hrBpm += HEART_RATE_SMOOTHING * (targetBpm - hrBpm) + random.sampleUniform(-noiseBpm, noiseBpm);

    let motionPct = 0;
    if (random.sampleBoolean(moveProbability)) {
      motionPct = stage === 'wake' ? random.sampleInteger(55, 95) : random.sampleInteger(5, 45);
    }
    return { stage, hrBpm: Math.round(hrBpm), motion: motionPct / 100 };
  };
}
