import { createRandom } from '@/dev/recordings/random';
import { type RecordingRow, ROWS_PER_SPAN } from '@/dev/recordings/recording';
import { SECOND_MS } from '@/src/domain/time';
import { type SensorReadings, TICK_INTERVAL_MS } from '@/watch/hostProtocol';
import { SAMPLE_INTERVAL_MS } from '@/watch/sensing/activityCount';

import { convertRowToReadings } from './runNight';

const GRAVITY_G = -0.8;
const NOISE_G = 0.004;
const TIMESTAMP_JITTER_MS = 2;
const MOVEMENT_HZ = 6;
/** A burst that fills one row gives a count of about `(amplitude - MIN_MOVEMENT_G) * COUNT_PER_G`. */
const COUNT_PER_G = 300;
const MIN_MOVEMENT_G = 0.06;

function getMovementAmplitudeG(rows: readonly RecordingRow[], rowIndex: number): number {
  // The burst fills the row before the one that carries the span's count.
  const count = rowIndex % ROWS_PER_SPAN === 1 ? rows.at(rowIndex + 1)?.activityCount : null;
  return count ? MIN_MOVEMENT_G + count / COUNT_PER_G : 0;
}

function getMovementShape(offsetMs: number): number {
  const envelope = Math.sin((Math.PI * offsetMs) / TICK_INTERVAL_MS);
  return envelope * Math.sin((2 * Math.PI * MOVEMENT_HZ * offsetMs) / SECOND_MS);
}

/**
 * Yields one tick per row: its heart rate, and seeded 50 Hz accelerometer samples whose activity
 * counts approximate those of `rows`. `startMs` and the yielded `monotonicMs` are monotonic times.
 */
export function* generateRawTicks(
  rows: readonly RecordingRow[],
  seed: number,
  startMs: number,
): Generator<{ monotonicMs: number; readings: SensorReadings }> {
  const random = createRandom(seed);
  for (const [rowIndex, row] of rows.entries()) {
    const rowStartMs = startMs + rowIndex * TICK_INTERVAL_MS;
    const amplitudeG = getMovementAmplitudeG(rows, rowIndex);
    const monotonicMs: number[] = [];
    const z: number[] = [];
    for (let gridMs = 0; gridMs < TICK_INTERVAL_MS; gridMs += SAMPLE_INTERVAL_MS) {
      const offsetMs = gridMs + random.sampleUniform(0, TIMESTAMP_JITTER_MS);
      monotonicMs.push(rowStartMs + offsetMs);
      z.push(
        GRAVITY_G + random.sampleUniform(0, NOISE_G) + amplitudeG * getMovementShape(offsetMs),
      );
    }
    const rowEndMs = rowStartMs + TICK_INTERVAL_MS;
    const { heartRate } = convertRowToReadings(row, rowEndMs);
    yield {
      monotonicMs: rowEndMs,
      readings: { heartRate, motion: { kind: 'acceleration', monotonicMs, z } },
    };
  }
}
