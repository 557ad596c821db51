import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { PLOT_INSETS } from '@/components/charts/chartTheme';
import { createThemedStyles } from '@/src/theme/colorContext';

import { getPlotWidth, PLOT_HEIGHT } from './timelineLayout';

/** A drag is assigned to scrubbing or to scrolling once it has moved this far. */
const DRAG_THRESHOLD = 8;
const SCREEN_READER_STEP_EPOCHS = 20;

interface ScrubberProps {
  width: number;
  epochCount: number;
  selectedIndex: number | null;
  valueText: string;
  onSelect(index: number): void;
}

/** A touch surface and cursor over every layer of the timeline. */
export function Scrubber({ width, epochCount, selectedIndex, valueText, onSelect }: ScrubberProps) {
  const styles = useStyles();
  const epochWidth = getPlotWidth(width) / epochCount;
  const selectIndex = (index: number) => onSelect(Math.min(Math.max(index, 0), epochCount - 1));

  return (
    <View
      accessible
      role="slider"
      aria-label="Time of night"
      aria-valuemin={0}
      aria-valuemax={epochCount - 1}
      aria-valuenow={selectedIndex ?? 0}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        selectIndex(
          (selectedIndex ?? 0) + (actionName === 'increment' ? 1 : -1) * SCREEN_READER_STEP_EPOCHS,
        )
      }
      style={styles.slider}
    >
      {selectedIndex !== null && (
        <View
          style={[
            styles.cursor,
            { transform: [{ translateX: PLOT_INSETS.left + (selectedIndex + 0.5) * epochWidth }] },
          ]}
        />
      )}
      <TouchSurface
        onTouch={({ x }) => selectIndex(Math.floor((x - PLOT_INSETS.left) / epochWidth))}
      />
    </View>
  );
}

/** Separate from the cursor, because `GestureDetector` reconfigures its native handlers on every render. */
function TouchSurface({ onTouch }: { onTouch(touch: { x: number }): void }) {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(onTouch)
      .onUpdate(onTouch),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(onTouch),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { flex: 1 },
  cursor: {
    width: 2,
    height: PLOT_HEIGHT,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.ink,
  },
}));
