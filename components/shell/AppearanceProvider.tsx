import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { isNighttime } from '@/src/domain/timeOfDayRules';
import { useAppState } from '@/src/hooks/useAppStore';
import { useClockValue } from '@/src/hooks/useClock';
import { ColorContext } from '@/src/theme/colorContext';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/theme/colors';

/** Automatic appearance follows the system by day and is always dark at night. */
export function AppearanceProvider({ children }: PropsWithChildren) {
  const appearance = useAppState((state) => state.settings.appearance);
  const isSystemDark = useColorScheme() === 'dark';
  const isNight = useClockValue(isNighttime);
  const automaticScheme = isNight ? 'dark' : 'unspecified';
  const forcedScheme = appearance === 'automatic' ? automaticScheme : appearance;
  const isDark = forcedScheme === 'unspecified' ? isSystemDark : forcedScheme === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  // Makes the system's own dialogs match. react-native-web does not implement this function.
  useEffect(() => Appearance.setColorScheme?.(forcedScheme), [forcedScheme]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      ...DefaultTheme.colors,
      background: colors.page,
      card: colors.surface,
      border: colors.hairline,
    },
  };

  return (
    <ColorContext value={colors}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={isDark ? 'light' : 'dark'} />
        {children}
      </ThemeProvider>
    </ColorContext>
  );
}
