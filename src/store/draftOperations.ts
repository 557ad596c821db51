import { hasSameEntryFields, hasSameSignNames, hasSignName } from '@/src/domain/entryDrafts';
import type { EntryDraft, JournalEntry } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';
import type { TableRow } from '@/src/storage/schema';

import { completeEntrySave, saveDraftRow } from './entryOperations';

type DraftRow = TableRow<'drafts'>;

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

function isSavedAfterDraft(entry: JournalEntry, draftRow: DraftRow): boolean {
  if (!draftRow.isEdit) return true;
  return draftRow.entryUpdatedAt !== undefined && draftRow.entryUpdatedAt !== entry.updatedAt;
}

/** Turns `draft` into the draft of a new entry, which keeps its text and overwrites nothing. */
async function detachDraft({ drafts }: Tables, draft: EntryDraft, newId: string): Promise<void> {
  await drafts.saveRows([{ draft: { ...draft, id: newId }, isEdit: false }]);
  await drafts.removeByIds([draft.id]);
}

/** Handles a draft whose entry is deleted, unreadable or newer. Requires the full history. */
export async function repairDraft(
  tables: Tables,
  draftRow: DraftRow,
  createId: () => string,
): Promise<void> {
  const { draft, isEdit, savedAt } = draftRow;
  const entry = tables.entries.getRow(draft.id);
  if (!entry) {
    if (!isEdit) return;
    if (tables.entries.hasQuarantinedData()) return detachDraft(tables, draft, createId());
    return tables.drafts.removeByIds([draft.id]);
  }
  if (!isSavedAfterDraft(entry, draftRow)) return;
  if (!hasSameEntryFields(draft, entry)) return detachDraft(tables, draft, createId());
  if (savedAt !== entry.updatedAt) return storeDraft(tables, draft);

  const signs = tables.signs.getRows().filter(({ name }) => hasSignName(draft.signNames, name));
  await completeEntrySave(tables, entry.id, signs);
}
