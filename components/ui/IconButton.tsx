import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.target}
    >
      <View style={styles.face}>
        <Icon name={icon} size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { alignItems: 'center' },
  face: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
