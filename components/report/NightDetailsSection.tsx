import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import type { SleepSession } from '@/src/domain/nightRecords';
import { END_REASON_LABELS } from '@/src/domain/nightSummary';
import { formatDuration } from '@/src/domain/quantities';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <Row accessible isSpread isWrapping>
      <AppText variant="note" color="inkSecondary">
        {label}
      </AppText>
      <AppText variant="control">{value}</AppText>
    </Row>
  );
}

export function NightDetailsSection({ session }: { session: SleepSession }) {
  const { formatTime } = useDateFormatters();
  const { timeZone, wbtbInterval } = session;

  return (
    <Section title="Details">
      <Card>
        <DetailRow label="Time asleep" value={formatDuration(session.sleepMinutes)} />
        <DetailRow label="Cues allowed from" value={formatTime(session.cueWindowStart, timeZone)} />
        {wbtbInterval && (
          <DetailRow label="Gentle wake" value={formatTime(wbtbInterval.startAt, timeZone)} />
        )}
        <DetailRow
          label={`Ended at ${formatTime(session.endAt, timeZone)}`}
          value={END_REASON_LABELS[session.endReason]}
        />
        {session.status === 'synced' && <DetailRow label="Status" value="Synced" />}
      </Card>
    </Section>
  );
}
