import type { Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';

import { createRandom, type Random } from './random';
import {
  isLastRowOfSpan,
  type LabeledRecording,
  type RecordingRow,
  ROWS_PER_EPOCH,
} from './recording';

interface SleepProfile {
  latencyMin: number;
  /** Minutes awake at the end of each sleep cycle. */
  cycleWakeMin: number;
  /** The probability that a brief awakening replaces an epoch of light or REM sleep. */
  arousalProbability: number;
}

const SLEEP_PROFILES = {
  typical: { latencyMin: 12, cycleWakeMin: 1, arousalProbability: 0.008 },
  restless: { latencyMin: 35, cycleWakeMin: 10, arousalProbability: 0.05 },
} satisfies Record<string, SleepProfile>;

interface StageSignature {
  offsetBpm: number;
  /** The standard deviation of swings that last about a minute. */
  swingBpm: number;
  /** The standard deviation of independent noise on each reading. */
  noiseBpm: number;
  movementProbability: number;
  maxActivityCount: number;
}

// prettier-ignore
const STAGE_SIGNATURES: Record<Stage, StageSignature> = {
  wake:  { offsetBpm: 12, swingBpm: 4,   noiseBpm: 1.5, movementProbability: 0.7,   maxActivityCount: 200 },
  light: { offsetBpm: 0,  swingBpm: 0.9, noiseBpm: 1,   movementProbability: 0.003, maxActivityCount: 40 },
  deep:  { offsetBpm: -2, swingBpm: 0.3, noiseBpm: 0.5, movementProbability: 0,     maxActivityCount: 0 },
  rem:   { offsetBpm: 7,  swingBpm: 3.5, noiseBpm: 0.7, movementProbability: 0.02,  maxActivityCount: 12 },
};

const RESTING_BPM = 58;
const OFFSET_SMOOTHING_FACTOR = 0.15;
const SWING_AUTOCORRELATION = 0.88;
const MISSING_READING_PROBABILITY = 0.12;

/** Deep sleep shortens and REM sleep lengthens from one 90-minute cycle to the next. */
function getCycleSegments(cycleIndex: number, profile: SleepProfile): [Stage, number][] {
  const deepMin = Math.max(0, 40 - 14 * cycleIndex);
  const remMin = Math.min(32, 12 + 7 * cycleIndex);
  return [
    ['light', 78 - deepMin - remMin],
    ['deep', deepMin],
    ['light', 10],
    ['rem', remMin],
    ['wake', profile.cycleWakeMin],
  ];
}

export function generateStages(
  epochCount: number,
  profileName: keyof typeof SLEEP_PROFILES,
  random: Random,
): Stage[] {
  const profile = SLEEP_PROFILES[profileName];
  const stages: Stage[] = [];
  const appendSegment = ([stage, meanMin]: [Stage, number]) => {
    const length = Math.round((meanMin * random.sampleUniform(0.8, 1.2) * MINUTE_MS) / EPOCH_MS);
    for (let count = 0; count < length; count++) {
      const isArousal = stage !== 'deep' && random.sampleBoolean(profile.arousalProbability);
      stages.push(isArousal ? 'wake' : stage);
    }
  };

  appendSegment(['wake', profile.latencyMin]);
  for (let cycleIndex = 0; stages.length < epochCount; cycleIndex++) {
    getCycleSegments(cycleIndex, profile).forEach(appendSegment);
  }
  return stages.slice(0, epochCount);
}

/** Generates sensor rows that are typical of `stages`, which has one entry per epoch. */
function generateRows(stages: readonly Stage[], random: Random): RecordingRow[] {
  let offsetBpm = STAGE_SIGNATURES.wake.offsetBpm;
  let swingBpm = 0;

  return Array.from({ length: stages.length * ROWS_PER_EPOCH }, (_, rowIndex) => {
    const signature = STAGE_SIGNATURES[stages[Math.floor(rowIndex / ROWS_PER_EPOCH)]];
    offsetBpm += OFFSET_SMOOTHING_FACTOR * (signature.offsetBpm - offsetBpm);
    swingBpm =
      SWING_AUTOCORRELATION * swingBpm +
      random.sampleNormal(signature.swingBpm * Math.sqrt(1 - SWING_AUTOCORRELATION ** 2));
    const bpm = RESTING_BPM + offsetBpm + swingBpm + random.sampleNormal(signature.noiseBpm);
    const activityCount = random.sampleBoolean(signature.movementProbability)
      ? Math.round(random.sampleUniform(0, signature.maxActivityCount))
      : 0;
    return {
      hrBpm: random.sampleBoolean(MISSING_READING_PROBABILITY) ? null : Math.round(bpm),
      activityCount: isLastRowOfSpan(rowIndex) ? activityCount : null,
    };
  });
}

interface GenerateRecordingOptions {
  seed: number;
  /** Rounded up to whole epochs. A longer night starts with the same rows as a shorter one. */
  durationMs: number;
  profile?: keyof typeof SLEEP_PROFILES;
}

/** Generates a synthetic night for the simulator and tests. It is never used for training. */
export function generateRecording(options: GenerateRecordingOptions): LabeledRecording {
  const { seed, durationMs, profile = 'typical' } = options;
  const epochCount = Math.ceil(durationMs / EPOCH_MS);
  const stages = generateStages(epochCount, profile, createRandom(seed));
  return { rows: generateRows(stages, createRandom(seed + 1)), stages };
}
