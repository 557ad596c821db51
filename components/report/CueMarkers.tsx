import { View } from 'react-native';

import type { CueEvent } from '@/src/domain/nightRecords';
import { createThemedStyles } from '@/src/theme/colorContext';

import {
  createTimeScale,
  CUE_LANE_HEIGHT,
  STAGE_LANE_HEIGHT,
  type TimelineLayerProps,
} from './timelineLayout';

const MARKER_SIZE = 10;
/** Consecutive cues can be closer than a marker's width, so markers alternate between two heights. */
const MARKER_TOPS = [19, 6];
const STEM_BOTTOM = CUE_LANE_HEIGHT + 1.5 * STAGE_LANE_HEIGHT;

/** An ember disc for a cue that was slept through; an ink diamond for one that woke the sleeper. */
export function CueMarker({ outcome }: Pick<CueEvent, 'outcome'>) {
  const styles = useStyles();
  return <View style={[styles.marker, styles[outcome]]} />;
}

export function CueMarkers(layerProps: TimelineLayerProps) {
  const styles = useStyles();
  const getX = createTimeScale(layerProps);

  return layerProps.cues.map(({ id, at, outcome }, index) => {
    const top = MARKER_TOPS[index % MARKER_TOPS.length];
    return (
      <View
        key={id}
        style={[styles.pin, { left: getX(at) - MARKER_SIZE / 2, top, height: STEM_BOTTOM - top }]}
      >
        <CueMarker outcome={outcome} />
        <View style={styles.stem} />
      </View>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  pin: { position: 'absolute', alignItems: 'center' },
  stem: { flex: 1, width: 1, backgroundColor: colors.ember, opacity: 0.5 },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  noWake: { borderRadius: MARKER_SIZE / 2, backgroundColor: colors.ember },
  woke: { backgroundColor: colors.ink, transform: [{ rotate: '45deg' }, { scale: 0.85 }] },
}));
