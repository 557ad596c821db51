import { router } from 'expo-router';

import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { createPreview } from '@/src/domain/entryDrafts';
import { useAppState, useAppStore } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

export function DraftCards() {
  const store = useAppStore();
  const drafts = useAppState((state) => state.drafts);
  const { formatRelativeDate } = useDateFormatters();
  const today = useToday();

  function openDraft(draftId: string) {
    const isSaved = store.state.getState().entries.some(({ id }) => id === draftId);
    router.navigate(
      isSaved ? `/dream/${draftId}` : { pathname: '/dream/new', params: { draftId } },
    );
  }

  return drafts.map((draft) => (
    <ListCard
      key={draft.id}
      title={createPreview(draft).heading}
      details={[formatRelativeDate(draft.date, today), 'Not saved yet']}
      accessory={<Badge label="Draft" icon="create-outline" />}
      onPress={() => openDraft(draft.id)}
    />
  ));
}
