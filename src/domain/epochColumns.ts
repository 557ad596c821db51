import { type Epoch, type EpochColumns, STAGES } from './nightRecords';

const GAP_CODE = '-';
const STAGE_BY_CODE = new Map(STAGES.map((stage) => [stage.charAt(0), stage]));

/** Rounds `hrBpm` to 1 bpm and `motion` to 0.01. */
export function encodeEpochs(epochs: readonly Epoch[]): EpochColumns {
  return {
    stages: epochs.map(({ stage }) => stage?.charAt(0) ?? GAP_CODE).join(''),
    hrBpm: epochs.map(({ hrBpm }) => (hrBpm === null ? null : Math.round(hrBpm))),
    motionPct: epochs.map(({ motion }) => (motion === null ? null : Math.round(motion * 100))),
  };
}

export function decodeEpochs(columns: EpochColumns): Epoch[] {
  return Array.from(columns.stages, (code, index) => {
    const motionPct = columns.motionPct[index];
    return {
      stage: STAGE_BY_CODE.get(code) ?? null,
      hrBpm: columns.hrBpm[index],
      motion: motionPct === null ? null : motionPct / 100,
    };
  });
}
