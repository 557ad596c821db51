import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import type { CueEvent, SleepSession } from '@/src/domain/nightRecords';
import { formatRhythm, formatStrength } from '@/src/domain/rhythms';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

import { CueMarker } from './CueMarkers';

function describeOutcome(cue: CueEvent, didDisableCues: boolean): string {
  if (cue.outcome === 'noWake') return 'Slept through';
  return didDisableCues ? 'Woke you · no more cues' : `Woke you · ${cue.nextGapMin} min pause`;
}

export function CueListSection({
  session,
  cues,
}: {
  session: SleepSession;
  cues: readonly CueEvent[];
}) {
  const { formatTime } = useDateFormatters();
  return (
    <Section
      title="Cues"
      footnote={`Rhythm ${formatRhythm(session.rhythm)}, strength ${formatStrength(session.strength)}`}
    >
      <Card>
        <Column role="list" aria-label="Cues" gap={12}>
          {cues.map((cue) => (
            <Row key={cue.id} accessible role="listitem" isSpread isWrapping>
              <Row gap={10}>
                <CueMarker outcome={cue.outcome} />
                <AppText variant="control" style={styles.time}>
                  {formatTime(cue.at, session.timeZone)}
                </AppText>
              </Row>
              <AppText variant="note" color="inkSecondary">
                {describeOutcome(cue, session.cuesDisabled && cue === cues.at(-1))}
              </AppText>
            </Row>
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
