import { getCueMinutes, getEpochAtMinute, startNight } from '@/dev/host/testWatch';

// The default plan lasts 480 minutes, so its cue window starts at minute 240.

/** Dreaming throughout, apart from the epochs in `overridesByMinute`. */
function startDreamingNight(overridesByMinute = {}, plan = {}) {
  return startNight({ plan, script: (minute) => ({ stage: 'rem', ...overridesByMinute[minute] }) });
}

const MOVEMENT = { activityCount: 100 };

describe('eligibility', () => {
  test('dreaming before the midpoint is recorded and plays no cue', () => {
    const watch = startDreamingNight();

    expect(watch.finishNight(239).session.remMinutes).toBe(239);
    expect(watch.getEffects('playPulses')).toEqual([]);
  });

  test('sustained dreaming is cued at the midpoint and then every 10 minutes', () => {
    expect(getCueMinutes(startDreamingNight().finishNight(265))).toEqual([240, 250, 260]);
  });

  test.each([
    [4, []],
    [5, [252.5]],
  ])('%i consecutive dreaming epochs give cues at minutes %j', (epochCount, expected) => {
    const isDreaming = (minute) => minute >= 250 && minute < 250 + epochCount / 2;
    const watch = startNight({
      script: (minute) => ({ stage: isDreaming(minute) ? 'rem' : 'light' }),
    });

    expect(getCueMinutes(watch.finishNight(260))).toEqual(expected);
  });

  test.each([{ hrBpm: null }, { activityCount: null }, { stage: 'light' }])(
    'an epoch with %j restarts the run of dreaming epochs',
    (override) => {
      expect(getCueMinutes(startDreamingNight({ 239: override }).finishNight(245))).toEqual([242]);
    },
  );
});

describe('playback', () => {
  test('a wake buzz replaces a cue that is due at the same time', () => {
    const watch = startDreamingNight({}, { wbtbEnabled: true, wbtbTime: '03:00' });

    expect(watch.finishNight(245).cues).toEqual([]);
    expect(watch.getEffects('playPulses')).toMatchObject([{ minute: 240 }]);
  });

  test('a cue plays the planned rhythm and strength after a lead time of one second', () => {
    const watch = startDreamingNight({}, { rhythm: 'B', strength: 1 });

    const { cues } = watch.finishNight(245);

    expect(cues).toMatchObject([{ rhythm: 'B', strength: 1, outcome: 'noWake', nextGapMin: 10 }]);
    expect(watch.getEffects('playPulses')).toMatchObject([
      { pulses: [1000, 2200, 3400].map((offsetMs) => ({ offsetMs, haptic: 'click' })) },
    ]);
  });

  test.each([
    [true, [{ rhythm: 'A', offsetMs: 1000, volume: 0.5 }]],
    [false, []],
  ])('soundsOn %p plays the sounds %j', (soundsOn, expected) => {
    const watch = startDreamingNight({}, { soundsOn });

    watch.runUntilMinute(245);

    expect(watch.getEffects('playSound')).toMatchObject(expected);
  });
});

describe('the outcome of a cue at minute 240', () => {
  test.each([
    ['woke', 'motion above 0.5', { 240: { activityCount: 10.5 } }],
    ['noWake', 'motion of exactly 0.5', { 240: { activityCount: 10 } }],
    ['woke', 'a rise of exactly 10 bpm', { 240.5: { hrBpm: 70 } }],
    ['noWake', 'a rise of 9.9 bpm', { 240.5: { hrBpm: 69.9 } }],
    [
      'woke',
      'a rise of 10 bpm over the mean of two epochs',
      { 239: { hrBpm: 56 }, 240: { hrBpm: 68 } },
    ],
    ['woke', 'motion in the third epoch', { 241: MOVEMENT }],
    ['noWake', 'motion in the fourth epoch', { 241.5: MOVEMENT }],
    ['woke', 'motion while the pulse is lost', { 240: { ...MOVEMENT, hrBpm: null } }],
  ])('is %s after %s', (outcome, _description, overrides) => {
    expect(startDreamingNight(overrides).finishNight(245).cues).toMatchObject([{ outcome }]);
  });

  test.each([
    ['woke', MOVEMENT],
    ['noWake', {}],
  ])('is %s when the night stops within an epoch with %j', (outcome, override) => {
    const { cues } = startDreamingNight({ 240: override }).finishNight(240.25);

    expect(cues).toMatchObject([{ outcome }]);
  });

  test('ignores motion that follows a wake buzz', () => {
    const watch = startDreamingNight({ 241: MOVEMENT }, { wbtbEnabled: true, wbtbTime: '03:01' });

    const result = watch.finishNight(245);

    expect(getEpochAtMinute(result, 241).motion).toBeGreaterThan(0.5);
    expect(result.cues).toMatchObject([{ outcome: 'noWake' }]);
  });
});

describe('backoff', () => {
  const THREE_AWAKENINGS = { 240: MOVEMENT, 260: MOVEMENT, 300: MOVEMENT };

  test('each awakening doubles the gap', () => {
    const result = startDreamingNight({ 240: MOVEMENT, 260: MOVEMENT }).finishNight(345);

    expect(getCueMinutes(result)).toEqual([240, 260, 300, 340]);
    expect(result.cues.map(({ nextGapMin }) => nextGapMin)).toEqual([20, 40, 40, 40]);
  });

  test('three awakenings disable cues for the night', () => {
    const { session } = startDreamingNight(THREE_AWAKENINGS).finishNight(480);

    expect(session).toMatchObject({
      cueCount: 3,
      awakenings: 3,
      cuesDisabled: true,
      remMinutes: 480,
    });
  });

  test('a cue counts at most one awakening', () => {
    const watch = startDreamingNight({ 240: MOVEMENT, 240.5: MOVEMENT, 241: MOVEMENT });

    expect(watch.finishNight(245).session.awakenings).toBe(1);
  });

  test('the next night starts again with a gap of 10 minutes', () => {
    const overrides = { ...THREE_AWAKENINGS };
    const watch = startDreamingNight(overrides);
    watch.finishNight(480);
    watch.relaunchProgram(16 * 60);
    delete overrides[240];

    watch.pressButton('Start');

    expect(getCueMinutes(watch.finishNight(255))).toEqual([240, 250]);
  });
});
