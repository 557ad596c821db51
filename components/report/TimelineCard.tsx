import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { Card } from '@/components/ui/Card';
import type { SleepSession } from '@/src/domain/nightRecords';
import type { NightDetail } from '@/src/store/types';

import { CueMarkers } from './CueMarkers';
import { HeartRateCurve } from './HeartRateCurve';
import { Scrubber } from './Scrubber';
import { StageBand } from './StageBand';
import { TimelineBackdrop } from './TimelineBackdrop';
import { TIMELINE_HEIGHT, type TimelineLayerProps } from './timelineLayout';
import { TimelineLegend } from './TimelineLegend';
import { TimelineReadout, useEpochDescription } from './TimelineReadout';

export function TimelineCard({ session, epochs, cues }: NightDetail & { session: SleepSession }) {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const description = useEpochDescription({ session, epochs, cues }, selectedIndex);

  return (
    <Card>
      <TimelineReadout {...description} />
      <ChartFrame height={TIMELINE_HEIGHT}>
        {(width) => (
          <>
            <TimelineLayers session={session} epochs={epochs} cues={cues} width={width} />
            <Scrubber
              width={width}
              epochCount={epochs.length}
              selectedIndex={selectedIndex}
              valueText={`${description.title}, ${description.details}`}
              onSelect={setSelectedIndex}
            />
          </>
        )}
      </ChartFrame>
      <TimelineLegend session={session} epochs={epochs} cues={cues} />
    </Card>
  );
}

/** Memoised, so that scrubbing moves the cursor without redrawing the charts. */
const TimelineLayers = memo(function TimelineLayers(layerProps: TimelineLayerProps) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <TimelineBackdrop {...layerProps} />
      <StageBand {...layerProps} />
      <HeartRateCurve {...layerProps} />
      <CueMarkers {...layerProps} />
    </View>
  );
});
