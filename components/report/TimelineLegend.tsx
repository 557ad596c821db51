import Svg, { Rect } from 'react-native-svg';

import { Legend } from '@/components/charts/Legend';
import { useColors } from '@/src/theme/colorContext';

import { CueMarker } from './CueMarkers';
import { getIntervalPaint, type IntervalKind } from './TimelineBackdrop';
import type { TimelineLayerProps } from './timelineLayout';

function IntervalSwatch({ kind }: { kind: IntervalKind }) {
  const colors = useColors();
  return (
    <Svg width={13} height={13}>
      <Rect
        x={0.5}
        y={0.5}
        width={12}
        height={12}
        rx={3}
        stroke={colors.emberScale[0]}
        {...getIntervalPaint(kind, colors)}
      />
    </Svg>
  );
}

/** Lists only the marks that this night has. */
export function TimelineLegend({ session, epochs, cues }: Omit<TimelineLayerProps, 'width'>) {
  const items = [
    {
      label: 'Cue',
      marker: <CueMarker outcome="noWake" />,
      isPresent: cues.some(({ outcome }) => outcome === 'noWake'),
    },
    {
      label: 'Cue that woke you',
      marker: <CueMarker outcome="woke" />,
      isPresent: cues.some(({ outcome }) => outcome === 'woke'),
    },
    {
      label: 'Cue window',
      marker: <IntervalSwatch kind="cueWindow" />,
      isPresent: session.endAt > session.cueWindowStart,
    },
    {
      label: 'Wake Back to Bed',
      marker: <IntervalSwatch kind="wbtb" />,
      isPresent: session.wbtbInterval !== null,
    },
    {
      label: 'No reading',
      marker: <IntervalSwatch kind="gap" />,
      isPresent: epochs.some(({ stage }) => stage === null),
    },
  ];
  return <Legend items={items.filter(({ isPresent }) => isPresent)} />;
}
