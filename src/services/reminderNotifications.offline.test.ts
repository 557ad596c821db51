import { createReminderNotifications } from './reminderNotifications';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// The real library runs over jest-expo's native mocks. The spies must precede its import side effects.
jest.mock('expo-notifications', () => {
  jest.spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule');
  global.fetch = jest.fn();
  return jest.requireActual('expo-notifications');
});

function getNativeMock(moduleName) {
  const { calls, results } = jest.requireMock('expo-modules-core').requireNativeModule.mock;
  return results[calls.findIndex(([name]) => name === moduleName)].value;
}

beforeAll(async () => {
  const { requestPermissionsAsync } = getNativeMock('ExpoNotificationPermissionsModule');
  requestPermissionsAsync.mockResolvedValue({ status: 'granted' });

  const notifications = createReminderNotifications();
  await notifications.requestPermission();
  await notifications.replaceSchedule([
    { reminderId: 'lunch', title: 'Reality check', body: '', time: '13:05', weekday: 6 },
  ]);
});

test('the library accepts the trigger and passes it to the native scheduler', () => {
  const { scheduleNotificationAsync } = getNativeMock('ExpoNotificationScheduler');
  const [, , nativeTrigger] = scheduleNotificationAsync.mock.lastCall;
  expect(nativeTrigger).toMatchObject({ type: 'weekly', weekday: 7, hour: 13, minute: 5 });
});

test('the library requests no push token', () => {
  expect(getNativeMock('ExpoPushTokenManager').getDevicePushTokenAsync).not.toHaveBeenCalled();
});

test('the library makes no network request', () => {
  expect(fetch).not.toHaveBeenCalled();
});
