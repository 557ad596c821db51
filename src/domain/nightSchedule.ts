import type { SessionPlan } from './records';
import {
  type CalendarDate,
  DAY_MS,
  findNextOccurrence,
  getUtcOffsetMs,
  HOUR_MS,
  MINUTE_MS,
  type TimeZone,
} from './time';

export const NIGHT_MIN_HOURS = 3;
export const NIGHT_MAX_HOURS = 14;
export const WBTB_MIN_HOURS_AFTER_START = 3;
export const WBTB_MIN_HOURS_BEFORE_WAKE = 1;
const NIGHT_DATE_ROLLOVER_HOUR = 18;

/** Both ends are inclusive. */
export interface TimeRange {
  earliestAt: number;
  latestAt: number;
}

/** A plan's times of day, resolved to instants for one start time. */
export interface NightSchedule {
  wakeAt: number;
  wakeRange: TimeRange;
  isWakeTimeValid: boolean;
  cueWindowStart: number;
  /** Null when Wake Back to Bed is off or its time is outside `wbtbRange`. */
  wbtbAt: number | null;
  /** Empty (`earliestAt > latestAt`) when the night is too short for Wake Back to Bed. */
  wbtbRange: TimeRange;
}

export type PlanTimes = Pick<SessionPlan, 'wakeTime' | 'wbtbEnabled' | 'wbtbTime'>;

function isInRange(at: number, range: TimeRange): boolean {
  return at >= range.earliestAt && at <= range.latestAt;
}

export function resolveNightSchedule(
  plan: PlanTimes,
  startAt: number,
  timeZone: TimeZone,
): NightSchedule {
  // Limits count from the minute on the clock, so 23:00:40 to 02:00 is a valid three hours.
  const startMinuteAt = Math.floor(startAt / MINUTE_MS) * MINUTE_MS;
  const wakeAt = findNextOccurrence(plan.wakeTime, startAt, timeZone);
  const wakeRange = {
    earliestAt: startMinuteAt + NIGHT_MIN_HOURS * HOUR_MS,
    latestAt: startMinuteAt + NIGHT_MAX_HOURS * HOUR_MS,
  };
  const wbtbRange = {
    earliestAt: startMinuteAt + WBTB_MIN_HOURS_AFTER_START * HOUR_MS,
    latestAt: wakeAt - WBTB_MIN_HOURS_BEFORE_WAKE * HOUR_MS,
  };
  const wbtbAt =
    plan.wbtbEnabled && plan.wbtbTime ? findNextOccurrence(plan.wbtbTime, startAt, timeZone) : null;

  return {
    wakeAt,
    wakeRange,
    isWakeTimeValid: isInRange(wakeAt, wakeRange),
    cueWindowStart: startAt + (wakeAt - startAt) / 2,
    wbtbAt: wbtbAt !== null && isInRange(wbtbAt, wbtbRange) ? wbtbAt : null,
    wbtbRange,
  };
}

/** A session started at `NIGHT_DATE_ROLLOVER_HOUR` or later belongs to the next date. */
export function getNightDate(startAt: number, timeZone: TimeZone): CalendarDate {
  const localMs = startAt + getUtcOffsetMs(timeZone, startAt);
  return new Date(localMs + DAY_MS - NIGHT_DATE_ROLLOVER_HOUR * HOUR_MS).toISOString().slice(0, 10);
}
