import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Option> {
  label: string;
  options: readonly Option[];
  value: Option;
  onChange(option: NoInfer<Option>): void;
  formatOption(option: Option): string;
}

export function SegmentedControl<Option extends string | number>({
  label,
  options,
  value,
  onChange,
  formatOption,
}: SegmentedControlProps<Option>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.segment, option === value && styles.selected]}
        >
          <AppText variant="control" color={option === value ? 'ink' : 'inkSecondary'} isCentered>
            {formatOption(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Segments wrap at large text sizes, where three labels do not fit on one line.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    paddingHorizontal: 4,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.idle, backgroundColor: colors.raised },
}));
