import { getNightDate, resolveNightSchedule } from './nightSchedule';
import { HOUR_MS } from './time';

const UTC = { utcOffsetMin: 0, nextTransition: null };
const SPRING_FORWARD = {
  utcOffsetMin: -300,
  nextTransition: { at: Date.parse('2027-03-14T07:00Z'), utcOffsetMin: -240 },
};
const FALL_BACK = {
  utcOffsetMin: -240,
  nextTransition: { at: Date.parse('2027-11-07T06:00Z'), utcOffsetMin: -300 },
};

function resolveSchedule(start, wakeTime, { wbtbTime = null, timeZone = UTC } = {}) {
  return resolveNightSchedule(
    { wakeTime, wbtbEnabled: wbtbTime !== null, wbtbTime },
    Date.parse(start),
    timeZone,
  );
}

test.each([
  ['01:59', false],
  ['02:00', true],
  ['13:00', true],
  ['13:01', false],
])('from 23:00:40, a wake time of %s is valid: %s', (wakeTime, expected) => {
  expect(resolveSchedule('2027-01-11T23:00:40Z', wakeTime).isWakeTimeValid).toBe(expected);
});

test.each([
  ['01:59', false],
  ['02:00', true],
  ['06:00', true],
  ['06:01', false],
])('from 23:00 to 07:00, Wake Back to Bed at %s is valid: %s', (wbtbTime, expected) => {
  expect(resolveSchedule('2027-01-11T23:00Z', '07:00', { wbtbTime }).wbtbAt !== null).toBe(
    expected,
  );
});

test('the cue window starts at the midpoint', () => {
  expect(resolveSchedule('2027-01-11T23:00Z', '07:00').cueWindowStart).toBe(
    Date.parse('2027-01-12T03:00Z'),
  );
});

test('a night across the spring transition is one hour shorter', () => {
  const start = '2027-03-13T23:00-05:00';
  expect(
    resolveSchedule(start, '07:00', { timeZone: SPRING_FORWARD }).wakeAt - Date.parse(start),
  ).toBe(7 * HOUR_MS);
});

test('a time in the skipped hour moves forward', () => {
  expect(
    resolveSchedule('2027-03-13T22:00-05:00', '02:30', { timeZone: SPRING_FORWARD }).wakeAt,
  ).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('a time in the repeated hour takes its first occurrence', () => {
  expect(resolveSchedule('2027-11-06T22:00-04:00', '01:30', { timeZone: FALL_BACK }).wakeAt).toBe(
    Date.parse('2027-11-07T01:30-04:00'),
  );
});

test.each([
  ['00:01', '2027-01-11'],
  ['17:59', '2027-01-11'],
  ['18:00', '2027-01-12'],
])('a session started at %s on January 11 is dated %s', (time, expected) => {
  expect(
    getNightDate(Date.parse(`2027-01-11T${time}+13:00`), {
      utcOffsetMin: 780,
      nextTransition: null,
    }),
  ).toBe(expected);
});
