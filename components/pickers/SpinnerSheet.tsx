import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useColors } from '@/src/theme/colorContext';

import type { PlatformPickerProps } from './platformPickerProps';

export function SpinnerSheet(props: PlatformPickerProps) {
  const { title, mode, value, maximumDate, onConfirm, onCancel } = props;
  const { scheme } = useColors();
  const [selection, setSelection] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(selection)} />}
    >
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={selection}
        maximumDate={maximumDate}
        themeVariant={scheme}
        onChange={(event) => setSelection(new Date(event.nativeEvent.timestamp))}
        style={styles.spinner}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
