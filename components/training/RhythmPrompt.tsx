import { View } from 'react-native';

import { BeatPattern } from '@/components/cue/BeatPattern';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { Column } from '@/components/ui/Stack';
import type { Rhythm } from '@/src/domain/rhythms';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { createThemedStyles } from '@/src/theme/colorContext';
import { EMBER_GLOW } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';

interface RhythmPromptProps {
  rhythm: Rhythm;
  activeBeatIndex: number | null;
  title: string;
  text: string;
}

/** An instruction over a disc that lights on each beat. */
export function RhythmPrompt({ rhythm, activeBeatIndex, title, text }: RhythmPromptProps) {
  const styles = useStyles();
  useAnnouncement(`${title} ${text}`);

  return (
    <View style={styles.container}>
      <Column style={styles.instruction}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="inkSecondary" isCentered>
          {text}
        </AppText>
      </Column>
      <View style={[styles.disc, activeBeatIndex !== null && styles.activeDisc]}>
        <BrandMark size={96} />
      </View>
      <BeatPattern rhythm={rhythm} activeBeatIndex={activeBeatIndex} dotSize={12} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingVertical: 12,
  },
  disc: {
    padding: 28,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  activeDisc: {
    borderColor: colors.ember,
    backgroundColor: colors.emberTint,
    boxShadow: EMBER_GLOW,
  },
  // The minimum height keeps the disc still when the text changes length.
  instruction: { alignSelf: 'stretch', minHeight: 108, paddingHorizontal: 12 },
}));
