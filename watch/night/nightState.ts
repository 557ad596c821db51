import type { Epoch, Stage } from '@/src/domain/nightRecords';
import { type NightSchedule, resolveNightSchedule } from '@/src/domain/nightSchedule';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';
import { createEmptySignals } from '@/watch/sensing/epochAssembler';
import {
  computeMeanHeartRate,
  computeMotion,
  type EpochSignals,
} from '@/watch/sensing/epochSignals';

import { AWAKE_MOTION_THRESHOLD, closeResponseWindow, type Cue, evaluateCue } from './cueGate';
import type { AwakeReason, NightHeader, NightLog, NightRecord } from './nightLog';

export const WBTB_STAY_UP_MIN = 15;
export const RESUME_STILL_MIN = 10;
const END_AFTER_WAKE_TIME_MS = 30 * MINUTE_MS;

interface NightEpoch extends Epoch {
  signals: EpochSignals;
  isKnownWake: boolean;
}

interface AwakePeriod {
  reason: AwakeReason;
  startAt: number;
  endAt: number | null;
  stillMs: number;
}

/** Derived from the night's log alone, so that it is the same after a crash. */
export interface NightState {
  header: NightHeader;
  schedule: NightSchedule;
  epochs: NightEpoch[];
  cues: Cue[];
  awakePeriods: AwakePeriod[];
  lastSaved: Pick<NightRecord, 'at' | 'wallMs'>;
}

export function getScheduledEndAt(state: NightState): number {
  return state.schedule.wakeAt + END_AFTER_WAKE_TIME_MS;
}

export function getOpenEpochStartAt(state: NightState): number {
  return state.header.startAt + state.epochs.length * EPOCH_MS;
}

export function getOpenAwakePeriod(state: NightState): AwakePeriod | null {
  const period = state.awakePeriods.at(-1);
  return period?.endAt === null ? period : null;
}

export function findAwakePeriod(state: NightState, reason: AwakeReason): AwakePeriod | undefined {
  return state.awakePeriods.find((period) => period.reason === reason);
}

/** Whether the open epoch overlaps an awake period. */
export function isOpenEpochKnownWake(state: NightState): boolean {
  const epochStartAt = getOpenEpochStartAt(state);
  return state.awakePeriods.some(
    ({ startAt, endAt }) => startAt < epochStartAt + EPOCH_MS && (endAt ?? Infinity) > epochStartAt,
  );
}

function endAwakePeriod(state: NightState, endAt: number): void {
  const period = getOpenAwakePeriod(state);
  if (period) period.endAt = endAt;
}

function trackStillness(period: AwakePeriod, epochStartAt: number, motion: number | null): void {
  const stayUpMs = period.reason === 'wbtb' ? WBTB_STAY_UP_MIN * MINUTE_MS : 0;
  if (epochStartAt < period.startAt + stayUpMs) return;

  const isStill = motion !== null && motion <= AWAKE_MOTION_THRESHOLD;
  period.stillMs = isStill ? period.stillMs + EPOCH_MS : 0;
  if (period.stillMs >= RESUME_STILL_MIN * MINUTE_MS) period.endAt = epochStartAt + EPOCH_MS;
}

function appendEpoch(state: NightState, signals: EpochSignals, stage: Stage | null): void {
  const epochStartAt = getOpenEpochStartAt(state);
  const motion = computeMotion(signals);
  state.epochs.push({
    signals,
    stage,
    hrBpm: computeMeanHeartRate(signals),
    motion,
    isKnownWake: isOpenEpochKnownWake(state),
  });

  const cue = state.cues.at(-1);
  if (cue?.outcome === null) cue.outcome = evaluateCue(cue, state.epochs);
  const period = getOpenAwakePeriod(state);
  if (period) trackStillness(period, epochStartAt, motion);
}

export function applyRecord(state: NightState, { at, wallMs, change }: NightRecord): void {
  state.lastSaved = { at, wallMs };
  switch (change.type) {
    case 'epoch':
      // An unreadable record becomes a gap, so that later epochs keep their times.
      while (state.epochs.length < change.epochIndex)
        appendEpoch(state, createEmptySignals(), null);
      appendEpoch(state, change.signals, change.stage);
      break;
    case 'cue':
      state.cues.push({ epochIndex: change.epochIndex, outcome: null });
      break;
    case 'awakeStart':
      if (change.reason !== 'user') closeResponseWindow(state.cues, change.openEpochMotion);
      endAwakePeriod(state, at);
      state.awakePeriods.push({ reason: change.reason, startAt: at, endAt: null, stillMs: 0 });
      break;
    case 'awakeEnd':
      endAwakePeriod(state, at);
      break;
  }
}

export function restoreNightState({ header, records }: NightLog): NightState {
  const state: NightState = {
    header,
    schedule: resolveNightSchedule(header.plan, header.startAt, header.timeZone),
    epochs: [],
    cues: [],
    awakePeriods: [],
    lastSaved: { at: header.startAt, wallMs: header.startAt },
  };
  for (const record of records) applyRecord(state, record);
  return state;
}

/** Monotonic time does not survive a relaunch, so the wall clock measures the downtime. */
export function getResumeAt({ lastSaved }: NightState, wallMs: number): number {
  return lastSaved.at + Math.max(0, Math.round(wallMs - lastSaved.wallMs));
}
