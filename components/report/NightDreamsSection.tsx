import { router } from 'expo-router';

import { EntryCard } from '@/components/journal/EntryCard';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { Notice } from '@/components/ui/Notice';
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
  const isLucidAnswer = useAppState(
    (state) => state.cueAnswerBySessionId.get(session.id) === 'becameLucid',
  );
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
      {isLucidAnswer && linkedEntries.length > 0 && !linkedEntries.some(({ lucid }) => lucid) && (
        <Notice
          icon="flame-outline"
          title="Which dream was lucid?"
          message="Open it and switch on Lucid, or write it now, and it will count towards your lucid rate."
        />
      )}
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
