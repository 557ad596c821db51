import { areDraftsEqual } from '@/src/domain/entryDrafts';
import type { EntryDraft } from '@/src/domain/records';

import { isFulfilled } from './promises';

/** Stops an autosave from restoring a draft that has just been saved as an entry. */
export class LateDraftGuard {
  private readonly pendingSaveByEntryId = new Map<string, Promise<void>>();
  private readonly savedDraftByEntryId = new Map<string, EntryDraft>();

  /** Settles as `entrySave` does. */
  async trackEntrySave(draft: EntryDraft, entrySave: Promise<void>): Promise<void> {
    this.pendingSaveByEntryId.set(draft.id, entrySave);
    try {
      await entrySave;
      this.savedDraftByEntryId.set(draft.id, draft);
    } finally {
      this.pendingSaveByEntryId.delete(draft.id);
    }
  }

  /** Skips `writeDraft` if `draft` arrives during an entry save that succeeds, or equals the saved draft. */
  async writeUnlessLate(draft: EntryDraft, writeDraft: () => Promise<void>): Promise<void> {
    const pendingSave = this.pendingSaveByEntryId.get(draft.id);
    if (pendingSave && (await isFulfilled(pendingSave))) return;

    const savedDraft = this.savedDraftByEntryId.get(draft.id);
    if (!savedDraft || !areDraftsEqual(savedDraft, draft)) await writeDraft();
  }
}
