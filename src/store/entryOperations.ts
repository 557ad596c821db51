import { type EntryDraft, journalEntrySchema } from '@/src/domain/records';
import { sanitizeInputText } from '@/src/domain/text';
import type { Tables } from '@/src/storage/database';

import { logRejection } from './promises';
import { findOrCreateSigns } from './signOperations';
import type { StoreDependencies } from './types';

/** Valid before the history has loaded: an editor opens on a loaded entry or a stored draft. */
export function isExistingEntry(tables: Tables, entryId: string): boolean {
  return tables.entries.hasRow(entryId) || tables.drafts.getRow(entryId)?.isEdit === true;
}

function resolveSessionId(tables: Tables, draft: EntryDraft): string | null {
  if (draft.sessionId && !tables.deletedSessions.hasRow(draft.sessionId)) return draft.sessionId;

  const sessions = tables.sessions
    .getRows()
    .filter(({ date }) => date === draft.date)
    .sort((left, right) => right.startAt - left.startAt);
  const session = sessions.find(({ sleepMinutes }) => sleepMinutes > 0) ?? sessions.at(0);
  return session?.id ?? null;
}

/** The entry's row is the commit point. The draft outlives every other write. */
export async function storeEntry(
  tables: Tables,
  draft: EntryDraft,
  { clock, createId }: Pick<StoreDependencies, 'clock' | 'createId'>,
): Promise<void> {
  const now = clock.getNow();
  const entry = journalEntrySchema.parse({
    ...draft,
    sessionId: resolveSessionId(tables, draft),
    title: sanitizeInputText(draft.title),
    body: sanitizeInputText(draft.body),
    createdAt: tables.entries.getRow(draft.id)?.createdAt ?? now,
    updatedAt: now,
  });

  const signIds = (await findOrCreateSigns(tables, draft.signNames, createId)).map(({ id }) => id);
  const storedSignIds = tables.entryTags.getChildRows(entry.id).map(({ signId }) => signId);
  const addedTags = signIds
    .filter((signId) => !storedSignIds.includes(signId))
    .map((signId) => ({ entryId: entry.id, signId }));
  await tables.entryTags.saveRows(addedTags);
  try {
    await tables.entries.saveRows([entry]);
  } catch (error) {
    await logRejection('removeAddedTags', tables.entryTags.removeRows(addedTags));
    throw error;
  }

  // The editor does not show a quarantined sign, so its absence from the draft is not a removal.
  const removedTags = tables.entryTags
    .getChildRows(entry.id)
    .filter(({ signId }) => !signIds.includes(signId) && tables.signs.hasRow(signId));
  await tables.entryTags.removeRows(removedTags);
  await tables.drafts.removeByIds([entry.id]);
}

/** Removing the entry's row is the commit point. */
export async function removeEntry(tables: Tables, entryId: string): Promise<void> {
  await tables.drafts.removeByIds([entryId]);
  await tables.entries.removeByIds([entryId]);
  await tables.entryTags.removeRows(tables.entryTags.getChildRows(entryId));
}
