import { useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { TEXT_STYLES } from '@/src/theme/typography';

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

const SINGLE_LINE_HEIGHT = TEXT_STYLES.heading.lineHeight + TEXT_STYLES.caption.lineHeight;

/** The frame never shrinks, so text that wraps and unwraps does not move the chart during a drag. */
export function TimelineReadout({ title, details }: EpochDescription) {
  const [frameHeight, setFrameHeight] = useState(SINGLE_LINE_HEIGHT);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setFrameHeight(Math.max(frameHeight, layout.height));
  }

  return (
    <View style={{ height: frameHeight }}>
      <View onLayout={handleLayout} style={styles.content}>
        <AppText variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="inkSecondary">
          {details}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Out of flow, so that a change of text does not lay out the rest of the report again.
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
  title: { fontVariant: ['tabular-nums'] },
});
