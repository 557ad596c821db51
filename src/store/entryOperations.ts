import { sanitizeDraftText } from '@/src/domain/entryDrafts';
import { type DreamSign, type EntryDraft, journalEntrySchema } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';

import { resolveSessionId } from './entryLinks';
import { logRejection } from './promises';
import { findOrCreateSigns } from './signOperations';
import type { StoreDependencies } from './types';

/** Valid before the history has loaded: an editor opens on a loaded entry or a stored draft. */
export function isExistingEntry(tables: Tables, entryId: string): boolean {
  return tables.entries.hasRow(entryId) || tables.drafts.getRow(entryId)?.isEdit === true;
}

export function saveDraftRow(tables: Tables, draft: EntryDraft, savedAt?: number): Promise<void> {
  const isEdit = isExistingEntry(tables, draft.id);
  const entryUpdatedAt = tables.entries.getRow(draft.id)?.updatedAt;
  return tables.drafts.saveRows([{ draft, isEdit, entryUpdatedAt, savedAt }]);
}

/**
 * The entry's row is the commit point. The draft is written first and removed last, so that a
 * launch can complete an interrupted save from it.
 */
export async function storeEntry(
  tables: Tables,
  draft: EntryDraft,
  { clock, createId }: Pick<StoreDependencies, 'clock' | 'createId'>,
): Promise<void> {
  const now = clock.getNow();
  const entry = journalEntrySchema.parse({
    ...sanitizeDraftText(draft),
    sessionId: resolveSessionId(tables, draft),
    createdAt: tables.entries.getRow(draft.id)?.createdAt ?? now,
    updatedAt: now,
  });

  // Nearly full storage may have room for an edit, but not for its draft.
  await logRejection('saveDraftRow', saveDraftRow(tables, draft, now));
  const signs = await findOrCreateSigns(tables, draft.signNames, createId);
  const storedSignIds = tables.entryTags.getChildRows(entry.id).map(({ signId }) => signId);
  const addedTags = signs
    .filter(({ id }) => !storedSignIds.includes(id))
    .map(({ id }) => ({ entryId: entry.id, signId: id }));
  await tables.entryTags.saveRows(addedTags);
  try {
    await tables.entries.saveRows([entry]);
  } catch (error) {
    await logRejection('removeAddedTags', tables.entryTags.removeRows(addedTags));
    throw error;
  }
  await logRejection('completeEntrySave', completeEntrySave(tables, entry.id, signs));
}

/** The writes that follow the commit point of `storeEntry`. Idempotent. */
export async function completeEntrySave(
  tables: Tables,
  entryId: string,
  signs: readonly DreamSign[],
): Promise<void> {
  const signIds = signs.map(({ id }) => id);
  await tables.entryTags.addMissingRows(signIds.map((signId) => ({ entryId, signId })));
  // The editor does not show a quarantined sign, so its absence from the draft is not a removal.
  const removedTags = tables.entryTags
    .getChildRows(entryId)
    .filter(({ signId }) => !signIds.includes(signId) && tables.signs.hasRow(signId));
  await tables.entryTags.removeRows(removedTags);
  await tables.drafts.removeByIds([entryId]);
}

/** Removing the entry's row is the commit point. */
export async function removeEntry(tables: Tables, entryId: string): Promise<void> {
  await tables.drafts.removeByIds([entryId]);
  await tables.entries.removeByIds([entryId]);
  await tables.entryTags.removeRows(tables.entryTags.getChildRows(entryId));
}
