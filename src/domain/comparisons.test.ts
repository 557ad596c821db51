import { createEntry, createSession, TODAY } from '@/dev/storage/recordFactories';

import { addCalendarDays } from './calendar';
import { compareLucidRates, computeAwakeningRates, computeChange } from './comparisons';

/** The first night is lucid. */
function createNights(count, sessionOverrides) {
  return Array.from({ length: count }, (_, index) => {
    const date = addCalendarDays(TODAY, -index);
    return {
      date,
      sessions: [createSession({ date, ...sessionOverrides })],
      entries: [createEntry({ date, lucid: index === 0 })],
    };
  });
}

function compareByCues(cuedCount, uncuedCount) {
  const nights = [
    ...createNights(cuedCount, { cueCount: 2 }),
    ...createNights(uncuedCount, { cueCount: 0 }),
  ];
  return compareLucidRates(nights, ({ cueCount }) => cueCount > 0);
}

test('lucid rates are compared once each side has five nights', () => {
  expect(compareByCues(10, 5)).toMatchObject({ matching: { value: 0.1 }, other: { value: 0.2 } });
});

test('with four nights on one side, both sides give their counts and no rate', () => {
  expect(compareByCues(10, 4)).toEqual({
    matching: { value: null, lucidNightCount: 1, nightCount: 10 },
    other: { value: null, lucidNightCount: 1, nightCount: 4 },
  });
});

test('a strength has an awakening rate once it has five nights with cues', () => {
  const nights = [
    ...createNights(9, { strength: 1, cueCount: 0 }),
    ...createNights(5, { strength: 2, cueCount: 4, awakenings: 1 }),
    ...createNights(4, { strength: 3, cueCount: 2, awakenings: 2 }),
  ];

  expect(computeAwakeningRates(nights)).toEqual([
    { strength: 2, nightCount: 5, cueCount: 20, awakeningCount: 5, value: 0.25 },
    { strength: 3, nightCount: 4, cueCount: 8, awakeningCount: 8, value: null },
  ]);
});

test.each([
  [5, 5, 20],
  [4, 5, null],
  [5, 4, null],
])(
  'the change between ranges of %i and %i nights is %s',
  (currentCount, previousCount, expected) => {
    expect(
      computeChange(
        { value: 90, nightCount: currentCount },
        { value: 70, nightCount: previousCount },
      ),
    ).toBe(expected);
  },
);
