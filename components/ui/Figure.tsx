import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_GAP } from '@/src/theme/metrics';
import { FONTS } from '@/src/theme/typography';

import { AppText, type TextColor } from './AppText';
import { Card } from './Card';
import { Column } from './Stack';

interface QuantityProps {
  /** For example "7 h 20 min" or "6:30 AM". */
  text: string;
  variant?: 'hero' | 'title' | 'lead';
  color?: TextColor;
}

/** Sets the numbers in `text` in heavy type and its words as small units. */
export function Quantity({ text, variant = 'title', color = 'ink' }: QuantityProps) {
  // The capture group puts the units at the odd indices.
  const parts = text.split(/(\s*\p{L}[\p{L}.\s]*)/u);
  return (
    <AppText variant={variant} color={color}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText
            key={index}
            variant={variant}
            color="inkSecondary"
            style={[styles.unit, variant === 'hero' && styles.heroUnit]}
          >
            {part}
          </AppText>
        ),
      )}
    </AppText>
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

export function FigurePair({ children }: PropsWithChildren) {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  unit: { fontFamily: FONTS.regular, fontSize: 13, letterSpacing: 0 },
  heroUnit: { fontSize: 18 },
  card: { flex: 1 },
  pair: { flexDirection: 'row', gap: CARD_GAP },
});
