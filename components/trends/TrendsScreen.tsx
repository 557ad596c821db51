import { router } from 'expo-router';
import { useState } from 'react';

import { HistoryFallback } from '@/components/shell/HistoryFallback';
import { TabHeader } from '@/components/ui/Headers';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import {
  getRangeStart,
  selectRanges,
  TREND_RANGES_DAYS,
  type TrendRangeDays,
  TRENDS_MIN_NIGHTS,
} from '@/src/domain/trends';
import { useAppState, useIsHistoryReady } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

import { ComparisonsSection } from './ComparisonsSection';
import { DreamCalendar } from './DreamCalendar';
import { DreamingChart } from './DreamingChart';
import { TopSignsSection } from './TopSignsSection';
import { TrendFigures } from './TrendFigures';

export function TrendsScreen() {
  const isHistoryReady = useIsHistoryReady();
  const { formatDate } = useDateFormatters();
  const today = useToday();
  const [dayCount, setDayCount] = useState<TrendRangeDays>(7);

  return (
    <Screen
      header={
        <TabHeader
          caption={`Since ${formatDate(getRangeStart(today, dayCount), 'short')}`}
          title="Trends"
        />
      }
    >
      <SegmentedControl
        label="Range"
        options={TREND_RANGES_DAYS}
        value={dayCount}
        formatOption={(days) => `${days} days`}
        onChange={setDayCount}
      />
      {isHistoryReady ? <TrendsContent dayCount={dayCount} /> : <HistoryFallback />}
    </Screen>
  );
}

function AllNightsLink() {
  return (
    <RowGroup>
      <LinkRow icon="moon-outline" label="All nights" onPress={() => router.push('/nights')} />
    </RowGroup>
  );
}

function TrendsContent({ dayCount }: { dayCount: TrendRangeDays }) {
  const sessions = useAppState((state) => state.sessions);
  const entries = useAppState((state) => state.entries);
  const today = useToday();
  const { current, previous } = selectRanges({ sessions, entries }, today, dayCount);

  if (current.length < TRENDS_MIN_NIGHTS) {
    return (
      <>
        <StateMessage
          icon="stats-chart-outline"
          title={`Need ${TRENDS_MIN_NIGHTS} nights for trends.`}
          message={`You have ${current.length} in the last ${dayCount} days. A night counts when you wear the watch or write a dream.`}
        />
        {sessions.length > 0 && <AllNightsLink />}
      </>
    );
  }

  return (
    <>
      <TrendFigures current={current} previous={previous} dayCount={dayCount} />
      <DreamingChart nights={current} />
      {sessions.length > 0 && <AllNightsLink />}
      <TopSignsSection nights={current} />
      <DreamCalendar />
      {current.some((night) => night.sessions.length > 0) && (
        <ComparisonsSection nights={current} />
      )}
    </>
  );
}
