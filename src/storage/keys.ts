export const DATA_KEY_PREFIX = 'dreamwick/data/';
export const EPOCHS_KEY_PREFIX = `${DATA_KEY_PREFIX}epochs/`;

/** Exists while "Delete all data" is unfinished. Its value is the installation id to erase. */
export const PENDING_ERASE_KEY = `${DATA_KEY_PREFIX}pendingErase`;

const FORMAT_VERSION = 1;
const FORMAT_KEY_PREFIX = `${DATA_KEY_PREFIX}format/`;

/** The version is part of the key, so that a failed read or a corrupt value cannot hide it. */
export const FORMAT_KEY = `${FORMAT_KEY_PREFIX}${FORMAT_VERSION}`;

function findNumericSuffixes(keys: readonly string[], prefix: string): number[] {
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .filter((suffix) => Number.isInteger(suffix) && suffix > 0);
}

export class NewerFormatError extends Error {}

export function assertSupportedFormat(keys: readonly string[]): void {
  if (findNumericSuffixes(keys, FORMAT_KEY_PREFIX).some((version) => version > FORMAT_VERSION)) {
    throw new NewerFormatError(`Stored data is newer than ${FORMAT_KEY}`);
  }
}

export function getPageKey(tableName: string, pageIndex: number): string {
  const tableKey = `${DATA_KEY_PREFIX}${tableName}`;
  return pageIndex === 0 ? tableKey : `${tableKey}/${pageIndex}`;
}

export function findPageIndexes(keys: readonly string[], tableName: string): number[] {
  const tableKey = getPageKey(tableName, 0);
  const continuationIndexes = findNumericSuffixes(keys, `${tableKey}/`);
  return keys.includes(tableKey) ? [0, ...continuationIndexes] : continuationIndexes;
}

export function getEpochsKey(sessionId: string): string {
  return `${EPOCHS_KEY_PREFIX}${sessionId}`;
}
