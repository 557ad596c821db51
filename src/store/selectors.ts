import type { AppState } from './types';

/** Also true while the entry's page is unloaded or unreadable. */
export function isDraftOfSavedEntry({ editDraftIds, entries }: AppState, draftId: string): boolean {
  return editDraftIds.has(draftId) || entries.some(({ id }) => id === draftId);
}
