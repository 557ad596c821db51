import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Quantity } from '@/components/ui/Figure';
import { ListCard } from '@/components/ui/ListCard';
import { Column } from '@/components/ui/Stack';
import type { SleepSession } from '@/src/domain/nightRecords';
import { getNightHeadline } from '@/src/domain/nightSummary';
import { formatCount, formatDuration } from '@/src/domain/quantities';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

import { StageStrip } from './StageStrip';

interface NightListCardProps {
  session: SleepSession;
  /** Replaces the default action, which opens the report. */
  onPress?(): void;
}

export function NightListCard({ session, onPress }: NightListCardProps) {
  const { formatRelativeDate } = useDateFormatters();
  const today = useToday();
  // A night is dated by its morning, so one that ended before midnight has tomorrow's date.
  const recentTitle = session.date === today ? 'Last night' : 'Tonight';
  const hasSleep = session.sleepMinutes > 0;

  return (
    <ListCard
      title={session.date < today ? formatRelativeDate(session.date, today) : recentTitle}
      details={[
        hasSleep ? `${formatDuration(session.sleepMinutes)} asleep` : getNightHeadline(session),
        formatCount(session.cueCount, 'cue'),
      ]}
      accessory={
        hasSleep && (
          <Column gap={0} style={styles.figure}>
            <Quantity variant="lead" text={`${Math.round(session.remMinutes)} min`} />
            <AppText variant="caption" color="inkSecondary">
              dreaming
            </AppText>
          </Column>
        )
      }
      onPress={onPress ?? (() => router.push(`/nights/${session.id}`))}
    >
      {hasSleep && <StageStrip sessionId={session.id} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end' } });
