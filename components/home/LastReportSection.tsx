import { router } from 'expo-router';

import { NightListCard } from '@/components/nights/NightListCard';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAppState } from '@/src/hooks/useAppStore';

export function LastReportSection() {
  const session = useAppState((state) => state.sessions.at(0));
  return (
    <Section
      title="Last report"
      link={session && { label: 'All nights', onPress: () => router.push('/nights') }}
    >
      {session ? (
        <NightListCard session={session} />
      ) : (
        <Notice
          icon="moon-outline"
          title="No report yet"
          message="Send a plan to your watch and press Start at bedtime. The report arrives in the morning."
        />
      )}
    </Section>
  );
}
