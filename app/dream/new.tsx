import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { createEmptyDraft } from '@/src/domain/entryDrafts';
import { useAppStore } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';

/** Resumes `draftId`, or starts a dream for today or a report's night, resuming that date's unfinished one. */
export default function NewDreamRoute() {
  const { draftId, fromSessionId } = useLocalSearchParams<{
    draftId?: string;
    fromSessionId?: string;
  }>();
  const store = useAppStore();
  const today = useToday();

  const [baseline] = useState(() => {
    const { sessions, entries, drafts, cueAnswerBySessionId } = store.state.getState();
    const session = sessions.find(({ id }) => id === fromSessionId);
    // A night that ended before midnight has tomorrow's date, which an entry may not have.
    const date = session && session.date < today ? session.date : today;
    const unfinishedDraft =
      drafts.find(({ id }) => id === draftId) ??
      drafts.find(
        (candidate) => candidate.date === date && !entries.some(({ id }) => id === candidate.id),
      );
    const emptyDraft = createEmptyDraft(
      unfinishedDraft ?? { id: randomUUID(), date, sessionId: session?.id ?? null },
    );
    const lucid = session !== undefined && cueAnswerBySessionId.get(session.id) === 'becameLucid';
    return { ...emptyDraft, lucid };
  });

  return <EditorScreen baseline={baseline} isNew fromSessionId={fromSessionId} />;
}
