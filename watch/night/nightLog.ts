import * as z from 'zod';

import { calibrationSchema, STAGES } from '@/src/domain/nightRecords';
import { idSchema, sessionPlanSchema } from '@/src/domain/records';
import { DAY_MS, EPOCH_MS, timestampSchema, timeZoneSchema } from '@/src/domain/time';
import { parseJson } from '@/watch/persistence/parseJson';

// A running night is saved as JSON lines: a header, then one record for each change of state.

const nightHeaderSchema = z.object({
  sessionId: idSchema,
  plan: sessionPlanSchema,
  startAt: timestampSchema,
  timeZone: timeZoneSchema,
  calibration: calibrationSchema,
  startBatteryPct: z.number().nullable(),
});
export type NightHeader = z.infer<typeof nightHeaderSchema>;

const epochIndexSchema = z
  .int()
  .min(0)
  .max(DAY_MS / EPOCH_MS);
const slotsSchema = z.array(z.number().nullable());
const awakeReasonSchema = z.enum(['wbtb', 'alarm', 'user']);
export type AwakeReason = z.infer<typeof awakeReasonSchema>;

const nightChangeSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('epoch'),
    epochIndex: epochIndexSchema,
    signals: z.object({ heartRateBpm: slotsSchema, activityCounts: slotsSchema }),
    stage: z.enum(STAGES).nullable(),
  }),
  /** A cue plays at the start of epoch `epochIndex`. */
  z.object({ type: z.literal('cue'), epochIndex: epochIndexSchema }),
  z.object({
    type: z.literal('awakeStart'),
    reason: awakeReasonSchema,
    openEpochMotion: z.number().nullable(),
  }),
  z.object({ type: z.literal('awakeEnd') }),
]);
export type NightChange = z.infer<typeof nightChangeSchema>;

const nightRecordSchema = z.object({
  /** `startAt` plus the elapsed time. It differs from `wallMs` after the clock has been set. */
  at: timestampSchema,
  wallMs: timestampSchema,
  change: nightChangeSchema,
});
export type NightRecord = z.infer<typeof nightRecordSchema>;

export interface NightLog {
  header: NightHeader;
  records: NightRecord[];
}

/** The newline comes first, so that a half-written line cannot corrupt the next one. */
export function encodeLogLine(entry: NightHeader | NightRecord): string {
  return `\n${JSON.stringify(entry)}`;
}

/** Skips unreadable records. Returns null if the header is unreadable. */
export function decodeNightLog(text: string): NightLog | null {
  const [headerLine, ...recordLines] = text.trimStart().split('\n');
  const header = parseJson(headerLine, nightHeaderSchema);
  if (!header) return null;
  return {
    header,
    records: recordLines.flatMap((line) => parseJson(line, nightRecordSchema) ?? []),
  };
}
