import { isLastRowOfSpan, type RecordingRow } from '@/dev/recordings/recording';

/** Keeps the heart rate of one row in every 15 seconds. */
export function thinHeartRate(rows: readonly RecordingRow[]): RecordingRow[] {
  return rows.map((row, rowIndex) => (isLastRowOfSpan(rowIndex) ? row : { ...row, hrBpm: null }));
}
