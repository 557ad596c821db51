import { router } from 'expo-router';
import { useEffect } from 'react';

import { getReminderTitle, listNotificationSlots } from '@/src/domain/reminderRules';

import { useAppState } from './useAppStore';
import { useNotificationPermission } from './useNotificationPermission';
import { useServices } from './useServices';
import { useSetToast } from './useToast';

const NOTIFICATION_BODY = 'Could this be a dream? Tap to check.';
const SCHEDULE_FAILURE_TEXT =
  'Your reminders couldn’t be scheduled. Dreamwick will try again the next time it opens.';

/** Rebuilds the system's schedule at launch and on each change, and opens a tapped reminder. */
export function useReminderNotifications(): void {
  const { notifications } = useServices();
  const reminders = useAppState((state) => state.reminders);
  const permission = useNotificationPermission();
  const setToast = useSetToast();

  useEffect(() => {
    if (permission === null) return;
    const slots = permission === 'granted' ? listNotificationSlots(reminders) : [];
    const triggers = slots.map(({ reminder, weekday }) => ({
      reminderId: reminder.id,
      title: getReminderTitle(reminder),
      body: NOTIFICATION_BODY,
      time: reminder.time,
      weekday,
    }));
    notifications
      .replaceSchedule(triggers)
      .catch(() => setToast({ tone: 'error', text: SCHEDULE_FAILURE_TEXT }));
  }, [notifications, permission, reminders, setToast]);

  // The check opens on top of the current screen, so an open editor keeps its text.
  useEffect(
    () => notifications.onReminderTap(() => router.navigate('/reality-check')),
    [notifications],
  );
}
