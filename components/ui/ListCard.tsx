import type { ReactNode } from 'react';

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
          <Column gap={2} isFlexible>
            <AppText variant="strong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText variant="caption" color="inkSecondary" numberOfLines={3}>
              {details.join(' · ')}
            </AppText>
          </Column>
          {accessory}
          <Icon name="chevron-forward" size={16} color="inkSecondary" />
        </Row>
        {children}
      </Column>
    </Card>
  );
}
