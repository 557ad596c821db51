import { View } from 'react-native';

import { type Rhythm, RHYTHM_DEFINITIONS } from '@/src/domain/rhythms';
import { createThemedStyles } from '@/src/theme/colorContext';
import { RADII } from '@/src/theme/metrics';

interface BeatPatternProps {
  rhythm: Rhythm;
  activeBeatIndex: number | null;
  dotSize: number;
}

const WIDTH_IN_DOTS = 10;

/** One dot per beat, spaced by time. The beat being played is enlarged and lit. */
export function BeatPattern({ rhythm, activeBeatIndex, dotSize }: BeatPatternProps) {
  const styles = useStyles();
  const { beatOffsetsMs } = RHYTHM_DEFINITIONS[rhythm];
  const pointsPerMs = ((WIDTH_IN_DOTS - 1) * dotSize) / Math.max(...beatOffsetsMs);

  return (
    <View aria-hidden style={{ width: WIDTH_IN_DOTS * dotSize, height: dotSize }}>
      {beatOffsetsMs.map((offsetMs, index) => (
        <View
          key={offsetMs}
          style={[
            styles.dot,
            { left: offsetMs * pointsPerMs, width: dotSize, height: dotSize },
            index === activeBeatIndex && styles.activeDot,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dot: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.inkSecondary },
  activeDot: { backgroundColor: colors.ember, transform: [{ scale: 1.6 }] },
}));
