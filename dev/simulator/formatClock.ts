export const formatClockTime = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' }).format;

export const formatClockDate = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  month: 'short',
  day: 'numeric',
}).format;
