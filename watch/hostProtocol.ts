import type { Rhythm, WatchHaptic } from '@/src/domain/rhythms';
import type { TimeZone } from '@/src/domain/time';

// The JSON contract between the watch program and its host (watchOS, the simulator or a script).

/** The host sends a `tick` at this interval while sensors run or the app is on screen. */
export const TICK_INTERVAL_MS = 5000;

type SensorPermission = 'undetermined' | 'granted' | 'denied';

/** Read by the host when it creates an event. */
export interface DeviceState {
  wallMs: number;
  /** Unaffected by clock changes. Its origin may differ after a relaunch. */
  monotonicMs: number;
  timeZone: TimeZone;
  uses24HourClock: boolean;
  /** From 0 to 1; negative when unknown. */
  batteryLevel: number;
  heartRatePermission: SensorPermission;
  motionPermission: SensorPermission;
}

interface HeartRateSample {
  monotonicMs: number;
  bpm: number;
}

/** Raw z-axis samples in g, nominally at 50 Hz, as parallel columns. */
export interface AccelerationBatch {
  kind: 'acceleration';
  monotonicMs: number[];
  z: number[];
}

/** The activity count of the 15 s that end at `monotonicMs`. */
export interface ActivityCount {
  monotonicMs: number;
  count: number;
}

/** Precomputed counts. Recordings and simulated nights bypass the accelerometer filter. */
interface ActivityCountBatch {
  kind: 'counts';
  counts: ActivityCount[];
}

export interface SensorReadings {
  heartRate: HeartRateSample[];
  motion: AccelerationBatch | ActivityCountBatch;
}

export type WatchEventPayload =
  /** Always the first event. `files` maps each saved file's name to its text. */
  | { type: 'launch'; files: Record<string, string> }
  | ({ type: 'tick' } & SensorReadings)
  /** `randomId` is a new UUID; Start uses it as the session id. */
  | { type: 'press'; buttonId: string; heldMs: number; randomId: string }
  | { type: 'message'; body: string }
  /** The sensors stopped or failed to start, for example because another workout began. */
  | { type: 'sensorFailure'; reason: string }
  /** A file effect failed. The host skipped the `sendMessage` and file effects that followed it. */
  | { type: 'fileFailure'; name: string };

export type WatchEvent = WatchEventPayload & { device: DeviceState };

export interface ScreenLine {
  style: 'caption' | 'title' | 'clock' | 'body' | 'quote' | 'warning';
  text: string;
}

export interface ScreenButton {
  id: string;
  label: string;
  style: 'primary' | 'secondary';
  /** 0 for a tap. Otherwise the host shows progress and sends `press` once held this long. */
  holdMs: number;
}

/** Hosts draw `lines`, then `buttons`, in one scrolling column. */
export interface WatchScreen {
  /** Changes when the layout does; hosts then reset the scroll position. */
  id: string;
  isDimmed: boolean;
  lines: ScreenLine[];
  buttons: ScreenButton[];
}

export interface Pulse {
  /** Delay from the event that produced the effect. */
  offsetMs: number;
  haptic: WatchHaptic;
}

/** The host applies effects in order. File effects are synchronous. */
export type WatchEffect =
  /** The host shows the system prompts, then sends a `tick` with the new permissions. */
  | { type: 'requestPermissions' }
  /** Starts or recovers the workout session, which background haptics also require. Idempotent. */
  | { type: 'startSensors' }
  | { type: 'stopSensors' }
  | { type: 'playPulses'; pulses: Pulse[] }
  /** Plays `assets/sounds/rhythm-<a|b|c>.wav`. */
  | { type: 'playSound'; rhythm: Rhythm; offsetMs: number; volume: number }
  /** Cancels all pending pulses and sounds. */
  | { type: 'stopPlayback' }
  /** Not atomic: a power loss can leave any prefix of `text`. */
  | { type: 'appendFile'; name: string; text: string }
  /** Atomic. */
  | { type: 'replaceFile'; name: string; text: string }
  | { type: 'deleteFile'; name: string }
  | { type: 'sendMessage'; body: string }
  | { type: 'showScreen'; screen: WatchScreen };

export type WatchProgram = (event: WatchEvent) => WatchEffect[];

/** Adds an effect to those that the program returns for the current event. */
export type EmitEffect = (effect: WatchEffect) => void;
