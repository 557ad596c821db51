import type { DreamSign, JournalEntry, SignIdsByEntryId } from './records';

export interface CountedSign extends DreamSign {
  entryCount: number;
}

/** Most frequent first. The sort is stable, so ties keep the alphabetical order of `signs`. */
export function rankSigns(
  signs: readonly DreamSign[],
  entries: readonly JournalEntry[],
  signIdsByEntryId: SignIdsByEntryId,
): CountedSign[] {
  const countsBySignId = new Map<string, number>();
  for (const entry of entries) {
    for (const signId of signIdsByEntryId.get(entry.id) ?? []) {
      countsBySignId.set(signId, (countsBySignId.get(signId) ?? 0) + 1);
    }
  }
  return signs
    .map((sign) => ({ ...sign, entryCount: countsBySignId.get(sign.id) ?? 0 }))
    .sort((left, right) => right.entryCount - left.entryCount);
}

const TOP_SIGN_COUNT = 5;

export function selectTopSigns(rankedSigns: readonly CountedSign[]): CountedSign[] {
  return rankedSigns.filter((sign) => sign.entryCount > 0).slice(0, TOP_SIGN_COUNT);
}
