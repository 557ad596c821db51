import { createEntry, TODAY } from '@/dev/storage/recordFactories';

import { buildDreamCalendar } from './dreamCalendar';

test.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-02'],
])('with first weekday %i the current week starts on %s', (firstWeekday, expected) => {
  expect(buildDreamCalendar([], TODAY, firstWeekday).at(-1)[0].date).toBe(expected);
});

test('the last cell is today, with its dream count and lucid flag', () => {
  const weeks = buildDreamCalendar([createEntry(), createEntry({ lucid: true })], TODAY, 0);

  expect(weeks.flat().at(-1)).toEqual({ date: TODAY, dreamCount: 2, isLucid: true });
});
