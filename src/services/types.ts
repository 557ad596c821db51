import type { ComponentType } from 'react';

import type { CalendarDate, TimeOfDay } from '@/src/domain/time';

import type { WatchLink } from './watchLink';

export type Unsubscribe = () => void;

export type PermissionState = 'undetermined' | 'granted' | 'denied';

/** The subset of AsyncStorage that the app uses. Only a single-key write is atomic. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Clock {
  getNow(): number;
  /** Calls `listener` at least once after each change of the minute. */
  subscribe(listener: () => void): Unsubscribe;
}

/** One repeating wall-clock notification. Each takes one of the system's 64 slots. */
export interface ReminderTrigger {
  reminderId: string;
  title: string;
  body: string;
  time: TimeOfDay;
  /** 0 is Sunday; null repeats every day. */
  weekday: number | null;
}

export interface ReminderNotifications {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Calls `listener` whenever the permission may have changed. */
  onPermissionChange(listener: () => void): Unsubscribe;
  /** Makes `triggers` the only scheduled notifications. */
  replaceSchedule(triggers: readonly ReminderTrigger[]): Promise<void>;
  /** Also reports the tap that launched the app. */
  onReminderTap(listener: (reminderId: string) => void): Unsubscribe;
}

/** A picker is open while it is mounted. It draws its own sheet or system dialog. */
export interface PickerProps<Value> {
  title: string;
  value: Value;
  onConfirm(value: Value): void;
  onCancel(): void;
}

export type TimePickerProps = PickerProps<TimeOfDay>;
export type DatePickerProps = PickerProps<CalendarDate> & { maximumDate: CalendarDate };

/** Everything that an entry point passes to `<App>`. */
export interface Services {
  keyValueStore: KeyValueStore;
  watchLink: WatchLink;
  clock: Clock;
  notifications: ReminderNotifications;
  /** Shows the heart-rate and motion prompt. HealthKit hides the answer; `WatchLink.status` reports the watch's. */
  requestSensorAccess(): Promise<void>;
  openSystemSettings(): Promise<void>;
  TimePicker: ComponentType<TimePickerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
