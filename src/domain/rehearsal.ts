import { createPreview } from './entryDrafts';
import type { JournalEntry } from './records';
import { type CountedSign, selectTopSigns } from './signCounts';

export const REHEARSAL_DURATION_S = 60;

export const GENERAL_REHEARSAL_PROMPT =
  'Picture a recent dream. Feel the rhythm in it, and realise that you’re dreaming.';

interface RehearsalSubject {
  id: string;
  label: string;
  prompt: string;
}

/** The latest dream, then the top dream signs. */
export function listRehearsalSubjects(
  latestEntry: JournalEntry | undefined,
  rankedSigns: readonly CountedSign[],
): RehearsalSubject[] {
  const signSubjects = selectTopSigns(rankedSigns).map(({ id, name }) => ({
    id,
    label: name,
    prompt: `Picture a dream with your sign “${name}”. Notice it, and realise that you’re dreaming.`,
  }));
  if (!latestEntry) return signSubjects;

  const prompt = `Go back into “${createPreview(latestEntry).heading}”. This time, realise that you’re dreaming.`;
  return [{ id: latestEntry.id, label: 'Latest dream', prompt }, ...signSubjects];
}
