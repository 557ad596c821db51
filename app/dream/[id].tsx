import { useLocalSearchParams } from 'expo-router';

import { EditorScreen } from '@/components/editor/EditorScreen';
import { MissingRecordScreen } from '@/components/shell/MissingRecordScreen';
import { createDraftFromEntry, getSignNames } from '@/src/domain/entryDrafts';
import { useAppState, useIsHistoryReady } from '@/src/hooks/useAppStore';

export default function DreamRoute() {
  const { id, fromSessionId } = useLocalSearchParams<{ id: string; fromSessionId?: string }>();
  const isHistoryReady = useIsHistoryReady();
  const entries = useAppState((state) => state.entries);
  const signs = useAppState((state) => state.signs);
  const signIds = useAppState((state) => state.signIdsByEntryId.get(id));
  const entry = entries.find((candidate) => candidate.id === id);

  // An entry's tags are complete only with the history; saving earlier could remove some.
  if (!entry || !isHistoryReady) return <MissingRecordScreen recordName="dream" />;

  const baseline = createDraftFromEntry(entry, getSignNames(signs, signIds));
  return <EditorScreen key={id} baseline={baseline} isNew={false} fromSessionId={fromSessionId} />;
}
