import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { TimePickerProps } from '@/src/services/types';

import { PlatformPicker } from './PlatformPicker';

/** A date with no clock change. On today's date, a time in a skipped hour could not be picked. */
const REFERENCE_DATE = '2026-01-14';

export function NativeTimePicker({ value, onConfirm, ...props }: TimePickerProps) {
  return (
    <PlatformPicker
      {...props}
      mode="time"
      value={parseISO(`${REFERENCE_DATE}T${value}`)}
      onConfirm={(selection) => onConfirm(lightFormat(selection, 'HH:mm'))}
    />
  );
}
