import { addCalendarDays, listDates } from './calendar';
import { groupByDateSince } from './collections';
import type { JournalEntry } from './records';
import type { CalendarDate } from './time';

export const CALENDAR_WEEK_COUNT = 13;

export interface CalendarDay {
  date: CalendarDate;
  dreamCount: number;
  isLucid: boolean;
}

/** Returns `CALENDAR_WEEK_COUNT` weeks that start on `firstWeekday`. The last one ends with `today`. */
export function buildDreamCalendar(
  entries: readonly JournalEntry[],
  today: CalendarDate,
  firstWeekday: number,
): CalendarDay[][] {
  const daysSinceWeekStart = (new Date(today).getUTCDay() - firstWeekday + 7) % 7;
  const startDate = addCalendarDays(today, -daysSinceWeekStart - 7 * (CALENDAR_WEEK_COUNT - 1));
  const entriesByDate = groupByDateSince(entries, startDate);

  const days = listDates(startDate, today).map((date) => {
    const dreams = entriesByDate.get(date) ?? [];
    return { date, dreamCount: dreams.length, isLucid: dreams.some(({ lucid }) => lucid) };
  });
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_, index) =>
    days.slice(7 * index, 7 * index + 7),
  );
}
