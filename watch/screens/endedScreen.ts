import type { SleepSession } from '@/src/domain/nightRecords';
import { END_REASON_LABELS } from '@/src/domain/nightSummary';
import { formatCount, formatMinutes } from '@/src/domain/quantities';

import { createButton, type Screen } from './buttons';

function formatTotals({ sleepMinutes, remMinutes, cueCount }: SleepSession): string {
  if (sleepMinutes === 0) return 'No sleep detected';
  return `${formatMinutes(remMinutes)} dreaming · ${formatCount(cueCount, 'cue')}`;
}

/** W3. */
export function buildEndedScreen(session: SleepSession, isQueued: boolean): Screen {
  return {
    id: 'ended',
    isDimmed: false,
    lines: [
      { style: 'title', text: 'Session ended' },
      { style: 'body', text: END_REASON_LABELS[session.endReason] },
      { style: 'body', text: formatTotals(session) },
      {
        style: 'caption',
        text: isQueued ? 'Report waiting for your iPhone' : 'Report sent to your iPhone',
      },
    ],
    buttons: [createButton('dismissSummary', 'primary')],
  };
}
