import { router } from 'expo-router';

import { DraftCards } from '@/components/journal/DraftCards';
import { TabHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { getGreeting, isReportCurrent } from '@/src/domain/timeOfDayRules';
import { useAppState } from '@/src/hooks/useAppStore';
import { useClockValue } from '@/src/hooks/useClock';
import { useWatchStatus } from '@/src/hooks/useWatchStatus';

import { HomeActions } from './HomeActions';
import { HomeNotices } from './HomeNotices';
import { LastReportSection } from './LastReportSection';
import { TonightCard } from './TonightCard';
import { WeekSection } from './WeekSection';

export function HomeScreen() {
  const greeting = useClockValue(getGreeting);
  const status = useWatchStatus();
  const isWatchSupported = status?.missingReason !== 'unsupported';
  const isWatchPaired = isWatchSupported && status?.missingReason !== 'unpaired';
  const lastNightDate = useAppState((state) => state.sessions.at(0)?.date);
  const isReportFirst = useClockValue((now) => isReportCurrent(now, lastNightDate));

  const header = (
    <TabHeader
      caption={greeting}
      title="Dreamwick"
      accessory={
        <IconButton
          icon="notifications-outline"
          label="Reminders"
          onPress={() => router.push('/reminders')}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <HomeNotices isErasePending={isWatchPaired && status?.isErasePending === true} />
      {isReportFirst ? <LastReportSection /> : <TonightCard status={status} />}
      <HomeActions isWatchSupported={isWatchSupported} isWatchPaired={isWatchPaired} />
      <DraftCards />
      <WeekSection />
      {isReportFirst ? <TonightCard status={status} /> : isWatchSupported && <LastReportSection />}
    </Screen>
  );
}
