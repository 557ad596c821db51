import { useEffect } from 'react';

import { getSearchText } from '@/src/domain/journalSearch';
import type { JournalEntry } from '@/src/domain/records';

const BATCH_SIZE = 200;

/** Fills the search cache in short batches, so that the first keystroke does not fold the whole journal. */
export function useSearchIndexing(entries: readonly JournalEntry[]): void {
  useEffect(() => {
    let timeout = setTimeout(() => indexBatch(0));

    function indexBatch(startIndex: number) {
      const endIndex = startIndex + BATCH_SIZE;
      entries.slice(startIndex, endIndex).forEach(getSearchText);
      if (endIndex < entries.length) timeout = setTimeout(() => indexBatch(endIndex));
    }

    return () => clearTimeout(timeout);
  }, [entries]);
}
