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
  /** Returns the initial text, and afterwards the latest text from `onChangeText`. */
  getText(): string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * React Native writes `defaultValue` to the native field when it changes, and also when the text's
 * colour or size does. So it calls `getText` only at those moments, where a stale value would
 * replace what was typed.
 */
function useDefaultText(getText: () => string): string {
  const styleKey = `${useColors().scheme} ${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState(() => ({ styleKey, text: getText() }));
  if (snapshot.styleKey !== styleKey) setSnapshot({ styleKey, text: getText() });
  return snapshot.text;
}

/**
 * An uncontrolled input: writing a value back to a focused field interrupts or doubles keyboard
 * dictation. It has no `maxLength`, which would truncate pasted text silently.
 */
export function TextField({
  label,
  isInvalid = false,
  getText,
  style,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useStyles();
  const defaultText = useDefaultText(getText);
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
