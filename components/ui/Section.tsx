import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_GAP, MIN_TOUCH_SIZE } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

interface SectionProps {
  title: string;
  children: ReactNode;
  link?: { label: string; onPress(): void };
  footnote?: string;
}

export function Section({ title, children, link, footnote }: SectionProps) {
  return (
    <Column gap={0}>
      <Row isSpread isWrapping style={styles.header}>
        <AppText role="heading" variant="overline" color="inkSecondary">
          {title}
        </AppText>
        {link && (
          <Touchable aria-label={link.label} onPress={() => link.onPress()} style={styles.link}>
            <AppText variant="badge">{link.label}</AppText>
            <Icon name="chevron-forward" size={13} />
          </Touchable>
        )}
      </Row>
      <Column gap={CARD_GAP}>
        {children}
        {footnote && (
          <AppText variant="caption" color="inkSecondary" style={styles.footnote}>
            {footnote}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -4, paddingHorizontal: 2 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  footnote: { paddingHorizontal: 2 },
});
