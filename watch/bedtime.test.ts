import { BEDTIME_AT, DEFAULT_PLAN } from '@/dev/host/defaults';
import { startNight, TestWatch } from '@/dev/host/testWatch';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';

const WBTB_PLAN = { wbtbEnabled: true, wbtbTime: '02:20' };

function expectNoSession(watch) {
  expect(Object.keys(watch.host.files)).toEqual(['state.json']);
  expect(watch.host.areSensorsRunning).toBe(false);
}

describe('W1', () => {
  test('without a plan it says to plan on the phone', () => {
    expect(new TestWatch({ plan: null }).getScreenText()).toContain('Plan tonight');
  });

  test('it shows the intention, rhythm and strength of the plan', () => {
    const watch = new TestWatch({
      plan: { intention: 'Look at my hands', rhythm: 'C', strength: 3 },
    });

    expect(watch.getScreenText()).toContain('C · Ripple, 3 · Firm\nLook at my hands');
  });

  test.each([
    ['07:05', '7:05\u00A0AM'],
    ['12:00', '12:00\u00A0PM'],
    ['00:30', '12:30\u00A0AM'],
  ])('a 12-hour clock shows %s as %s', (wakeTime, expected) => {
    const watch = new TestWatch({ plan: { wakeTime }, device: { uses24HourClock: false } });

    expect(watch.getScreenText()).toContain(`Until ${expected}`);
  });

  test.each([
    [false, true],
    [true, false],
  ])('with soundsOn %p, whether it advises Silent Mode is %p', (soundsOn, expected) => {
    expect(new TestWatch({ plan: { soundsOn } }).getScreenText().includes('Silent Mode')).toBe(
      expected,
    );
  });

  test('it returns when W3 is dismissed', () => {
    const watch = startNight();
    watch.finishNight(1);

    watch.pressButton('Done');

    expect(watch.host.screen.id).toBe('start');
  });
});

describe('Start', () => {
  test('it starts the sensors and dims the display', () => {
    const watch = startNight();

    watch.runUntilMinute(1);

    expect(watch.host).toMatchObject({
      areSensorsRunning: true,
      screen: { id: 'running', isDimmed: true },
    });
  });

  test('a second press does not start a second session', () => {
    const watch = startNight();
    watch.runUntilMinute(1);

    watch.host.dispatchEvent({ type: 'press', buttonId: 'start', heldMs: 0, randomId: 'second' });

    expect(watch.finishNight(2).session).toMatchObject({ id: 'id-1', startAt: BEDTIME_AT });
  });

  test('Cancel before the first readings stores nothing', () => {
    const watch = startNight();

    watch.pressButton('Cancel');
    watch.runUntilMinute(1);

    expectNoSession(watch);
  });

  test.each(['02:00', '13:00'])('at 23:00 it accepts the wake time %s', (wakeTime) => {
    expect(startNight({ plan: { wakeTime } }).host.screen.id).toBe('starting');
  });

  test.each(['01:59', '13:01'])(
    'at 23:00 it refuses the wake time %s and gives the valid range',
    (wakeTime) => {
      const watch = startNight({ plan: { wakeTime } });

      watch.runUntilMinute(0.5);

      expect(watch.getScreenText()).toContain('pick 02:00 to 13:00');
      expectNoSession(watch);
    },
  );

  test.each([59, 61])('%i minutes after 23:00 it finds the same morning', (minutes) => {
    const watch = startNight({ device: { wallMs: BEDTIME_AT + minutes * MINUTE_MS } });

    expect(watch.finishNight(1).session).toMatchObject({
      wakeAt: BEDTIME_AT + 8 * HOUR_MS,
      date: '2027-01-12',
    });
  });

  test('a timeout buzzes, and the sensors stop only on the next tick', () => {
    const watch = startNight({ script: () => ({ hrBpm: null }) });

    watch.runUntilMinute(2);

    expect(watch.getEffects('playPulses')).toMatchObject([{ minute: 1 }]);
    expect(watch.getEffects('stopSensors')).toMatchObject([{ minute: 65 / 60 }]);
  });

  test('a sensor failure before the first readings buzzes', () => {
    const watch = startNight();

    watch.host.dispatchEvent({ type: 'sensorFailure', reason: 'another workout is running' });

    expect(watch.getEffects('playPulses')).toHaveLength(1);
  });

  test('a sensor failure before the first readings stores nothing', () => {
    const watch = startNight();

    watch.host.dispatchEvent({ type: 'sensorFailure', reason: 'another workout is running' });

    expect(watch.getScreenText()).toContain('Sensors did not start');
    expectNoSession(watch);
  });
});

