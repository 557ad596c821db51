import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text } from 'react-native-svg';

import { AXIS_FONT_SIZE } from '@/components/charts/chartTheme';
import { Legend } from '@/components/charts/Legend';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import {
  buildDreamCalendar,
  CALENDAR_WEEK_COUNT,
  type CalendarDay,
} from '@/src/domain/dreamCalendar';
import { formatCount } from '@/src/domain/quantities';
import { useAppState } from '@/src/hooks/useAppStore';
import { useToday } from '@/src/hooks/useClock';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { useColors } from '@/src/theme/colorContext';
import { FONTS } from '@/src/theme/typography';

// In view box units. The grid scales to the card's width.
const CELL_SIZE = 19;
const CELL_PITCH = 22;
const LABEL_GUTTER = 18;
const WIDTH = LABEL_GUTTER + CALENDAR_WEEK_COUNT * CELL_PITCH;
const HEIGHT = LABEL_GUTTER + 7 * CELL_PITCH;

const LEGEND_ITEMS = [
  { label: '1 dream', dreamCount: 1, isLucid: false },
  { label: '2', dreamCount: 2, isLucid: false },
  { label: '3 or more', dreamCount: 3, isLucid: false },
  { label: 'Lucid', dreamCount: 1, isLucid: true },
].map(({ label, ...day }) => ({
  label,
  marker: (
    <Svg width={13} height={13} viewBox={`0 0 ${CELL_SIZE} ${CELL_SIZE}`}>
      <DayCell {...day} x={0} y={0} />
    </Svg>
  ),
}));

function DayCell({
  dreamCount,
  isLucid,
  x,
  y,
}: Omit<CalendarDay, 'date'> & { x: number; y: number }) {
  const colors = useColors();
  const tintIndex = isLucid ? 3 : Math.min(dreamCount, 3) - 1;
  return (
    <>
      <Rect
        x={x}
        y={y}
        width={CELL_SIZE}
        height={CELL_SIZE}
        rx={5}
        fill={dreamCount === 0 ? colors.inset : colors.emberScale[tintIndex]}
      />
      {isLucid && (
        <Circle cx={x + CELL_SIZE / 2} cy={y + CELL_SIZE / 2} r={3} fill={colors.surface} />
      )}
    </>
  );
}

export function DreamCalendar() {
  const colors = useColors();
  const entries = useAppState((state) => state.entries);
  const { orderedWeekdays, formatWeekday, formatDate } = useDateFormatters();
  const weeks = buildDreamCalendar(entries, useToday(), orderedWeekdays[0]);

  const dreamDays = weeks.flat().filter(({ dreamCount }) => dreamCount > 0);
  const summary = `Dream calendar: dreams on ${formatCount(dreamDays.length, 'day')}, lucid on ${dreamDays.filter(({ isLucid }) => isLucid).length}`;
  const textProps = {
    fill: colors.inkSecondary,
    fontFamily: FONTS.regular,
    fontSize: AXIS_FONT_SIZE,
  };

  return (
    <Section title={`Dreams over ${CALENDAR_WEEK_COUNT} weeks`}>
      <Card>
        <View accessible role="img" aria-label={summary} style={{ aspectRatio: WIDTH / HEIGHT }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
            {orderedWeekdays.map((weekday, rowIndex) => (
              <Text
                key={weekday}
                x={6}
                y={LABEL_GUTTER + rowIndex * CELL_PITCH + 13}
                textAnchor="middle"
                {...textProps}
              >
                {formatWeekday(weekday, 'weekdayInitial')}
              </Text>
            ))}
            {weeks.map((days, columnIndex) => {
              const x = LABEL_GUTTER + columnIndex * CELL_PITCH;
              const isFirstWeekOfMonth = new Date(days[0].date).getUTCDate() <= 7;
              return (
                <G key={days[0].date}>
                  {isFirstWeekOfMonth && (
                    <Text x={x} y={AXIS_FONT_SIZE} {...textProps}>
                      {formatDate(days[0].date, 'month')}
                    </Text>
                  )}
                  {days.map((day, rowIndex) => (
                    <DayCell
                      key={day.date}
                      {...day}
                      x={x}
                      y={LABEL_GUTTER + rowIndex * CELL_PITCH}
                    />
                  ))}
                </G>
              );
            })}
          </Svg>
        </View>
        <Legend items={LEGEND_ITEMS} />
      </Card>
    </Section>
  );
}
