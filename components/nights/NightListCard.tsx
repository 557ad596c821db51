import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Quantity } from '@/components/ui/Figure';
import { ListCard } from '@/components/ui/ListCard';
import { Column } from '@/components/ui/Stack';
import type { SleepSession } from '@/src/domain/nightRecords';
import { getNightHeadline } from '@/src/domain/nightSummary';
import { formatCount, formatDuration, formatMinutes } from '@/src/domain/quantities';
import { isDaytimeSleep } from '@/src/domain/timeOfDayRules';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

import { StageStrip } from './StageStrip';

interface NightListCardProps {
  session: SleepSession;
  /** Replaces the default action, which opens the report. */
  onPress?(): void;
}

function useSessionTitle(session: SleepSession): string {
  const { formatRelativeDate, formatListDate } = useDateFormatters();
  const today = useToday();
  if (isDaytimeSleep(session)) return `${formatRelativeDate(session.date, today)}, by day`;
  if (session.date < today) return formatListDate(session.date, today);
  // A night is dated by its morning, so one that ended before midnight has tomorrow's date.
  return session.date === today ? 'Last night' : 'Tonight';
}

export function NightListCard({ session, onPress }: NightListCardProps) {
  const title = useSessionTitle(session);
  const hasSleep = session.sleepMinutes > 0;

  return (
    <ListCard
      title={title}
      details={[
        hasSleep ? `${formatDuration(session.sleepMinutes)} asleep` : getNightHeadline(session),
        formatCount(session.cueCount, 'cue'),
      ]}
      accessory={
        hasSleep && (
          <Column gap={0} style={styles.figure}>
            <Quantity variant="lead" text={formatMinutes(session.remMinutes)} />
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
