import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import type { NightSchedule } from '@/src/domain/nightSchedule';
import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

const BAR_HEIGHT = 10;
const MARKER_SIZE = 22;

/** The night's two halves, with a marker at the Wake Back to Bed time. */
export function NightBar({
  startAt,
  schedule: { wakeAt, wbtbAt },
}: {
  startAt: number;
  schedule: NightSchedule;
}) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap={3} style={styles.halves}>
      <Column isFlexible>
        <View style={styles.firstHalf} />
        <AppText variant="badge" color="inkSecondary">
          Quiet sleep
        </AppText>
      </Column>
      <Column isFlexible>
        <View style={styles.cueWindow} />
        <AppText variant="badge" color="emberText">
          Cue window
        </AppText>
      </Column>
      {wbtbAt !== null && (
        <View
          style={[styles.marker, { start: `${(100 * (wbtbAt - startAt)) / (wakeAt - startAt)}%` }]}
        >
          <Icon name="alarm" size={13} color="page" />
        </View>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halves: { alignItems: 'flex-start' },
  firstHalf: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.stages.deep },
  cueWindow: { height: BAR_HEIGHT, borderRadius: RADII.pill, backgroundColor: colors.ember },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    marginStart: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.ink,
  },
}));
