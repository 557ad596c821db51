import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { createReminderNotifications } from './reminderNotifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

/** The operating system's notification state. */
let mockSystem;

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getPermissionsAsync: async () => mockSystem.permission,
  requestPermissionsAsync: jest.fn(async () => mockSystem.permission),
  setNotificationChannelAsync: async (channelId) => mockSystem.channelIds.add(channelId),
  setNotificationHandler: (handler) => (mockSystem.handler = handler),
  scheduleNotificationAsync: jest.fn(async (request) => mockSystem.requests.push(request)),
  cancelAllScheduledNotificationsAsync: async () => (mockSystem.requests = []),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.responseListeners.add(listener);
    return { remove: () => mockSystem.responseListeners.delete(listener) };
  },
}));

const listener = jest.fn();
let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockSystem = {
    permission: { status: 'granted', canAskAgain: true },
    channelIds: new Set(),
    requests: [],
    lastResponse: null,
    responseListeners: new Set(),
  };
  notifications = createReminderNotifications();
});

function createTrigger(overrides = {}) {
  const text = { title: 'Reality check', body: 'Am I dreaming?' };
  return { reminderId: 'lunch', ...text, time: '13:05', weekday: null, ...overrides };
}

function getScheduledReminderIds() {
  return mockSystem.requests.map((request) => request.content.data.reminderId);
}

describe('the schedule', () => {
  test.each([
    ['Sunday', 0, 1],
    ['Monday', 1, 2],
    ['Tuesday', 2, 3],
    ['Wednesday', 3, 4],
    ['Thursday', 4, 5],
    ['Friday', 5, 6],
    ['Saturday', 6, 7],
  ])('%s (%i) is a weekly wall-clock trigger on weekday %i', async (_, weekday, expected) => {
    await notifications.replaceSchedule([createTrigger({ weekday })]);
    expect(mockSystem.requests).toMatchObject([
      { trigger: { type: 'weekly', weekday: expected, hour: 13, minute: 5 } },
    ]);
  });

  test('an every-day reminder is one daily wall-clock trigger', async () => {
    await notifications.replaceSchedule([createTrigger({ time: '00:00' })]);
    expect(mockSystem.requests).toMatchObject([{ trigger: { type: 'daily', hour: 0, minute: 0 } }]);
  });

  test("a notification shows the trigger's title and body", async () => {
    await notifications.replaceSchedule([createTrigger()]);
    expect(mockSystem.requests).toMatchObject([
      { content: { title: 'Reality check', body: 'Am I dreaming?' } },
    ]);
  });

  test('a rebuild after a relaunch creates no duplicates', async () => {
    await notifications.replaceSchedule([createTrigger()]);
    await createReminderNotifications().replaceSchedule([createTrigger()]);
    expect(getScheduledReminderIds()).toEqual(['lunch']);
  });

  test('overlapping rebuilds leave only the last schedule', async () => {
    await Promise.all([
      notifications.replaceSchedule([createTrigger({ weekday: 1 }), createTrigger({ weekday: 2 })]),
      notifications.replaceSchedule([createTrigger({ reminderId: 'evening' })]),
    ]);
    expect(getScheduledReminderIds()).toEqual(['evening']);
  });

  test('a failed rebuild rejects and does not block the next one', async () => {
    Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('scheduling failed'));
    await expect(notifications.replaceSchedule([createTrigger()])).rejects.toThrow('scheduling');
    await notifications.replaceSchedule([createTrigger()]);
    expect(getScheduledReminderIds()).toEqual(['lunch']);
  });
});

describe('a tap', () => {
  async function tapScheduledReminder() {
    await notifications.replaceSchedule([createTrigger()]);
    const response = { notification: { request: mockSystem.requests[0] } };
    mockSystem.lastResponse = response;
    mockSystem.responseListeners.forEach((responseListener) => responseListener(response));
  }

  test('is reported with its reminder id', async () => {
    notifications.onReminderTap(listener);
    await tapScheduledReminder();
    expect(listener.mock.calls).toEqual([['lunch']]);
  });

  test('that launched the app is reported to the first subscriber', async () => {
    await tapScheduledReminder();
    notifications.onReminderTap(listener);
    expect(listener.mock.calls).toEqual([['lunch']]);
  });

  test('is not reported again to a later subscriber', async () => {
    await tapScheduledReminder();
    notifications.onReminderTap(jest.fn());
    notifications.onReminderTap(listener);
    expect(listener).not.toHaveBeenCalled();
  });

  test('is not reported after unsubscribing', async () => {
    const unsubscribe = notifications.onReminderTap(listener);
    unsubscribe();
    await tapScheduledReminder();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('with status %s and canAskAgain %s is %s', async (status, canAskAgain, expected) => {
    mockSystem.permission = { status, canAskAgain };
    expect(await notifications.getPermission()).toBe(expected);
  });

  test('stays denied after a refused request, even if Android allows asking again', async () => {
    mockSystem.permission = { status: 'denied', canAskAgain: true };
    expect(await notifications.requestPermission()).toBe('denied');
    expect(await notifications.getPermission()).toBe('denied');
  });

  test('listener is called after a request', async () => {
    notifications.onPermissionChange(listener);
    await notifications.requestPermission();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('listener is called when the app returns from system settings', () => {
    notifications.onPermissionChange(listener);
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    emitAppState('active');
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the Android channel', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('exists before the permission prompt', async () => {
    let channelCountAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelCountAtPrompt = mockSystem.channelIds.size;
      return mockSystem.permission;
    });
    await notifications.requestPermission();
    expect(channelCountAtPrompt).toBe(1);
  });

  test('is the one that reminders are scheduled on', async () => {
    await notifications.replaceSchedule([createTrigger()]);
    expect([...mockSystem.channelIds]).toEqual([mockSystem.requests[0].trigger.channelId]);
  });
});

test('a reminder is shown while the app is in the foreground', async () => {
  expect(await mockSystem.handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});
