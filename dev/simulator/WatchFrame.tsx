import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import { DARK_COLORS } from '@/src/theme/colors';
import { FONTS } from '@/src/theme/typography';

import { useSimulation, useSimulationState } from './useSimulation';
import { WatchButton } from './WatchButton';

/** Draws the `WatchScreen` that the watch program last showed. */
export function WatchFrame() {
  const { pulsePlayer } = useSimulation();
  const screen = useSimulationState((state) => state.watchScreen);
  const isPulsing = useStore(pulsePlayer.state, (state) => state.isPulsing);

  return (
    <View role="region" aria-label="Watch" style={styles.watch}>
      <View style={styles.strap} />
      <View style={[styles.case, isPulsing && styles.pulsingCase]}>
        <View style={styles.crown} />
        {screen && (
          <ScrollView
            key={screen.id}
            style={styles.display}
            contentContainerStyle={[styles.content, screen.isDimmed && styles.dimmed]}
          >
            {screen.lines.map(({ style, text }, index) => (
              <Text key={index} style={[styles.line, styles[style]]}>
                {text}
              </Text>
            ))}
            {screen.buttons.map((button) => (
              <WatchButton key={button.id} button={button} />
            ))}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  watch: { alignItems: 'center', paddingVertical: 34, marginVertical: 8 },
  strap: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 150,
    borderRadius: 26,
    backgroundColor: '#3a3a40',
  },
  case: {
    width: 244,
    height: 296,
    padding: 8,
    borderRadius: 62,
    backgroundColor: '#26262a',
    boxShadow: '0 10px 30px rgba(0, 0, 0, 0.3)',
  },
  pulsingCase: { backgroundColor: DARK_COLORS.ember, boxShadow: `0 0 44px ${DARK_COLORS.ember}` },
  crown: {
    position: 'absolute',
    top: 70,
    right: -9,
    width: 12,
    height: 44,
    borderRadius: 5,
    backgroundColor: '#3a3a40',
  },
  display: { borderRadius: 54, backgroundColor: 'black' },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 4,
    paddingVertical: 20,
    paddingHorizontal: 16,
  },
  dimmed: { opacity: 0.85 },
  line: {
    color: DARK_COLORS.inkSecondary,
    fontFamily: FONTS.regular,
    fontSize: 13,
    textAlign: 'center',
  },
  caption: { fontSize: 12 },
  title: { color: DARK_COLORS.ember, fontFamily: FONTS.heavy, fontSize: 19, letterSpacing: -0.4 },
  clock: {
    color: DARK_COLORS.ember,
    fontFamily: FONTS.semibold,
    fontSize: 40,
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  body: { color: '#d4d4d8' },
  quote: { color: '#d4d4d8', fontStyle: 'italic' },
  warning: { color: '#fbbf24', fontFamily: FONTS.semibold },
});
