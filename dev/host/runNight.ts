import { type RecordingRow, ROWS_PER_EPOCH } from '@/dev/recordings/recording';
import type { Calibration, NightResult } from '@/src/domain/nightRecords';
import { NIGHT_MAX_HOURS } from '@/src/domain/nightSchedule';
import type { SessionPlan } from '@/src/domain/records';
import { EPOCH_MS, getTimeOfDay, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { SensorReadings } from '@/watch/hostProtocol';
import { encodeLogLine, type NightHeader } from '@/watch/night/nightLog';
import { decodeSavedFiles, getLogFileName } from '@/watch/persistence/savedFiles';
import { createWatchProgram } from '@/watch/program';
import { HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';
import type { StageEstimatorFactory } from '@/watch/staging/stageEstimator';

import { BEDTIME_AT, DEFAULT_DEVICE, DEFAULT_PLAN } from './defaults';
import { MemoryHost } from './memoryHost';

interface RunNightOptions {
  rows: readonly RecordingRow[];
  createEstimator: StageEstimatorFactory;
  calibration?: Calibration;
  /** The night starts within a minute after 23:00, so a `wbtbTime` of 04:00 is five hours in. */
  plan?: Partial<Omit<SessionPlan, 'wakeTime'>>;
}

/** Returns the readings of the tick that the host sends at `endMs`, the monotonic end of `row`. */
export function convertRowToReadings(
  { hrBpm, activityCount }: RecordingRow,
  endMs: number,
): SensorReadings {
  return {
    heartRate: hrBpm === null ? [] : [{ monotonicMs: endMs - HEART_RATE_SLOT_MS / 2, bpm: hrBpm }],
    motion: {
      kind: 'counts',
      counts: activityCount === null ? [] : [{ monotonicMs: endMs, count: activityCount }],
    },
  };
}

function createHeader({ rows, calibration, plan }: RunNightOptions): NightHeader {
  const durationMs = rows.length * HEART_RATE_SLOT_MS;
  if (rows.length < ROWS_PER_EPOCH || durationMs > NIGHT_MAX_HOURS * HOUR_MS) {
    throw new RangeError(
      `the recording lasts ${durationMs / SECOND_MS} s; expected ${EPOCH_MS / SECOND_MS} s to ${NIGHT_MAX_HOURS} h`,
    );
  }
  // A wake time is a whole minute, so the start takes up the remaining seconds.
  const wakeAt = BEDTIME_AT + Math.ceil(durationMs / MINUTE_MS) * MINUTE_MS;
  const { timeZone } = DEFAULT_DEVICE;
  return {
    sessionId: 'recording',
    plan: { ...DEFAULT_PLAN, ...plan, wakeTime: getTimeOfDay(wakeAt, timeZone) },
    startAt: wakeAt - durationMs,
    timeZone,
    calibration: calibration ?? POPULATION_CALIBRATION,
    startBatteryPct: null,
  };
}

/**
 * Runs `rows` through the watch program, with the wake time at their end, where it stops the night.
 *
 * The program launches with a night log that holds only a header. Start's own checks (a wake time
 * three hours away, a first pulse) therefore do not apply, and short recordings also run.
 */
export function runNight(options: RunNightOptions): NightResult {
  const header = createHeader(options);
  let elapsedMs = 0;
  const host = new MemoryHost({
    createProgram: () => createWatchProgram(options.createEstimator),
    getDevice: () => ({
      ...DEFAULT_DEVICE,
      wallMs: header.startAt + elapsedMs,
      monotonicMs: elapsedMs,
    }),
    files: { [getLogFileName(header.sessionId)]: encodeLogLine(header) },
  });

  host.launchProgram();
  for (const row of options.rows) {
    elapsedMs += HEART_RATE_SLOT_MS;
    host.dispatchEvent({ type: 'tick', ...convertRowToReadings(row, elapsedMs) });
  }
  host.pressButton('Hold to stop', 'unused');
  return decodeSavedFiles(host.files).results[0];
}
