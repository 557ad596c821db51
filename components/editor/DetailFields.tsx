import { useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { LinkRow, RowGroup, ToggleRow } from '@/components/ui/Rows';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import type { EntryFormValues } from '@/src/domain/inputRules';
import { VIVIDNESS_MIN } from '@/src/domain/limits';
import type { CalendarDate } from '@/src/domain/time';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { useServices } from '@/src/hooks/useServices';

const VIVIDNESS_NAMES = ['Faint', 'Hazy', 'Distinct', 'Vivid', 'Like waking life'];
const VIVIDNESS_LEVELS = VIVIDNESS_NAMES.map((_, index) => VIVIDNESS_MIN + index);

export function LucidField({ control }: { control: Control<EntryFormValues> }) {
  const {
    field: { value: lucid, onChange: setLucid },
  } = useController({ control, name: 'lucid' });
  return (
    <RowGroup>
      <ToggleRow
        label="Lucid"
        description="I knew I was dreaming"
        isOn={lucid}
        onChange={setLucid}
      />
    </RowGroup>
  );
}

export function DetailFields({ control }: { control: Control<EntryFormValues> }) {
  const {
    field: { value: vividness, onChange: setVividness },
  } = useController({ control, name: 'vividness' });

  return (
    <RowGroup>
      <Column style={styles.vividness}>
        <Row isSpread isWrapping>
          <AppText variant="strong">Vividness</AppText>
          <AppText color="inkSecondary">{VIVIDNESS_NAMES[vividness - VIVIDNESS_MIN]}</AppText>
        </Row>
        <SegmentedControl
          label="Vividness"
          options={VIVIDNESS_LEVELS}
          value={vividness}
          formatOption={String}
          onChange={setVividness}
        />
      </Column>
      <DateRow control={control} />
    </RowGroup>
  );
}

function DateRow({ control }: { control: Control<EntryFormValues> }) {
  const { DatePicker } = useServices();
  const { formatRelativeDate } = useDateFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value: date, onChange: setDate },
    fieldState: { error },
  } = useController({ control, name: 'date' });
  const {
    field: { onChange: setSessionId },
  } = useController({ control, name: 'sessionId' });

  function handleConfirm(pickedDate: CalendarDate) {
    setIsPickerOpen(false);
    if (pickedDate === date) return;
    setDate(pickedDate);
    // Saving links the entry to the session of its new date.
    setSessionId(null);
  }

  return (
    <>
      <LinkRow
        label="Date"
        value={formatRelativeDate(date, today)}
        onPress={() => setIsPickerOpen(true)}
      />
      <FieldError message={error?.message} />
      {isPickerOpen && (
        <DatePicker
          title="Date of the dream"
          value={date}
          maximumDate={date > today ? date : today}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ vividness: { paddingVertical: 14 } });
