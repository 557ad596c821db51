import { type Database, savePageDates } from '@/src/storage/database';

import { purgeDeletedNights, removeNightDetail } from './nightOperations';
import { mergeDuplicateSigns } from './signOperations';

/** Completes or undoes multi-key operations that were interrupted. Requires the full history. */
export async function repairInterruptedWrites(database: Database): Promise<void> {
  const { drafts, entries, entryTags, sessions, signs } = database.tables;
  await entries.removeSupersededRows();
  await purgeDeletedNights(database);

  // A row is an orphan only if its parent cannot be among quarantined data.
  if (!sessions.hasQuarantinedData()) {
    await removeNightDetail(database, (sessionId) => !sessions.hasRow(sessionId));
  }
  if (!entries.hasQuarantinedData()) {
    await drafts.removeWhere(({ draft, isEdit }) => isEdit && !entries.hasRow(draft.id));
  }
  await entryTags.removeWhere(
    ({ entryId, signId }) =>
      (!entries.hasRow(entryId) && !entries.hasQuarantinedData()) ||
      (!signs.hasRow(signId) && !signs.hasQuarantinedData()),
  );
  await mergeDuplicateSigns(database.tables);
  await savePageDates(database);
}
