import { BEDTIME_AT } from '@/dev/host/defaults';
import { getCueMinutes, startNight } from '@/dev/host/testWatch';
import { STRENGTH_DEFINITIONS } from '@/src/domain/rhythms';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';

/** The buzz is due at minute 200. */
const WBTB_PLAN = { wbtbEnabled: true, wbtbTime: '02:20', intention: 'Look at my hands' };

const getPlayMinutes = (watch) => watch.getEffects('playPulses').map(({ minute }) => minute);

function getWakeMinuteRange({ epochs: { stages } }) {
  return [stages.indexOf('w') / 2, (stages.lastIndexOf('w') + 1) / 2];
}

function runUntilWbtb(script) {
  const watch = startNight({ plan: WBTB_PLAN, script });
  watch.runUntilMinute(200);
  return watch;
}

describe('Wake Back to Bed', () => {
  test('the buzz uses haptics that no cue uses', () => {
    const [{ pulses }] = runUntilWbtb().getEffects('playPulses');

    for (const { watchHaptic } of Object.values(STRENGTH_DEFINITIONS)) {
      expect(pulses.map(({ haptic }) => haptic)).not.toContain(watchHaptic);
    }
  });

  test('the buzz starts after a lead time of one second', () => {
    expect(runUntilWbtb().getEffects('playPulses')[0].pulses[0].offsetMs).toBe(1000);
  });

  test('the screen says to stay up and shows the intention', () => {
    expect(runUntilWbtb().getScreenText()).toContain('Stay up 15 min\nLook at my hands');
  });

  test('epochs are wake, and not awakenings, until "Back to bed"', () => {
    const watch = runUntilWbtb((minute) => ({ activityCount: minute >= 200 ? 100 : 0 }));
    watch.runUntilMinute(212);

    watch.pressButton('Back to bed');

    const result = watch.finishNight(230);
    expect(getWakeMinuteRange(result)).toEqual([200, 212]);
    expect(result.session).toMatchObject({
      awakenings: 0,
      wbtbInterval: { startAt: BEDTIME_AT + 200 * MINUTE_MS, endAt: BEDTIME_AT + 212 * MINUTE_MS },
    });
  });

  test('without "Back to bed", sensing resumes after 15 minutes plus 10 still minutes', () => {
    expect(getWakeMinuteRange(runUntilWbtb().finishNight(240))).toEqual([200, 225]);
  });

  test('movement restarts the 10 still minutes', () => {
    const watch = runUntilWbtb((minute) => ({ activityCount: minute === 220 ? 100 : 0 }));

    expect(getWakeMinuteRange(watch.finishNight(240))).toEqual([200, 230.5]);
  });

  test.each([
    ['Feel the cue', 1],
    ['Rehearse', 6],
  ])('"%s" plays %i times and stores no CueEvent', (label, playCount) => {
    const watch = runUntilWbtb();

    watch.pressButton(label);

    expect(watch.finishNight(210).cues).toEqual([]);
    expect(getPlayMinutes(watch)).toHaveLength(1 + playCount);
  });

  test('a relaunch after the buzz restores the screen and does not repeat the buzz', () => {
    const watch = runUntilWbtb();

    watch.relaunchProgram(1);
    watch.runUntilMinute(205);

    expect(watch.host.screen.id).toBe('wbtb');
    expect(getPlayMinutes(watch)).toEqual([200]);
  });

  test.each([
    [15, [205]],
    [60, []],
  ])(
    'after %i minutes of downtime across its time, it plays at minutes %j',
    (downtimeMin, expected) => {
      const watch = startNight({ plan: WBTB_PLAN });
      watch.runUntilMinute(190);

      watch.relaunchProgram(downtimeMin);
      watch.runUntilMinute(260);

      expect(getPlayMinutes(watch).map(Math.floor)).toEqual(expected);
    },
  );
});

describe('clock changes', () => {
  test.each([
    ['after a skipped hour', 60, '05:30', 330],
    ['inside a skipped hour', 60, '02:30', 210],
    ['after a repeated hour', -60, '04:00', 360],
  ])('a buzz %s plays once', (_description, utcOffsetMin, wbtbTime, expectedMinute) => {
    const nextTransition = { at: BEDTIME_AT + 3 * HOUR_MS, utcOffsetMin };
    const watch = startNight({
      plan: { ...WBTB_PLAN, wbtbTime },
      device: { timeZone: { utcOffsetMin: 0, nextTransition } },
    });

    watch.runUntilMinute(420);

    expect(getPlayMinutes(watch)).toEqual([expectedMinute]);
  });

  test('a buzz inside a repeated hour plays only at the first occurrence', () => {
    const nextTransition = { at: BEDTIME_AT + 4 * HOUR_MS, utcOffsetMin: -60 };
    const watch = startNight({
      plan: WBTB_PLAN,
      device: { timeZone: { utcOffsetMin: 0, nextTransition } },
    });

    watch.runUntilMinute(300);

    expect(getPlayMinutes(watch)).toEqual([200]);
  });

  test.each([-2, 2])(
    'setting the clock by %i hours does not move the buzz, even after a relaunch',
    (hours) => {
      const watch = startNight({ plan: WBTB_PLAN });
      watch.runUntilMinute(100);

      watch.device.wallMs += hours * HOUR_MS;
      watch.runUntilMinute(110);
      watch.relaunchProgram(5);
      watch.runUntilMinute(330);

      expect(getPlayMinutes(watch)).toEqual([200]);
    },
  );
});

describe('"Wake me"', () => {
  test.each([
    [true, [180]],
    [false, []],
  ])('wakeAlarmEnabled %p buzzes at minutes %j', (wakeAlarmEnabled, expected) => {
    const watch = startNight({ plan: { wakeTime: '02:00', wakeAlarmEnabled } });

    watch.runUntilMinute(215);

    expect(getPlayMinutes(watch)).toEqual(expected);
  });

  test('"I\'m awake" stops the buzz', () => {
    const watch = startNight({ plan: { wakeTime: '02:00', wakeAlarmEnabled: true } });
    watch.runUntilMinute(180);

    watch.pressButton("I'm awake");

    expect(watch.getEffects('stopPlayback')).toMatchObject([{ minute: 180 }]);
  });
});

describe('"I\'m awake"', () => {
  test('epochs are wake until 10 still minutes have passed', () => {
    const watch = startNight({ script: (minute) => ({ activityCount: minute < 33 ? 100 : 0 }) });
    watch.runUntilMinute(30);

    watch.pressButton("I'm awake");

    expect(getWakeMinuteRange(watch.finishNight(60))).toEqual([30, 43]);
  });

  test('a cue that was about to play waits for new dreaming', () => {
    const watch = startNight({ script: () => ({ stage: 'rem' }) });
    watch.runUntilMinute(240);

    watch.pressButton("I'm awake");

    expect(getCueMinutes(watch.finishNight(255))).toEqual([252.5]);
  });
});
