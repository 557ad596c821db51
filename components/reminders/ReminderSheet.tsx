import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { TimeField } from '@/components/ui/TimeField';
import { REMINDER_LABEL_MAX_LENGTH } from '@/src/domain/limits';
import type { Reminder } from '@/src/domain/records';
import { createReminderFormSchema, DEFAULT_REMINDER_LABEL } from '@/src/domain/reminderRules';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useServices } from '@/src/hooks/useServices';
import { useWrite } from '@/src/hooks/useWrite';

import { WeekdayField } from './WeekdayField';

export function ReminderSheet({ reminder, onClose }: { reminder: Reminder; onClose(): void }) {
  const reminders = useAppState((state) => state.reminders);
  const { saveReminder, deleteReminder } = useAppActions();
  const { TimePicker } = useServices();
  const { trackWrite, isPending } = useWrite();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const form = useForm({
    resolver: zodResolver(createReminderFormSchema(reminders)),
    defaultValues: reminder,
    mode: 'onChange',
  });
  const { control, handleSubmit } = form;
  const { isDirty } = useFormState({ control });
  const {
    field: { value: time, onChange: setTime },
  } = useController({ control, name: 'time' });
  const isSaved = reminders.some(({ id }) => id === reminder.id);

  const handleSave = handleSubmit(async (values) => {
    if (await trackWrite(saveReminder(values))) onClose();
  });

  return (
    <>
      <FormSheet
        title={isSaved ? 'Edit reminder' : 'New reminder'}
        isDirty={isDirty}
        saveLabel="Save reminder"
        isSaving={isPending}
        onSave={handleSave}
        onClose={onClose}
        deletion={
          isSaved
            ? {
                label: 'Delete reminder',
                message: 'To pause it instead, switch it off in the list.',
                onDelete: () => deleteReminder(reminder.id),
              }
            : undefined
        }
      >
        <TimeField label="Time" value={time} onPress={() => setIsPickerOpen(true)} />
        <WeekdayField control={control} />
        <FormTextField
          form={form}
          name="label"
          label="Label"
          placeholder={DEFAULT_REMINDER_LABEL}
          characterLimit={REMINDER_LABEL_MAX_LENGTH}
          returnKeyType="done"
        />
      </FormSheet>
      {isPickerOpen && (
        <TimePicker
          title="Reminder time"
          value={time}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(pickedTime) => {
            setIsPickerOpen(false);
            setTime(pickedTime);
          }}
        />
      )}
    </>
  );
}
