import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/dev/host/propertyOptions';
import { getCueMinutes, startNight } from '@/dev/host/testWatch';

/** Four hours: the cue window starts at epoch 240, and Wake Back to Bed at epoch 360. */
const PLAN = { wakeTime: '03:00', wbtbTime: '02:00' };
const CUE_WINDOW_EPOCH_INDEX = 240;
const WBTB_EPOCH_INDEX = 360;
/** The night is simulated from here, after a gap, which keeps each run short. */
const FIRST_MINUTE = 105;

const segmentArbitrary = fc.record({
  epochCount: fc.integer({ min: 1, max: 16 }),
  stage: fc.constantFrom('rem', 'rem', 'rem', 'rem', 'light', 'deep', 'wake'),
  hrBpm: fc.constantFrom(60, 60, 60, 60, 60, 55, 69, 70, 80, null, 300),
  activityCount: fc.constantFrom(0, 0, 0, 0, 0, 0, 0, 3, 10, 11, 200, null),
});

const nightArbitrary = fc.record({
  segments: fc.array(segmentArbitrary, { minLength: 15, maxLength: 35 }),
  wbtbEnabled: fc.boolean(),
  interruptions: fc.array(
    fc.record({
      minute: fc.integer({ min: FIRST_MINUTE, max: 200 }),
      type: fc.constantFrom('crash', 'awake'),
    }),
    { maxLength: 3 },
  ),
});

function runRandomNight({ segments, wbtbEnabled, interruptions }) {
  const epochs = segments.flatMap((segment) => Array(segment.epochCount).fill(segment));
  const watch = startNight({
    plan: { ...PLAN, wbtbEnabled },
    script: (minute) => (minute === 0 ? {} : epochs[(minute * 2) % epochs.length]),
    tickIntervalMs: 15_000,
  });
  watch.runUntilMinute(0.25);
  watch.relaunchProgram(FIRST_MINUTE - 0.25);

  for (const { minute, type } of interruptions.toSorted((a, b) => a.minute - b.minute)) {
    watch.runUntilMinute(minute + 0.25);
    if (type === 'crash') watch.relaunchProgram(0.5);
    else if (watch.host.screen.id === 'running') watch.pressButton("I'm awake");
  }
  const result = watch.finishNight(240);
  return {
    ...result,
    watch,
    wbtbEnabled,
    cueIndexes: getCueMinutes(result).map((minute) => minute * 2),
  };
}

function assertForRandomNights(assertNight) {
  fc.assert(
    fc.property(nightArbitrary, (night) => assertNight(runRandomNight(night))),
    PROPERTY_OPTIONS,
  );
}

test('the random nights include undisturbed cues, awakenings and disabled cues', () => {
  const sessions = fc
    .sample(nightArbitrary, { seed: 1, numRuns: 40 })
    .map((night) => runRandomNight(night).session);

  expect(new Set(sessions.map(({ awakenings }) => awakenings))).toEqual(new Set([0, 1, 2, 3]));
  expect(sessions.some(({ cueCount, awakenings }) => cueCount > awakenings)).toBe(true);
});

test('a cue is stored exactly when the four conditions hold and no wake buzz starts', () => {
  assertForRandomNights(({ epochs: { stages }, cues, cueIndexes, wbtbEnabled }) => {
    const expectedIndexes = [];
    let awakeningCount = 0;
    for (let index = CUE_WINDOW_EPOCH_INDEX; index < stages.length; index++) {
      if (wbtbEnabled && index === WBTB_EPOCH_INDEX) continue;
      const minutesSinceCue = (index - (expectedIndexes.at(-1) ?? -Infinity)) / 2;
      const isSustained = stages.slice(index - 5, index) === 'rrrrr';
      if (isSustained && minutesSinceCue >= 10 * 2 ** awakeningCount && awakeningCount < 3) {
        if (cues[expectedIndexes.length]?.outcome === 'woke') awakeningCount++;
        expectedIndexes.push(index);
      }
    }
    expect(cueIndexes).toEqual(expectedIndexes);
  });
});

test('a cue is woke exactly when motion or heart rate rises in the next three epochs', () => {
  assertForRandomNights(({ epochs: { hrBpm, motionPct }, cues, cueIndexes, wbtbEnabled }) => {
    const expectedOutcomes = cueIndexes.map((index) => {
      const buzzIndex = wbtbEnabled && index < WBTB_EPOCH_INDEX ? WBTB_EPOCH_INDEX : Infinity;
      const endIndex = Math.min(index + 3, buzzIndex);
      const baselineBpm = (hrBpm[index - 2] + hrBpm[index - 1]) / 2;
      const hasMoved = motionPct.slice(index, endIndex).some((pct) => pct > 50);
      const hasRisen = hrBpm.slice(index, endIndex).some((bpm) => bpm >= baselineBpm + 10);
      return hasMoved || hasRisen ? 'woke' : 'noWake';
    });
    expect(cues.map(({ outcome }) => outcome)).toEqual(expectedOutcomes);
  });
});

test('the watch plays each stored cue once, the planned buzz once, and nothing else', () => {
  assertForRandomNights(({ watch, cueIndexes, wbtbEnabled }) => {
    const plays = watch.getEffects('playPulses');
    const cuePlays = plays.filter(({ pulses }) => pulses[0].haptic === 'start');

    expect(cuePlays.map(({ minute }) => Math.floor(minute * 2))).toEqual(cueIndexes);
    expect(plays.length - cuePlays.length).toBe(wbtbEnabled ? 1 : 0);
  });
});

test("the session's totals agree with its epochs and cues", () => {
  assertForRandomNights(({ session, epochs: { stages }, cues }) => {
    const onsetIndex = stages.search(/[ldr]{3}/);
    const awakenings = cues.filter(({ outcome }) => outcome === 'woke').length;

    expect(stages).toHaveLength(480);
    expect(session).toMatchObject({
      latencyMin: onsetIndex === -1 ? null : onsetIndex / 2,
      remMinutes: stages.replace(/[^r]/g, '').length / 2,
      sleepMinutes: stages.replace(/[w-]/g, '').length / 2,
      cueCount: cues.length,
      awakenings,
      cuesDisabled: awakenings === 3,
    });
  });
});
