import { StyleSheet, View, type ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
}

interface ColumnProps extends StackProps {
  /** Takes the remaining width of a parent `Row`. */
  isFlexible?: boolean;
}

export function Column({ gap = 8, isFlexible = false, style, ...viewProps }: ColumnProps) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...viewProps} />;
}

interface RowProps extends StackProps {
  isWrapping?: boolean;
  isSpread?: boolean;
}

export function Row({
  gap = 8,
  isWrapping = false,
  isSpread = false,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap },
        isWrapping && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap', alignContent: 'center', rowGap: 2 },
  spread: { justifyContent: 'space-between' },
});
