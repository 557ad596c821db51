import { createSession } from '@/dev/storage/recordFactories';

import { describeCues, getNightHeadline } from './nightSummary';
import { EPOCH_MS, HOUR_MS } from './time';

/** `hourlyStages` gives one stage per hour of a night planned for eight. */
function describeUncuedNight(endReason, hourlyStages) {
  const session = createSession({ cueCount: 0, endReason });
  const epochs = hourlyStages.flatMap((stage) => Array(HOUR_MS / EPOCH_MS).fill({ stage }));
  return describeCues(
    { ...session, endAt: session.startAt + hourlyStages.length * HOUR_MS },
    epochs,
  );
}

test.each([
  ['no sustained dreaming after the midpoint', 'wakeTime', Array(8).fill('light')],
  ['no sustained dreaming after the midpoint', 'user', Array(7).fill('light')],
  ['the night ended early', 'user', Array(3).fill('light')],
  ['the night ended early', 'error', Array(5).fill('light')],
  ['battery ran low', 'battery', Array(3).fill('light')],
  ['battery ran low', 'battery', []],
  ['off your wrist', 'wakeTime', [...Array(5).fill('light'), null, null, null]],
])(
  'a night without cues is explained by "%s" (end reason %s)',
  (expected, endReason, hourlyStages) => {
    expect(describeUncuedNight(endReason, hourlyStages)).toContain(expected);
  },
);

test.each([
  [1, 1, 'Your watch played 1 cue, and it woke you.'],
  [4, 0, 'Your watch played 4 cues, and none woke you.'],
  [4, 2, 'Your watch played 4 cues, and 2 woke you.'],
])('%i cues with %i awakenings are described', (cueCount, awakenings, expected) => {
  expect(describeCues(createSession({ cueCount, awakenings }), [])).toBe(expected);
});

test('a night without sleep has the headline "No sleep detected"', () => {
  expect(getNightHeadline(createSession({ sleepMinutes: 0, remMinutes: 0 }))).toBe(
    'No sleep detected',
  );
});
