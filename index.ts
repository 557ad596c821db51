import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { createElement } from 'react';

import { App } from '@/components/App';
import { NativeDatePicker } from '@/components/pickers/NativeDatePicker';
import { NativeTimePicker } from '@/components/pickers/NativeTimePicker';
import { createAppleTransport } from '@/link/apple/appleTransport';
import { createWatchLink } from '@/link/createWatchLink';
import { watchLinkModule } from '@/modules/watch-link';
import { createReminderNotifications } from '@/src/services/reminderNotifications';
import { systemClock } from '@/src/services/systemClock';
import type { Services } from '@/src/services/types';

const services: Services = {
  keyValueStore: AsyncStorage,
  watchLink: createWatchLink({
    transport: createAppleTransport(watchLinkModule),
    keyValueStore: AsyncStorage,
    clock: systemClock,
  }),
  clock: systemClock,
  notifications: createReminderNotifications(),
  requestSensorAccess: async () => {
    await watchLinkModule?.requestSensorAccess();
  },
  openSystemSettings: openSettings,
  TimePicker: NativeTimePicker,
  DatePicker: NativeDatePicker,
};

function Root() {
  return createElement(App, { services });
}

registerRootComponent(Root);
