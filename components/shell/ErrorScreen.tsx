import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { StateMessage } from '@/components/ui/StateMessage';
import { DARK_COLORS } from '@/src/theme/colors';
import { PAGE_PADDING } from '@/src/theme/metrics';

/** Replaces the root layout after a render error, so it cannot use that layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StateMessage
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your dreams and nights are still on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: DARK_COLORS.page },
  content: { flexGrow: 1, padding: PAGE_PADDING },
});
