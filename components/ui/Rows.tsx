import {
  Children,
  Fragment,
  type PropsWithChildren,
  type ReactNode,
  startTransition,
  useOptimistic,
} from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import { useColors } from '@/src/theme/colorContext';
import { LIGHT_COLORS } from '@/src/theme/colors';

import { AppText, type TextColor } from './AppText';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** A card of rows with inset dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowTextProps {
  label: string;
  description?: string;
  color?: TextColor;
}

function RowText({ label, description, color }: RowTextProps) {
  return (
    <Column gap={2} style={styles.text}>
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
      {description && (
        <AppText variant="note" color="inkSecondary">
          {description}
        </AppText>
      )}
    </Column>
  );
}

interface LinkRowProps extends RowTextProps {
  icon?: IconName;
  value?: string;
  onPress(): void;
}

export function LinkRow({ icon, value, onPress, ...textProps }: LinkRowProps) {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {icon && <Icon name={icon} color={textProps.color} />}
      <Row isWrapping style={styles.flexible}>
        <RowText {...textProps} />
        {value && <AppText color="inkSecondary">{value}</AppText>}
      </Row>
      <Icon name="chevron-forward" size={16} color="inkSecondary" />
    </Touchable>
  );
}

/** A labelled row whose control moves below the label when they do not fit side by side. */
export function ControlRow({ children, ...textProps }: RowTextProps & { children: ReactNode }) {
  return (
    <View style={[styles.row, styles.wrapping]}>
      <RowText {...textProps} />
      {children}
    </View>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  /** If this returns a promise, the switch holds its new position until that settles. */
  onChange(isOn: boolean): unknown;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  const colors = useColors();
  const [isShownOn, setIsShownOn] = useOptimistic(isOn);

  function handleChange(isNowOn: boolean) {
    const change = onChange(isNowOn);
    startTransition(async () => {
      setIsShownOn(isNowOn);
      await change;
    });
  }

  return (
    <View>
      <Switch
        accessibilityLabel={label}
        value={isShownOn}
        onValueChange={handleChange}
        hitSlop={10}
        trackColor={{ false: colors.idle, true: colors.ember }}
        ios_backgroundColor={colors.idle}
        thumbColor={LIGHT_COLORS.surface}
      />
    </View>
  );
}

export function ToggleRow({ description, ...toggleProps }: ToggleProps & { description?: string }) {
  const { label, isOn, onChange } = toggleProps;
  return (
    <Row gap={12}>
      {/* The label extends the touch target; the switch is the accessible control. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={[styles.row, styles.flexible]}
      >
        <RowText label={label} description={description} />
      </Pressable>
      <Toggle {...toggleProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 54, paddingVertical: 13 },
  wrapping: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1 },
  flexible: { flex: 1 },
});
