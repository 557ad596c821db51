import '@expo/metro-runtime';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { enableScreens } from 'react-native-screens';

import { createWatchLink } from '@/link/createWatchLink';
import type { Services } from '@/src/services/types';

import { createSimulation } from './simulation/createSimulation';
import { BrowserDatePicker, BrowserTimePicker } from './simulator/BrowserPickers';
import { Simulator } from './simulator/Simulator';

const simulation = createSimulation();
const { clock, notifications, store, watch } = simulation;

const services: Services = {
  keyValueStore: AsyncStorage,
  watchLink: createWatchLink({
    transport: watch.channel.transport,
    keyValueStore: AsyncStorage,
    clock,
  }),
  clock,
  notifications,
  requestSensorAccess: async () => {},
  openSystemSettings: async () => store.setState({ areSystemSettingsOpen: true }),
  TimePicker: BrowserTimePicker,
  DatePicker: BrowserDatePicker,
};

// A phone puts the caret at the end of a focused field; a browser puts it at the start.
document.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLTextAreaElement && target.selectionEnd === 0)
    target.selectionStart = target.value.length;
});

// Detaches inactive tabs, as iOS and Android do by default.
enableScreens();
registerRootComponent(() => createElement(Simulator, { simulation, services }));
