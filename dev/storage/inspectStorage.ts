import { getSignKey } from '@/src/domain/signNames';
import { EPOCHS_KEY_PREFIX, findPageIndexes, getPageKey } from '@/src/storage/keys';
import {
  TABLE_DEFINITIONS,
  type TableDefinition,
  type TableName,
  type TableRow,
} from '@/src/storage/schema';

import type { MemoryKeyValueStore } from './memoryKeyValueStore';

/** Every stored row of a table, without the validation and deduplication that `Table` applies. */
export function readStoredRows<Name extends TableName>(
  storage: MemoryKeyValueStore,
  tableName: Name,
): TableRow<Name>[] {
  const snapshot = storage.getSnapshot();
  return findPageIndexes(Object.keys(snapshot), tableName).flatMap((pageIndex) =>
    JSON.parse(snapshot[getPageKey(tableName, pageIndex)]),
  );
}

function readStoredIds(storage: MemoryKeyValueStore, tableName: TableName): string[] {
  const definition: TableDefinition<unknown> = TABLE_DEFINITIONS[tableName];
  return readStoredRows(storage, tableName).map(definition.getId);
}

function findDuplicates(label: string, values: string[]): string[] {
  return new Set(values).size === values.length ? [] : [`${label} has duplicates`];
}

function findDanglingIds(label: string, ids: (string | null)[], targetIds: string[]): string[] {
  const targetIdSet = new Set(targetIds);
  return ids
    .filter((id) => id !== null && !targetIdSet.has(id))
    .map((id) => `${label} ${id} is dangling`);
}

/** Describes each duplicate row, dangling reference and incomplete night in `storage`. */
export function findIntegrityViolations(storage: MemoryKeyValueStore): string[] {
  const tableNames = Object.keys(TABLE_DEFINITIONS) as TableName[];
  const sessionIds = readStoredIds(storage, 'sessions');
  const tags = readStoredRows(storage, 'entryTags');
  const cues = readStoredRows(storage, 'cueEvents');
  const expectedCueCount = readStoredRows(storage, 'sessions').reduce(
    (total, { cueCount }) => total + cueCount,
    0,
  );
  const epochsIds = Object.keys(storage.getSnapshot())
    .filter((key) => key.startsWith(EPOCHS_KEY_PREFIX))
    .map((key) => key.slice(EPOCHS_KEY_PREFIX.length));
  const signKeys = readStoredRows(storage, 'signs').map(({ name }) => getSignKey(name));
  const taggedEntryIds = tags.map(({ entryId }) => entryId);
  const taggedSignIds = tags.map(({ signId }) => signId);

  return [
    ...tableNames.flatMap((name) => findDuplicates(name, readStoredIds(storage, name))),
    ...findDuplicates('signs.name', signKeys),
    ...(['entries', 'cueEvents', 'cueFeedback'] as const).flatMap((name) => {
      const ids = readStoredRows(storage, name).map(({ sessionId }) => sessionId);
      return findDanglingIds(`${name}.sessionId`, ids, sessionIds);
    }),
    ...findDanglingIds('entryTags.entryId', taggedEntryIds, readStoredIds(storage, 'entries')),
    ...findDanglingIds('entryTags.signId', taggedSignIds, readStoredIds(storage, 'signs')),
    ...findDanglingIds('epochs key', epochsIds, sessionIds),
    ...findDanglingIds('session without epochs', sessionIds, epochsIds),
    ...(cues.length === expectedCueCount
      ? []
      : [`cueEvents has ${cues.length} rows, expected ${expectedCueCount}`]),
  ];
}
