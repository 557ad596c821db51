import { createTextSchema } from './inputRules';
import { REMINDER_LABEL_MAX_LENGTH } from './limits';
import { type Reminder, reminderSchema } from './records';

/** iOS keeps only this many scheduled notifications per app. */
const NOTIFICATION_SLOT_LIMIT = 64;

export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
export const DEFAULT_REMINDER_LABEL = 'Reality check';

export function getReminderTitle(reminder: Reminder): string {
  return reminder.label || DEFAULT_REMINDER_LABEL;
}

export function isDaily(reminder: Reminder): boolean {
  return reminder.weekdays.length === ALL_WEEKDAYS.length;
}

/** One slot per weekday of each enabled reminder. A daily reminder takes one slot, with a null weekday. */
export function listNotificationSlots(
  reminders: readonly Reminder[],
): { reminder: Reminder; weekday: number | null }[] {
  return reminders
    .filter(({ enabled }) => enabled)
    .flatMap((reminder) =>
      (isDaily(reminder) ? [null] : reminder.weekdays).map((weekday) => ({ reminder, weekday })),
    );
}

/** Returns the reason why saving `reminder` would exceed the slot limit, or null if it fits. */
export function findSlotLimitError(
  reminder: Reminder,
  savedReminders: readonly Reminder[],
): string | null {
  const otherReminders = savedReminders.filter(({ id }) => id !== reminder.id);
  const slotCount = listNotificationSlots([...otherReminders, reminder]).length;
  if (slotCount <= NOTIFICATION_SLOT_LIMIT) return null;
  return `Your phone keeps ${NOTIFICATION_SLOT_LIMIT} reminder slots, and this would make ${slotCount}. Each chosen day takes one, but all seven days take just one. Choose every day, or switch another reminder off.`;
}

export function createReminderFormSchema(savedReminders: readonly Reminder[]) {
  return reminderSchema
    .extend({
      label: createTextSchema(REMINDER_LABEL_MAX_LENGTH),
      weekdays: reminderSchema.shape.weekdays.min(1, 'Choose at least one day.'),
    })
    .superRefine((reminder, context) => {
      const message = findSlotLimitError(reminder, savedReminders);
      if (message) context.addIssue({ code: 'custom', path: ['weekdays'], message });
    });
}
