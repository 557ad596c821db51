import {
  NIGHT_MAX_HOURS,
  NIGHT_MIN_HOURS,
  type NightSchedule,
  type PlanTimes,
  type TimeRange,
  WBTB_MIN_HOURS_AFTER_START,
  WBTB_MIN_HOURS_BEFORE_WAKE,
} from './nightSchedule';
import { HOUR_MS, MINUTE_MS, type TimeOfDay } from './time';

export const DEFAULT_WAKE_TIME: TimeOfDay = '07:00';

/** A plan made longer than this before its wake time is taken to be made before bedtime. */
const MAX_LIKELY_NIGHT_MS = 9 * HOUR_MS;
const WBTB_SUGGESTED_DELAY_MS = 5.5 * HOUR_MS;
const WBTB_SUGGESTION_STEP_MS = 15 * MINUTE_MS;

function isEmptyRange(range: TimeRange): boolean {
  return range.earliestAt > range.latestAt;
}

/** A quarter hour five to six hours in, or the latest valid time. Null if no time is valid. */
export function suggestWbtbAt(
  startAt: number,
  { wakeAt, isWakeTimeValid, wbtbRange }: NightSchedule,
): number | null {
  if (!isWakeTimeValid || isEmptyRange(wbtbRange)) return null;
  const bedtimeAt = Math.max(startAt, wakeAt - MAX_LIKELY_NIGHT_MS);
  const stepCount = Math.round((bedtimeAt + WBTB_SUGGESTED_DELAY_MS) / WBTB_SUGGESTION_STEP_MS);
  return Math.min(stepCount * WBTB_SUGGESTION_STEP_MS, wbtbRange.latestAt);
}

export interface PlanError {
  field: 'wakeTime' | 'wbtbTime';
  message: string;
}

/** Returns the first violated limit, with a message that says what would be valid. */
export function findPlanError(
  plan: PlanTimes,
  schedule: NightSchedule,
  formatTime: (at: number) => string,
): PlanError | null {
  const formatRange = (range: TimeRange) =>
    `between ${formatTime(range.earliestAt)} and ${formatTime(range.latestAt)}`;

  if (!schedule.isWakeTimeValid) {
    return {
      field: 'wakeTime',
      message: `Wake time must be ${NIGHT_MIN_HOURS} to ${NIGHT_MAX_HOURS} hours from now. Pick a time ${formatRange(schedule.wakeRange)}, or send the plan nearer bedtime.`,
    };
  }
  if (!plan.wbtbEnabled || schedule.wbtbAt !== null) return null;

  const minNightHours = WBTB_MIN_HOURS_AFTER_START + WBTB_MIN_HOURS_BEFORE_WAKE;
  return {
    field: 'wbtbTime',
    message: isEmptyRange(schedule.wbtbRange)
      ? `Wake Back to Bed needs a night of ${minNightHours} hours or more. Wake later, or switch it off.`
      : `Pick a time ${formatRange(schedule.wbtbRange)}, so there’s enough sleep on both sides.`,
  };
}
