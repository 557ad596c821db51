import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { AppText, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export type BadgeTone = 'neutral' | 'ember' | 'success' | 'danger';

const TEXT_COLORS: Record<BadgeTone, TextColor> = {
  neutral: 'inkSecondary',
  ember: 'emberText',
  success: 'success',
  danger: 'danger',
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  return (
    <Row gap={4} style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={12} color={TEXT_COLORS[tone]} />}
      <AppText variant="badge" color={TEXT_COLORS[tone]}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: { flexShrink: 1, paddingVertical: 5, paddingHorizontal: 10, borderRadius: RADII.button },
  neutral: { backgroundColor: colors.inset },
  ember: { backgroundColor: colors.emberTint },
  success: { backgroundColor: colors.successTint },
  danger: { backgroundColor: colors.dangerTint },
}));
