import { useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/src/domain/calendar';
import { type CalendarDate, MINUTE_MS } from '@/src/domain/time';

import { useServices } from './useServices';

/** Re-renders only when the value derived from the current time changes. */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (now: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribe, () => deriveValue(clock.getNow()));
}

export function useCurrentMinute(): number {
  return useClockValue((now) => Math.floor(now / MINUTE_MS) * MINUTE_MS);
}

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate);
}
