import Papa from 'papaparse';

import { type Recording, ROW_SECONDS, ROWS_PER_EPOCH } from './recording';

/** The inverse of `parseRecording`. */
export function formatRecording({ rows, stages }: Recording): string {
  const records = rows.map(({ hrBpm, activityCount }, rowIndex) => ({
    t_s: rowIndex * ROW_SECONDS,
    hr_bpm: hrBpm,
    activity_count: activityCount,
    stage: stages?.[Math.floor(rowIndex / ROWS_PER_EPOCH)],
  }));
  return `${Papa.unparse(records, { newline: '\n' })}\n`;
}
