import { Portal } from '@gorhom/portal';
import { type ReactNode, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsFocused } from '@/src/hooks/useScreenLifecycle';
import { createThemedStyles } from '@/src/theme/colorContext';
import { FADE_MS, PAGE_PADDING } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useSetOpenSheetCount } from './SheetHost';
import { Column, Row } from './Stack';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
}

/** A modal bottom sheet, open while it is mounted and no other screen covers its own. */
export function Sheet(sheetProps: SheetProps) {
  return useIsFocused() ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet({ title, onClose, children, footer }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = useSetOpenSheetCount();

  useEffect(() => {
    Keyboard.dismiss();
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(FADE_MS)}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={styles.scrim}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.flexible}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={[styles.flexible, { minHeight: insets.top + 12 }]}
          />
          <View style={[styles.panel, { paddingBottom: insets.bottom + 12 }]}>
            <Row isSpread style={styles.header}>
              <AppText role="heading" variant="lead">
                {title}
              </AppText>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer && <Column style={styles.footer}>{footer}</Column>}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.scrim },
  flexible: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  header: { paddingTop: 18, paddingBottom: 8, paddingStart: PAGE_PADDING, paddingEnd: 16 },
  content: { gap: 16, paddingHorizontal: PAGE_PADDING, paddingBottom: 12 },
  footer: { paddingTop: 8, paddingHorizontal: PAGE_PADDING },
}));
