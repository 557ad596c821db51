import type { PickerProps } from '@/src/services/types';

export interface PlatformPickerProps extends PickerProps<Date> {
  mode: 'date' | 'time';
  maximumDate?: Date;
}
