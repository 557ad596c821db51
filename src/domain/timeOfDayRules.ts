import { getLocalTimeZone, toCalendarDate } from './calendar';
import type { SleepSession } from './nightRecords';
import { type PlanTimes, resolveNightSchedule } from './nightSchedule';
import { type CalendarDate, getTimeOfDay, HOUR_MS, parseTimeOfDay } from './time';

// The hours of the local day at which the app's appearance and Home's suggestion change.
const NIGHT_WAKING_START_HOUR = 2;
const MORNING_START_HOUR = 5;
const DARK_END_HOUR = 7;
const RECALL_END_HOUR = 11;
const AFTERNOON_START_HOUR = 12;
const EVENING_START_HOUR = 18;
const DARK_START_HOUR = 21;

/** A plan younger than this counts as sent for the coming night. */
const RECENT_PLAN_MS = 8 * HOUR_MS;

export function isNighttime(now: number): boolean {
  const hour = new Date(now).getHours();
  return hour >= DARK_START_HOUR || hour < DARK_END_HOUR;
}

export function getGreeting(now: number): string {
  const hour = new Date(now).getHours();
  if (hour < MORNING_START_HOUR) return 'In the quiet hours';
  if (hour < AFTERNOON_START_HOUR) return 'Good morning';
  return hour < EVENING_START_HOUR ? 'Good afternoon' : 'Good evening';
}

/** True from the arrival of this morning's report until the evening, when the next night matters more. */
export function isReportCurrent(now: number, nightDate: CalendarDate | undefined): boolean {
  return nightDate === toCalendarDate(now) && new Date(now).getHours() < EVENING_START_HOUR;
}

/** True late in the evening if the watch would refuse to start `plan`, for example one left from a nap. */
export function isPlanUnusableAtBedtime(plan: PlanTimes, now: number): boolean {
  const isBedtime = new Date(now).getHours() >= DARK_START_HOUR;
  return isBedtime && !resolveNightSchedule(plan, now, getLocalTimeZone(now)).isWakeTimeValid;
}

export function isDaytimeSleep({ startAt, timeZone }: SleepSession): boolean {
  const { hour } = parseTimeOfDay(getTimeOfDay(startAt, timeZone));
  return hour >= DARK_END_HOUR && hour < EVENING_START_HOUR;
}

export type NextStep = 'createEntry' | 'train' | 'plan' | 'rehearse';

export interface DayProgress {
  /** Today has an entry or is marked "No dream remembered". */
  isMorningRecorded: boolean;
  planCreatedAt: number | null;
  isWatchPaired: boolean;
}

export function chooseNextStep(now: number, progress: DayProgress): NextStep {
  const hour = new Date(now).getHours();
  if (hour >= EVENING_START_HOUR || hour < NIGHT_WAKING_START_HOUR) {
    const hasRecentPlan =
      progress.planCreatedAt !== null && now - progress.planCreatedAt < RECENT_PLAN_MS;
    return hasRecentPlan || !progress.isWatchPaired ? 'rehearse' : 'plan';
  }
  if (hour < MORNING_START_HOUR) return 'createEntry';
  return hour < RECALL_END_HOUR && !progress.isMorningRecorded ? 'createEntry' : 'train';
}
