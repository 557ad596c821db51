import { getTimeOfDay, parseTimeOfDay } from '@/src/domain/time';
import type { DeviceState } from '@/watch/hostProtocol';

/** For example "19:05" or "7:05 PM". QuickJS has no `Intl`. */
export function formatClockTime(at: number, device: DeviceState): string {
  const time = getTimeOfDay(at, device.timeZone);
  if (device.uses24HourClock) return time;

  const { hour } = parseTimeOfDay(time);
  return `${hour % 12 || 12}:${time.slice(-2)}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
}
