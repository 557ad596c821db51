import { View } from 'react-native';

import { Legend } from '@/components/charts/Legend';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { type DayActivity, summarizeWeek } from '@/src/domain/weekActivity';
import { useAppState } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

const RECALL_LABELS: Record<DayActivity['recall'], string> = {
  unrecorded: 'no dream written',
  noRecall: 'no dream remembered',
  dream: 'dream written',
  lucid: 'lucid dream',
};

const LEGEND_ITEMS = [
  { label: 'Dream', marker: <Icon name="book" size={12} color="ember" /> },
  { label: 'Lucid', marker: <Icon name="flame" size={12} color="ember" /> },
  { label: 'Night', marker: <Icon name="moon" size={12} color="inkSecondary" /> },
  { label: 'Practice', marker: <Icon name="pulse" size={12} color="inkSecondary" /> },
];

export function WeekSection() {
  const today = useToday();
  const sessions = useAppState((state) => state.sessions);
  const entries = useAppState((state) => state.entries);
  const trainingSessions = useAppState((state) => state.trainingSessions);
  const noRecallDates = useAppState((state) => state.noRecallDates);
  const days = summarizeWeek({ sessions, entries, trainingSessions, noRecallDates }, today);

  return (
    <Section title="Last 7 days">
      <Card>
        <Row gap={6}>
          {days.map((day) => (
            <DayColumn key={day.date} {...day} isToday={day.date === today} />
          ))}
        </Row>
        <Legend items={LEGEND_ITEMS} />
      </Card>
    </Section>
  );
}

function DayColumn({
  date,
  recall,
  hasSession,
  hasTraining,
  isToday,
}: DayActivity & { isToday: boolean }) {
  const styles = useStyles();
  const { formatDate } = useDateFormatters();
  const facts = [RECALL_LABELS[recall], hasSession && 'night recorded', hasTraining && 'practised'];

  return (
    <Column
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}: ${facts.filter(Boolean).join(', ')}`}
      gap={5}
      isFlexible
    >
      <AppText variant="badge" color={isToday ? 'ink' : 'inkSecondary'} isCentered>
        {formatDate(date, 'weekdayInitial')}
      </AppText>
      <View
        style={[
          styles.tile,
          recall === 'dream' && styles.dreamTile,
          recall === 'lucid' && styles.lucidTile,
          isToday && styles.todayTile,
        ]}
      >
        {recall === 'noRecall' && <Icon name="remove" size={16} color="inkSecondary" />}
        {recall === 'dream' && <Icon name="book" size={16} color="ember" />}
        {recall === 'lucid' && <Icon name="flame" size={18} color="page" />}
      </View>
      <Row gap={3} style={styles.marks}>
        {hasSession && <Icon name="moon" size={12} color="inkSecondary" />}
        {hasTraining && <Icon name="pulse" size={12} color="inkSecondary" />}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
  dreamTile: { backgroundColor: colors.emberTint },
  lucidTile: { backgroundColor: colors.ember },
  todayTile: { borderWidth: 1.5, borderColor: colors.ink },
  marks: { height: 14, justifyContent: 'center' },
}));
