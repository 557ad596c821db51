import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FigureCard, FigurePair } from '@/components/ui/Figure';
import { BackHeader } from '@/components/ui/Headers';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Column } from '@/components/ui/Stack';
import { LoadingState } from '@/components/ui/StateMessage';
import type { SleepSession } from '@/src/domain/nightRecords';
import {
  describeCues,
  END_REASON_LABELS,
  getNightHeadline,
  isInterrupted,
} from '@/src/domain/nightSummary';
import { formatDuration, formatMinutes, MISSING_VALUE } from '@/src/domain/quantities';
import { useAppActions, useAppStore } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { useSessionData } from '@/src/hooks/useSessionData';
import { navigateBack } from '@/src/navigation/navigateBack';

import { CueFeedbackSection } from './CueFeedbackSection';
import { CueListSection } from './CueListSection';
import { NightDetailsSection } from './NightDetailsSection';
import { NightDreamsSection } from './NightDreamsSection';
import { TimelineCard } from './TimelineCard';
import { TIMELINE_HEIGHT } from './timelineLayout';

interface ReportScreenProps {
  session: SleepSession;
  /** Set when that entry's editor opened this report. */
  fromEntryId: string | undefined;
}

export function ReportScreen({ session, fromEntryId }: ReportScreenProps) {
  const { loadNightDetail, deleteNight } = useAppActions();
  const { formatRelativeDate, formatTime } = useDateFormatters();
  const today = useToday();
  const result = useSessionData(loadNightDetail, session.id);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const detail = result.status === 'ready' ? result.data : null;
  const store = useAppStore();

  function openEditor() {
    const { entries } = store.state.getState();
    const isFromUnsavedEntry =
      fromEntryId !== undefined && !entries.some(({ id }) => id === fromEntryId);
    // A second editor would resume the same draft, and the first could then overwrite its text.
    if (isFromUnsavedEntry) navigateBack();
    else router.navigate({ pathname: '/dream/new', params: { fromSessionId: session.id } });
  }

  return (
    <Screen
      header={
        <BackHeader
          title="Morning report"
          accessory={
            <IconButton
              icon="trash-outline"
              label="Delete night"
              onPress={() => setIsConfirmingDelete(true)}
            />
          }
        />
      }
      footer={<Button label="Write dream" icon="create-outline" onPress={openEditor} />}
    >
      <Column gap={4} style={styles.summary}>
        <AppText variant="overline" color="inkSecondary">
          {formatRelativeDate(session.date, today)}
        </AppText>
        <AppText role="heading" variant="lead">
          {getNightHeadline(session)}
        </AppText>
        {detail && <AppText color="inkSecondary">{describeCues(session, detail.epochs)}</AppText>}
      </Column>
      {isInterrupted(session) && (
        <Notice
          icon={session.endReason === 'battery' ? 'battery-dead-outline' : 'alert-circle-outline'}
          title={`${END_REASON_LABELS[session.endReason]} at ${formatTime(session.endAt, session.timeZone)}`}
          message="That ended the night, so no cue or alarm could play afterwards."
        />
      )}
      {session.cuesDisabled && (
        <Notice
          icon="pause-circle-outline"
          title="Cues were turned off"
          message="After three awakenings, your watch let you sleep for the rest of the night."
        />
      )}
      {result.status === 'loading' && (
        <Card style={styles.placeholder}>
          <LoadingState label="Drawing your night" />
        </Card>
      )}
      {result.status === 'failed' && (
        <Notice
          isWarning
          icon="warning-outline"
          title="The timeline couldn’t be read"
          message="This night’s totals and dreams are safe. Open the report again to retry."
        />
      )}
      {detail && detail.epochs.length > 0 && <TimelineCard session={session} {...detail} />}
      <FigurePair>
        <FigureCard label="Dream time" value={formatMinutes(session.remMinutes)} color="ember" />
        <FigureCard
          label="Time to fall asleep"
          value={session.latencyMin === null ? MISSING_VALUE : formatDuration(session.latencyMin)}
        />
      </FigurePair>
      {session.cueCount > 0 && <CueFeedbackSection sessionId={session.id} />}
      <NightDreamsSection session={session} fromEntryId={fromEntryId} />
      {detail && detail.cues.length > 0 && <CueListSection session={session} cues={detail.cues} />}
      <NightDetailsSection session={session} />
      {isConfirmingDelete && (
        <ConfirmSheet
          title="Delete this night?"
          message="Its report is deleted for good. Dreams you wrote stay in your journal."
          confirmLabel="Delete"
          onConfirm={() => deleteNight(session.id).then(navigateBack)}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 6 },
  placeholder: { minHeight: TIMELINE_HEIGHT },
});
