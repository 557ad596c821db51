import { resolveNightSchedule } from '@/src/domain/nightSchedule';
import type { SessionPlan } from '@/src/domain/records';
import { HOUR_MS, MINUTE_MS } from '@/src/domain/time';

import type { DeviceState, EmitEffect, SensorReadings } from './hostProtocol';
import { getBatteryPct } from './night/battery';
import type { NightHeader } from './night/nightLog';
import type { NightSession } from './night/nightSession';
import { isPermissionDenied } from './permissions';
import type { Profile } from './persistence/savedFiles';
import type { WatchStore } from './persistence/watchStore';
import { createPractice, type Practice } from './playback/practice';
import { FAILURE_BUZZ_DURATION_MS, playFailureBuzz } from './playback/pulses';
import type { ButtonId } from './screens/buttons';
import { isPlausibleHeartRate } from './sensing/epochAssembler';

const PERMISSION_TIMEOUT_MS = 2 * MINUTE_MS;
const FIRST_READING_TIMEOUT_MS = MINUTE_MS;
/** A skip that no Start follows must not apply to the next evening. */
const WBTB_SKIP_TIMEOUT_MS = 12 * HOUR_MS;

export type StartFailure = 'permission' | 'wakeTime' | 'noPulse' | 'noMotion' | 'sensorFailure';

/** A press that needs the workout session, and therefore the permissions. */
interface SensorPress {
  buttonId: 'start' | 'feelCue' | 'rehearse';
  randomId: string;
}

interface PendingStart {
  session: NightSession;
  hasPulse: boolean;
  hasMotion: boolean;
  deadlineMs: number;
}

/** W1: everything from the plan's arrival until a night has started. */
export interface Bedtime {
  getPracticeProgress: Practice['getProgress'];
  getStartFailure(): StartFailure | null;
  /** The plan of a Start that is waiting for readings. */
  getStartingPlan(): SessionPlan | null;
  /** True during the buzz of a Start that timed out, which needs its workout session. */
  isTimeoutBuzzPlaying(device: DeviceState): boolean;
  handlePress(buttonId: ButtonId, randomId: string, device: DeviceState): void;
  /** Returns the night that Start began, once both sensors have delivered data. */
  handleTick(readings: SensorReadings, device: DeviceState): NightSession | null;
  handleSensorFailure(): void;
  resetState(): void;
}

interface BedtimeOptions {
  store: WatchStore;
  emit: EmitEffect;
  createSession(header: NightHeader, device: DeviceState): NightSession;
}

export function createBedtime({ store, emit, createSession }: BedtimeOptions): Bedtime {
  const practice = createPractice(emit);
  let pendingPress: (SensorPress & { deadlineMs: number }) | null = null;
  let pendingStart: PendingStart | null = null;
  let startFailure: StartFailure | null = null;
  let timeoutBuzzEndMs = -Infinity;

  function resetState(): void {
    practice.stopPractice();
    pendingPress = null;
    pendingStart = null;
    startFailure = null;
  }

  function abortStart(failure: StartFailure | null): void {
    pendingStart = null;
    startFailure = failure;
    // The wrist may already be down, with the user unaware that no night is running.
    if (failure) playFailureBuzz(emit);
  }

  function beginStart(profile: Profile, sessionId: string, device: DeviceState): void {
    const { plan, calibration } = profile;
    startFailure = findStartFailure(plan, device);
    if (startFailure) return;

    practice.stopPractice();
    const header = {
      sessionId,
      plan: isWbtbSkipped(profile, device) ? { ...plan, wbtbEnabled: false } : plan,
      startAt: Math.round(device.wallMs),
      timeZone: device.timeZone,
      calibration,
      startBatteryPct: getBatteryPct(device),
    };
    pendingStart = {
      session: createSession(header, device),
      hasPulse: false,
      hasMotion: false,
      deadlineMs: device.monotonicMs + FIRST_READING_TIMEOUT_MS,
    };
  }

  function performPress({ buttonId, randomId }: SensorPress, device: DeviceState): void {
    pendingPress = null;
    const profile = store.getActiveProfile();
    if (!profile) return;

    if (buttonId === 'start') beginStart(profile, randomId, device);
    else practice.startPractice(buttonId, profile.plan, device.monotonicMs);
  }

  function requestPermissionsForPress(press: SensorPress, device: DeviceState): void {
    pendingPress = { ...press, deadlineMs: device.monotonicMs + PERMISSION_TIMEOUT_MS };
    emit({ type: 'requestPermissions' });
  }

  /** HealthKit reports a denied read as no data, so only a reading proves access. */
  function confirmStart(
    start: PendingStart,
    readings: SensorReadings,
    device: DeviceState,
  ): NightSession | null {
    const { heartRate, motion } = readings;
    start.hasPulse ||= heartRate.some(({ bpm }) => isPlausibleHeartRate(bpm));
    start.hasMotion ||= (motion.kind === 'counts' ? motion.counts : motion.z).length > 0;
    start.session.updateDevice(device);
    start.session.addReadings(readings);

    if (start.hasPulse && start.hasMotion) {
      resetState();
      return start.session;
    }
    if (device.monotonicMs >= start.deadlineMs) {
      abortStart(start.hasPulse ? 'noMotion' : 'noPulse');
      timeoutBuzzEndMs = device.monotonicMs + FAILURE_BUZZ_DURATION_MS;
    }
    return null;
  }

  return {
    getPracticeProgress: practice.getProgress,
    getStartFailure: () => startFailure,
    getStartingPlan: () => pendingStart?.session.state.header.plan ?? null,
    isTimeoutBuzzPlaying: (device) => device.monotonicMs < timeoutBuzzEndMs,
    resetState,
    handlePress(buttonId, randomId, device) {
      switch (buttonId) {
        case 'start':
        case 'feelCue':
        case 'rehearse':
          if (isPromptNeeded(device)) requestPermissionsForPress({ buttonId, randomId }, device);
          else performPress({ buttonId, randomId }, device);
          break;
        case 'cancelStart':
          abortStart(null);
          break;
        case 'endRehearsal':
          practice.stopPractice();
          break;
        case 'skipWbtb':
          store.saveWbtbSkip(device.wallMs + WBTB_SKIP_TIMEOUT_MS);
          break;
        case 'restoreWbtb':
          store.saveWbtbSkip(null);
          break;
        case 'dismissSummary':
          store.dismissEndedSession();
          break;
      }
    },
    handleTick(readings, device) {
      practice.advancePractice(device.monotonicMs);
      if (pendingPress && device.monotonicMs > pendingPress.deadlineMs) pendingPress = null;
      if (pendingPress && !isPromptNeeded(device)) performPress(pendingPress, device);
      if (pendingStart && isPermissionDenied(device)) abortStart('permission');
      return pendingStart && confirmStart(pendingStart, readings, device);
    },
    handleSensorFailure() {
      if (pendingStart) abortStart('sensorFailure');
    },
  };
}

export function isWbtbSkipped({ wbtbSkipExpiresAt }: Profile, device: DeviceState): boolean {
  return wbtbSkipExpiresAt !== null && device.wallMs < wbtbSkipExpiresAt;
}

/** Motion access can stay undetermined, because the raw accelerometer needs no grant. */
function isPromptNeeded(device: DeviceState): boolean {
  return device.heartRatePermission === 'undetermined' && !isPermissionDenied(device);
}

function findStartFailure(plan: SessionPlan, device: DeviceState): StartFailure | null {
  if (isPermissionDenied(device)) return 'permission';
  return resolveNightSchedule(plan, device.wallMs, device.timeZone).isWakeTimeValid
    ? null
    : 'wakeTime';
}
