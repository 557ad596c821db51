import { router } from 'expo-router';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Divider } from '@/components/ui/Card';
import { Quantity } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { NightCard } from '@/components/ui/NightCard';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { getLocalTimeZone, toCalendarDate } from '@/src/domain/calendar';
import type { SessionPlan } from '@/src/domain/records';
import { formatCue } from '@/src/domain/rhythms';
import { isPlanUnusableAtBedtime } from '@/src/domain/timeOfDayRules';
import { useAppState } from '@/src/hooks/useAppStore';
import { useClockValue, useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import type { WatchStatus } from '@/src/services/watchLink';

import { describeWatchStatus } from './watchStatusText';

export function TonightCard({ status }: { status: WatchStatus | null }) {
  const plan = useAppState((state) => state.plan);
  const intention = useAppState((state) => state.settings.intention);
  const { badge, advice } = describeWatchStatus(status);
  const isUnsupported = status?.missingReason === 'unsupported';

  return (
    <NightCard>
      <Row isSpread isWrapping>
        <AppText role="heading" variant="overline" color="inkSecondary">
          {plan ? 'Tonight, until' : 'Tonight'}
        </AppText>
        {!isUnsupported && <Badge {...badge} />}
      </Row>
      <Column gap={4}>
        {plan ? (
          <PlanSummary plan={plan} />
        ) : (
          <AppText variant="title">{isUnsupported ? 'Set your intention' : 'No plan yet'}</AppText>
        )}
        {status && <DeliveryLine status={status} />}
        {status?.runningPlanId && status.runningPlanId !== plan?.id && (
          <AppText variant="note">
            This night keeps the plan and alarm it started with. To use the new ones now, stop and
            start again on your watch.
          </AppText>
        )}
        {status && advice && <AppText variant="note">{advice}</AppText>}
      </Column>
      <Column gap={6}>
        <Divider />
        <Touchable aria-label={`Intention: ${intention}`} onPress={() => router.push('/intention')}>
          <Row gap={10}>
            <Icon name="flame" size={16} color="ember" />
            <Column isFlexible>
              <AppText variant="note" numberOfLines={2}>
                “{intention}”
              </AppText>
            </Column>
            <Icon name="chevron-forward" size={16} color="inkSecondary" />
          </Row>
        </Touchable>
      </Column>
    </NightCard>
  );
}

function PlanSummary({ plan }: { plan: SessionPlan }) {
  const { formatTimeOfDay } = useDateFormatters();
  const isOutdated = useClockValue((now) => isPlanUnusableAtBedtime(plan, now));
  const details = [plan.wakeAlarmEnabled ? 'Wake-up buzz' : 'No alarm', formatCue(plan)];
  if (plan.wbtbEnabled && plan.wbtbTime)
    details.push(`Wake Back to Bed at ${formatTimeOfDay(plan.wbtbTime)}`);

  return (
    <>
      <Quantity variant="hero" text={formatTimeOfDay(plan.wakeTime)} />
      <AppText variant="note" color="inkSecondary">
        {details.join(' · ')}{' '}
      </AppText>
      {isOutdated && (
        <AppText variant="note">That wake time doesn’t fit tonight. Send a new plan.</AppText>
      )}
    </>
  );
}

function DeliveryLine({ status: { planDelivery, lastMessageAt } }: { status: WatchStatus }) {
  const { formatTime, formatDate } = useDateFormatters();
  const today = useToday();

  const parts = [];
  if (planDelivery !== 'none') {
    parts.push(planDelivery === 'onWatch' ? 'Plan is on your watch' : 'Plan is waiting to send');
  }
  if (lastMessageAt !== null) {
    const date = toCalendarDate(lastMessageAt);
    const time = formatTime(lastMessageAt, getLocalTimeZone(lastMessageAt));

    parts.push(`Last synced ${date === today ? time : `${formatDate(date, 'short')}, ${time}`}`);
  }

  if (parts.length === 0) return null;
  return (
    <AppText variant="note" color="inkSecondary">
      {parts.join(' · ')}
    </AppText>
  );
}
