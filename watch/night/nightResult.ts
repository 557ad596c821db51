import { encodeEpochs } from '@/src/domain/epochColumns';
import type {
  CueEvent,
  EndReason,
  Epoch,
  NightResult,
  SleepSession,
} from '@/src/domain/nightRecords';
import { getNightDate } from '@/src/domain/nightSchedule';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';
import { updateCalibration } from '@/watch/staging/calibration';

import { areCuesDisabled, countAwakenings, type Cue, getCueGapMin } from './cueGate';
import { findAwakePeriod, type NightState } from './nightState';

const SLEEP_ONSET_EPOCH_COUNT = 3;
const EPOCH_MINUTES = EPOCH_MS / MINUTE_MS;

function isAsleep({ stage }: Epoch): boolean {
  return stage !== null && stage !== 'wake';
}

function computeLatencyMin(epochs: readonly Epoch[]): number | null {
  const onsetIndex = epochs.findIndex((_, index) => {
    const candidates = epochs.slice(index, index + SLEEP_ONSET_EPOCH_COUNT);
    return candidates.filter(isAsleep).length === SLEEP_ONSET_EPOCH_COUNT;
  });
  return onsetIndex === -1 ? null : onsetIndex * EPOCH_MINUTES;
}

export function computeSessionTotals(epochs: readonly Epoch[], cues: readonly Cue[]) {
  return {
    latencyMin: computeLatencyMin(epochs),
    remMinutes: epochs.filter(({ stage }) => stage === 'rem').length * EPOCH_MINUTES,
    sleepMinutes: epochs.filter(isAsleep).length * EPOCH_MINUTES,
    cueCount: cues.length,
    awakenings: countAwakenings(cues),
    cuesDisabled: areCuesDisabled(cues),
  };
}

export function buildCueEvents(session: SleepSession, cues: readonly Cue[]): CueEvent[] {
  return cues.map((cue, index) => ({
    id: `${session.id}-${index + 1}`,
    sessionId: session.id,
    at: session.startAt + cue.epochIndex * EPOCH_MS,
    rhythm: session.rhythm,
    strength: session.strength,
    outcome: cue.outcome ?? 'noWake',
    nextGapMin: getCueGapMin(cues.slice(0, index + 1)),
  }));
}

export function buildNightResult(
  state: NightState,
  endReason: EndReason,
  endAt: number,
): NightResult {
  const { header, schedule, epochs, cues } = state;
  const { plan, startAt, timeZone } = header;
  const date = getNightDate(startAt, timeZone);
  const wbtbPeriod = findAwakePeriod(state, 'wbtb');

  const session: SleepSession = {
    id: header.sessionId,
    planId: plan.id,
    date,
    timeZone,
    startAt,
    endAt,
    wakeAt: schedule.wakeAt,
    cueWindowStart: schedule.cueWindowStart,
    status: 'ended',
    endReason,
    rhythm: plan.rhythm,
    strength: plan.strength,
    wbtbInterval: wbtbPeriod
      ? { startAt: wbtbPeriod.startAt, endAt: wbtbPeriod.endAt ?? endAt }
      : null,
    ...computeSessionTotals(epochs, cues),
  };
  return {
    installationId: plan.installationId,
    session,
    epochs: encodeEpochs(epochs),
    cues: buildCueEvents(session, cues),
    calibration: updateCalibration(header.calibration, epochs, date),
  };
}
