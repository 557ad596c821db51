import type { EndReason, SleepSession } from '@/src/domain/nightRecords';
import { formatCount, formatDuration } from '@/src/domain/quantities';

import { createButton, type Screen } from './buttons';

const END_REASON_TEXTS: Record<EndReason, string> = {
  user: 'You stopped it',
  wakeTime: 'Wake time reached',
  battery: 'Battery ran low',
  error: 'Sensing was interrupted',
};

function formatTotals({ sleepMinutes, remMinutes, cueCount }: SleepSession): string {
  if (sleepMinutes === 0) return 'No sleep detected';
  return `${formatDuration(remMinutes)} dreaming · ${formatCount(cueCount, 'cue')}`;
}

/** W3. */
export function buildEndedScreen(session: SleepSession, isQueued: boolean): Screen {
  return {
    id: 'ended',
    isDimmed: false,
    lines: [
      { style: 'title', text: 'Session ended' },
      { style: 'body', text: END_REASON_TEXTS[session.endReason] },
      { style: 'body', text: formatTotals(session) },
      {
        style: 'caption',
        text: isQueued ? 'Report waiting for your iPhone' : 'Report sent to your iPhone',
      },
    ],
    buttons: [createButton('dismissSummary', 'primary')],
  };
}
