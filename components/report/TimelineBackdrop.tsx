import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect, type RectProps, Text } from 'react-native-svg';

import { AXIS_FONT_SIZE, PLOT_INSETS } from '@/components/charts/chartTheme';
import { EPOCH_MS } from '@/src/domain/time';
import { groupStageRuns, listHourTicks } from '@/src/domain/timeline';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { useColors } from '@/src/theme/colorContext';
import type { ColorRoles } from '@/src/theme/colors';
import { CARD_PADDING } from '@/src/theme/metrics';
import { FONTS } from '@/src/theme/typography';

import {
  createTimeScale,
  CUE_LANE_HEIGHT,
  getPlotWidth,
  HEART_RATE_TOP,
  PLOT_HEIGHT,
  STAGE_LABELS,
  STAGE_LANE_HEIGHT,
  STAGE_LANES,
  TIMELINE_HEIGHT,
  type TimelineLayerProps,
} from './timelineLayout';

const HOUR_LABEL_WIDTH = 50;

const LANES = [
  { label: 'Cues', top: 0 },
  ...STAGE_LANES.map((stage, index) => ({
    label: STAGE_LABELS[stage],
    top: CUE_LANE_HEIGHT + index * STAGE_LANE_HEIGHT,
  })),
  { label: 'Heart rate', top: HEART_RATE_TOP },
];

export type IntervalKind = 'cueWindow' | 'wbtb' | 'gap';

/** The three kinds differ in outline as well as in fill. */
export function getIntervalPaint(kind: IntervalKind, colors: ColorRoles): RectProps {
  return {
    cueWindow: { fill: colors.emberTint },
    wbtb: { fill: colors.hairline, stroke: colors.idle },
    gap: {
      fill: colors.surface,
      stroke: colors.inkSecondary,
      strokeDasharray: '2 3',
      strokeOpacity: 0.7,
    },
  }[kind];
}

/** The shaded intervals, the lane labels and the hour axis. */
export function TimelineBackdrop(layerProps: TimelineLayerProps) {
  const { session, epochs, width } = layerProps;
  const colors = useColors();
  const { formatHour } = useDateFormatters();
  const getX = createTimeScale(layerProps);
  const textProps = {
    fill: colors.inkSecondary,
    fontFamily: FONTS.regular,
    fontSize: AXIS_FONT_SIZE,
  };

  function renderInterval(kind: IntervalKind, startAt: number, endAt: number) {
    // Only the cue window extends into the cue lane, so the other kinds never hide it.
    const top = kind === 'cueWindow' ? 0 : CUE_LANE_HEIGHT;
    return (
      <Rect
        key={`${kind}-${startAt}`}
        x={getX(startAt)}
        width={getX(endAt) - getX(startAt)}
        y={top}
        height={PLOT_HEIGHT - top}
        {...getIntervalPaint(kind, colors)}
      />
    );
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={TIMELINE_HEIGHT}>
        {renderInterval('cueWindow', session.cueWindowStart, Infinity)}
        {groupStageRuns(epochs)
          .filter(({ stage }) => stage === null)
          .map((run) =>
            renderInterval(
              'gap',
              session.startAt + run.startIndex * EPOCH_MS,
              session.startAt + run.endIndex * EPOCH_MS,
            ),
          )}
        {session.wbtbInterval &&
          renderInterval('wbtb', session.wbtbInterval.startAt, session.wbtbInterval.endAt)}
        {LANES.map(({ label, top }) => (
          <Fragment key={label}>
            <Line
              x1={CARD_PADDING}
              x2={width - PLOT_INSETS.right}
              y1={top + 0.5}
              y2={top + 0.5}
              stroke={colors.hairline}
            />
            <Text x={CARD_PADDING} y={top + 13} {...textProps}>
              {label}
            </Text>
          </Fragment>
        ))}
        <Line
          x1={PLOT_INSETS.left}
          x2={width - PLOT_INSETS.right}
          y1={PLOT_HEIGHT}
          y2={PLOT_HEIGHT}
          stroke={colors.hairline}
        />
        {listHourTicks(session, Math.floor(getPlotWidth(width) / HOUR_LABEL_WIDTH)).map((at) => (
          <Fragment key={at}>
            <Line
              x1={getX(at)}
              x2={getX(at)}
              y1={PLOT_HEIGHT}
              y2={PLOT_HEIGHT + 5}
              stroke={colors.idle}
            />
            <Text x={getX(at)} y={PLOT_HEIGHT + 19} textAnchor="middle" {...textProps}>
              {formatHour(at, session.timeZone)}
            </Text>
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
