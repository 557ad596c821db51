import { Platform } from 'react-native';

import { AndroidPickerDialog } from './AndroidPickerDialog';
import type { PlatformPickerProps } from './platformPickerProps';
import { SpinnerSheet } from './SpinnerSheet';

export function PlatformPicker(props: PlatformPickerProps) {
  if (Platform.OS === 'android') return <AndroidPickerDialog {...props} />;
  return <SpinnerSheet {...props} />;
}
