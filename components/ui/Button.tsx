import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'quiet' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, TextColor> = {
  primary: 'page',
  secondary: 'ink',
  quiet: 'inkSecondary',
  destructive: 'danger',
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
}: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.base, styles[variant], isCompact && styles.compact]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant={isCompact ? 'control' : 'strong'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 18,
    paddingHorizontal: 18,
    borderRadius: RADII.button,
  },
  compact: { gap: 6, paddingVertical: 10, paddingHorizontal: 12, borderRadius: RADII.control },
  primary: { backgroundColor: colors.ink },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.hairline },
  quiet: {},
  destructive: { backgroundColor: colors.dangerTint },
}));
