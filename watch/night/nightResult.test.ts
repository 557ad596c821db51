import { BEDTIME_AT } from '@/dev/host/defaults';
import { startNight, TestWatch } from '@/dev/host/testWatch';
import { MINUTE_MS } from '@/src/domain/time';
import { MESSAGE_MAX_LENGTH } from '@/watch/messages';
import { POPULATION_CALIBRATION } from '@/watch/staging/calibration';

const EPOCH_BY_CODE = {
  w: { stage: 'wake' },
  l: {},
  d: { stage: 'deep' },
  r: { stage: 'rem' },
  '-': { hrBpm: null },
};

function runStages(codes) {
  return startNight({ script: (minute) => EPOCH_BY_CODE[codes[minute * 2]] }).finishNight(
    codes.length / 2,
  );
}

describe('totals', () => {
  test.each([
    ['lll', 0],
    ['wwllwldr', 2.5],
    ['wll-lll', 2],
    ['wwwwll', null],
  ])('the stages %s have a latency of %p minutes', (codes, expected) => {
    expect(runStages(codes).session.latencyMin).toBe(expected);
  });

  test('wake epochs and gaps have no share in the totals', () => {
    expect(runStages('wwld-rrr-').session).toMatchObject({ sleepMinutes: 2.5, remMinutes: 1.5 });
  });

  test('a watch that loses the pulse records no sleep, no cue and no calibration', () => {
    const watch = startNight({
      script: (minute) => (minute === 0 ? { stage: 'wake' } : { stage: 'rem', hrBpm: null }),
    });

    expect(watch.finishNight(480)).toMatchObject({
      session: { sleepMinutes: 0, latencyMin: null },
      cues: [],
      calibration: POPULATION_CALIBRATION,
    });
    expect(watch.getScreenText()).toContain('No sleep detected');
  });

  test('the longest night fits in one message', () => {
    const watch = startNight({
      plan: { wakeTime: '13:00' },
      script: () => ({ stage: 'rem', hrBpm: 100, activityCount: 9 }),
    });

    watch.runUntilMinute(14.5 * 60);

    const { body } = watch
      .getEffects('sendMessage')
      .find((effect) => JSON.parse(effect.body).message.type === 'night');
    expect(JSON.parse(body).message.night.epochs.stages).toHaveLength(1740);
    expect(body.length).toBeLessThan(MESSAGE_MAX_LENGTH / 2);
  });
});

describe('calibration', () => {
  test('each night blends into the calibration that the previous night saved', () => {
    const watch = startNight({ script: () => ({ hrBpm: 50 }) });
    const firstRestingHr = watch.finishNight(180).calibration.restingHr;
    watch.relaunchProgram(21 * 60);

    watch.pressButton('Start');

    expect(firstRestingHr).toBeCloseTo(0.8 * POPULATION_CALIBRATION.restingHr + 0.2 * 50);
    expect(watch.finishNight(180).calibration.restingHr).toBeCloseTo(
      0.8 * firstRestingHr + 0.2 * 50,
    );
  });
});

describe('end reasons', () => {
  test('the night ends 30 minutes after the wake time and stops the sensors', () => {
    const watch = startNight();

    const { session } = watch.finishNight(520);

    expect(session).toMatchObject({ endReason: 'wakeTime', endAt: BEDTIME_AT + 510 * MINUTE_MS });
    expect(watch.host.areSensorsRunning).toBe(false);
  });

  test('holding Stop ends the night, and W3 gives the reason', () => {
    const watch = startNight();

    expect(watch.finishNight(10).session).toMatchObject({ endReason: 'user', status: 'ended' });
    expect(watch.getScreenText()).toContain('Session ended\nYou stopped it');
  });

  test.each([0, 1499])('a press of %i ms on Stop does not end the night', (heldMs) => {
    const watch = startNight();
    watch.runUntilMinute(1);

    watch.host.dispatchEvent({ type: 'press', buttonId: 'stop', heldMs, randomId: 'press' });

    expect(watch.host.screen.id).toBe('running');
  });

  test('a sensor failure ends the night with error and keeps the data', () => {
    const watch = startNight();
    watch.runUntilMinute(20);

    watch.host.dispatchEvent({ type: 'sensorFailure', reason: 'another workout began' });

    expect(watch.getSavedResults()).toMatchObject([
      { session: { endReason: 'error', sleepMinutes: 20 } },
    ]);
  });
});

describe('battery', () => {
  test.each([
    [0.14, 'battery'],
    [Math.fround(0.15), 'battery'],
    [0.16, 'user'],
    [-1, 'user'],
    [null, 'user'],
  ])('a level of %p with the guard at 15%% gives the end reason %s', (batteryLevel, endReason) => {
    const watch = startNight();
    watch.runUntilMinute(20);

    watch.device.batteryLevel = batteryLevel;

    expect(watch.finishNight(20.25).session).toMatchObject({ endReason, sleepMinutes: 20 });
  });

  test('a Start at the guard is warned about, and gives an empty report', () => {
    const watch = new TestWatch({ plan: { batteryGuardPct: 30 }, device: { batteryLevel: 0.3 } });
    expect(watch.getScreenText()).toContain('Battery at 30%');

    watch.pressButton('Start');

    expect(watch.finishNight(5)).toMatchObject({
      session: { endReason: 'battery' },
      epochs: { stages: '' },
    });
  });

  test('W1 makes no prediction before the first night', () => {
    expect(new TestWatch({ device: { batteryLevel: 0.2 } }).getScreenText()).not.toContain(
      'Charge',
    );
  });

  function getScreenTextAfterDrainOf10PctPerHour(batteryLevel) {
    const watch = startNight();
    watch.runUntilMinute(1);
    watch.device.batteryLevel = 0.7;
    watch.finishNight(180);
    watch.device.batteryLevel = batteryLevel;
    watch.relaunchProgram(21 * 60);
    return watch.getScreenText();
  }

  test('W1 warns when the earlier drain rate reaches the guard before the wake time', () => {
    expect(getScreenTextAfterDrainOf10PctPerHour(0.65)).toContain(
      'Charge may not last the night\nLikely to stop around 04:00.',
    );
  });

  test('W1 does not warn when the charge suffices at the earlier drain rate', () => {
    expect(getScreenTextAfterDrainOf10PctPerHour(1)).not.toContain('Charge');
  });
});
