import type { Database } from '@/src/storage/database';

import type { ActionContext } from './actionContext';
import { isExistingEntry, removeEntry, storeEntry } from './entryOperations';
import { LateDraftGuard } from './lateDraftGuard';
import { getSettings } from './queries';
import { removeSign, renameOrMergeSign } from './signOperations';
import type { AppActions } from './types';

export function createJournalActions(context: ActionContext) {
  const { getConnection, isConnected } = context;
  const lateDraftGuard = new LateDraftGuard();
  const deletedEntryIds = new Set<string>();

  return {
    async saveDraft(draft) {
      if (!isConnected()) return;
      const connection = getConnection();
      await lateDraftGuard.writeUnlessLate(draft, () =>
        connection.write(async ({ tables }) => {
          // No editor is open before onboarding, so such a draft predates "Delete all data".
          if (!getSettings(tables).disclaimerAccepted || deletedEntryIds.has(draft.id)) return;
          await tables.drafts.saveRows([{ draft, isEdit: isExistingEntry(tables, draft.id) }]);
        }),
      );
    },

    async discardDraft(entryId) {
      await getConnection().write(({ tables }) => tables.drafts.removeByIds([entryId]));
    },

    async saveEntry(draft) {
      const connection = getConnection();
      const operation = ({ tables }: Database) => storeEntry(tables, draft, context);
      // An existing entry's tags may be in any page.
      const save = isExistingEntry(connection.database.tables, draft.id)
        ? connection.writeAfterHistory(operation)
        : connection.writeForDate(draft.date, operation);
      await lateDraftGuard.trackEntrySave(draft, save);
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
