import type { Stage } from '@/src/domain/nightRecords';
import { EPOCH_MS, SECOND_MS } from '@/src/domain/time';
import { ACTIVITY_SPAN_MS, HEART_RATE_SLOT_MS } from '@/watch/sensing/epochSignals';

export const ROW_SECONDS = HEART_RATE_SLOT_MS / SECOND_MS;
export const ROWS_PER_SPAN = ACTIVITY_SPAN_MS / HEART_RATE_SLOT_MS;
export const ROWS_PER_EPOCH = EPOCH_MS / HEART_RATE_SLOT_MS;

/** Five seconds of sensor data. The row at index `i` starts `i * ROW_SECONDS` into the night. */
export interface RecordingRow {
  hrBpm: number | null;
  /** Movement in the 15 seconds that end with this row; present on every third row. */
  activityCount: number | null;
}

export interface Recording {
  rows: RecordingRow[];
  /** One reference stage per 30-second epoch (null if unscored), or null if there are none. */
  stages: (Stage | null)[] | null;
}

export interface LabeledRecording extends Recording {
  stages: (Stage | null)[];
}

export function isLastRowOfSpan(rowIndex: number): boolean {
  return rowIndex % ROWS_PER_SPAN === ROWS_PER_SPAN - 1;
}
