import { ActivityIndicator, View } from 'react-native';

import { createThemedStyles, useColors } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** The empty or failed state of a screen. */
export function StateMessage({ icon, title, message, action }: StateMessageProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconTile}>
        <Icon name={icon} size={28} color="ember" />
      </View>
      <AppText role="heading" variant="lead" isCentered>
        {title}
      </AppText>
      <AppText color="inkSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" isCompact />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={label} color={colors.ember} />
      <AppText variant="note" color="inkSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 40,
    paddingHorizontal: 12,
  },
  iconTile: {
    padding: 18,
    marginBottom: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.emberTint,
  },
  message: { marginBottom: 8 },
}));
