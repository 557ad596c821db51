import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { type CalendarDate, DAY_MS, MINUTE_MS, type TimeZone } from './time';

// These functions use the JavaScript runtime's time zone. The watch program gets its own from the host.

/** Every UTC offset transition in the tz database falls on a quarter hour. */
const TRANSITION_STEP_MS = 15 * MINUTE_MS;

export function toCalendarDate(at: number | Date): CalendarDate {
  return formatISO(at, { representation: 'date' });
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

/** Lists each date from `firstDate` to `lastDate`, inclusive. */
export function listDates(firstDate: CalendarDate, lastDate: CalendarDate): CalendarDate[] {
  return eachDayOfInterval({ start: parseISO(firstDate), end: parseISO(lastDate) }).map(
    toCalendarDate,
  );
}

function getLocalUtcOffsetMin(at: number): number {
  // Subtraction, unlike negation, does not produce -0 for UTC.
  return 0 - new Date(at).getTimezoneOffset();
}

/** Returns the local UTC offset at `at`, with its next transition if that is within 24 hours. */
export function getLocalTimeZone(at: number): TimeZone {
  const utcOffsetMin = getLocalUtcOffsetMin(at);
  const nextUtcOffsetMin = getLocalUtcOffsetMin(at + DAY_MS);
  if (nextUtcOffsetMin === utcOffsetMin) return { utcOffsetMin, nextTransition: null };

  let transitionAt = Math.ceil(at / TRANSITION_STEP_MS) * TRANSITION_STEP_MS;
  while (getLocalUtcOffsetMin(transitionAt) === utcOffsetMin) transitionAt += TRANSITION_STEP_MS;
  return { utcOffsetMin, nextTransition: { at: transitionAt, utcOffsetMin: nextUtcOffsetMin } };
}
