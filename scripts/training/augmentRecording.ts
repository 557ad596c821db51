import { median } from 'simple-statistics';

import type { Random } from '@/dev/recordings/random';
import {
  isLastRowOfSpan,
  type LabeledRecording,
  type RecordingRow,
  ROWS_PER_EPOCH,
  ROWS_PER_SPAN,
} from '@/dev/recordings/recording';
import type { Calibration } from '@/src/domain/nightRecords';
import { HOUR_MS } from '@/src/domain/time';
import { HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';

import { thinHeartRate } from '../recordings/thinHeartRate';

const MAX_SPEED_FACTOR = 1.15;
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

function changeSpeed({ rows, stages }: LabeledRecording, speed: number): LabeledRecording {
  const epochCount = Math.floor(Math.floor(rows.length / ROWS_PER_EPOCH) / speed);
  const getSourceIndex = (index: number) => Math.floor((index + 0.5) * speed);
  const spanEndRows = rows.filter((_, rowIndex) => isLastRowOfSpan(rowIndex));
  return {
    rows: Array.from({ length: epochCount * ROWS_PER_EPOCH }, (_, rowIndex) => ({
      hrBpm: rows[getSourceIndex(rowIndex)].hrBpm,
      activityCount: isLastRowOfSpan(rowIndex)
        ? spanEndRows[getSourceIndex(Math.floor(rowIndex / ROWS_PER_SPAN))].activityCount
        : null,
    })),
    stages: Array.from({ length: epochCount }, (_, index) => stages[getSourceIndex(index)]),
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
  const distorted = { ...recording, rows: distortSignals(recording.rows, random) };
  const { rows, stages } = changeSpeed(distorted, sampleFactor(MAX_SPEED_FACTOR, random));
  return {
    rows: random.sampleBoolean(SPARSE_HEART_RATE_PROBABILITY) ? thinHeartRate(rows) : rows,
    stages,
  };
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
