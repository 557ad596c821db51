import { hasSameEntryFields, hasSameSignNames, hasSignName } from '@/src/domain/entryDrafts';
import type { EntryDraft, JournalEntry } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';
import type { TableRow } from '@/src/storage/schema';

import { completeEntrySave, saveDraftRow } from './entryOperations';

function isDraftSaved({ entries, entryTags, signs }: Tables, draft: EntryDraft): boolean {
  const entry = entries.getRow(draft.id);
  if (!entry || !hasSameEntryFields(draft, entry)) return false;

  const signNames = entryTags
    .getChildRows(entry.id)
    .flatMap(({ signId }) => signs.getRow(signId)?.name ?? []);
  return hasSameSignNames(draft.signNames, signNames);
}

/** Keeps no draft that equals its saved entry, as an autosave that runs after the save does. */
export function storeDraft(tables: Tables, draft: EntryDraft): Promise<void> {
  if (isDraftSaved(tables, draft)) return tables.drafts.removeByIds([draft.id]);
  return saveDraftRow(tables, draft);
}

function isSavedAfterDraft(entry: JournalEntry, draftRow: TableRow<'drafts'>): boolean {
  if (!draftRow.isEdit) return true;
  return draftRow.entryUpdatedAt !== undefined && draftRow.entryUpdatedAt !== entry.updatedAt;
}

/** A save leaves its draft behind if it is interrupted, or if the draft's page is unreadable. */
export async function repairOutdatedDrafts(tables: Tables): Promise<void> {
  for (const draftRow of tables.drafts.getRows()) {
    const { draft } = draftRow;
    const entry = tables.entries.getRow(draft.id);
    if (!entry || !isSavedAfterDraft(entry, draftRow)) continue;

    if (hasSameEntryFields(draft, entry)) {
      const signs = tables.signs.getRows().filter(({ name }) => hasSignName(draft.signNames, name));
      await completeEntrySave(tables, entry.id, signs);
    } else {
      // Under its own id, the draft keeps its text and cannot overwrite the newer entry.
      const id = `${entry.id}-${entry.updatedAt}`;
      await tables.drafts.addMissingRows([{ draft: { ...draft, id }, isEdit: false }]);
      await tables.drafts.removeByIds([entry.id]);
    }
  }
}
