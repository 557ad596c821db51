import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddButton } from '@/components/ui/AddButton';
import { BackHeader } from '@/components/ui/Headers';
import { ListScreen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import type { Reminder } from '@/src/domain/records';
import { ALL_WEEKDAYS } from '@/src/domain/reminderRules';
import { useAppState } from '@/src/hooks/useAppStore';

import { NotificationNotice } from './NotificationNotice';
import { ReminderCard } from './ReminderCard';
import { ReminderSheet } from './ReminderSheet';

function createReminder(): Reminder {
  return { id: randomUUID(), time: '12:00', weekdays: ALL_WEEKDAYS, label: '', enabled: true };
}

export function RemindersScreen() {
  const reminders = useAppState((state) => state.reminders);
  const insets = useSafeAreaInsets();
  const [editedReminder, setEditedReminder] = useState<Reminder | null>(null);

  return (
    <ListScreen
      header={<BackHeader title="Reminders" />}
      data={reminders}
      renderItem={({ item }) => (
        <ReminderCard reminder={item} onEdit={() => setEditedReminder(item)} />
      )}
      ListHeaderComponent={<NotificationNotice />}
      ListEmptyComponent={
        <StateMessage
          icon="notifications-outline"
          title="No reminders yet"
          message="Add a few through the day. Each opens a short reality check with your rhythm."
        />
      }
    >
      <AddButton
        label="New reminder"
        bottomInset={insets.bottom}
        onPress={() => setEditedReminder(createReminder())}
      />
      {editedReminder && (
        <ReminderSheet reminder={editedReminder} onClose={() => setEditedReminder(null)} />
      )}
    </ListScreen>
  );
}
