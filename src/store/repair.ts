import { type Database, savePageDates } from '@/src/storage/database';
import { removeObsoleteDismissals } from '@/src/storage/quarantine';

import { repairDraft } from './draftOperations';
import { relinkEntries } from './entryLinks';
import { addMissingTombstones, purgeDeletedNights, removeNightDetail } from './nightOperations';
import { mergeRecoveredSettings } from './settingsOperations';
import { mergeDuplicateSigns } from './signOperations';

/**
 * Completes or undoes multi-key operations that were interrupted, and reconciles pages that have
 * become readable again. Requires the full history.
 */
export async function repairDatabase(database: Database, createId: () => string): Promise<void> {
  const { tables } = database;
  const { drafts, entries, entryTags, sessions, signs } = tables;
  await entries.removeSupersededRows();

  // A row is an orphan only if its parent cannot be among quarantined data.
  if (!sessions.hasQuarantinedData()) {
    await removeNightDetail(database, (sessionId) => !sessions.hasRow(sessionId));
    await addMissingTombstones(tables);
  }
  await entryTags.removeWhere(
    ({ entryId, signId }) =>
      (!entries.hasRow(entryId) && !entries.hasQuarantinedData()) ||
      (!signs.hasRow(signId) && !signs.hasQuarantinedData()),
  );

  await purgeDeletedNights(database);
  await relinkEntries(tables, entries.getRows());
  await mergeDuplicateSigns(tables);
  for (const draftRow of drafts.getRows()) await repairDraft(tables, draftRow, createId);
  await mergeRecoveredSettings(tables);
  await removeObsoleteDismissals(database);
  await savePageDates(database);
}
