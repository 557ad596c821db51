import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { DARK_COLORS, EMBER_GLOW, NIGHT_GRADIENT } from '@/src/theme/colors';
import { PAGE_PADDING } from '@/src/theme/metrics';

import { Touchable } from './Touchable';

const RADIUS = 18;

interface AddButtonProps {
  label: string;
  onPress(): void;
  /** The safe-area inset, on screens with no tab bar. */
  bottomInset?: number;
}

export function AddButton({ label, onPress, bottomInset = 0 }: AddButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { bottom: PAGE_PADDING + bottomInset }]}
    >
      <LinearGradient colors={NIGHT_GRADIENT} style={styles.face}>
        <Ionicons aria-hidden name="add" size={28} color={DARK_COLORS.ink} />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', end: PAGE_PADDING, borderRadius: RADIUS, boxShadow: EMBER_GLOW },
  face: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: DARK_COLORS.idle,
  },
});
