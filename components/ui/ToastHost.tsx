import { type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { ToastContext, type ToastMessage } from '@/src/hooks/useToast';
import { createThemedStyles } from '@/src/theme/colorContext';
import { FADE_MS, PAGE_PADDING, RADII } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SUCCESS_DURATION_MS = 2500;

/** Shows one message over everything else. An error stays until it is dismissed or a write succeeds. */
export function ToastHost({ children }: PropsWithChildren) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const isError = toast?.tone === 'error';
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (toast?.tone !== 'success') return undefined;
    const timeout = setTimeout(() => setToast(null), SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.anchor, !isError && styles.passive, { top: insets.top + 8 }]}>
          <Animated.View
            entering={FadeIn.duration(FADE_MS)}
            role={isError ? 'alert' : 'status'}
            style={[styles.toast, isError && styles.error]}
          >
            <Icon
              name={isError ? 'alert-circle' : 'checkmark-circle'}
              color={isError ? 'danger' : 'success'}
            />
            <AppText variant="control">{toast.text}</AppText>
            {isError && <IconButton icon="close" label="Dismiss" onPress={() => setToast(null)} />}
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  anchor: { position: 'absolute', start: PAGE_PADDING, end: PAGE_PADDING, alignItems: 'center' },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    minHeight: 54,
    paddingVertical: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.16)',
  },
  error: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
