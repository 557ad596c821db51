import { type ReactNode, useState } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/src/theme/colorContext';
import { CARD_GAP, PAGE_PADDING } from '@/src/theme/metrics';

const FOOTER_PADDING = 12;
const CARET_CLEARANCE = 32;
const ADD_BUTTON_CLEARANCE = 72;

interface ScreenProps {
  header?: ReactNode;
  /** Pinned to the bottom edge, and above the keyboard while that is open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page that scrolls under a fixed header and keeps the caret clear of the keyboard. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: PAGE_PADDING + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, { paddingBottom: insets.bottom + FOOTER_PADDING }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

interface ListScreenProps<Item> extends Pick<
  FlatListProps<Item>,
  'data' | 'renderItem' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  header: ReactNode;
  /** A change restarts the list from its top, so only the first rows are drawn again. */
  listKey?: string;
  /** Drawn over the list: the add button and any open sheet. */
  children?: ReactNode;
}

/** A page whose content is a virtualised list. */
export function ListScreen<Item extends { id: string }>({
  header,
  listKey,
  children,
  ...listProps
}: ListScreenProps<Item>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {header}
      <FlatList
        key={listKey}
        initialNumToRender={5}
        maxToRenderPerBatch={5}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: PAGE_PADDING + ADD_BUTTON_CLEARANCE + insets.bottom },
        ]}
        {...listProps}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: 6, paddingHorizontal: PAGE_PADDING },
  footer: {
    gap: 6,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: PAGE_PADDING,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