describe('permissions', () => {
  test.each([
    ['heart-rate access is denied', { device: { heartRatePermission: 'denied' } }, /Health/],
    ['motion access is denied', { device: { motionPermission: 'denied' } }, /motion/],
    ['no pulse arrives', { script: () => ({ hrBpm: null }) }, /strap.*Health/],
    ['no motion data arrives', { script: () => ({ activityCount: null }) }, /motion/],
  ])('Start is blocked when %s', (_description, options, expectedAdvice) => {
    const watch = startNight(options);

    watch.runUntilMinute(2);

    const [firstLine, secondLine] = watch.host.screen.lines;
    expect(firstLine.text).toBe('Heart-rate access needed');
    expect(secondLine.text).toMatch(expectedAdvice);
    expectNoSession(watch);
  });

  test.each([
    ['granted', 'running'],
    ['denied', 'start-permission'],
  ])('the first Start prompts, and the answer %s leads to the screen %s', (answer, screenId) => {
    const watch = startNight({
      device: { heartRatePermission: 'undetermined', motionPermission: 'undetermined' },
    });
    expect(watch.getEffects('requestPermissions')).toHaveLength(1);
    watch.runUntilMinute(0.5);

    watch.device.heartRatePermission = answer;
    watch.runUntilMinute(1);

    expect(watch.host.screen.id).toBe(screenId);
  });

  test('a grant long after the prompt does not start a night', () => {
    const watch = startNight({ device: { heartRatePermission: 'undetermined' } });
    watch.runUntilMinute(10);

    watch.device.heartRatePermission = 'granted';
    watch.runUntilMinute(11);

    expectNoSession(watch);
  });
});

describe('Wake Back to Bed', () => {
  test('a late Start is warned about and runs without it', () => {
    const watch = new TestWatch({ plan: WBTB_PLAN, device: { wallMs: BEDTIME_AT + HOUR_MS } });
    expect(watch.getScreenText()).toContain('No Wake Back to Bed tonight');

    watch.pressButton('Start');

    expect(watch.finishNight(240).session.wbtbInterval).toBeNull();
  });

  test('skipping it applies to one night only', () => {
    const watch = new TestWatch({ plan: WBTB_PLAN });
    watch.pressButton('Skip Wake Back to Bed');
    watch.pressButton('Start');
    expect(watch.finishNight(240).session.wbtbInterval).toBeNull();
    watch.pressButton('Done');

    watch.advanceClocks(20 * HOUR_MS);
    watch.pressButton('Start');

    expect(watch.finishNight(240).session.wbtbInterval).not.toBeNull();
  });

  test.each([
    ['a relaunch', (watch) => watch.relaunchProgram()],
    [
      'a resent plan',
      (watch) =>
        watch.receiveMessage({
          type: 'plan',
          plan: { ...DEFAULT_PLAN, ...WBTB_PLAN, id: 'plan-2', sequence: 2 },
        }),
    ],
  ])('a skip survives %s', (_, interruptBedtime) => {
    const watch = new TestWatch({ plan: WBTB_PLAN });
    watch.pressButton('Skip Wake Back to Bed');

    interruptBedtime(watch);

    expect(watch.getScreenText()).toContain('Wake Back to Bed off tonight');
  });

  test('a skip can be undone', () => {
    const watch = new TestWatch({ plan: WBTB_PLAN });
    watch.pressButton('Skip Wake Back to Bed');

    watch.pressButton('Use Wake Back to Bed');

    expect(watch.getScreenText()).toContain('Wake Back to Bed 02:20');
  });
});

describe('practice', () => {
  test('"Feel the cue" plays once, after four seconds', () => {
    const watch = new TestWatch();

    watch.pressButton('Feel the cue');
    watch.runUntilMinute(1);

    expect(watch.getEffects('playPulses').map(({ pulses }) => pulses[0].offsetMs)).toEqual([4000]);
  });

  test.each(['Feel the cue', 'Rehearse'])(
    '"%s" holds the workout session only while it plays',
    (label) => {
      const watch = new TestWatch();

      watch.pressButton(label);
      expect(watch.host.areSensorsRunning).toBe(true);
      watch.runUntilMinute(4);

      expectNoSession(watch);
    },
  );

  test('a rehearsal shows the intention and plays six times', () => {
    const watch = new TestWatch({ plan: { intention: 'Look at my hands' } });

    watch.pressButton('Rehearse');
    expect(watch.getScreenText()).toMatch(/1 of 6\n.*\nLook at my hands/);
    watch.runUntilMinute(5);

    expect(watch.getEffects('playPulses').map(({ minute }) => minute)).toEqual([
      0, 0.5, 1, 1.5, 2, 2.5,
    ]);
  });

  test('Done ends a rehearsal early', () => {
    const watch = new TestWatch();
    watch.pressButton('Rehearse');

    watch.pressButton('Done');
    watch.runUntilMinute(5);

    expect(watch.getEffects('playPulses')).toHaveLength(1);
  });
});
