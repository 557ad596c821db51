import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';

import { ChartFrame } from '@/components/charts/ChartFrame';
import { createChartTheme, FADING_FILL, Y_LABEL_WIDTH } from '@/components/charts/chartTheme';
import { AppText } from '@/components/ui/AppText';
import { NightCard } from '@/components/ui/NightCard';
import { listDates } from '@/src/domain/calendar';
import { formatCount } from '@/src/domain/quantities';
import { getDreamingMinutes, type Night } from '@/src/domain/trends';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { DARK_COLORS } from '@/src/theme/colors';

const HEIGHT = 168;
const LAST_LABEL_OVERHANG = 8;
const DOT_MAX_COUNT = 14;
const CHART_THEME = createChartTheme(DARK_COLORS);

export function DreamingChart({ nights }: { nights: readonly Night[] }) {
  const { formatDate } = useDateFormatters();
  const measurements = nights.flatMap((night) => {
    const minutes = getDreamingMinutes(night);
    return minutes === null ? [] : [{ date: night.date, minutes: Math.round(minutes) }];
  });
  if (measurements.length === 0) return null;

  // Unmeasured dates are kept as null points, so that the x axis stays proportional to time.
  const points = listDates(measurements[0].date, measurements[measurements.length - 1].date).map(
    (date) => ({
      date,
      minutes: measurements.find((measurement) => measurement.date === date)?.minutes ?? null,
    }),
  );
  const values = measurements.map(({ minutes }) => minutes);
  // A night between two unmeasured ones has no line, so it always needs a dot.
  const isMeasured = (index: number) => typeof points[index]?.minutes === 'number';
  const hasDot = (index: number) =>
    values.length <= DOT_MAX_COUNT || !(isMeasured(index - 1) || isMeasured(index + 1));
  const summary = `Dreaming minutes over ${formatCount(values.length, 'night')}: from ${Math.min(...values)} to ${Math.max(...values)}, most recently ${values.at(-1)}`;

  return (
    <NightCard>
      <AppText role="heading" variant="overline" color="inkSecondary">
        Dreaming minutes a night
      </AppText>
      <ChartFrame height={HEIGHT}>
        {(width) => (
          <LineChart
            accessibilityLabel={summary}
            data={points}
            xKey="date"
            series={[
              {
                yKey: 'minutes',
                color: DARK_COLORS.ember,
                strokeWidth: 2.5,
                area: true,
                areaFill: FADING_FILL,
              },
            ]}
            yDomain={{ min: 0, max: Math.max(60, ...values), nice: true }}
            width={width - LAST_LABEL_OVERHANG}
            height={HEIGHT}
            theme={CHART_THEME}
            curve="monotone"
            renderDot={({ x, y, dataIndex }) =>
              hasDot(dataIndex) && <Circle cx={x} cy={y} r={2.5} fill={DARK_COLORS.ember} />
            }
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={points.length > 7 ? 24 : 4}
            yAxisLabelWidth={Y_LABEL_WIDTH}
            formatXLabel={(date) =>
              formatDate(String(date), points.length > 7 ? 'short' : 'weekdayShort')
            }
            formatYLabel={String}
          />
        )}
      </ChartFrame>
    </NightCard>
  );
}
