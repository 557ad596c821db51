import { getLocalTimeZone } from '@/src/domain/calendar';
import { findNextOccurrence } from '@/src/domain/time';
import type { ReminderNotifications, ReminderTrigger } from '@/src/services/types';

import type { SimulationStore } from './simulationStore';

/** Returns the last trigger due after `fromAt` and by `toAt`, which are at most a day apart. */
function findLastDueTrigger(
  triggers: readonly ReminderTrigger[],
  fromAt: number,
  toAt: number,
): ReminderTrigger | undefined {
  return triggers
    .map((trigger) => ({
      trigger,
      dueAt: findNextOccurrence(trigger.time, fromAt, getLocalTimeZone(fromAt)),
    }))
    .filter(
      ({ trigger, dueAt }) =>
        dueAt <= toAt && (trigger.weekday === null || trigger.weekday === new Date(dueAt).getDay()),
    )
    .sort((left, right) => left.dueAt - right.dueAt)
    .at(-1)?.trigger;
}

/** Delivers scheduled reminders as the simulated clock passes them. */
export function createSimulatedNotifications(
  store: SimulationStore,
): ReminderNotifications & { tapReminder(reminderId: string): void } {
  const tapListeners = new Set<(reminderId: string) => void>();

  store.subscribe(({ now, reminderTriggers }, previous) => {
    const deliveredReminder = findLastDueTrigger(reminderTriggers, previous.now, now);
    if (deliveredReminder) store.setState({ deliveredReminder });
  });

  return {
    getPermission: async () => store.getState().notificationPermission,
    async requestPermission() {
      if (store.getState().notificationPermission === 'undetermined')
        store.setState({ notificationPermission: 'granted' });
      return store.getState().notificationPermission;
    },
    onPermissionChange: (listener) =>
      store.subscribe((state, previous) => {
        if (state.notificationPermission !== previous.notificationPermission) listener();
      }),
    replaceSchedule: async (reminderTriggers) => store.setState({ reminderTriggers }),
    onReminderTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tapReminder(reminderId) {
      store.setState({ deliveredReminder: null });
      tapListeners.forEach((listener) => listener(reminderId));
    },
  };
}
