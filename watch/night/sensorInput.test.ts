import { getCueMinutes, getEpochAtMinute, startNight } from '@/dev/host/testWatch';

/** Every epoch with data is dreaming, and the cue window starts at minute 90. */
function runUntilMinute88(override = {}) {
  const script = (minute) => ({ stage: 'rem', ...(minute >= 88 && override) });
  const watch = startNight({ plan: { wakeTime: '02:00' }, script });
  watch.runUntilMinute(88);
  return watch;
}

function listTimestamps(startMs, durationMs, intervalMs) {
  return Array.from(
    { length: durationMs / intervalMs },
    (_, index) => startMs + index * intervalMs,
  );
}

function sendRawTicks(watch, { durationS, tickS = 5, rateHz = 50, delayS = 0, getZ = () => -1 }) {
  for (let elapsedS = 0; elapsedS < durationS; elapsedS += tickS) {
    const startMs = watch.device.monotonicMs - delayS * 1000;
    const monotonicMs = listTimestamps(startMs, tickS * 1000, 1000 / rateHz);
    watch.advanceClocks(tickS * 1000);
    watch.sendTick({
      heartRate: listTimestamps(startMs, tickS * 1000, 5000).map((sampleMs) => ({
        monotonicMs: sampleMs,
        bpm: 60,
      })),
      motion: { kind: 'acceleration', monotonicMs, z: monotonicMs.map(getZ) },
    });
  }
}

/** Shakes the accelerometer for 250 ms, starting `lagMs` after each pulse of the first cue. */
function createVibration(lagMs) {
  return (sampleMs) => {
    const isVibrating = [1000, 1400, 2600, 3000].some((offsetMs) => {
      const sinceMs = sampleMs - (90 * 60_000 + 5000 + offsetMs + lagMs);
      return sinceMs >= 0 && sinceMs < 250;
    });
    return isVibrating ? -1 + Math.sin(sampleMs / 25) : -1;
  };
}

test("the cue's own vibration is not motion", () => {
  const watch = runUntilMinute88();

  sendRawTicks(watch, { durationS: 240, getZ: createVibration(0) });

  const result = watch.finishNight(92);
  expect(getEpochAtMinute(result, 90).motion).toBe(0);
  expect(result.cues).toMatchObject([{ outcome: 'noWake' }]);
});

test('the same vibration just after the cue is an awakening', () => {
  const watch = runUntilMinute88();

  sendRawTicks(watch, { durationS: 240, getZ: createVibration(2400) });

  expect(watch.finishNight(92).cues).toMatchObject([{ outcome: 'woke' }]);
});

test.each([
  { rateHz: 25 },
  { rateHz: 100 },
  { delayS: 4 },
  { delayS: 12 },
  { delayS: 13, tickS: 6 },
])('raw readings with %j still give a cue', (options) => {
  const watch = runUntilMinute88();

  sendRawTicks(watch, { durationS: 240, ...options });

  expect(getCueMinutes(watch.finishNight(92))).toEqual([90]);
});

test.each([
  { rateHz: 1 },
  { rateHz: 10 },
  { getZ: () => NaN },
  { delayS: 20 },
  { delayS: 60 },
  { delayS: -60 },
])('raw readings with %p give gaps and no cue', (options) => {
  const watch = runUntilMinute88();

  sendRawTicks(watch, { durationS: 240, ...options });

  expect(watch.finishNight(92).session).toMatchObject({ remMinutes: 88, cueCount: 0 });
});

test('movement in a late batch counts in its own epoch', () => {
  const watch = runUntilMinute88();
  const isMoving = (sampleMs) => sampleMs >= 89.9 * 60_000 && sampleMs < 90 * 60_000;

  sendRawTicks(watch, {
    durationS: 240,
    delayS: 12,
    getZ: (sampleMs) => (isMoving(sampleMs) ? -1 + Math.sin(sampleMs / 25) : -1),
  });

  expect(getEpochAtMinute(watch.finishNight(92), 89.5).motion).toBeGreaterThan(0.5);
});

test.each([
  { hrBpm: NaN },
  { hrBpm: 0 },
  { hrBpm: 300 },
  { activityCount: NaN },
  { activityCount: -5 },
])('readings of %p give gaps and no cue', (override) => {
  const { session } = runUntilMinute88(override).finishNight(100);

  expect(session).toMatchObject({ remMinutes: 88, cueCount: 0 });
});

test('a batch that follows a suspension is recorded and plays no cue for stale epochs', () => {
  const watch = runUntilMinute88();

  sendRawTicks(watch, { durationS: 320, tickS: 320 });

  expect(watch.finishNight(93).session).toMatchObject({ remMinutes: 93, cueCount: 0 });
});

test.each([-3_600_000, NaN])(
  'a tick whose monotonic time is off by %p ms changes nothing',
  (errorMs) => {
    const watch = runUntilMinute88();
    const { monotonicMs } = watch.device;

    watch.device.monotonicMs += errorMs;
    watch.sendTick({ heartRate: [], motion: { kind: 'counts', counts: [] } });
    watch.device.monotonicMs = monotonicMs;

    expect(watch.finishNight(105)).toEqual(runUntilMinute88().finishNight(105));
  },
);

test('W2 says when the pulse has been lost for two minutes', () => {
  const watch = runUntilMinute88({ hrBpm: null });

  watch.runUntilMinute(90.25);

  expect(watch.getScreenText()).toContain('No pulse');
});
