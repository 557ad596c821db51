import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Stack';

export interface LegendItem {
  label: string;
  marker: ReactNode;
}

export function Legend({ items }: { items: readonly LegendItem[] }) {
  return (
    <Row gap={14} isWrapping>
      {items.map(({ label, marker }) => (
        <Row key={label} gap={5} style={styles.item}>
          {marker}
          <AppText variant="caption" color="inkSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ item: { maxWidth: '100%' } });
