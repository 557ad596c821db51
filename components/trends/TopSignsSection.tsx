import { router } from 'expo-router';
import { View } from 'react-native';

import { SignRow } from '@/components/signs/SignRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/Rows';
import { Section } from '@/components/ui/Section';
import { rankSigns, selectTopSigns } from '@/src/domain/signCounts';
import type { Night } from '@/src/domain/trends';
import { useAppState } from '@/src/hooks/useAppStore';

const TITLE = 'Top dream signs';

export function TopSignsSection({ nights }: { nights: readonly Night[] }) {
  const signs = useAppState((state) => state.signs);
  const signIdsByEntryId = useAppState((state) => state.signIdsByEntryId);
  const entries = nights.flatMap((night) => night.entries);
  const topSigns = selectTopSigns(rankSigns(signs, entries, signIdsByEntryId));

  return (
    <Section title={TITLE} link={{ label: 'All signs', onPress: () => router.push('/signs') }}>
      <View role="group" aria-label={TITLE}>
        {topSigns.length === 0 ? (
          <Notice
            icon="pricetags-outline"
            title="No signs in this range"
            message="Add signs as you write. The ones that recur are the easiest to spot in a dream."
          />
        ) : (
          <RowGroup>
            {topSigns.map((sign, rank) => (
              <SignRow key={rank} sign={sign} />
            ))}
          </RowGroup>
        )}
      </View>
    </Section>
  );
}
