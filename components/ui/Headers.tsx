import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/src/navigation/navigateBack';
import { MIN_TOUCH_SIZE, PAGE_PADDING } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface HeaderProps {
  title: string;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
}

export function TabHeader({ title, caption, accessory }: HeaderProps & { caption: string }) {
  return (
    <Row style={styles.tabHeader}>
      <Column gap={0} isFlexible>
        <AppText variant="caption" color="inkSecondary">
          {caption}
        </AppText>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      {accessory}
    </Row>
  );
}

export function BackHeader({ title, accessory }: HeaderProps) {
  return (
    <Row style={styles.backHeader}>
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
      <AppText
        role="heading"
        variant="heading"
        isCentered
        numberOfLines={2}
        style={styles.backTitle}
      >
        {title}
      </AppText>
      <View style={styles.accessory}>{accessory}</View>
    </Row>
  );
}

// An IconButton's touch target extends 4 pt past its visible edge.
const BUTTON_EDGE_PADDING = PAGE_PADDING - 4;

const styles = StyleSheet.create({
  tabHeader: { paddingStart: PAGE_PADDING, paddingEnd: BUTTON_EDGE_PADDING, paddingVertical: 10 },
  backHeader: { paddingHorizontal: BUTTON_EDGE_PADDING, paddingVertical: 6 },
  backTitle: { flex: 1 },
  accessory: { minWidth: MIN_TOUCH_SIZE },
});
