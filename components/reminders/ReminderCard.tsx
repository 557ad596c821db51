import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Quantity } from '@/components/ui/Figure';
import { Toggle } from '@/components/ui/Rows';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { Reminder } from '@/src/domain/records';
import { findSlotLimitError, getReminderTitle, isDaily } from '@/src/domain/reminderRules';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { useWrite } from '@/src/hooks/useWrite';

export function ReminderCard({ reminder, onEdit }: { reminder: Reminder; onEdit(): void }) {
  const reminders = useAppState((state) => state.reminders);
  const { saveReminder } = useAppActions();
  const { trackWrite } = useWrite();
  const { formatTimeOfDay, formatWeekday, orderedWeekdays } = useDateFormatters();
  const [slotLimitError, setSlotLimitError] = useState<string | null>(null);

  const title = getReminderTitle(reminder);
  const time = formatTimeOfDay(reminder.time);
  const weekdayNames = orderedWeekdays
    .filter((weekday) => reminder.weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'weekdayShort'));

  async function handleToggle(enabled: boolean) {
    const error = findSlotLimitError({ ...reminder, enabled }, reminders);
    setSlotLimitError(error);
    if (!error) await trackWrite(saveReminder({ ...reminder, enabled }));
  }

  return (
    <Card>
      <Row gap={12}>
        <Touchable onPress={() => onEdit()} style={styles.summary}>
          <Quantity text={time} color={reminder.enabled ? 'ink' : 'inkSecondary'} />
          <AppText variant="note" color="inkSecondary">
            {title} · {isDaily(reminder) ? 'Every day' : weekdayNames.join(', ')}
          </AppText>
        </Touchable>
        <Toggle label={`${title} at ${time}`} isOn={reminder.enabled} onChange={handleToggle} />
      </Row>
      <FieldError message={slotLimitError ?? undefined} />
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { flex: 1 } });
