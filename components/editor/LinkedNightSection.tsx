import { router } from 'expo-router';
import { type Control, useWatch } from 'react-hook-form';

import { NightListCard } from '@/components/nights/NightListCard';
import { Section } from '@/components/ui/Section';
import type { EntryFormValues } from '@/src/domain/inputRules';
import { useAppState } from '@/src/hooks/useAppStore';
import { navigateBack } from '@/src/navigation/navigateBack';

interface LinkedNightSectionProps {
  control: Control<EntryFormValues>;
  fromSessionId: string | undefined;
}

export function LinkedNightSection({ control, fromSessionId }: LinkedNightSectionProps) {
  const [entryId, sessionId] = useWatch({ control, name: ['id', 'sessionId'] });
  const sessions = useAppState((state) => state.sessions);
  const session = sessions.find(({ id }) => id === sessionId);
  // An editor that a report opened pushes no other report, so one entry never has two editors.
  if (!session || (fromSessionId && fromSessionId !== session.id)) return null;

  const openReport = () =>
    fromSessionId
      ? navigateBack()
      : router.push({ pathname: '/nights/[id]', params: { id: session.id, fromEntryId: entryId } });

  return (
    <Section title="That night">
      <NightListCard session={session} onPress={openReport} />
    </Section>
  );
}
