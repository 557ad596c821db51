import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

interface ListCardProps {
  title: string;
  details: readonly string[];
  /** A figure or badge, shown before the chevron. */
  accessory?: ReactNode;
  onPress(): void;
  /** Shown at full width below the title row. */
  children?: ReactNode;
}

export function ListCard({ title, details, accessory, onPress, children }: ListCardProps) {
  return (
    <Card onPress={onPress}>
      <Column>
        <Row>
          <Row isWrapping style={styles.summary}>
            <Column gap={2} style={styles.text}>
              <AppText variant="strong" numberOfLines={2}>
                {title}
              </AppText>
              <AppText variant="caption" color="inkSecondary" numberOfLines={3}>
                {details.join(' · ')}
              </AppText>
            </Column>
            {accessory}
          </Row>
          <Icon name="chevron-forward" size={16} color="inkSecondary" />
        </Row>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  // At large text sizes the accessory no longer fits beside this width, and moves below.
  text: { flexGrow: 1, flexBasis: '58%' },
});
