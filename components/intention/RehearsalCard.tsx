import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ChoicePill } from '@/components/ui/ChoicePill';
import { NightCard } from '@/components/ui/NightCard';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { GENERAL_REHEARSAL_PROMPT, listRehearsalSubjects } from '@/src/domain/rehearsal';
import { useAppState } from '@/src/hooks/useAppStore';
import { useRankedSigns } from '@/src/hooks/useRankedSigns';

import { RehearsalTimer } from './RehearsalTimer';

export function RehearsalCard() {
  const latestEntry = useAppState((state) => state.entries.at(0));
  const subjects = listRehearsalSubjects(latestEntry, useRankedSigns());
  const [selectedId, setSelectedId] = useState(latestEntry?.id);
  const selectedSubject = subjects.find(({ id }) => id === selectedId);

  return (
    <>
      <NightCard>
        <RehearsalTimer>
          <AppText isCentered>
            {selectedSubject?.prompt ?? GENERAL_REHEARSAL_PROMPT} Then repeat your intention,
            slowly.
          </AppText>
        </RehearsalTimer>
      </NightCard>
      {subjects.length > 0 && (
        <Section title="Rehearse with">
          <Row role="radiogroup" aria-label="Rehearse with" isWrapping>
            {subjects.map(({ id, label }) => (
              <ChoicePill
                key={id}
                role="radio"
                label={label}
                isSelected={id === selectedId}
                onPress={() => setSelectedId(id)}
              />
            ))}
          </Row>
        </Section>
      )}
    </>
  );
}
