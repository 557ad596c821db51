import * as z from 'zod';

import { idSchema } from './records';
import { rhythmSchema, strengthSchema } from './rhythms';
import { calendarDateSchema, timestampSchema, timeZoneSchema } from './time';

export const sleepSessionSchema = z.object({
  id: idSchema,
  planId: idSchema,
  /** The date of the night's morning. */
  date: calendarDateSchema,
  /** Captured at Start, so that the report keeps the night's own wall clock after travel. */
  timeZone: timeZoneSchema,
  startAt: timestampSchema,
  endAt: timestampSchema,
  /** The plan's wake time as an instant. */
  wakeAt: timestampSchema,
  cueWindowStart: timestampSchema,
  status: z.enum(['planned', 'running', 'ended', 'synced']),
  endReason: z.enum(['user', 'wakeTime', 'battery', 'error']),
  latencyMin: z.number().nullable(),
  remMinutes: z.number().nonnegative(),
  /** Light, deep and REM epochs together. */
  sleepMinutes: z.number().nonnegative(),
  rhythm: rhythmSchema,
  strength: strengthSchema,
  cueCount: z.int().nonnegative(),
  awakenings: z.int().nonnegative(),
  cuesDisabled: z.boolean(),
  /** From the Wake Back to Bed buzz until sensing resumed; null if the buzz did not play. */
  wbtbInterval: z.object({ startAt: timestampSchema, endAt: timestampSchema }).nullable(),
});
export type SleepSession = z.infer<typeof sleepSessionSchema>;
export type EndReason = SleepSession['endReason'];

export const cueEventSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  at: timestampSchema,
  rhythm: rhythmSchema,
  strength: strengthSchema,
  outcome: z.enum(['noWake', 'woke']),
  nextGapMin: z.number().positive(),
});
export type CueEvent = z.infer<typeof cueEventSchema>;

export const calibrationSchema = z.object({
  /** The date of the last night blended in; null for the population values. */
  date: calendarDateSchema.nullable(),
  restingHr: z.number().positive(),
  hrVarBaseline: z.number().nonnegative(),
  hrVarSd: z.number().nonnegative(),
  stillnessBaseline: z.number().positive(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

export const STAGES = ['wake', 'light', 'deep', 'rem'] as const;
export type Stage = (typeof STAGES)[number];

/** Thirty seconds of a night. The epoch at index `i` starts at `startAt + i * EPOCH_MS`. */
export interface Epoch {
  /** Null marks a gap: no pulse or incomplete motion data. */
  stage: Stage | null;
  hrBpm: number | null;
  /** From 0 to 1. */
  motion: number | null;
}

/** A night's epochs as parallel columns, the form in which they are sent and stored. */
export const epochColumnsSchema = z
  .object({
    /** One character per epoch: the stage's initial, or `-` for a gap. */
    stages: z.string().regex(/^[wldr-]*$/),
    hrBpm: z.array(z.int().positive().nullable()),
    motionPct: z.array(z.int().min(0).max(100).nullable()),
  })
  .refine(
    ({ stages, hrBpm, motionPct }) =>
      stages.length === hrBpm.length && stages.length === motionPct.length,
    'stages, hrBpm and motionPct must have equal lengths',
  );
export type EpochColumns = z.infer<typeof epochColumnsSchema>;

/** Everything that the watch sends to the phone about one ended session. */
export const nightResultSchema = z.object({
  installationId: idSchema,
  session: sleepSessionSchema,
  epochs: epochColumnsSchema,
  cues: z.array(cueEventSchema),
  calibration: calibrationSchema,
});
export type NightResult = z.infer<typeof nightResultSchema>;
