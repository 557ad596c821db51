import { type CountedSign, rankSigns } from '@/src/domain/signCounts';

import { useAppState } from './useAppStore';

/** Every dream sign with its count over the whole journal, most frequent first. */
export function useRankedSigns(): CountedSign[] {
  const signs = useAppState((state) => state.signs);
  const entries = useAppState((state) => state.entries);
  const signIdsByEntryId = useAppState((state) => state.signIdsByEntryId);
  return rankSigns(signs, entries, signIdsByEntryId);
}
