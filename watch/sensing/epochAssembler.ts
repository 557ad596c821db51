import { EPOCH_MS, SECOND_MS } from '@/src/domain/time';
import type { ActivityCount, SensorReadings } from '@/watch/hostProtocol';

import { type ActivityCounter, createActivityCounter, MAX_ACTIVITY_COUNT } from './activityCount';
import { ACTIVITY_SPAN_MS, type EpochSignals, HEART_RATE_SLOT_MS } from './epochSignals';

const MIN_PLAUSIBLE_BPM = 25;
const MAX_PLAUSIBLE_BPM = 220;
/** The host converts sensor timestamps between clocks, which can put them slightly ahead. */
const TIMESTAMP_TOLERANCE_MS = SECOND_MS;

export interface EpochAssembler extends Pick<ActivityCounter, 'addMask' | 'cancelMasks'> {
  /** Ignores a reading that is implausible, later than `nowMs`, or in a closed epoch. */
  addReadings(readings: SensorReadings, nowMs: number): void;
  /** Returns the open epoch's signals so far. */
  peekEpoch(): EpochSignals;
  /** Returns the open epoch's signals and opens the next epoch. */
  closeEpoch(): EpochSignals;
}

export function isPlausibleHeartRate(bpm: number): boolean {
  return bpm >= MIN_PLAUSIBLE_BPM && bpm <= MAX_PLAUSIBLE_BPM;
}

export function createEmptySignals(): EpochSignals {
  return {
    heartRateBpm: Array(EPOCH_MS / HEART_RATE_SLOT_MS).fill(null),
    activityCounts: Array(EPOCH_MS / ACTIVITY_SPAN_MS).fill(null),
  };
}

/** Sorts readings into epochs. Epoch 0 starts at the monotonic time `originMs`. */
export function createEpochAssembler(originMs: number, firstEpochIndex: number): EpochAssembler {
  const counter = createActivityCounter(originMs + firstEpochIndex * EPOCH_MS);
  const signalsByEpochIndex = new Map<number, EpochSignals>();
  let openEpochIndex = firstEpochIndex;

  function getSignals(epochIndex: number): EpochSignals {
    const signals = signalsByEpochIndex.get(epochIndex) ?? createEmptySignals();
    signalsByEpochIndex.set(epochIndex, signals);
    return signals;
  }

  function setSlot(column: keyof EpochSignals, monotonicMs: number, value: number): void {
    const elapsedMs = Math.round(monotonicMs - originMs);
    const epochIndex = Math.floor(elapsedMs / EPOCH_MS);
    if (epochIndex < openEpochIndex) return;

    const slots = getSignals(epochIndex)[column];
    slots[Math.floor(((elapsedMs % EPOCH_MS) * slots.length) / EPOCH_MS)] = value;
  }

  function addCount({ monotonicMs, count }: ActivityCount): void {
    if (!Number.isFinite(count) || count < 0) return;
    // A span's end time is exclusive.
    setSlot('activityCounts', monotonicMs - 1, Math.min(count, MAX_ACTIVITY_COUNT));
  }

  return {
    addMask: counter.addMask,
    cancelMasks: counter.cancelMasks,
    addReadings({ heartRate, motion }, nowMs) {
      const latestMs = nowMs + TIMESTAMP_TOLERANCE_MS;
      for (const { monotonicMs, bpm } of heartRate) {
        if (monotonicMs <= latestMs && isPlausibleHeartRate(bpm)) {
          setSlot('heartRateBpm', monotonicMs, bpm);
        }
      }
      const counts =
        motion.kind === 'counts' ? motion.counts : counter.addSamples(motion, latestMs);
      counts.filter(({ monotonicMs }) => monotonicMs <= latestMs).forEach(addCount);
    },
    peekEpoch: () => getSignals(openEpochIndex),
    closeEpoch() {
      counter.closeSpans(originMs + (openEpochIndex + 1) * EPOCH_MS).forEach(addCount);
      const signals = getSignals(openEpochIndex);
      signalsByEpochIndex.delete(openEpochIndex);
      openEpochIndex++;
      return signals;
    },
  };
}
