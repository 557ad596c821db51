import { useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import Animated from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { DARK_COLORS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';
import { FONTS } from '@/src/theme/typography';
import type { ScreenButton } from '@/watch/hostProtocol';

import { useSimulation } from './useSimulation';

export function WatchButton({ button: { id, label, style, holdMs } }: { button: ScreenButton }) {
  const { pressWatchButton } = useSimulation();
  const [isHeld, setIsHeld] = useState(false);
  const needsHold = holdMs > 0;

  return (
    <Touchable
      onPress={() => pressWatchButton(id, 0)}
      onLongPress={needsHold ? () => pressWatchButton(id, holdMs) : undefined}
      delayLongPress={holdMs}
      onPressIn={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      style={[styles.button, style === 'primary' && styles.primaryButton]}
    >
      {needsHold && (
        <Animated.View
          style={[
            styles.progress,
            {
              width: isHeld ? '100%' : '0%',
              transitionProperty: 'width',
              transitionDuration: isHeld ? holdMs : 0,
              transitionTimingFunction: 'linear',
            },
          ]}
        />
      )}
      <Text style={[styles.label, style === 'primary' && styles.primaryLabel]}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    marginTop: 3,
    paddingHorizontal: 12,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: '#1c1c1f',
  },
  primaryButton: { backgroundColor: DARK_COLORS.ember },
  progress: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: DARK_COLORS.emberScale[1],
  },
  label: { color: '#d4d4d8', fontFamily: FONTS.semibold, fontSize: 14, textAlign: 'center' },
  primaryLabel: { color: 'black' },
});
