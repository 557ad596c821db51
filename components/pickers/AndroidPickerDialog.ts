import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef } from 'react';

import type { PlatformPickerProps } from './platformPickerProps';

/** Opens once. The library's own component resets the selection whenever `onChange` changes. */
export function AndroidPickerDialog(props: PlatformPickerProps) {
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const { mode, value, maximumDate } = latestProps.current;
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onChange({ type, nativeEvent }) {
        if (type === 'set') latestProps.current.onConfirm(new Date(nativeEvent.timestamp));
        else latestProps.current.onCancel();
      },
      onError: () => latestProps.current.onCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, []);

  return null;
}
