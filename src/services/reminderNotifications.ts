import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseTimeOfDay } from '@/src/domain/time';

import { subscribeToForeground } from './appForeground';
import type { PermissionState, ReminderNotifications, ReminderTrigger, Unsubscribe } from './types';

const ANDROID_CHANNEL_ID = 'reality-checks';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Reality checks',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getPermissionState(
  { status, canAskAgain }: Notifications.NotificationPermissionsStatus,
  wasRequested: boolean,
): PermissionState {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report `denied` before the first prompt, so `status` cannot decide this.
  return canAskAgain && !wasRequested ? 'undetermined' : 'denied';
}

/** Daily and weekly triggers match the wall clock, so daylight saving does not move them. */
function createTriggerInput({
  time,
  weekday,
}: ReminderTrigger): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const fields = { ...parseTimeOfDay(time), channelId: ANDROID_CHANNEL_ID };
  if (weekday === null) return { type: DAILY, ...fields };
  // In expo-notifications, Sunday is 1.
  return { type: WEEKLY, weekday: weekday + 1, ...fields };
}

async function rebuildSchedule(triggers: readonly ReminderTrigger[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createAndroidChannel();
  for (const trigger of triggers) {
    const { reminderId, title, body } = trigger;
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { reminderId } },
      trigger: createTriggerInput(trigger),
    });
  }
}

function subscribeToTaps(listener: (reminderId: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse) {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    const reminderId = response.notification.request.content.data?.reminderId;
    if (typeof reminderId === 'string') listener(reminderId);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

/** Local notifications only: nothing here requests a push token. */
export function createReminderNotifications(): ReminderNotifications {
  const scheduleMutex = new Mutex();
  const permissionListeners = new Set<() => void>();
  let wasRequested = false;

  // Without a handler, a notification is hidden while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      return getPermissionState(await Notifications.getPermissionsAsync(), wasRequested);
    },
    async requestPermission() {
      // Android shows the prompt only once a channel exists.
      await createAndroidChannel();
      const response = await Notifications.requestPermissionsAsync();
      wasRequested = true;
      permissionListeners.forEach((listener) => listener());
      return getPermissionState(response, wasRequested);
    },
    onPermissionChange(listener) {
      permissionListeners.add(listener);
      // The permission can change in system settings while the app is in the background.
      const unsubscribeFromForeground = subscribeToForeground(listener);
      return () => {
        permissionListeners.delete(listener);
        unsubscribeFromForeground();
      };
    },
    replaceSchedule: (triggers) => scheduleMutex.runExclusive(() => rebuildSchedule(triggers)),
    onReminderTap: subscribeToTaps,
  };
}
