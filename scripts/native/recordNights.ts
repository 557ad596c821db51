import { BEDTIME_AT, DEFAULT_DEVICE, DEFAULT_PLAN } from '@/dev/host/defaults';
import { generateRawTicks } from '@/dev/host/rawReadings';
import { generateRecording } from '@/dev/recordings/generateRecording';
import type { RecordingRow } from '@/dev/recordings/recording';
import { getTimeOfDay, HOUR_MS, MINUTE_MS } from '@/src/domain/time';
import {
  type SensorReadings,
  TICK_INTERVAL_MS,
  type WatchEventPayload,
} from '@/watch/hostProtocol';
import { encodeMessage } from '@/watch/messages';
import { getLogFileName } from '@/watch/persistence/savedFiles';

import { type Transcript, TranscriptRecorder } from './transcriptRecorder';

const SEED = 1;
const SESSION_ID = 'session-1';
const CRASH_ROW_INDEX = (5 * HOUR_MS) / TICK_INTERVAL_MS;
const CRASH_DURATION_MS = 2 * MINUTE_MS;
const STEPS_PER_G = 100_000;

/** The last write before the crash. It ends in the middle of a two-byte UTF-8 sequence. */
export const PARTIAL_WRITE = {
  name: getLogFileName(SESSION_ID),
  bytes: [...Buffer.from('\n{"text":"café').subarray(0, -1)],
};

function createPlanEvent(durationMs: number): WatchEventPayload {
  const plan = {
    ...DEFAULT_PLAN,
    wakeTime: getTimeOfDay(BEDTIME_AT + durationMs, DEFAULT_DEVICE.timeZone),
    wakeAlarmEnabled: true,
    soundsOn: true,
    intention: 'Je rêve / 夢 "🌙"',
  };
  return { type: 'message', body: encodeMessage({ type: 'plan', plan }) };
}

/** Applies the precision of the watchOS host (SensorReadings.swift and MonotonicClock.swift). */
function roundMotion(motion: SensorReadings['motion']): SensorReadings['motion'] {
  if (motion.kind === 'counts') return motion;
  return {
    kind: motion.kind,
    monotonicMs: motion.monotonicMs.map(Math.round),
    z: motion.z.map((z) => Math.round(z * STEPS_PER_G) / STEPS_PER_G),
  };
}

function dispatchRawTicks({ device, host }: TranscriptRecorder, rows: RecordingRow[]): void {
  for (const { monotonicMs, readings } of generateRawTicks(rows, SEED, device.monotonicMs)) {
    device.wallMs += TICK_INTERVAL_MS;
    device.monotonicMs = monotonicMs;
    host.dispatchEvent({ type: 'tick', ...readings, motion: roundMotion(readings.motion) });
  }
}

/** A synthetic night with 50 Hz input, from Start to Stop. */
export function recordUninterruptedNight(durationMs: number): Transcript {
  const recorder = new TranscriptRecorder();
  const { host, entries } = recorder;

  host.launchProgram();
  host.dispatchEvent(createPlanEvent(durationMs));
  host.pressButton('Start', SESSION_ID);
  dispatchRawTicks(recorder, generateRecording({ seed: SEED, durationMs }).rows);
  host.pressButton('Hold to stop', 'unused');
  return { entries, finalFiles: host.files };
}

/** An eight-hour night with a failed write, a permission prompt, a sensor failure and a crash. */
export function recordNightWithFaults(): Transcript {
  const durationMs = 8 * HOUR_MS;
  const { rows } = generateRecording({ seed: SEED, durationMs });
  const recorder = new TranscriptRecorder();
  const { device, host, entries } = recorder;

  device.heartRatePermission = 'undetermined';
  host.launchProgram();
  recorder.dispatchWithFailingStorage(createPlanEvent(durationMs));
  host.dispatchEvent(createPlanEvent(durationMs));

  host.pressButton('Start', 'failed-session');
  device.heartRatePermission = 'granted';
  dispatchRawTicks(recorder, [{ hrBpm: null, activityCount: null }]);
  host.dispatchEvent({ type: 'sensorFailure', reason: 'another workout started' });

  host.pressButton('Start', SESSION_ID);
  dispatchRawTicks(recorder, rows.slice(0, CRASH_ROW_INDEX));

  host.files[PARTIAL_WRITE.name] += Buffer.from(PARTIAL_WRITE.bytes).toString();
  device.wallMs += CRASH_DURATION_MS;
  device.monotonicMs = 0;
  host.launchProgram();

  dispatchRawTicks(recorder, rows.slice(CRASH_ROW_INDEX + CRASH_DURATION_MS / TICK_INTERVAL_MS));
  host.pressButton('Hold to stop', 'unused');
  return { entries, finalFiles: host.files };
}
