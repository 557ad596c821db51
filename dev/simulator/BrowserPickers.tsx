import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stack';
import { addCalendarDays } from '@/src/domain/calendar';
import { MINUTE_MS, type TimeOfDay } from '@/src/domain/time';
import type { DatePickerProps, PickerProps, TimePickerProps } from '@/src/services/types';
import { useColors } from '@/src/theme/colorContext';
import { FONTS } from '@/src/theme/typography';

// Stand-ins for the native pickers, which draw nothing in a browser.

const TIME_STEP_MS = 15 * MINUTE_MS;

interface StepperSheetProps extends PickerProps<string> {
  type: 'time' | 'date';
  maximum?: string;
  stepValue(value: string, direction: number): string;
}

function StepperSheet({
  title,
  value: initialValue,
  onConfirm,
  onCancel,
  type,
  maximum,
  stepValue,
}: StepperSheetProps) {
  const colors = useColors();
  const [value, setValue] = useState(initialValue);
  // The input is uncontrolled while typed in, and remounted when a step button changes its value.
  const [stepCount, setStepCount] = useState(0);
  const isIncomplete = value === '';

  function handleStep(direction: number) {
    setValue(stepValue(value, direction));
    setStepCount(stepCount + 1);
  }

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={isIncomplete} onPress={() => onConfirm(value)} />}
    >
      <Row isSpread>
        <IconButton
          icon="remove"
          label="Earlier"
          isDisabled={isIncomplete}
          onPress={() => handleStep(-1)}
        />
        <input
          key={stepCount}
          type={type}
          aria-label={title}
          defaultValue={value}
          max={maximum}
          onChange={(event) => setValue(event.target.value)}
          style={{
            minWidth: 0,
            padding: '24px 0',
            border: 0,
            background: 'none',
            color: colors.ink,
            font: `${type === 'time' ? 38 : 28}px ${FONTS.heavy}`,
            letterSpacing: -1.5,
          }}
        />
        <IconButton
          icon="add"
          label="Later"
          isDisabled={isIncomplete || value === maximum}
          onPress={() => handleStep(1)}
        />
      </Row>
    </Sheet>
  );
}

function stepTime(time: TimeOfDay, direction: number): TimeOfDay {
  return new Date(Date.parse(`2000-01-02T${time}Z`) + direction * TIME_STEP_MS)
    .toISOString()
    .slice(11, 16);
}

export function BrowserTimePicker(pickerProps: TimePickerProps) {
  return <StepperSheet {...pickerProps} type="time" stepValue={stepTime} />;
}

export function BrowserDatePicker({ maximumDate, ...pickerProps }: DatePickerProps) {
  return (
    <StepperSheet {...pickerProps} type="date" maximum={maximumDate} stepValue={addCalendarDays} />
  );
}
