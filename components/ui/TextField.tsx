import { type Ref, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { createThemedStyles, useColors } from '@/src/theme/colorContext';
import { getMaxFontScale, RADII } from '@/src/theme/metrics';
import { FONTS } from '@/src/theme/typography';

const FONT_SIZE = 16;

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'onFocus' | 'onBlur'
> {
  label: string;
  /** The latest text from `onChangeText`. Changing it does not change the field. */
  text: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * React Native writes `defaultValue` to the native field when it changes, and also when the text's
 * colour or size does. So it follows `text` only at those moments, where a stale value would
 * replace what was typed.
 */
function useDefaultText(text: string): string {
  const styleKey = `${useColors().scheme} ${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState({ styleKey, text });
  if (snapshot.styleKey !== styleKey) setSnapshot({ styleKey, text });
  return snapshot.text;
}

/**
 * An uncontrolled input: writing a value back to a focused field interrupts or doubles keyboard
 * dictation. It has no `maxLength`, which would truncate pasted text silently.
 */
export function TextField({
  label,
  isInvalid = false,
  text,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const defaultText = useDefaultText(text);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholderTextColor={colors.inkSecondary}
      cursorColor={colors.ember}
      selectionColor={colors.emberScale[2]}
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
