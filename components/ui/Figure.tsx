import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CARD_GAP } from '@/src/theme/metrics';

import { AppText, type TextColor } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Stack';

const UNIT_VARIANTS = { hero: 'body', title: 'note', lead: 'note' } as const;

interface QuantityProps {
  /** For example "7 h 20 min" or "6:30 AM". */
  text: string;
  variant?: keyof typeof UNIT_VARIANTS;
  color?: TextColor;
}

/** Sets the numbers in `text` in heavy type and its words as small units. */
export function Quantity({ text, variant = 'title', color = 'ink' }: QuantityProps) {
  // The capture group puts the units at the odd indices.
  const parts = text.split(/(\s*\p{L}[\p{L}.\s]*)/u);
  return (
    <Row accessible gap={0} style={styles.quantity}>
      {parts.map((part, index) => {
        if (part === '') return null;
        const isUnit = index % 2 === 1;
        return (
          <AppText
            key={index}
            variant={isUnit ? UNIT_VARIANTS[variant] : variant}
            color={isUnit ? 'inkSecondary' : color}
          >
            {part}
          </AppText>
        );
      })}
    </Row>
  );
}

interface FigureCardProps {
  label: string;
  value: string;
  color?: TextColor;
  note?: string;
  children?: ReactNode;
}

export function FigureCard({ label, value, color, note, children }: FigureCardProps) {
  return (
    <Card style={styles.card}>
      <Column role="group" aria-label={label} gap={4}>
        <AppText variant="badge" color="inkSecondary">
          {label}
        </AppText>
        <Quantity text={value} color={color} />
        {note && (
          <AppText variant="caption" color="inkSecondary">
            {note}
          </AppText>
        )}
        {children}
      </Column>
    </Card>
  );
}

const STACKING_FONT_SCALE = 1.5;

export function FigurePair({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.pair, fontScale < STACKING_FONT_SCALE && styles.sideBySide]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  quantity: { alignItems: 'baseline', flexWrap: 'wrap' },
  card: { flex: 1 },
  pair: { gap: CARD_GAP },
  sideBySide: { flexDirection: 'row' },
});
