import { areDraftsEqual } from '@/src/domain/entryDrafts';
import type { EntryDraft } from '@/src/domain/records';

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

  /** Waits for a pending entry save, then skips `writeDraft` if `draft` equals the saved draft. */
  async writeUnlessLate(draft: EntryDraft, writeDraft: () => Promise<void>): Promise<void> {
    const pendingSave = this.pendingSaveByEntryId.get(draft.id);
    if (pendingSave) await Promise.allSettled([pendingSave]);

    const savedDraft = this.savedDraftByEntryId.get(draft.id);
    if (!savedDraft || !areDraftsEqual(savedDraft, draft)) await writeDraft();
  }
}
