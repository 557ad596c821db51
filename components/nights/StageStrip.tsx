import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { STAGES } from '@/src/domain/nightRecords';
import { groupStageRuns } from '@/src/domain/timeline';
import { useAppActions } from '@/src/hooks/useAppStore';
import { useSessionData } from '@/src/hooks/useSessionData';
import { createThemedStyles, useColors } from '@/src/theme/colorContext';

const HEIGHT = 22;

/** Each stage has its own height as well as its own colour. */
const STAGE_HEIGHTS = { wake: 3, light: 9, deep: 15, rem: HEIGHT };

/** A thumbnail of a night's stages: one path per stage, which keeps long lists cheap to draw. */
export function StageStrip({ sessionId }: { sessionId: string }) {
  const colors = useColors();
  const styles = useStyles();
  const { loadEpochs } = useAppActions();
  const result = useSessionData(loadEpochs, sessionId);
  if (result.status !== 'ready') return <View style={[styles.strip, styles.placeholder]} />;

  const runs = groupStageRuns(result.data);
  return (
    <View aria-hidden style={styles.strip}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${result.data.length} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {STAGES.map((stage) => (
          <Path
            key={stage}
            fill={colors.stages[stage]}
            d={runs
              .filter((run) => run.stage === stage)
              .map(
                (run) =>
                  `M${run.startIndex} ${HEIGHT}v-${STAGE_HEIGHTS[stage]}H${run.endIndex}V${HEIGHT}z`,
              )
              .join('')}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { height: HEIGHT, borderRadius: 3, overflow: 'hidden' },
  placeholder: { backgroundColor: colors.inset },
}));
