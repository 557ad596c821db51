import { chunk, median } from 'simple-statistics';

import type { Random } from '@/dev/recordings/random';
import {
  type LabeledRecording,
  type RecordingRow,
  ROWS_PER_EPOCH,
} from '@/dev/recordings/recording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import type { Calibration } from '@/src/domain/nightRecords';
import { HOUR_MS } from '@/src/domain/time';
import { computeMeanHeartRate, HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';

import { thinHeartRate } from '../recordings/thinHeartRate';

const JUMP_PROBABILITY = 0.08;
const MAX_JUMP_EPOCH_COUNT = 40;
const MAX_JUMP_BPM = 2;
const MAX_LENGTH_FACTOR = 1.15;
const MAX_SWING_FACTOR = 1.4;
const MAX_ACTIVITY_FACTOR = 1.8;
const MAX_CALIBRATION_FACTOR = 1.3;
const MAX_OFFSET_BPM = 10;
const MAX_DRIFT_BPM = 3;
const MIN_DRIFT_PERIOD_MS = 2 * HOUR_MS;
const MAX_DRIFT_PERIOD_MS = 8 * HOUR_MS;
const MAX_NOISE_BPM = 0.5;
const SPARSE_HEART_RATE_PROBABILITY = 0.15;

/** Returns a log-uniform factor between `1 / maxFactor` and `maxFactor`. */
function sampleFactor(maxFactor: number, random: Random): number {
  return maxFactor ** random.sampleUniform(-1, 1);
}

/** Lengthens and shortens periods of sleep by jumping between similar epochs of the same stage. */
function resequenceEpochs({ rows, stages }: LabeledRecording, random: Random): LabeledRecording {
  const heartRates = splitIntoEpochs(rows).map(computeMeanHeartRate);
  const areSimilar = (firstIndex: number, secondIndex: number) =>
    stages[firstIndex] === stages[secondIndex] &&
    Math.abs((heartRates[firstIndex] ?? NaN) - (heartRates[secondIndex] ?? NaN)) <= MAX_JUMP_BPM;

  const sourceIndexes: number[] = [];
  const maxEpochCount = MAX_LENGTH_FACTOR * heartRates.length;
  for (let index = 0; index < heartRates.length && sourceIndexes.length < maxEpochCount; index++) {
    const targetIndex = index + Math.round(MAX_JUMP_EPOCH_COUNT * random.sampleUniform(-1, 1));
    if (random.sampleBoolean(JUMP_PROBABILITY) && areSimilar(index, targetIndex))
      index = targetIndex;
    sourceIndexes.push(index);
  }
  const rowsByEpoch = chunk(rows, ROWS_PER_EPOCH);
  return {
    rows: sourceIndexes.flatMap((index) => rowsByEpoch[index]),
    stages: sourceIndexes.map((index) => stages[index]),
  };
}

function distortSignals(rows: readonly RecordingRow[], random: Random): RecordingRow[] {
  const medianBpm = median(rows.flatMap(({ hrBpm }) => hrBpm ?? []));
  const centerBpm = medianBpm + random.sampleUniform(-MAX_OFFSET_BPM, MAX_OFFSET_BPM);
  const swingFactor = sampleFactor(MAX_SWING_FACTOR, random);
  const activityFactor = sampleFactor(MAX_ACTIVITY_FACTOR, random);
  const noiseBpm = random.sampleUniform(0, MAX_NOISE_BPM);
  const driftBpm = random.sampleUniform(0, MAX_DRIFT_BPM);
  const driftPeriodMs = random.sampleUniform(MIN_DRIFT_PERIOD_MS, MAX_DRIFT_PERIOD_MS);
  const driftPhase = random.sampleUniform(0, 1);

  return rows.map(({ hrBpm, activityCount }, rowIndex) => {
    const driftAngle = 2 * Math.PI * (driftPhase + (rowIndex * HEART_RATE_SLOT_MS) / driftPeriodMs);
    const baseBpm = centerBpm + driftBpm * Math.sin(driftAngle) + random.sampleNormal(noiseBpm);
    return {
      hrBpm: hrBpm === null ? null : Math.round(baseBpm + swingFactor * (hrBpm - medianBpm)),
      activityCount: activityCount === null ? null : activityFactor * activityCount,
    };
  });
}

/** Returns `recording` as it might look for a sleeper with another heart, wrist and cycle length. */
export function augmentRecording(recording: LabeledRecording, random: Random): LabeledRecording {
  const { rows, stages } = resequenceEpochs(recording, random);
  const distortedRows = distortSignals(rows, random);
  const isSparse = random.sampleBoolean(SPARSE_HEART_RATE_PROBABILITY);
  return { rows: isSparse ? thinHeartRate(distortedRows) : distortedRows, stages };
}

/** Each person has one night, and a calibration measured on that night would leak its future. */
export function sampleCalibration(random: Random): Calibration {
  const { restingHr, hrVarBaseline, hrVarSd } = POPULATION_CALIBRATION;
  const variabilityFactor = sampleFactor(MAX_CALIBRATION_FACTOR, random);
  return {
    ...POPULATION_CALIBRATION,
    restingHr: restingHr * sampleFactor(MAX_CALIBRATION_FACTOR, random),
    hrVarBaseline: hrVarBaseline * variabilityFactor,
    hrVarSd: hrVarSd * variabilityFactor,
  };
}
