import { useState } from 'react';

import { EntryCard } from '@/components/journal/EntryCard';
import { Button } from '@/components/ui/Button';
import { BackHeader } from '@/components/ui/Headers';
import { ListScreen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { EMPTY_FILTER, filterEntries } from '@/src/domain/journalSearch';
import type { DreamSign } from '@/src/domain/records';
import { useAppState } from '@/src/hooks/useAppStore';

import { SignSheet } from './SignSheet';

export function SignScreen({ sign }: { sign: DreamSign }) {
  const entries = useAppState((state) => state.entries);
  const signIdsByEntryId = useAppState((state) => state.signIdsByEntryId);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <ListScreen
      header={<BackHeader title={sign.name} />}
      data={filterEntries(entries, signIdsByEntryId, { ...EMPTY_FILTER, signIds: [sign.id] })}
      renderItem={({ item }) => <EntryCard entry={item} />}
      ListHeaderComponent={
        <Button
          label="Rename, merge or delete"
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={() => setIsEditing(true)}
        />
      }
      ListEmptyComponent={
        <StateMessage
          icon="pricetag-outline"
          title="No dreams with this sign"
          message="Add it to a dream as you write, or delete it."
        />
      }
    >
      {isEditing && <SignSheet sign={sign} onClose={() => setIsEditing(false)} />}
    </ListScreen>
  );
}
