import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useColors } from '@/src/theme/colorContext';
import { getMaxFontScale, RADII } from '@/src/theme/metrics';
import { FONTS } from '@/src/theme/typography';

const FONT_SIZE = 16;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * An uncontrolled input: writing a value back to a focused field interrupts or doubles keyboard
 * dictation. It has no `maxLength`, which would truncate pasted text silently.
 */
export function TextField({
  label,
  isInvalid = false,
  defaultValue,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  // React Native applies a changed `defaultValue` to the native field, so only the first is used.
  const [initialText] = useState(defaultValue);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      defaultValue={initialText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholderTextColor={colors.inkSecondary}
      cursorColor={colors.ember}
      keyboardAppearance={colors.scheme}
      maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    minHeight: 50,
    paddingVertical: 13,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZE,
  },
  focused: { borderColor: colors.inkSecondary },
  invalid: { borderColor: colors.danger },
}));
