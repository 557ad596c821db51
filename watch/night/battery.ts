import { HOUR_MS } from '@/src/domain/time';
import type { DeviceState } from '@/watch/hostProtocol';

/** The level moves in 5% steps, so a shorter night says little about the drain rate. */
const MIN_MEASURED_DURATION_MS = 2 * HOUR_MS;

/** Returns null when the level is unknown. */
export function getBatteryPct({ batteryLevel }: DeviceState): number | null {
  if (!Number.isFinite(batteryLevel) || batteryLevel < 0) return null;
  // The host's 32-bit 0.15 is slightly above 15%.
  return Math.round(batteryLevel * 100);
}

export function isBatteryGuardReached(device: DeviceState, batteryGuardPct: number): boolean {
  const batteryPct = getBatteryPct(device);
  return batteryPct !== null && batteryPct <= batteryGuardPct;
}

/** In percent per hour. Null for a short night, an unknown level or a watch that was charged. */
export function measureDrainRate(
  startPct: number | null,
  endPct: number | null,
  durationMs: number,
): number | null {
  if (startPct === null || endPct === null) return null;
  if (endPct >= startPct || durationMs < MIN_MEASURED_DURATION_MS) return null;
  return (startPct - endPct) / (durationMs / HOUR_MS);
}

/** Predicts the time at which the guard ends the night. Null without a level or `drainRates`. */
export function predictBatteryGuardAt(
  device: DeviceState,
  batteryGuardPct: number,
  drainRates: readonly number[],
): number | null {
  const batteryPct = getBatteryPct(device);
  if (batteryPct === null || drainRates.length === 0) return null;

  const meanDrainRate = drainRates.reduce((sum, rate) => sum + rate) / drainRates.length;
  return device.wallMs + ((batteryPct - batteryGuardPct) / meanDrainRate) * HOUR_MS;
}
