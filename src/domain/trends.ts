import { addCalendarDays } from './calendar';
import { groupByDateSince } from './collections';
import type { SleepSession } from './nightRecords';
import type { JournalEntry } from './records';
import type { CalendarDate } from './time';

export const TREND_RANGES_DAYS = [7, 30, 90] as const;
export type TrendRangeDays = (typeof TREND_RANGES_DAYS)[number];

export const TRENDS_MIN_NIGHTS = 3;

export interface DatedRecords {
  sessions: readonly SleepSession[];
  entries: readonly JournalEntry[];
}

/** A date with at least one session or entry. */
export interface Night extends DatedRecords {
  date: CalendarDate;
}

export function getRangeStart(today: CalendarDate, dayCount: number): CalendarDate {
  return addCalendarDays(today, 1 - dayCount);
}

/** Groups the records dated `startDate` or later, oldest first. There is no upper bound, so a flight west hides nothing. */
export function groupNightsSince(records: DatedRecords, startDate: CalendarDate): Night[] {
  const sessionsByDate = groupByDateSince(records.sessions, startDate);
  const entriesByDate = groupByDateSince(records.entries, startDate);
  const dates = new Set([...sessionsByDate.keys(), ...entriesByDate.keys()]);
  return [...dates].sort().map((date) => ({
    date,
    sessions: sessionsByDate.get(date) ?? [],
    entries: entriesByDate.get(date) ?? [],
  }));
}

/** The nights of the last `dayCount` days, and of the equally long range before them. */
export function selectRanges(
  records: DatedRecords,
  today: CalendarDate,
  dayCount: number,
): { current: Night[]; previous: Night[] } {
  const startDate = getRangeStart(today, dayCount);
  const nights = groupNightsSince(records, getRangeStart(today, 2 * dayCount));
  return {
    current: nights.filter(({ date }) => date >= startDate),
    previous: nights.filter(({ date }) => date < startDate),
  };
}

/** A value with the number of nights it was computed from. It is null when there are none. */
export interface Statistic {
  value: number | null;
  nightCount: number;
}

export interface LucidRate extends Statistic {
  lucidNightCount: number;
}

/** Dates with a lucid entry, divided by dates with any entry. */
export function computeLucidRate(nights: readonly Night[]): LucidRate {
  const nightCount = nights.filter(({ entries }) => entries.length > 0).length;
  const lucidNightCount = nights.filter(({ entries }) => entries.some(({ lucid }) => lucid)).length;
  return {
    value: nightCount === 0 ? null : lucidNightCount / nightCount,
    nightCount,
    lucidNightCount,
  };
}

/** The sum over the date's sessions; null if none of them measured sleep. */
export function getDreamingMinutes({ sessions }: Night): number | null {
  if (!sessions.some((session) => session.sleepMinutes > 0)) return null;
  return sessions.reduce((sum, session) => sum + session.remMinutes, 0);
}

export function computeMeanDreamingMinutes(nights: readonly Night[]): Statistic {
  const values = nights.map(getDreamingMinutes).filter((minutes) => minutes !== null);
  const totalMinutes = values.reduce((sum, minutes) => sum + minutes, 0);
  return {
    value: values.length === 0 ? null : totalMinutes / values.length,
    nightCount: values.length,
  };
}
