import { type CalendarDate, DAY_MS, getUtcOffsetMs, type TimeOfDay, type TimeZone } from './time';

export interface RegionSettings {
  locale: string;
  /** Null uses the locale's convention. */
  uses24HourClock: boolean | null;
  /** 0 is Sunday. */
  firstWeekday: number;
}

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_SUNDAY_MS = Date.UTC(2023, 0, 1);

export interface DateFormatters {
  /** The seven weekday numbers, starting with the region's first day of the week. */
  orderedWeekdays: number[];
  formatTimeOfDay(time: TimeOfDay): string;
  formatTime(at: number, timeZone: TimeZone): string;
  /** A compact label for a whole hour on a time axis. */
  formatHour(at: number, timeZone: TimeZone): string;
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** Includes the year if it differs from `today`'s. */
  formatListDate(date: CalendarDate, today: CalendarDate): string;
  /** "Today", "Yesterday", or the result of `formatListDate`. */
  formatRelativeDate(date: CalendarDate, today: CalendarDate): string;
  formatWeekday(weekday: number, style: 'weekday' | 'weekdayShort' | 'weekdayInitial'): string;
}

/** Values are shifted to local time and formatted as UTC, so the device's time zone cannot move them. */
export function createDateFormatters(region: RegionSettings): DateFormatters {
  const { locale, uses24HourClock, firstWeekday } = region;
  const clockOptions: Intl.DateTimeFormatOptions =
    uses24HourClock === null ? {} : { hourCycle: uses24HourClock ? 'h23' : 'h12' };
  const styles = {
    ...DATE_STYLES,
    time: { hour: 'numeric', minute: '2-digit', ...clockOptions },
    hour: { hour: 'numeric', ...clockOptions },
  } satisfies Record<string, Intl.DateTimeFormatOptions>;

  // Constructing an Intl.DateTimeFormat is slow on Hermes, so each is built once, on first use.
  const formatCache: Partial<Record<keyof typeof styles, Intl.DateTimeFormat>> = {};
  function formatLocalMs(localMs: number, style: keyof typeof styles): string {
    formatCache[style] ??= new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' });
    const text = formatCache[style].format(localMs);
    // A no-break space keeps AM or PM with its time.
    return style === 'time' ? text.replace(' ', '\u00A0') : text;
  }

  function formatListDate(date: CalendarDate, today: CalendarDate): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatLocalMs(Date.parse(date), isCurrentYear ? 'medium' : 'withYear');
  }

  return {
    formatListDate,
    orderedWeekdays: Array.from({ length: 7 }, (_, index) => (firstWeekday + index) % 7),
    formatTimeOfDay: (time) => formatLocalMs(Date.parse(`2023-01-01T${time}:00Z`), 'time'),
    formatTime: (at, timeZone) => formatLocalMs(at + getUtcOffsetMs(timeZone, at), 'time'),
    formatHour: (at, timeZone) =>
      formatLocalMs(at + getUtcOffsetMs(timeZone, at), uses24HourClock ? 'time' : 'hour'),
    formatDate: (date, style) => formatLocalMs(Date.parse(date), style),
    formatWeekday: (weekday, style) => formatLocalMs(REFERENCE_SUNDAY_MS + weekday * DAY_MS, style),
    formatRelativeDate(date, today) {
      if (date === today) return 'Today';
      if (Date.parse(today) - Date.parse(date) === DAY_MS) return 'Yesterday';
      return formatListDate(date, today);
    },
  };
}
