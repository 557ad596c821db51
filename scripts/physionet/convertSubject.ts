import {
  type LabeledRecording,
  type RecordingRow,
  ROW_SECONDS,
  ROWS_PER_EPOCH,
} from '@/dev/recordings/recording';
import { splitIntoEpochs } from '@/dev/recordings/splitIntoEpochs';
import type { Stage } from '@/src/domain/nightRecords';
import { DAY_MS, EPOCH_MS, SECOND_MS } from '@/src/domain/time';
import { createActivityCounter } from '@/watch/sensing/activityCount';
import { HEART_RATE_SLOT_MS, isGap } from '@/watch/sensing/epochSignals';

const EPOCH_SECONDS = EPOCH_MS / SECOND_MS;
/** Indexed by the study's stage code. Any other code, such as -1, is unscored. */
const STAGE_BY_CODE: readonly Stage[] = ['wake', 'light', 'light', 'deep', 'deep', 'rem'];

/** The numeric lines of one person's files. Each line starts with the time in seconds. */
export interface SubjectTables {
  /** `seconds, bpm` */
  heartRate: number[][];
  /** `seconds, x, y, z` */
  acceleration: number[][];
  /** `seconds, stage code` */
  labels: number[][];
}

/** Keeps the lines within the labeled period, in time order and with times counted from its start. */
function selectPeriod(
  lines: number[][],
  startSeconds: number,
  durationSeconds: number,
): number[][] {
  return lines
    .map(([seconds, ...values]) => [seconds - startSeconds, ...values])
    .filter(([seconds]) => seconds >= 0 && seconds < durationSeconds)
    .sort((first, second) => first[0] - second[0]);
}

function buildRows(
  heartRate: number[][],
  acceleration: number[][],
  rowCount: number,
): RecordingRow[] {
  const rows = Array.from({ length: rowCount }, (): RecordingRow => ({
    hrBpm: null,
    activityCount: null,
  }));
  for (const [seconds, bpm] of heartRate) rows[Math.floor(seconds / ROW_SECONDS)].hrBpm = bpm;

  const counter = createActivityCounter(0);
  const samples = {
    monotonicMs: acceleration.map(([seconds]) => seconds * SECOND_MS),
    z: acceleration.map(([, , , z]) => z),
  };
  const counts = [
    ...counter.addSamples(samples),
    ...counter.closeSpans(rowCount * HEART_RATE_SLOT_MS),
  ];
  for (const { monotonicMs: spanEndMs, count } of counts) {
    rows[spanEndMs / HEART_RATE_SLOT_MS - 1].activityCount = count;
  }
  return rows;
}

/** Keeps the range from the first to the last epoch that has a pulse, motion data and a stage. */
function trimRecording({ rows, stages }: LabeledRecording): LabeledRecording {
  const isComplete = splitIntoEpochs(rows).map(
    (signals, index) => !isGap(signals) && stages[index] !== null,
  );
  const startIndex = isComplete.indexOf(true);
  const endIndex = isComplete.lastIndexOf(true) + 1;
  if (startIndex === -1) throw new Error('no epoch has heart rate, acceleration and a stage');
  return {
    rows: rows.slice(startIndex * ROWS_PER_EPOCH, endIndex * ROWS_PER_EPOCH),
    stages: stages.slice(startIndex, endIndex),
  };
}

export function convertSubject({
  heartRate,
  acceleration,
  labels,
}: SubjectTables): LabeledRecording {
  const labelTimes = labels.map(([seconds]) => seconds);
  const startSeconds = Math.min(...labelTimes);
  const epochCount = Math.floor((Math.max(...labelTimes) - startSeconds) / EPOCH_SECONDS) + 1;
  if (labels.length === 0 || epochCount * EPOCH_MS > DAY_MS) {
    throw new Error('the labels must cover between one epoch and 24 h');
  }
  const selectLines = (lines: number[][]) =>
    selectPeriod(lines, startSeconds, epochCount * EPOCH_SECONDS);

  const stages = Array<Stage | null>(epochCount).fill(null);
  for (const [seconds, code] of selectLines(labels)) {
    stages[Math.floor(seconds / EPOCH_SECONDS)] = STAGE_BY_CODE[code] ?? null;
  }
  const rows = buildRows(
    selectLines(heartRate),
    selectLines(acceleration),
    epochCount * ROWS_PER_EPOCH,
  );
  return trimRecording({ rows, stages });
}
