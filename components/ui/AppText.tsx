import { Text, type TextProps } from 'react-native';

import { createThemedStyles } from '@/src/theme/colorContext';
import { getMaxFontScale } from '@/src/theme/metrics';
import { TEXT_STYLES, type TextVariant } from '@/src/theme/typography';

export type TextColor =
  'ink' | 'inkSecondary' | 'page' | 'ember' | 'emberText' | 'danger' | 'success';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: TextColor;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(TEXT_STYLES[variant].fontSize)}
      style={[
        TEXT_STYLES[variant],
        styles.base,
        styles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  ink: { color: colors.ink },
  inkSecondary: { color: colors.inkSecondary },
  page: { color: colors.page },
  ember: { color: colors.ember },
  emberText: { color: colors.emberText },
  danger: { color: colors.danger },
  success: { color: colors.success },
}));
