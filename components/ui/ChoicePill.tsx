import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChoicePillProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
  icon?: IconName;
}

export function ChoicePill({ label, role, isSelected, onPress, icon }: ChoicePillProps) {
  const styles = useStyles();
  const color = isSelected ? 'page' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={5} style={[styles.pill, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <AppText variant="control" color={color}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { maxWidth: '100%', paddingVertical: 3 },
  pill: {
    justifyContent: 'center',
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
