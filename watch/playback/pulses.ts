import type { SessionPlan } from '@/src/domain/records';
import { RHYTHM_DEFINITIONS, STRENGTH_DEFINITIONS, type WatchHaptic } from '@/src/domain/rhythms';
import type { EmitEffect, Pulse } from '@/watch/hostProtocol';

/** Estimates of how long each haptic shakes the accelerometer, start-up latency included. */
export const HAPTIC_DURATIONS_MS: Record<WatchHaptic, number> = {
  click: 200,
  start: 300,
  directionUp: 400,
  notification: 800,
};

/** Offsets count from the event, and the host computes and writes files before it can play. */
const LEAD_TIME_MS = 1000;

function repeatPulse(
  haptic: WatchHaptic,
  startMs: number,
  intervalMs: number,
  count: number,
): Pulse[] {
  return Array.from({ length: count }, (_, index) => ({
    offsetMs: LEAD_TIME_MS + startMs + index * intervalMs,
    haptic,
  }));
}

/** Builds over 25 s. No cue uses these haptic types. */
const WAKE_BUZZ_PULSES = [
  ...repeatPulse('directionUp', 0, 2000, 4),
  ...repeatPulse('notification', 8000, 1750, 4),
  ...repeatPulse('notification', 15_000, 1000, 10),
];

const FAILURE_BUZZ_PULSES = repeatPulse('notification', 0, 1000, 3);
export const FAILURE_BUZZ_DURATION_MS = Math.max(
  ...FAILURE_BUZZ_PULSES.map(({ offsetMs, haptic }) => offsetMs + HAPTIC_DURATIONS_MS[haptic]),
);

export function playCue(emit: EmitEffect, plan: SessionPlan, delayMs = LEAD_TIME_MS): void {
  const { watchHaptic, watchRepeatOffsetsMs, soundVolume } = STRENGTH_DEFINITIONS[plan.strength];
  const pulses = RHYTHM_DEFINITIONS[plan.rhythm].beatOffsetsMs.flatMap((beatOffsetMs) =>
    watchRepeatOffsetsMs.map((repeatOffsetMs) => ({
      offsetMs: delayMs + beatOffsetMs + repeatOffsetMs,
      haptic: watchHaptic,
    })),
  );
  emit({ type: 'playPulses', pulses });
  if (plan.soundsOn) {
    emit({ type: 'playSound', rhythm: plan.rhythm, offsetMs: delayMs, volume: soundVolume });
  }
}

export function playWakeBuzz(emit: EmitEffect): void {
  emit({ type: 'playPulses', pulses: WAKE_BUZZ_PULSES });
}

export function playFailureBuzz(emit: EmitEffect): void {
  emit({ type: 'playPulses', pulses: FAILURE_BUZZ_PULSES });
}
