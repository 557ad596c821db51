import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Stack';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';

import { STAGE_LABELS, type TimelineLayerProps } from './timelineLayout';

/** One point on screen spans several epochs, so a cue this close counts as under the cursor. */
const CUE_TOLERANCE_MS = 3 * MINUTE_MS;

interface EpochDescription {
  title: string;
  details: string;
}

/** Describes the epoch at `selectedIndex`, or the whole night when it is null. */
export function useEpochDescription(
  { session, epochs, cues }: Omit<TimelineLayerProps, 'width'>,
  selectedIndex: number | null,
): EpochDescription {
  const { formatTime } = useDateFormatters();
  const { startAt, endAt, timeZone, wbtbInterval } = session;
  if (selectedIndex === null) {
    return {
      title: `${formatTime(startAt, timeZone)} to ${formatTime(endAt, timeZone)}`,
      details: 'Drag across the night to explore it',
    };
  }

  const at = startAt + selectedIndex * EPOCH_MS;
  const { stage, hrBpm } = epochs[selectedIndex];
  const cue = cues.find((candidate) => Math.abs(candidate.at - at) <= CUE_TOLERANCE_MS);

  const details = [hrBpm === null ? 'No pulse found' : `${hrBpm} bpm`];
  if (cue) details.push(cue.outcome === 'woke' ? 'Cue woke you' : 'Cue played');
  if (wbtbInterval && at >= wbtbInterval.startAt && at < wbtbInterval.endAt)
    details.push('Wake Back to Bed');
  return {
    title: `${formatTime(at, timeZone)} · ${stage ? STAGE_LABELS[stage] : 'No reading'}`,
    details: details.join(' · '),
  };
}

export function TimelineReadout({ title, details }: EpochDescription) {
  return (
    <Column gap={0}>
      <AppText variant="heading" style={{ fontVariant: ['tabular-nums'] }}>
        {title}
      </AppText>
      <AppText variant="caption" color="inkSecondary">
        {details}
      </AppText>
    </Column>
  );
}
