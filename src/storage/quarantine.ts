import { type Database, listTables } from './database';
import { EPOCHS_KEY_PREFIX } from './keys';
import type { TableRow } from './schema';

function listQuarantinedKeys({ tables, epochs }: Database): TableRow<'dismissedQuarantine'>[] {
  return [...listTables(tables), epochs].flatMap(({ quarantinedCountByKey }) =>
    Array.from(quarantinedCountByKey, ([key, itemCount]) => ({ key, itemCount })),
  );
}

/** Counts the unreadable keys and invalid rows found so far, less those that the user dismissed. */
export function countQuarantinedItems(database: Database): number {
  let totalCount = 0;
  for (const { key, itemCount } of listQuarantinedKeys(database)) {
    const dismissedCount = database.tables.dismissedQuarantine.getRow(key)?.itemCount ?? 0;
    totalCount += Math.max(0, itemCount - dismissedCount);
  }
  return totalCount;
}

export function dismissQuarantinedItems(database: Database): Promise<void> {
  return database.tables.dismissedQuarantine.saveRows(listQuarantinedKeys(database));
}

/** Lets a key that is readable again be reported if it fails later. Requires the full history. */
export function removeObsoleteDismissals(database: Database): Promise<void> {
  const quarantinedKeys = listQuarantinedKeys(database).map(({ key }) => key);
  // Epochs are read on demand, so their state is not known yet.
  return database.tables.dismissedQuarantine.removeWhere(
    ({ key }) => !quarantinedKeys.includes(key) && !key.startsWith(EPOCHS_KEY_PREFIX),
  );
}
