import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_SETTINGS, type JournalEntry, type SignIdsByEntryId } from '@/src/domain/records';
import type { Database, Tables } from '@/src/storage/database';
import { countQuarantinedItems } from '@/src/storage/quarantine';
import type { Table } from '@/src/storage/table';

import { getNewestPlan, getSettings } from './queries';
import type { AppState } from './types';

export const INITIAL_STATE: AppState = {
  loadStatus: 'loading',
  historyStatus: 'loading',
  quarantinedCount: 0,
  settings: DEFAULT_SETTINGS,
  plan: null,
  sessions: [],
  entries: [],
  signs: [],
  signIdsByEntryId: new Map(),
  drafts: [],
  editDraftIds: new Set(),
  reminders: [],
  trainingSessions: [],
  cueAnswerBySessionId: new Map(),
  noRecallDates: new Set(),
};

function compareCodeUnits(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

function compareEntries(left: JournalEntry, right: JournalEntry): number {
  return compareCodeUnits(right.date, left.date) || right.createdAt - left.createdAt;
}

/** Sorts only the changed rows and merges them into `sortedRows`. Ties are ordered by id. */
function mergeChanges<Row extends { id: string }>(
  sortedRows: readonly Row[],
  table: Table<Row>,
  compareRows: (left: Row, right: Row) => number,
): readonly Row[] {
  const changes = table.getChanges();
  if (changes.size === 0) return sortedRows;

  const compare = (left: Row, right: Row) =>
    compareRows(left, right) || compareCodeUnits(left.id, right.id);
  const changedRows = [...changes.values()].filter(({ id }) => table.hasRow(id)).sort(compare);
  const unchangedRows = sortedRows.filter(({ id }) => !changes.has(id));

  const mergedRows: Row[] = [];
  let index = 0;
  for (const changedRow of changedRows) {
    while (index < unchangedRows.length && compare(unchangedRows[index], changedRow) < 0) {
      mergedRows.push(unchangedRows[index]);
      index += 1;
    }
    mergedRows.push(changedRow);
  }
  return mergedRows.concat(unchangedRows.slice(index));
}

function findEntryIdsWithChanges({ entries, entryTags, signs }: Tables): Set<string> {
  const entryIds = new Set(entries.getChanges().keys());
  const hasRemovedSign = [...signs.getChanges().keys()].some((signId) => !signs.hasRow(signId));
  const affectedTags = hasRemovedSign ? entryTags.getRows() : [];
  for (const tag of [...affectedTags, ...entryTags.getChanges().values()])
    entryIds.add(tag.entryId);
  return entryIds;
}

/** Omits tags whose entry or sign is absent, so that every id in the state resolves. */
function deriveSignIds(previous: SignIdsByEntryId, tables: Tables): SignIdsByEntryId {
  const { entries, entryTags, signs } = tables;
  let updated: Map<string, readonly string[]> | null = null;

  for (const entryId of findEntryIdsWithChanges(tables)) {
    const tags = entries.hasRow(entryId) ? entryTags.getChildRows(entryId) : [];
    const signIds = tags.map(({ signId }) => signId).filter((signId) => signs.hasRow(signId));
    if (hasSameElements(signIds, previous.get(entryId) ?? [])) continue;

    updated ??= new Map(previous);
    if (signIds.length > 0) updated.set(entryId, signIds);
    else updated.delete(entryId);
  }
  return updated ?? previous;
}

function hasSameElements(left: readonly string[], right: readonly string[]): boolean {
  return left.length === right.length && left.every((element) => right.includes(element));
}

/** Applies the tables' pending changes to `state`. A field with no change keeps its identity. */
export function deriveState(state: AppState, database: Database): AppState {
  const { tables } = database;
  const settings = getSettings(tables);
  return {
    ...state,
    quarantinedCount: countQuarantinedItems(database),
    settings: shallow(settings, state.settings) ? state.settings : settings,
    plan: tables.plans.hasChanges() ? getNewestPlan(tables) : state.plan,
    sessions: mergeChanges(
      state.sessions,
      tables.sessions,
      (left, right) => right.startAt - left.startAt,
    ),
    entries: mergeChanges(state.entries, tables.entries, compareEntries),
    signs: mergeChanges(state.signs, tables.signs, (left, right) =>
      left.name.localeCompare(right.name),
    ),
    signIdsByEntryId: deriveSignIds(state.signIdsByEntryId, tables),
    drafts: tables.drafts.hasChanges()
      ? tables.drafts.getRows().map(({ draft }) => draft)
      : state.drafts,
    editDraftIds: tables.drafts.hasChanges()
      ? new Set(tables.drafts.getRows().flatMap(({ draft, isEdit }) => (isEdit ? draft.id : [])))
      : state.editDraftIds,
    reminders: mergeChanges(state.reminders, tables.reminders, (left, right) =>
      compareCodeUnits(left.time, right.time),
    ),
    trainingSessions: mergeChanges(
      state.trainingSessions,
      tables.trainingSessions,
      (left, right) => right.at - left.at,
    ),
    cueAnswerBySessionId: tables.cueFeedback.hasChanges()
      ? new Map(tables.cueFeedback.getRows().map(({ sessionId, answer }) => [sessionId, answer]))
      : state.cueAnswerBySessionId,
    noRecallDates: tables.noRecallMornings.hasChanges()
      ? new Set(tables.noRecallMornings.getRows().map(({ date }) => date))
      : state.noRecallDates,
  };
}
