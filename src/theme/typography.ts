import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

export const TEXT_STYLES = StyleSheet.create({
  hero: {
    fontFamily: FONTS.heavy,
    fontSize: 52,
    lineHeight: 60,
    letterSpacing: -2.2,
    fontVariant: ['tabular-nums'],
  },
  headline: { fontFamily: FONTS.heavy, fontSize: 36, lineHeight: 41, letterSpacing: -1.4 },
  title: { fontFamily: FONTS.heavy, fontSize: 26, lineHeight: 32, letterSpacing: -1 },
  lead: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 28, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.heavy, fontSize: 16, lineHeight: 22, letterSpacing: -0.3 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  note: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
