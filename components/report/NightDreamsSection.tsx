import { router } from 'expo-router';

import { EntryCard } from '@/components/journal/EntryCard';
import { RowGroup, ToggleRow } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import type { SleepSession } from '@/src/domain/nightRecords';
import { useAppActions, useAppState } from '@/src/hooks/useAppStore';
import { useWrite } from '@/src/hooks/useWrite';
import { navigateBack } from '@/src/navigation/navigateBack';

interface NightDreamsSectionProps {
  session: SleepSession;
  fromEntryId: string | undefined;
}

export function NightDreamsSection({ session, fromEntryId }: NightDreamsSectionProps) {
  const entries = useAppState((state) => state.entries);
  const isNoRecall = useAppState((state) => state.noRecallDates.has(session.date));
  const { setNoRecall } = useAppActions();
  const { trackWrite } = useWrite();
  const linkedEntries = entries.filter(({ sessionId }) => sessionId === session.id);

  function openEntry(id: string) {
    if (id === fromEntryId) navigateBack();
    else router.navigate({ pathname: '/dream/[id]', params: { id, fromSessionId: session.id } });
  }

  return (
    <Section title="Dreams">
      {linkedEntries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} onPress={() => openEntry(entry.id)} />
      ))}
      {linkedEntries.length === 0 && (
        <RowGroup>
          <ToggleRow
            label="No dream remembered"
            description="Marks the morning. Your lucid rate doesn’t change."
            isOn={isNoRecall}
            onChange={(isMarked) => trackWrite(setNoRecall(session.date, isMarked))}
          />
        </RowGroup>
      )}
    </Section>
  );
}
