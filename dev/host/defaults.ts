import { DEFAULT_SETTINGS, type SessionPlan } from '@/src/domain/records';
import type { DeviceState } from '@/watch/hostProtocol';

/** 23:00 UTC, eight hours before the wake time of `DEFAULT_PLAN`. */
export const BEDTIME_AT = Date.UTC(2027, 0, 11, 23);

export const DEFAULT_DEVICE: DeviceState = {
  wallMs: BEDTIME_AT,
  monotonicMs: 0,
  timeZone: { utcOffsetMin: 0, nextTransition: null },
  uses24HourClock: true,
  batteryLevel: 1,
  heartRatePermission: 'granted',
  motionPermission: 'granted',
};

export const DEFAULT_PLAN: SessionPlan = {
  id: 'plan-1',
  installationId: 'installation-1',
  sequence: 1,
  wakeTime: '07:00',
  wakeAlarmEnabled: false,
  wbtbEnabled: false,
  wbtbTime: null,
  intention: DEFAULT_SETTINGS.intention,
  rhythm: DEFAULT_SETTINGS.rhythm,
  strength: DEFAULT_SETTINGS.strength,
  soundsOn: DEFAULT_SETTINGS.soundsOn,
  batteryGuardPct: DEFAULT_SETTINGS.batteryGuardPct,
  createdAt: BEDTIME_AT,
};
