import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { toggleItem } from '@/src/domain/collections';
import type { Reminder } from '@/src/domain/records';
import { useDateFormatters } from '@/src/hooks/useDateFormatters';
import { createThemedStyles } from '@/src/theme/colorContext';
import { MIN_TOUCH_SIZE, RADII } from '@/src/theme/metrics';

export function WeekdayField({ control }: { control: Control<Reminder> }) {
  const styles = useStyles();
  const { orderedWeekdays, formatWeekday } = useDateFormatters();
  const {
    field: { value: weekdays, onChange },
    fieldState: { error },
  } = useController({ control, name: 'weekdays' });

  return (
    <Column gap={6}>
      <AppText variant="overline" color="inkSecondary">
        Days
      </AppText>
      <Row gap={0} style={styles.row}>
        {orderedWeekdays.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekday')}
              aria-checked={isSelected}
              onPress={() => onChange(toggleItem(weekdays, weekday).sort())}
              style={styles.target}
            >
              <View style={[styles.tile, isSelected && styles.selectedTile]}>
                <AppText variant="control" color={isSelected ? 'page' : 'inkSecondary'} isCentered>
                  {formatWeekday(weekday, 'weekdayInitial')}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // On a 320 pt screen, seven full touch targets extend evenly into the page's side padding.
  row: { justifyContent: 'center', marginHorizontal: -2 },
  target: { flex: 1, paddingHorizontal: 2 },
  tile: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
