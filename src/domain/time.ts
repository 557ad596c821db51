import * as z from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const EPOCH_MS = 30 * SECOND_MS;

/** Milliseconds since the Unix epoch, within the years that a calendar date can hold. */
export const timestampSchema = z.number().min(0).max(Date.UTC(9999, 0));

/** A wall-clock time as `HH:mm`, with no date or time zone. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export type TimeOfDay = z.infer<typeof timeOfDaySchema>;

/** A date as `yyyy-MM-dd`. It is stored as text so that a time zone change cannot move it. */
export const calendarDateSchema = z.iso.date();
export type CalendarDate = z.infer<typeof calendarDateSchema>;

const MAX_UTC_OFFSET_MIN = 18 * 60;
const utcOffsetMinSchema = z.number().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN);

/** The UTC offset (positive east of Greenwich) at some instant, and its next transition. */
export const timeZoneSchema = z.object({
  utcOffsetMin: utcOffsetMinSchema,
  nextTransition: z.object({ at: timestampSchema, utcOffsetMin: utcOffsetMinSchema }).nullable(),
});
export type TimeZone = z.infer<typeof timeZoneSchema>;

export function parseTimeOfDay(time: TimeOfDay): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function getUtcOffsetMs(timeZone: TimeZone, at: number): number {
  const { nextTransition } = timeZone;
  const offset = nextTransition && at >= nextTransition.at ? nextTransition : timeZone;
  return offset.utcOffsetMin * MINUTE_MS;
}

export function getTimeOfDay(at: number, timeZone: TimeZone): TimeOfDay {
  return new Date(at + getUtcOffsetMs(timeZone, at)).toISOString().slice(11, 16);
}

/** A time in a skipped hour moves forward; a time in a repeated hour takes its first occurrence. */
function convertLocalToUtc(localMs: number, timeZone: TimeZone): number {
  const { nextTransition } = timeZone;
  const withCurrentOffset = localMs - timeZone.utcOffsetMin * MINUTE_MS;
  if (!nextTransition || withCurrentOffset < nextTransition.at) return withCurrentOffset;

  const withNextOffset = localMs - nextTransition.utcOffsetMin * MINUTE_MS;
  const isSkipped = withNextOffset < nextTransition.at;
  return isSkipped ? withCurrentOffset : withNextOffset;
}

/** Returns the first instant later than `after` at which the wall clock shows `time`. */
export function findNextOccurrence(time: TimeOfDay, after: number, timeZone: TimeZone): number {
  const { hour, minute } = parseTimeOfDay(time);
  const localMidnightMs = Math.floor((after + getUtcOffsetMs(timeZone, after)) / DAY_MS) * DAY_MS;
  const localMs = localMidnightMs + hour * HOUR_MS + minute * MINUTE_MS;
  const sameDayAt = convertLocalToUtc(localMs, timeZone);
  return sameDayAt > after ? sameDayAt : convertLocalToUtc(localMs + DAY_MS, timeZone);
}
