/** For example "1 cue" or "3 cues". `noun` must take a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Dreaming time is always shown in minutes, so that nights compare at a glance. */
export function formatMinutes(durationMin: number): string {
  return `${Math.round(durationMin)}\u00A0min`;
}

/** For example "45 min" or "7 h 20 min". No-break spaces keep it on one line. */
export function formatDuration(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  const hours = Math.floor(roundedMin / 60);
  const minutes = roundedMin % 60;
  if (hours === 0) return formatMinutes(minutes);
  return minutes === 0 ? `${hours}\u00A0h` : `${hours}\u00A0h\u00A0${minutes}\u00A0min`;
}

export const MISSING_VALUE = '–';

export function formatPercent(fraction: number | null): string {
  return fraction === null ? MISSING_VALUE : `${Math.round(fraction * 100)}%`;
}
