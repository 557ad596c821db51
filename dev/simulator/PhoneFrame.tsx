import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { DARK_COLORS } from '@/src/theme/colors';
import { FONTS } from '@/src/theme/typography';

import { formatClockTime } from './formatClock';
import { SystemOverlays } from './SystemOverlays';
import { useSimulationState } from './useSimulation';

export function PhoneFrame({ isFramed, children }: { isFramed: boolean; children: ReactNode }) {
  return (
    <View style={isFramed ? styles.stand : styles.fill}>
      <View
        role="main"
        aria-label="Phone"
        id={isFramed ? 'phone-frame' : undefined}
        style={[styles.fill, isFramed && styles.frame]}
      >
        {children}
        {isFramed && <PhoneChrome />}
        <SystemOverlays topInset={isFramed ? 50 : 8} />
      </View>
    </View>
  );
}

function PhoneChrome() {
  const time = useSimulationState((state) => formatClockTime(state.now));
  return (
    <>
      <View aria-hidden style={styles.statusBar}>
        <Text style={styles.time}>{time}</Text>
        <View style={styles.battery} />
      </View>
      <View style={styles.island} />
      <View style={styles.homeBar} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: DARK_COLORS.page },
  stand: { justifyContent: 'center', padding: 16 },
  frame: {
    width: 406,
    maxHeight: 860,
    overflow: 'hidden',
    borderRadius: 56,
    borderWidth: 8,
    borderColor: '#26262a',
    boxShadow: '0 18px 50px rgba(0, 0, 0, 0.22)',
  },
  statusBar: {
    position: 'absolute',
    top: 17,
    left: 34,
    right: 44,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    mixBlendMode: 'difference',
  },
  time: { color: 'white', fontFamily: FONTS.semibold, fontSize: 15 },
  battery: { width: 24, height: 12, borderRadius: 4, backgroundColor: 'white' },
  island: {
    position: 'absolute',
    top: 11,
    alignSelf: 'center',
    width: 108,
    height: 30,
    borderRadius: 15,
    backgroundColor: 'black',
  },
  homeBar: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 130,
    height: 5,
    borderRadius: 3,
    backgroundColor: 'white',
    mixBlendMode: 'difference',
  },
});
