import * as z from 'zod';

import {
  BATTERY_GUARD_DEFAULT_PCT,
  BATTERY_GUARD_MAX_PCT,
  BATTERY_GUARD_MIN_PCT,
  VIVIDNESS_MAX,
  VIVIDNESS_MIN,
} from './limits';
import { rhythmSchema, strengthSchema } from './rhythms';
import { calendarDateSchema, timeOfDaySchema, timestampSchema } from './time';

// Text length limits are enforced on input, not here: a read must never reject the user's text.

export const idSchema = z.string().min(1);
const batteryGuardPctSchema = z.int().min(BATTERY_GUARD_MIN_PCT).max(BATTERY_GUARD_MAX_PCT);

export const settingsSchema = z.object({
  rhythm: rhythmSchema,
  strength: strengthSchema,
  soundsOn: z.boolean(),
  batteryGuardPct: batteryGuardPctSchema,
  /** The latest MILD intention. It is kept here because it can be set before any plan exists. */
  intention: z.string().min(1),
  appearance: z.enum(['automatic', 'light', 'dark']),
  disclaimerAccepted: z.boolean(),
  /** Random id created when onboarding completes. Plans, nights and erase requests carry it. */
  installationId: idSchema.nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  rhythm: 'A',
  strength: 2,
  soundsOn: false,
  batteryGuardPct: BATTERY_GUARD_DEFAULT_PCT,
  intention: 'Next time I feel the rhythm, I will know I am dreaming.',
  appearance: 'automatic',
  disclaimerAccepted: false,
  installationId: null,
};

export const sessionPlanSchema = z.object({
  id: idSchema,
  installationId: idSchema,
  /** Increments with each plan of one installation. The highest value is the newest plan. */
  sequence: z.int().positive(),
  wakeTime: timeOfDaySchema,
  /** "Wake me": a buzz at `wakeTime`. */
  wakeAlarmEnabled: z.boolean(),
  wbtbEnabled: z.boolean(),
  wbtbTime: timeOfDaySchema.nullable(),
  intention: z.string().min(1),
  rhythm: rhythmSchema,
  strength: strengthSchema,
  soundsOn: z.boolean(),
  batteryGuardPct: batteryGuardPctSchema,
  createdAt: timestampSchema,
});
export type SessionPlan = z.infer<typeof sessionPlanSchema>;

export const journalEntrySchema = z.object({
  id: idSchema,
  sessionId: idSchema.nullable(),
  date: calendarDateSchema,
  title: z.string(),
  body: z.string(),
  lucid: z.boolean(),
  vividness: z.int().min(VIVIDNESS_MIN).max(VIVIDNESS_MAX),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;

/** The editor's contents. `id` is the id that the entry has, or will have once it is saved. */
export const entryDraftSchema = journalEntrySchema
  .omit({ createdAt: true, updatedAt: true })
  .extend({ signNames: z.array(z.string()) });
export type EntryDraft = z.infer<typeof entryDraftSchema>;

export const dreamSignSchema = z.object({ id: idSchema, name: z.string().min(1) });
export type DreamSign = z.infer<typeof dreamSignSchema>;

export const entryTagSchema = z.object({ entryId: idSchema, signId: idSchema });

/** The EntryTag table, indexed by entry. An entry with no tags has no key. */
export type SignIdsByEntryId = ReadonlyMap<string, readonly string[]>;

export const reminderSchema = z.object({
  id: idSchema,
  time: timeOfDaySchema,
  /** 0 is Sunday, as in `Date.prototype.getDay`. */
  weekdays: z.array(z.int().min(0).max(6)),
  label: z.string(),
  enabled: z.boolean(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const trainingSessionSchema = z.object({
  id: idSchema,
  at: timestampSchema,
  date: calendarDateSchema,
  rhythm: rhythmSchema,
  plays: z.int().nonnegative(),
  checksDone: z.int().nonnegative(),
});
export type TrainingSession = z.infer<typeof trainingSessionSchema>;

/** The answer to "Did you notice the cue?". */
export const cueFeedbackSchema = z.object({
  sessionId: idSchema,
  answer: z.enum(['notNoticed', 'inDream', 'becameLucid', 'wokeMe']),
});
export type CueAnswer = z.infer<typeof cueFeedbackSchema>['answer'];

/** A morning marked "No dream remembered". */
export const noRecallMorningSchema = z.object({ date: calendarDateSchema });
