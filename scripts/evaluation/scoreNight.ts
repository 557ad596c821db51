import { runNight } from '@/dev/host/runNight';
import { createScriptedEstimatorFactory } from '@/dev/host/scriptedEstimator';
import type { LabeledRecording } from '@/dev/recordings/recording';
import { decodeEpochs } from '@/src/domain/epochColumns';
import type { NightResult, SleepSession, Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';

import { buildConfusionMatrix, type ConfusionMatrix } from './metrics';

export interface NightTotals {
  remMinutes: number;
  latencyMin: number;
}

export interface LabNight extends LabeledRecording {
  totals: NightTotals;
}

export interface NightScore {
  matrix: ConfusionMatrix;
  /** The lab's stage for the epoch in which each cue starts. */
  cueStages: (Stage | null)[];
  absoluteErrors: NightTotals;
}

/** A night without sleep onset counts its whole length as latency. */
function getLatencyMin(session: SleepSession): number {
  return session.latencyMin ?? (session.endAt - session.startAt) / MINUTE_MS;
}

export function addLabTotals({ rows, stages }: LabeledRecording): LabNight {
  // The watch program applies its own definition of sleep onset to the lab's stages.
  const createEstimator = createScriptedEstimatorFactory((index) => stages[index] ?? 'wake');
  const latencyMin = getLatencyMin(runNight({ rows, createEstimator }).session);
  const remMinutes = (stages.filter((stage) => stage === 'rem').length * EPOCH_MS) / MINUTE_MS;
  return { rows, stages, totals: { remMinutes, latencyMin } };
}

export function getEstimatedStages(result: NightResult): (Stage | null)[] {
  return decodeEpochs(result.epochs).map(({ stage }) => stage);
}

export function computeAbsoluteErrors({ totals }: LabNight, estimated: NightTotals): NightTotals {
  return {
    remMinutes: Math.abs(estimated.remMinutes - totals.remMinutes),
    latencyMin: Math.abs(estimated.latencyMin - totals.latencyMin),
  };
}

export function scoreNight(night: LabNight, result: NightResult): NightScore {
  const { session, cues } = result;
  return {
    matrix: buildConfusionMatrix(night.stages, getEstimatedStages(result)),
    // A cue at the very end of the recording has no epoch in which to start.
    cueStages: cues
      .filter(({ at }) => at < session.endAt)
      .map(({ at }) => night.stages[Math.floor((at - session.startAt) / EPOCH_MS)]),
    absoluteErrors: computeAbsoluteErrors(night, {
      remMinutes: session.remMinutes,
      latencyMin: getLatencyMin(session),
    }),
  };
}
