import type { Database } from '@/src/storage/database';

import type { ActionContext } from './actionContext';
import { storeDraft } from './draftOperations';
import { isExistingEntry, removeEntry, storeEntry } from './entryOperations';
import { getSettings } from './queries';
import { removeSign, renameOrMergeSign } from './signOperations';
import type { AppActions } from './types';

export function createJournalActions(context: ActionContext) {
  const { getConnection, isConnected } = context;
  const deletedEntryIds = new Set<string>();

  /** An existing entry's tags may be in any page. Its drafts wait too, to keep the call order. */
  async function writeForEntry(
    entryId: string,
    operation: (database: Database) => Promise<void>,
  ): Promise<void> {
    const connection = getConnection();
    return isExistingEntry(connection.database.tables, entryId)
      ? connection.writeAfterHistory(operation)
      : connection.write(operation);
  }

  return {
    async saveDraft(draft) {
      if (!isConnected()) return;
      await writeForEntry(draft.id, async ({ tables }) => {
        // No editor is open before onboarding, so such a draft predates "Delete all data".
        if (!getSettings(tables).disclaimerAccepted || deletedEntryIds.has(draft.id)) return;
        await storeDraft(tables, draft);
      });
    },

    async discardDraft(entryId) {
      await writeForEntry(entryId, ({ tables }) => tables.drafts.removeByIds([entryId]));
    },

    async saveEntry(draft) {
      await writeForEntry(draft.id, ({ tables }) => storeEntry(tables, draft, context));
    },

    async deleteEntry(entryId) {
      await getConnection().writeAfterHistory(async ({ tables }) => {
        await removeEntry(tables, entryId);
        deletedEntryIds.add(entryId);
      });
    },

    async renameSign(signId, name) {
      await getConnection().writeAfterHistory(({ tables }) =>
        renameOrMergeSign(tables, signId, name),
      );
    },

    async deleteSign(signId) {
      await getConnection().writeAfterHistory(({ tables }) => removeSign(tables, signId));
    },
  } satisfies Partial<AppActions>;
}
