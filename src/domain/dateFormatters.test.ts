import { createDateFormatters } from './dateFormatters';

function createFormatters(overrides = {}) {
  return createDateFormatters({
    locale: 'en-US',
    uses24HourClock: null,
    firstWeekday: 0,
    ...overrides,
  });
}

test.each([
  ['en-US', true, /^18:05$/],
  ['en-GB', false, /^6:05\spm$/],
])('the clock setting overrides the convention of %s', (locale, uses24HourClock, expected) => {
  expect(createFormatters({ locale, uses24HourClock }).formatTimeOfDay('18:05')).toMatch(expected);
});

test('weekdays start on the first day of the region', () => {
  const { orderedWeekdays, formatWeekday } = createFormatters({ firstWeekday: 6 });

  expect(orderedWeekdays.map((weekday) => formatWeekday(weekday, 'weekdayShort')).join()).toBe(
    'Sat,Sun,Mon,Tue,Wed,Thu,Fri',
  );
});

test('an instant is shown in the time zone that is passed in', () => {
  const auckland = { utcOffsetMin: 780, nextTransition: null };

  expect(createFormatters().formatTime(Date.parse('2027-01-11T10:00Z'), auckland)).toMatch(
    /^11:00\sPM$/,
  );
});

test.each([
  ['2027-01-03', 'Today'],
  ['2027-01-02', 'Yesterday'],
  ['2027-01-01', 'Fri, Jan 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('on 2027-01-03, %s is shown as %s', (date, expected) => {
  expect(createFormatters().formatRelativeDate(date, '2027-01-03')).toBe(expected);
});
