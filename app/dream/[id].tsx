import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { createDraftFromEntry, getSignNames } from '@/src/domain/entryDrafts';
import { useAppState, useIsHistoryReady } from '@/src/hooks/useAppStore';

export default function DreamRoute() {
  const { id, fromSessionId } = useLocalSearchParams<{ id: string; fromSessionId?: string }>();
  const isHistoryReady = useIsHistoryReady();
  const entry = useAppState((state) => state.entries.find((candidate) => candidate.id === id));
  const draft = useAppState((state) => state.drafts.find((candidate) => candidate.id === id));
  const signs = useAppState((state) => state.signs);
  const signIds = useAppState((state) => state.signIdsByEntryId.get(id));

  // An entry's tags are complete only with the history; saving earlier could remove some.
  if (!entry || !isHistoryReady) return <MissingRecordScreen recordName="dream" />;

  const baseline = createDraftFromEntry(entry, getSignNames(signs, signIds));
  return (
    <EditorScreen
      key={id}
      baseline={baseline}
      draft={draft}
      isNew={false}
      fromSessionId={fromSessionId}
    />
  );
}
