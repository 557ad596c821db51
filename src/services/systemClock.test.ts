import { AppState } from 'react-native';

import { systemClock } from './systemClock';

const listener = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2026-03-02T22:59:40Z') });
  jest.clearAllMocks();
  unsubscribe = systemClock.subscribe(listener);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

test('a subscriber is notified exactly when the minute changes', () => {
  jest.advanceTimersByTime(19_999);
  expect(listener).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a subscriber is notified once a minute', () => {
  jest.advanceTimersByTime(10 * 60_000);
  expect(listener).toHaveBeenCalledTimes(10);
});

test('returning to the foreground notifies without adding a second timer', () => {
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('background');
  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(1);
});

test('unsubscribing stops the notifications', () => {
  unsubscribe();
  jest.advanceTimersByTime(10 * 60_000);
  expect(listener).not.toHaveBeenCalled();
});
