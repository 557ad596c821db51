import { toCalendarDate } from '@/src/domain/calendar';
import type { Reminder } from '@/src/domain/records';
import { type CalendarDate, HOUR_MS } from '@/src/domain/time';
import type { KeyValueStore } from '@/src/services/types';
import {
  type Database,
  loadHistory,
  openDatabase,
  savePageDates,
  type Tables,
} from '@/src/storage/database';
import { appendPlans } from '@/src/store/planOperations';
import { getNewestPlan } from '@/src/store/queries';
import { saveOnboarding } from '@/src/store/settingsOperations';
import { findOrCreateSigns } from '@/src/store/signOperations';

import { generateHistory, type SampleDay } from './generateHistory';
import { createSampleId, isSampleId } from './sampleIds';

const SAMPLE_SIZES = {
  oneWeek: { dayCount: 7, dreamCount: 10, maxSceneCount: 8, missedNightProbability: 0 },
  /** One scene per dream, and no more dreams than scenes, so that no dream repeats. */
  threeMonths: { dayCount: 92, dreamCount: 72, maxSceneCount: 1, missedNightProbability: 0.12 },
  tenYears: { dayCount: 3650, dreamCount: 5000, maxSceneCount: 8, missedNightProbability: 0 },
};

interface SampleDataOptions {
  /** The history ends on the last morning that is over at this time. */
  now: number;
  size?: keyof typeof SAMPLE_SIZES;
  seed?: number;
  /** Makes the newest night 14 hours long. */
  isLastNightLong?: boolean;
}

/** Every generated night and dream precedes this time of day. */
const MORNING_END_MS = 10 * HOUR_MS;

const SAMPLE_REMINDERS: Reminder[] = [
  { time: '10:30', weekdays: [0, 1, 2, 3, 4, 5, 6], label: 'Count your fingers', enabled: true },
  { time: '14:00', weekdays: [1, 2, 3, 4, 5], label: 'Read something twice', enabled: true },
  { time: '17:45', weekdays: [0, 6], label: 'How did I get here?', enabled: false },
].map((reminder, index) => ({ ...reminder, id: createSampleId('reminder', index) }));

/** Not seeded: the watch rejects an installation id that it has erased before. */
function createId(): string {
  return crypto.randomUUID();
}

/** Excludes dates that have a night, a dream or a no-recall mark, or that an earlier call covered. */
function selectUnusedDays(tables: Tables, days: SampleDay[]): SampleDay[] {
  const datedRows = [...tables.sessions.getRows(), ...tables.entries.getRows()];
  const usedDates = new Set(
    [...datedRows, ...tables.noRecallMornings.getRows()].map(({ date }) => date),
  );
  const sampleDates = datedRows.filter(({ id }) => isSampleId(id)).map(({ date }) => date);
  const lastSampleDate: CalendarDate = sampleDates.sort().pop() ?? '';
  return days.filter(({ date }) => date > lastSampleDate && !usedDates.has(date));
}

async function saveNights({ tables, epochs }: Database, days: SampleDay[]): Promise<void> {
  const nights = days.flatMap(({ night }) => night ?? []);
  if (nights.length === 0) return;

  // A copy of the current plan goes last, so that it stays the newest and the counter only rises.
  const currentPlan = getNewestPlan(tables);
  const currentPlanCopies = currentPlan ? [{ ...currentPlan, id: createId() }] : [];
  await appendPlans(tables, [...nights.map(({ plan }) => plan), ...currentPlanCopies]);

  for (const night of nights) await epochs.addColumns(night.session.id, night.epochs);
  await tables.cueEvents.addMissingRows(nights.flatMap(({ cues }) => cues));
  await tables.sessions.addMissingRows(nights.map(({ session }) => session));
  await tables.cueFeedback.addMissingRows(
    days.flatMap(({ night, cueAnswer }) =>
      night && cueAnswer ? { sessionId: night.session.id, answer: cueAnswer } : [],
    ),
  );
}

async function saveDreams(tables: Tables, days: SampleDay[]): Promise<void> {
  const dreams = days.flatMap((day) => day.dreams);
  const signNames = [...new Set(dreams.flatMap((dream) => dream.signNames))];
  const signs = await findOrCreateSigns(tables, signNames, createId);

  await tables.entryTags.addMissingRows(
    dreams.flatMap((dream) =>
      dream.signNames.map((name) => ({
        entryId: dream.id,
        signId: signs[signNames.indexOf(name)].id,
      })),
    ),
  );
  await tables.entries.addMissingRows(dreams);
  await tables.noRecallMornings.addMissingRows(days.filter(({ isNoRecall }) => isNoRecall));
}

/**
 * Adds generated history to whatever `keyValueStore` holds, and completes onboarding.
 * An app store that is open on `keyValueStore` has a stale cache afterwards and must be recreated.
 */
export async function addSampleData(
  keyValueStore: KeyValueStore,
  { now, size = 'threeMonths', seed = 1, isLastNightLong = false }: SampleDataOptions,
): Promise<void> {
  const endDate = toCalendarDate(now - MORNING_END_MS);
  const database = await openDatabase(keyValueStore, endDate);
  const { tables } = database;
  await loadHistory(database);

  const history = generateHistory({ ...SAMPLE_SIZES[size], seed, endDate, isLastNightLong });
  const days = selectUnusedDays(tables, history);
  const trainingSessions = days.flatMap((day) => day.trainingSessions);

  await saveOnboarding(tables, createId);
  await saveNights(database, days);
  await saveDreams(tables, days);
  await tables.trainingSessions.addMissingRows(trainingSessions.filter(({ at }) => at <= now));
  if (tables.reminders.getRows().length === 0) await tables.reminders.saveRows(SAMPLE_REMINDERS);
  await savePageDates(database);
}
