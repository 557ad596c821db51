import { createSession } from '@/dev/storage/recordFactories';

import {
  chooseNextStep,
  isDaytimeSleep,
  isNighttime,
  isPlanUnusableAtBedtime,
} from './timeOfDayRules';

function getLocalInstant(time) {
  return new Date(`2027-01-11T${time}`).getTime();
}

test.each([
  ['04:00', { isMorningRecorded: true }, 'createEntry'],
  ['08:00', {}, 'createEntry'],
  ['08:00', { isMorningRecorded: true }, 'train'],
  ['15:00', {}, 'train'],
  ['22:00', {}, 'plan'],
  ['00:30', {}, 'plan'],
  ['22:00', { planCreatedAt: getLocalInstant('00:30') }, 'plan'],
  ['22:00', { planCreatedAt: getLocalInstant('21:00') }, 'rehearse'],
  ['22:00', { isWatchPaired: false }, 'rehearse'],
])('at %s with %j the next step is %s', (time, overrides, expected) => {
  const progress = {
    isMorningRecorded: false,
    planCreatedAt: null,
    isWatchPaired: true,
    ...overrides,
  };

  expect(chooseNextStep(getLocalInstant(time), progress)).toBe(expected);
});

test.each([
  ['20:59', false],
  ['21:00', true],
  ['06:59', true],
  ['07:00', false],
])('%s is nighttime: %s', (time, expected) => {
  expect(isNighttime(getLocalInstant(time))).toBe(expected);
});

test.each([
  ['23:00', '16:15', true],
  ['23:00', '07:00', false],
  ['12:00', '07:00', false],
])('at %s a plan that wakes at %s is flagged: %s', (time, wakeTime, expected) => {
  expect(isPlanUnusableAtBedtime({ wakeTime, wbtbEnabled: false }, getLocalInstant(time))).toBe(
    expected,
  );
});

test.each([
  ['13:00', true],
  ['23:00', false],
  ['02:00', false],
])('sleep from %s is daytime sleep: %s', (time, expected) => {
  expect(isDaytimeSleep(createSession({ startAt: Date.parse(`2027-01-11T${time}Z`) }))).toBe(
    expected,
  );
});
