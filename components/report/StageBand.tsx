import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';

import { createChartTheme, PLOT_INSETS, Y_LABEL_WIDTH } from '@/components/charts/chartTheme';
import { formatDuration } from '@/src/domain/quantities';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';
import { groupStageRuns } from '@/src/domain/timeline';
import { useColors } from '@/src/theme/colorContext';

import {
  CUE_LANE_HEIGHT,
  getPlotWidth,
  STAGE_LABELS,
  STAGE_LANES,
  STAGES_HEIGHT,
  type TimelineLayerProps,
} from './timelineLayout';

const BLOCK_HEIGHT = 14;
const BLOCK_MIN_WIDTH = 0.75;
/** The fraction of a lane's height above a block's centre, which leaves room for the lane's label. */
const BLOCK_CENTER_FRACTION = 0.7;

/** A line chart with no line, whose marker at the start of each run is a block as wide as the run. */
export function StageBand({ epochs, width }: TimelineLayerProps) {
  const colors = useColors();
  const runs = groupStageRuns(epochs);
  // The point after the last run extends the x axis to the end of the night.
  const points = [...runs, { stage: null, startIndex: epochs.length }].map(
    ({ stage, startIndex }) => ({
      position: startIndex / epochs.length,
      level: stage && STAGE_LANES.length - STAGE_LANES.indexOf(stage) - BLOCK_CENTER_FRACTION,
    }),
  );
  const totals = STAGE_LANES.map((stage) => {
    const epochCount = epochs.filter((epoch) => epoch.stage === stage).length;
    return `${STAGE_LABELS[stage]} ${formatDuration((epochCount * EPOCH_MS) / MINUTE_MS)}`;
  });

  return (
    <View style={styles.layer}>
      <LineChart
        accessibilityLabel={`Sleep stages: ${totals.join(', ')}`}
        data={points}
        xKey="position"
        series={[{ yKey: 'level', strokeWidth: 0 }]}
        yDomain={[0, STAGE_LANES.length]}
        width={width}
        height={PLOT_INSETS.top + STAGES_HEIGHT + PLOT_INSETS.bottom}
        theme={createChartTheme(colors)}
        decimation={false}
        labelStrategy="hide"
        yAxisLabelWidth={Y_LABEL_WIDTH}
        formatXLabel={() => ''}
        formatYLabel={() => ''}
        renderDot={({ x, y, dataIndex }) => {
          const { stage, startIndex, endIndex } = runs[dataIndex];
          const blockWidth = Math.max(
            ((endIndex - startIndex) / epochs.length) * getPlotWidth(width),
            BLOCK_MIN_WIDTH,
          );
          return (
            stage && (
              <Rect
                x={x}
                y={y - BLOCK_HEIGHT / 2}
                width={blockWidth}
                height={BLOCK_HEIGHT}
                rx={Math.min(2, blockWidth / 4)}
                fill={colors.stages[stage]}
              />
            )
          );
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: CUE_LANE_HEIGHT - PLOT_INSETS.top },
});
