import type { EndReason, Epoch, SleepSession } from './nightRecords';
import { formatCount, formatMinutes } from './quantities';
import { EPOCH_MS } from './time';

export const END_REASON_LABELS: Record<EndReason, string> = {
  user: 'You stopped it',
  wakeTime: 'Wake time reached',
  battery: 'Battery ran low',
  error: 'Sensing was interrupted',
};

const NO_CUE_EXPLANATIONS = {
  offWrist: 'the watch found little or no pulse, so it was probably loose or off your wrist',
  battery: 'the watch’s battery ran low and ended the night first',
  endedEarly: 'the night ended early, and cues wait for dreaming in its second half',
  noSustainedDreaming: 'there was no sustained dreaming after the midpoint of the night',
};
type NoCueReason = keyof typeof NO_CUE_EXPLANATIONS;

function isMostlyGaps(epochs: readonly Epoch[]): boolean {
  return epochs.filter(({ stage }) => stage === null).length > epochs.length / 2;
}

function findNoCueReason(session: SleepSession, epochs: readonly Epoch[]): NoCueReason {
  const { startAt, endAt, cueWindowStart, wakeAt, endReason } = session;
  const cueWindowEpochs = epochs.slice(Math.floor((cueWindowStart - startAt) / EPOCH_MS));

  if (isMostlyGaps(cueWindowEpochs)) return 'offWrist';
  if (endReason === 'battery' && endAt < wakeAt) return 'battery';
  const cueWindowMidpoint = (cueWindowStart + wakeAt) / 2;
  return endAt < cueWindowMidpoint ? 'endedEarly' : 'noSustainedDreaming';
}

function describeAwakenings({ cueCount, awakenings }: SleepSession): string {
  if (cueCount === 1) return awakenings === 0 ? 'you slept through it' : 'it woke you';
  return awakenings === 0 ? 'none woke you' : `${awakenings} woke you`;
}

export function getNightHeadline(session: SleepSession): string {
  if (session.sleepMinutes === 0) return 'No sleep detected';
  if (session.remMinutes === 0) return 'No dreaming detected';
  return `You dreamed for about ${formatMinutes(session.remMinutes)}`;
}

/** One sentence: how the cues went, or why none played. */
export function describeCues(session: SleepSession, epochs: readonly Epoch[]): string {
  if (session.cueCount === 0) {
    return `No cue played because ${NO_CUE_EXPLANATIONS[findNoCueReason(session, epochs)]}.`;
  }
  return `Your watch played ${formatCount(session.cueCount, 'cue')}, and ${describeAwakenings(session)}.`;
}

/** True if the watch stopped before the wake time without being asked to. */
export function isInterrupted({ endReason, endAt, wakeAt }: SleepSession): boolean {
  return (endReason === 'battery' || endReason === 'error') && endAt < wakeAt;
}
