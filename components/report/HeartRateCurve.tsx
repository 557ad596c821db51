import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import {
  createChartTheme,
  FADING_FILL,
  PLOT_INSETS,
  Y_LABEL_WIDTH,
} from '@/components/charts/chartTheme';
import { downsampleHeartRate } from '@/src/domain/timeline';
import { useColors } from '@/src/theme/colorContext';

import {
  getPlotWidth,
  HEART_RATE_HEIGHT,
  HEART_RATE_TOP,
  type TimelineLayerProps,
} from './timelineLayout';

const POINT_SPACING = 3;
const LANE_LABEL_HEIGHT = 26;
const AXIS_STEP_BPM = 10;

export function HeartRateCurve({ epochs, width }: TimelineLayerProps) {
  const colors = useColors();
  const points = downsampleHeartRate(epochs, Math.round(getPlotWidth(width) / POINT_SPACING));
  const readings = points.flatMap(({ bpm }) => bpm ?? []);
  if (readings.length === 0) return null;

  const minBpm = Math.floor(Math.min(...readings));
  const maxBpm = Math.ceil(Math.max(...readings));
  return (
    <View style={styles.layer}>
      <LineChart
        accessibilityLabel={`Heart rate: between ${minBpm} and ${maxBpm} beats per minute`}
        data={points}
        xKey="position"
        series={[
          { yKey: 'bpm', color: colors.ink, strokeWidth: 1.75, area: true, areaFill: FADING_FILL },
        ]}
        yDomain={[
          Math.floor((minBpm - 1) / AXIS_STEP_BPM) * AXIS_STEP_BPM,
          Math.ceil(maxBpm / AXIS_STEP_BPM) * AXIS_STEP_BPM,
        ]}
        width={width}
        height={PLOT_INSETS.top + HEART_RATE_HEIGHT - LANE_LABEL_HEIGHT + PLOT_INSETS.bottom}
        theme={createChartTheme(colors)}
        curve="monotone"
        showDots={false}
        labelStrategy="hide"
        yAxisLabelWidth={Y_LABEL_WIDTH}
        formatXLabel={() => ''}
        formatYLabel={(bpm) => (bpm % AXIS_STEP_BPM === 0 ? String(bpm) : '')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: HEART_RATE_TOP + LANE_LABEL_HEIGHT - PLOT_INSETS.top },
});
