import type { Epoch, Stage } from '@/src/domain/nightRecords';

import type { Random } from './random';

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
