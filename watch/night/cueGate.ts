import type { CueEvent, Epoch } from '@/src/domain/nightRecords';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';

export const MIN_DREAMING_EPOCH_COUNT = 5;
const INITIAL_GAP_MIN = 10;
const GAP_BACKOFF_FACTOR = 2;
const MAX_AWAKENING_COUNT = 3;

export const AWAKE_MOTION_THRESHOLD = 0.5;
const AWAKE_HEART_RATE_RISE_BPM = 10;
/** Two means that differ by exactly 10 can differ by slightly less in floating point. */
const ROUNDING_TOLERANCE_BPM = 1e-9;
const BASELINE_EPOCH_COUNT = 2;
const RESPONSE_EPOCH_COUNT = 3;

export interface Cue {
  /** The cue plays at the start of this epoch. */
  epochIndex: number;
  /** Null while the response window is open. */
  outcome: CueEvent['outcome'] | null;
}

export function countAwakenings(cues: readonly Cue[]): number {
  return cues.filter(({ outcome }) => outcome === 'woke').length;
}

export function getCueGapMin(cues: readonly Cue[]): number {
  return INITIAL_GAP_MIN * GAP_BACKOFF_FACTOR ** countAwakenings(cues);
}

export function areCuesDisabled(cues: readonly Cue[]): boolean {
  return countAwakenings(cues) >= MAX_AWAKENING_COUNT;
}

/** Whether a cue plays at the end of `epochs`. `cueWindowOffsetMs` counts from Start. */
export function isCueDue(
  epochs: readonly Epoch[],
  cues: readonly Cue[],
  cueWindowOffsetMs: number,
): boolean {
  const lastCueEpochIndex = cues.at(-1)?.epochIndex ?? -Infinity;
  const sinceLastCueMs = (epochs.length - lastCueEpochIndex) * EPOCH_MS;
  const dreamingEpochs = epochs
    .slice(-MIN_DREAMING_EPOCH_COUNT)
    .filter(({ stage }) => stage === 'rem');
  return (
    epochs.length * EPOCH_MS >= cueWindowOffsetMs &&
    dreamingEpochs.length === MIN_DREAMING_EPOCH_COUNT &&
    sinceLastCueMs >= getCueGapMin(cues) * MINUTE_MS &&
    !areCuesDisabled(cues)
  );
}

function isAwakeMotion(motion: number | null): boolean {
  return motion !== null && motion > AWAKE_MOTION_THRESHOLD;
}

function hasHeartRateRisen(hrBpm: number | null, baselineEpochs: readonly Epoch[]): boolean {
  const baselineValues = baselineEpochs.flatMap((epoch) => epoch.hrBpm ?? []);
  if (hrBpm === null || baselineValues.length === 0) return false;

  const baselineBpm = baselineValues.reduce((sum, bpm) => sum + bpm) / baselineValues.length;
  return hrBpm - baselineBpm >= AWAKE_HEART_RATE_RISE_BPM - ROUNDING_TOLERANCE_BPM;
}

/** Returns the outcome of `cue` given the newest of `epochs`, or null if it is still undecided. */
export function evaluateCue(cue: Cue, epochs: readonly Epoch[]): Cue['outcome'] {
  const { hrBpm, motion } = epochs[epochs.length - 1];
  const baselineEpochs = epochs.slice(cue.epochIndex - BASELINE_EPOCH_COUNT, cue.epochIndex);
  if (isAwakeMotion(motion) || hasHeartRateRisen(hrBpm, baselineEpochs)) return 'woke';
  return epochs.length - cue.epochIndex >= RESPONSE_EPOCH_COUNT ? 'noWake' : null;
}

/** Decides an undecided cue when a wake buzz or the end of the night cuts its window short. */
export function closeResponseWindow(cues: readonly Cue[], openEpochMotion: number | null): void {
  const cue = cues.at(-1);
  if (cue?.outcome === null) cue.outcome = isAwakeMotion(openEpochMotion) ? 'woke' : 'noWake';
}
