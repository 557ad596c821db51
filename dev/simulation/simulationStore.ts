import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ChannelState } from '@/dev/link/memoryChannel';
import { parseTimeOfDay, type TimeOfDay } from '@/src/domain/time';
import type { PermissionState, ReminderTrigger } from '@/src/services/types';
import type { Pulse, WatchScreen } from '@/watch/hostProtocol';

/** Outside the app's `dreamwick/` keys, so "Delete all data" does not reset the simulation. */
export const SIMULATION_STORAGE_KEY = 'simulator';

export const BEDTIME: TimeOfDay = '23:00';

export type NightScript = 'typical' | 'restless' | 'offWrist' | 'recording';

export interface SimulationState {
  now: number;
  isPaused: boolean;
  isPlayingNight: boolean;

  nightScript: NightScript;
  recording: { fileName: string; text: string; durationMs: number } | null;
  /** Replaces the estimator's stage, and the script's readings with calm ones. */
  forcedStage: 'none' | 'rem' | 'light';
  isMotionSpikePending: boolean;
  /** When the sleeper lay down: the time of the script's first row. */
  scriptStartAt: number;

  batteryPct: number;
  isHeartRateAllowed: boolean;
  isMotionAllowed: boolean;
  watchFiles: Record<string, string>;
  watchScreen: WatchScreen | null;
  /** The haptics played since the last Start, oldest first. */
  pulseLog: { at: number; pulses: Pulse[] }[];
  channel: ChannelState | null;

  notificationPermission: PermissionState;
  reminderTriggers: readonly ReminderTrigger[];
  deliveredReminder: ReminderTrigger | null;
  areSystemSettingsOpen: boolean;
}

export type SimulationStore = StoreApi<SimulationState>;

function createInitialState(): SimulationState {
  const { hour, minute } = parseTimeOfDay(BEDTIME);
  const now = new Date().setHours(hour, minute, 0, 0);
  return {
    now,
    isPaused: false,
    isPlayingNight: false,
    nightScript: 'typical',
    recording: null,
    forcedStage: 'none',
    isMotionSpikePending: false,
    scriptStartAt: now,
    batteryPct: 100,
    isHeartRateAllowed: true,
    isMotionAllowed: true,
    watchFiles: {},
    watchScreen: null,
    pulseLog: [],
    channel: null,
    notificationPermission: 'undetermined',
    reminderTriggers: [],
    deliveredReminder: null,
    areSystemSettingsOpen: false,
  };
}

/** Everything outside the phone app, saved to localStorage on each change. */
export function createSimulationStore(): SimulationStore {
  const savedState: Partial<SimulationState> = JSON.parse(
    localStorage.getItem(SIMULATION_STORAGE_KEY) ?? '{}',
  );
  const store = createStore(() => ({ ...createInitialState(), ...savedState }));
  store.subscribe((state) => localStorage.setItem(SIMULATION_STORAGE_KEY, JSON.stringify(state)));
  return store;
}
