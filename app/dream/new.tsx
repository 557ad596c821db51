import { randomUUID } from 'expo-crypto';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { createEmptyDraft } from '@/src/domain/entryDrafts';
import { useAppStore } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { isDraftOfSavedEntry } from '@/src/store/selectors';

/** Resumes `draftId`, or starts a dream for today or a report's night, resuming that date's unfinished one. */
export default function NewDreamRoute() {
  const { draftId, fromSessionId } = useLocalSearchParams<{
    draftId?: string;
    fromSessionId?: string;
  }>();
  const store = useAppStore();
  const today = useToday();

  const [baseline] = useState(() => {
    const state = store.state.getState();
    const { sessions, drafts, cueAnswerBySessionId } = state;
    const session = sessions.find(({ id }) => id === fromSessionId);
    // A night that ended before midnight has tomorrow's date, which an entry may not have.
    const date = session && session.date < today ? session.date : today;
    const newDrafts = drafts.filter(({ id }) => !isDraftOfSavedEntry(state, id));
    const unfinishedDraft =
      newDrafts.find(({ id }) => id === draftId) ?? newDrafts.find((draft) => draft.date === date);
    const emptyDraft = createEmptyDraft(
      unfinishedDraft ?? { id: randomUUID(), date, sessionId: session?.id ?? null },
    );
    const lucid = session !== undefined && cueAnswerBySessionId.get(session.id) === 'becameLucid';
    return { ...emptyDraft, lucid };
  });

  return <EditorScreen baseline={baseline} isNew fromSessionId={fromSessionId} />;
}
