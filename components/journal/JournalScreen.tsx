import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { HistoryFallback } from '@/components/shell/HistoryFallback';
import { AddButton } from '@/components/ui/AddButton';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { ListScreen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { StateMessage } from '@/components/ui/StateMessage';
import { EMPTY_FILTER, filterEntries, type JournalFilter } from '@/src/domain/journalSearch';
import { formatCount } from '@/src/domain/quantities';
import { useAppState, useIsHistoryReady } from '@/src/hooks/useAppStore';
import { useSearchIndexing } from '@/src/hooks/useSearchIndexing';

import { DraftCards } from './DraftCards';
import { EntryCard } from './EntryCard';
import { JournalFilters } from './JournalFilters';

export function JournalScreen() {
  const entries = useAppState((state) => state.entries);
  const signs = useAppState((state) => state.signs);
  const signIdsByEntryId = useAppState((state) => state.signIdsByEntryId);
  const isHistoryReady = useIsHistoryReady();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const updateFilter = (changes: Partial<JournalFilter>) =>
    setFilter((current) => ({ ...current, ...changes }));
  const deferredFilter = useDeferredValue(filter);
  useSearchIndexing(entries);

  // A selected sign can be deleted or merged on another screen.
  const signIds = deferredFilter.signIds.filter((signId) => signs.some(({ id }) => id === signId));
  const matches = filterEntries(entries, signIdsByEntryId, { ...deferredFilter, signIds });
  const total = formatCount(entries.length, 'dream');
  const caption = matches.length === entries.length ? total : `${matches.length} of ${total}`;

  return (
    <ListScreen
      header={
        <>
          <TabHeader
            caption={isHistoryReady ? caption : 'Your dreams'}
            title="Journal"
            accessory={
              <IconButton
                icon="pricetags-outline"
                label="Dream signs"
                onPress={() => router.push('/signs')}
              />
            }
          />
          {entries.length > 0 && <JournalFilters {...filter} onChange={updateFilter} />}
        </>
      }
      listKey={JSON.stringify(deferredFilter)}
      data={matches}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ListHeaderComponent={
        <Column>
          <DraftCards />
        </Column>
      }
      ListEmptyComponent={isHistoryReady ? <EmptyJournal isFiltered={entries.length > 0} /> : null}
      ListFooterComponent={isHistoryReady ? null : <HistoryFallback />}
    >
      <AddButton label="New dream" onPress={() => router.navigate('/dream/new')} />
    </ListScreen>
  );
}

function EmptyJournal({ isFiltered }: { isFiltered: boolean }) {
  if (isFiltered)
    return (
      <StateMessage
        icon="search"
        title="No dreams match"
        message="Try fewer words, or switch a filter off."
      />
    );
  return (
    <StateMessage
      icon="book-outline"
      title="A fragment is enough"
      message="No dreams yet — write your first one after waking."
    />
  );
}
