import { router } from 'expo-router';
import { useShallow } from 'zustand/react/shallow';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { createPreview } from '@/src/domain/entryDrafts';
import { useAppState, useAppStore } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { isDraftOfSavedEntry } from '@/src/store/selectors';

// These cards stay mounted under the editor, so they select only what they show and skip most keystrokes.

export function DraftCards() {
  const draftIds = useAppState(useShallow((state) => state.drafts.map(({ id }) => id)));
  return draftIds.map((draftId) => <DraftCard key={draftId} draftId={draftId} />);
}

function DraftCard({ draftId }: { draftId: string }) {
  const store = useAppStore();
  const { formatRelativeDate } = useDateFormatters();
  const today = useToday();
  const summary = useAppState(
    useShallow((state) => {
      const draft = state.drafts.find(({ id }) => id === draftId);
      return draft && { heading: createPreview(draft).heading, date: draft.date };
    }),
  );
  if (!summary) return null;

  function openDraft() {
    const isSaved = isDraftOfSavedEntry(store.state.getState(), draftId);
    router.navigate(
      isSaved ? `/dream/${draftId}` : { pathname: '/dream/new', params: { draftId } },
    );
  }

  return (
    <ListCard
      title={summary.heading}
      details={[formatRelativeDate(summary.date, today), 'Not saved yet']}
      accessory={<Badge label="Draft" icon="create-outline" />}
      onPress={openDraft}
    />
  );
}
