import { router } from 'expo-router';

import { EntryCard } from '@/components/journal/EntryCard';
import { ChoicePill } from '@/components/ui/ChoicePill';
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
    <Section
      title="Dreams"
      footnote={
        linkedEntries.length === 0
          ? 'Marking the morning doesn’t change your lucid rate.'
          : undefined
      }
    >
      {linkedEntries.map((entry) => (
        <EntryCard key={entry.id} entry={entry} onPress={() => openEntry(entry.id)} />
      ))}
      {linkedEntries.length === 0 && (
        <ChoicePill
          role="checkbox"
          label="No dream remembered"
          icon={isNoRecall ? 'checkmark' : undefined}
          isSelected={isNoRecall}
          onPress={() => trackWrite(setNoRecall(session.date, !isNoRecall))}
        />
      )}
    </Section>
  );
}
