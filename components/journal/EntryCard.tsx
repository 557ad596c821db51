import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/ListCard';
import { createPreview, getSignNames } from '@/src/domain/entryDrafts';
import type { JournalEntry } from '@/src/domain/records';
import { useAppState } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

interface EntryCardProps {
  entry: JournalEntry;
  /** Replaces the default action, which opens the editor. */
  onPress?(): void;
}

export function EntryCard({ entry, onPress }: EntryCardProps) {
  const signs = useAppState((state) => state.signs);
  const signIds = useAppState((state) => state.signIdsByEntryId.get(entry.id));
  const { formatRelativeDate } = useDateFormatters();
  const today = useToday();
  const { heading, excerpt } = createPreview(entry);

  return (
    <ListCard
      title={heading}
      details={[formatRelativeDate(entry.date, today), ...getSignNames(signs, signIds)]}
      accessory={entry.lucid && <Badge label="Lucid" tone="ember" icon="flame" />}
      onPress={onPress ?? (() => router.navigate(`/dream/${entry.id}`))}
    >
      {excerpt !== '' && (
        <AppText variant="note" color="inkSecondary" numberOfLines={2}>
          {excerpt}
        </AppText>
      )}
    </ListCard>
  );
}
