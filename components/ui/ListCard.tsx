import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

interface ListCardProps {
  title: string;
  details: readonly string[];
  excerpt?: string;
  /** A figure or badge, shown before the chevron. */
  accessory?: ReactNode;
  onPress(): void;
}

export function ListCard({ title, details, excerpt, accessory, onPress }: ListCardProps) {
  return (
    <Card onPress={onPress}>
      <Column gap={6}>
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
        {excerpt ? (
          <AppText variant="note" color="inkSecondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        ) : null}
      </Column>
    </Card>
  );
}
