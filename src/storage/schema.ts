import * as z from 'zod';

import { calibrationSchema, cueEventSchema, sleepSessionSchema } from '@/src/domain/nightRecords';
import {
  cueFeedbackSchema,
  dreamSignSchema,
  entryDraftSchema,
  entryTagSchema,
  idSchema,
  journalEntrySchema,
  noRecallMorningSchema,
  reminderSchema,
  sessionPlanSchema,
  settingsSchema,
  trainingSessionSchema,
} from '@/src/domain/records';
import { type CalendarDate, calendarDateSchema, timestampSchema } from '@/src/domain/time';

/** When a table is read in full. The last page of every table is read at launch. */
type LoadPhase = 'launch' | 'history' | 'never';

export interface TableDefinition<Row> {
  rowSchema: z.ZodType<Row>;
  loadPhase: LoadPhase;
  getId(row: Row): string;
  /** If set, the table indexes its rows by this foreign key or date. */
  getParentId?(row: Row): string;
  /** If set, the pages that hold recent dates are also read at launch. */
  getDate?(row: Row): CalendarDate;
}

/** The id of the row of a single-row table. */
export const SINGLETON_ID = 'singleton';

function defineTable<Row>(
  rowSchema: z.ZodType<Row>,
  options: Omit<TableDefinition<NoInfer<Row>>, 'rowSchema'>,
): TableDefinition<Row> {
  return { rowSchema, ...options };
}

const getId = (row: { id: string }) => row.id;
const getKey = (row: { key: string }) => row.key;
const getDate = (row: { date: CalendarDate }) => row.date;
const getSingletonId = () => SINGLETON_ID;

const draftRowSchema = z.object({
  draft: entryDraftSchema,
  /** Distinguishes a new entry from one whose page is unloaded or unreadable. */
  isEdit: z.boolean(),
  /** The entry's `updatedAt` when the draft was written. */
  entryUpdatedAt: timestampSchema.optional(),
  /** Set once a save of this draft has begun, to the `updatedAt` that it writes. */
  savedAt: timestampSchema.optional(),
});

/** The stored format. A change that an earlier release cannot read needs a new `FORMAT_VERSION`. */
export const TABLE_DEFINITIONS = {
  settings: defineTable(settingsSchema, { loadPhase: 'launch', getId: getSingletonId }),
  calibration: defineTable(calibrationSchema, { loadPhase: 'launch', getId: getSingletonId }),
  reminders: defineTable(reminderSchema, { loadPhase: 'launch', getId }),
  signs: defineTable(dreamSignSchema, { loadPhase: 'launch', getId }),
  drafts: defineTable(draftRowSchema, { loadPhase: 'launch', getId: (row) => row.draft.id }),

  /** Appended in `sequence` order, so the last page holds the newest plan. */
  plans: defineTable(sessionPlanSchema, { loadPhase: 'never', getId }),
  /** A second copy of the highest `sequence`: the watch ignores plans if the counter restarts. */
  planCounter: defineTable(sessionPlanSchema.pick({ sequence: true }), {
    loadPhase: 'launch',
    getId: getSingletonId,
  }),

  sessions: defineTable(sleepSessionSchema, {
    loadPhase: 'history',
    getId,
    getDate,
    getParentId: getDate,
  }),
  entries: defineTable(journalEntrySchema, { loadPhase: 'history', getId, getDate }),
  entryTags: defineTable(entryTagSchema, {
    loadPhase: 'history',
    getId: (tag) => `${tag.entryId}/${tag.signId}`,
    getParentId: (tag) => tag.entryId,
  }),
  trainingSessions: defineTable(trainingSessionSchema, { loadPhase: 'history', getId, getDate }),
  noRecallMornings: defineTable(noRecallMorningSchema, {
    loadPhase: 'history',
    getId: getDate,
    getDate,
  }),
  cueFeedback: defineTable(cueFeedbackSchema, {
    loadPhase: 'history',
    getId: (feedback) => feedback.sessionId,
  }),
  cueEvents: defineTable(cueEventSchema, {
    loadPhase: 'history',
    getId,
    getParentId: (cue) => cue.sessionId,
  }),

  /** Tombstones, which stop a repeated delivery from restoring a deleted night. */
  deletedSessions: defineTable(z.object({ id: idSchema }), { loadPhase: 'launch', getId }),
  /** The newest date in each page of the tables that define `getDate`, except their last page. */
  pageDates: defineTable(z.object({ key: z.string(), date: calendarDateSchema }), {
    loadPhase: 'launch',
    getId: getKey,
  }),
  /** The quarantined items of each key that the user has been told about. */
  dismissedQuarantine: defineTable(z.object({ key: z.string(), itemCount: z.int() }), {
    loadPhase: 'launch',
    getId: getKey,
  }),
};

export type TableName = keyof typeof TABLE_DEFINITIONS;
export type TableRow<Name extends TableName> = z.infer<
  (typeof TABLE_DEFINITIONS)[Name]['rowSchema']
>;
