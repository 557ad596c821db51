import { type EntryDraft, entryDraftSchema } from '@/src/domain/records';

import { isFulfilled } from './promises';

/** Parsing gives the properties a fixed order. */
function serializeDraft(draft: EntryDraft): string {
  return JSON.stringify(entryDraftSchema.parse(draft));
}

/** Detects an autosave that fires after its draft was closed, that is, saved or discarded. */
export class LateDraftGuard {
  private readonly pendingCloseByEntryId = new Map<string, Promise<void>>();
  private readonly closedDraftByEntryId = new Map<string, EntryDraft>();

  /** Settles as `close` does. */
  async trackClose(
    entryId: string,
    draft: EntryDraft | undefined,
    close: Promise<void>,
  ): Promise<void> {
    this.pendingCloseByEntryId.set(entryId, close);
    try {
      await close;
      if (draft) this.closedDraftByEntryId.set(entryId, draft);
    } finally {
      this.pendingCloseByEntryId.delete(entryId);
    }
  }

  /** Skips `save` if `draft` arrives during a close that succeeds, or repeats the closed draft. */
  async saveUnlessLate(draft: EntryDraft, save: () => Promise<void>): Promise<void> {
    const pendingClose = this.pendingCloseByEntryId.get(draft.id);
    if (pendingClose && (await isFulfilled(pendingClose))) return;

    const closedDraft = this.closedDraftByEntryId.get(draft.id);
    if (closedDraft && serializeDraft(closedDraft) === serializeDraft(draft)) return;

    this.closedDraftByEntryId.delete(draft.id);
    await save();
  }
}
