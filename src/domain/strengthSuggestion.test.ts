import { createSession } from '@/dev/storage/recordFactories';

import { suggestStrength } from './strengthSuggestion';

const UNNOTICED = { answer: 'notNoticed' };
const WOKE = { answer: 'wokeMe' };
const IN_DREAM = { answer: 'inDream' };
const RESTLESS = { cueCount: 3, awakenings: 2 };

// Each case lists its nights newest first.
test.each([
  ['three unnoticed nights suggest one step up', 1, [UNNOTICED, UNNOTICED, UNNOTICED], 2],
  ['two unnoticed nights suggest nothing', 1, [UNNOTICED, UNNOTICED], undefined],
  ['unanswered nights suggest nothing', 2, [{}, {}, {}], undefined],
  ['a night without cues is skipped', 2, [UNNOTICED, { cueCount: 0 }, UNNOTICED, UNNOTICED], 3],
  [
    'a night of awakenings prevents a step up',
    2,
    [UNNOTICED, UNNOTICED, { ...UNNOTICED, ...RESTLESS }],
    undefined,
  ],
  ['being woken on two of three nights suggests one step down', 3, [WOKE, IN_DREAM, WOKE], 2],
  ['measured awakenings count without an answer', 2, [RESTLESS, RESTLESS], 1],
  [
    'a cue noticed in the dream outweighs measured awakenings',
    2,
    [{ ...IN_DREAM, ...RESTLESS }, RESTLESS],
    undefined,
  ],
  ['only the last three nights count', 2, [WOKE, IN_DREAM, IN_DREAM, WOKE], undefined],
  [
    'nights before a change of strength do not count',
    2,
    [WOKE, { ...WOKE, strength: 3 }, WOKE],
    undefined,
  ],
  ['there is no step below 1', 1, [WOKE, WOKE], undefined],
  ['there is no step above 3', 3, [UNNOTICED, UNNOTICED, UNNOTICED], undefined],
])('%s', (_, strength, nights, expected) => {
  const sessions = nights.map((night, index) =>
    createSession({ id: String(index), strength, ...night }),
  );
  const answers = new Map(nights.map(({ answer }, index) => [String(index), answer]));

  expect(suggestStrength(strength, sessions, answers)?.strength).toBe(expected);
});
