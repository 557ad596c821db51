import { resolveNightSchedule } from './nightSchedule';
import { findPlanError, suggestWbtbAt } from './planRules';

const UTC = { utcOffsetMin: 0, nextTransition: null };
const START_AT = Date.parse('2027-01-11T23:10Z');

function createPlan(wakeTime) {
  const plan = { wakeTime, wbtbEnabled: true, wbtbTime: null };
  return { plan, schedule: resolveNightSchedule(plan, START_AT, UTC) };
}

test('the suggested Wake Back to Bed time is a quarter hour five to six hours in', () => {
  expect(suggestWbtbAt(START_AT, createPlan('07:00').schedule)).toBe(
    Date.parse('2027-01-12T04:45Z'),
  );
});

test('a plan made well before bedtime counts from nine hours before the wake time', () => {
  expect(suggestWbtbAt(START_AT, createPlan('12:00').schedule)).toBe(
    Date.parse('2027-01-12T08:30Z'),
  );
});

test('in a short night the suggestion is the latest valid time', () => {
  expect(suggestWbtbAt(START_AT, createPlan('05:00').schedule)).toBe(
    Date.parse('2027-01-12T04:00Z'),
  );
});

test('a night under four hours has no suggestion', () => {
  expect(suggestWbtbAt(START_AT, createPlan('03:00').schedule)).toBeNull();
});

test('Wake Back to Bed in a night under four hours is refused with the minimum length', () => {
  const { plan, schedule } = createPlan('03:00');
  expect(findPlanError(plan, schedule, String)).toEqual({
    field: 'wbtbTime',
    message: expect.stringContaining('4 hours or more'),
  });
});
