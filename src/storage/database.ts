import type { CalendarDate } from '@/src/domain/time';
import type { KeyValueStore } from '@/src/services/types';

import { EpochStore } from './epochStore';
import {
  assertSupportedFormat,
  EPOCHS_KEY_PREFIX,
  findPageIndexes,
  FORMAT_KEY,
  getPageKey,
} from './keys';
import { TABLE_DEFINITIONS, type TableName, type TableRow } from './schema';
import { Table } from './table';

export type Tables = { readonly [Name in TableName]: Table<TableRow<Name>> };

export interface Database {
  tables: Tables;
  epochs: EpochStore;
  /** Rows dated on or after this date are loaded when the database opens. */
  recentStartDate: CalendarDate;
}

export function listTables(tables: Tables): Table<unknown>[] {
  return Object.values(tables);
}

/** Defers the format key to the first write, so that a fresh install stores nothing. */
function wrapWithFormatKey(keyValueStore: KeyValueStore, keys: readonly string[]): KeyValueStore {
  let hasFormatKey = keys.includes(FORMAT_KEY);
  return {
    getAllKeys: () => keyValueStore.getAllKeys(),
    getItem: (key) => keyValueStore.getItem(key),
    removeItem: (key) => keyValueStore.removeItem(key),
    async setItem(key, value) {
      if (!hasFormatKey) await keyValueStore.setItem(FORMAT_KEY, 'true');
      hasFormatKey = true;
      await keyValueStore.setItem(key, value);
    },
  };
}

function createTables(keyValueStore: KeyValueStore, keys: readonly string[]): Tables {
  const namedTables = Object.entries(TABLE_DEFINITIONS).map(([name, definition]) => [
    name,
    new Table<unknown>(name, definition, keyValueStore, findPageIndexes(keys, name)),
  ]);
  return Object.fromEntries(namedTables) as Tables;
}

/** Finds the unloaded pages that may hold a recent row or the table's newest row. */
function findRecentPageIndexes(database: Database, table: Table<unknown>): number[] {
  const unloadedPages = table.getUnloadedPageIndexes().map((pageIndex) => ({
    pageIndex,
    date: database.tables.pageDates.getRow(getPageKey(table.name, pageIndex))?.date,
  }));
  const dates = [...unloadedPages, ...table.getPageDates()].flatMap(({ date }) => date ?? []);
  const newestDate = dates.sort().pop();
  return unloadedPages
    .filter(({ date }) => !date || date >= database.recentStartDate || date === newestDate)
    .map(({ pageIndex }) => pageIndex);
}

async function loadPages(table: Table<unknown>, pageIndexes: readonly number[]): Promise<void> {
  await Promise.all(pageIndexes.map((pageIndex) => table.loadPage(pageIndex)));
}

/** Reads the pages that launch needs and writes nothing. Rejects with `NewerFormatError`. */
export async function openDatabase(
  keyValueStore: KeyValueStore,
  recentStartDate: CalendarDate,
): Promise<Database> {
  const keys = await keyValueStore.getAllKeys();
  assertSupportedFormat(keys);

  const versionedStore = wrapWithFormatKey(keyValueStore, keys);
  const epochsKeys = keys.filter((key) => key.startsWith(EPOCHS_KEY_PREFIX));
  const tableKeys = keys.filter((key) => !key.startsWith(EPOCHS_KEY_PREFIX));
  const database = {
    tables: createTables(versionedStore, tableKeys),
    epochs: new EpochStore(versionedStore, epochsKeys),
    recentStartDate,
  };

  const tables = listTables(database.tables);
  const launchTables = tables.filter(({ definition }) => definition.loadPhase === 'launch');
  const datedTables = tables.filter(({ definition }) => definition.getDate);
  await Promise.all(tables.map((table) => table.loadLastPage()));
  await Promise.all(launchTables.map((table) => loadPages(table, table.getUnloadedPageIndexes())));
  await Promise.all(
    datedTables.map((table) => loadPages(table, findRecentPageIndexes(database, table))),
  );
  return database;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads the remaining pages of the history tables, one page per task. */
export async function loadHistory(database: Database, onTableLoad?: () => void): Promise<void> {
  for (const table of listTables(database.tables)) {
    const pageIndexes = table.getUnloadedPageIndexes();
    if (table.definition.loadPhase !== 'history' || pageIndexes.length === 0) continue;

    await yieldToEventLoop();
    for (const pageIndex of pageIndexes) {
      await table.loadPage(pageIndex);
      await yieldToEventLoop();
    }
    onTableLoad?.();
  }
}

export function hasDatedRowChanges({ tables }: Database): boolean {
  return listTables(tables).some((table) => table.definition.getDate && table.hasChanges());
}

/** Updates the `pageDates` index. A stale index only postpones a page to the history load. */
export async function savePageDates({ tables }: Database): Promise<void> {
  const changedPageDates = listTables(tables)
    .flatMap((table) => table.getPageDates())
    .filter(
      ({ key, date, isLastPage }) => !isLastPage && tables.pageDates.getRow(key)?.date !== date,
    );
  await tables.pageDates.saveRows(changedPageDates.map(({ key, date }) => ({ key, date })));
}
