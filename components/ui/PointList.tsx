import { View } from 'react-native';

import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export interface Point {
  icon: IconName;
  title: string;
  text: string;
}

/** A card of short explanations, each with an icon. */
export function PointList({ points }: { points: readonly Point[] }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {points.map(({ icon, title, text }) => (
        <Row key={title} gap={12} style={styles.point}>
          <View style={styles.iconTile}>
            <Icon name={icon} size={18} />
          </View>
          <Column gap={1} isFlexible>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="note" color="inkSecondary">
              {text}
            </AppText>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 16 },
  point: { alignItems: 'flex-start' },
  iconTile: { padding: 10, borderRadius: RADII.control, backgroundColor: colors.inset },
}));
