import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import { toCalendarDate } from '@/src/domain/calendar';
import type { DatePickerProps } from '@/src/services/types';

import { PlatformPicker } from './PlatformPicker';

export function NativeDatePicker({ value, maximumDate, onConfirm, ...props }: DatePickerProps) {
  return (
    <PlatformPicker
      {...props}
      mode="date"
      value={parseISO(value)}
      maximumDate={endOfDay(parseISO(maximumDate))}
      onConfirm={(selection) => onConfirm(toCalendarDate(selection))}
    />
  );
}
