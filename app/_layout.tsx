import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AppProviders } from '@/components/shell/AppProviders';
import { LoadFailureScreen } from '@/components/shell/LoadFailureScreen';
import { useAppState } from '@/src/hooks/useAppStore';
import { FADE_MS } from '@/src/theme/metrics';
import { FONT_ASSETS } from '@/src/theme/typography';

export { ErrorScreen as ErrorBoundary } from '@/components/shell/ErrorScreen';

/** Puts the tabs under a deep-linked screen, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };

void SplashScreen.preventAutoHideAsync();

const ROUTES_AFTER_ONBOARDING = [
  '(tabs)',
  'plan',
  'intention',
  'training',
  'reminders',
  'reality-check',
  'nights/index',
  'nights/[id]',
  'dream/new',
  'dream/[id]',
  'signs/index',
  'signs/[id]',
  'legal/privacy',
  'legal/disclaimer',
  'legal/credits',
];

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAppState((state) => state.loadStatus);
  const isOnboarded = useAppState((state) => state.settings.disclaimerAccepted);
  const isMotionReduced = useReducedMotion();
  const isReady = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders>
      {loadStatus === 'ready' ? (
        <Stack
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? 'none' : 'fade',
            animationDuration: FADE_MS,
            // A back swipe from anywhere but the edge would compete with scrubbing the report.
            fullScreenGestureEnabled: false,
          }}
        >
          <Stack.Protected guard={isOnboarded}>
            {ROUTES_AFTER_ONBOARDING.map((name) => (
              <Stack.Screen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      ) : (
        <LoadFailureScreen loadStatus={loadStatus} />
      )}
    </AppProviders>
  );
}
