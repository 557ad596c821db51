import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { ColorContext } from '@/src/theme/colorContext';
import { DARK_COLORS, NIGHT_GRADIENT } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';

/** The hero card. It is near-black in both themes, so its children get the dark colours. */
export function NightCard({ children }: PropsWithChildren) {
  return (
    <ColorContext value={DARK_COLORS}>
      <LinearGradient
        colors={NIGHT_GRADIENT}
        start={{ x: 1, y: 0 }}
        end={{ x: 0.3, y: 0.9 }}
        style={styles.card}
      >
        {children}
      </LinearGradient>
    </ColorContext>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: 18,
    borderRadius: RADII.hero,
    borderWidth: 1,
    borderColor: DARK_COLORS.hairline,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.12)',
  },
});
