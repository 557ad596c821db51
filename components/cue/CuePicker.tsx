import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup, ToggleRow } from '@/components/ui/Rows';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import {
  formatRhythm,
  formatStrength,
  RHYTHM_DEFINITIONS,
  RHYTHMS,
  STRENGTHS,
} from '@/src/domain/rhythms';
import { type CueSettings, useRhythmPlayer } from '@/src/hooks/useRhythmPlayer';

import { BeatPattern } from './BeatPattern';

interface CuePickerProps {
  cue: CueSettings;
  onChange(changes: Partial<CueSettings>): unknown;
}

/** Rhythm, strength and sound. Each choice is previewed as it is made. */
export function CuePicker({ cue, onChange }: CuePickerProps) {
  const { playRhythm, activeBeatIndex } = useRhythmPlayer();

  function handleChange(changes: Partial<CueSettings>) {
    playRhythm({ ...cue, ...changes });
    return onChange(changes);
  }

  return (
    <RowGroup>
      <View role="radiogroup" aria-label="Rhythm" style={styles.rhythms}>
        {RHYTHMS.map((rhythm) => {
          const isSelected = rhythm === cue.rhythm;
          return (
            <Touchable
              key={rhythm}
              role="radio"
              aria-checked={isSelected}
              onPress={() => handleChange({ rhythm })}
              style={styles.rhythm}
            >
              <Row gap={12}>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={22}
                  color={isSelected ? 'ink' : 'inkSecondary'}
                />
                <Row isSpread isWrapping style={styles.flexible}>
                  <Column gap={0} style={styles.rhythmText}>
                    <AppText variant="strong">{formatRhythm(rhythm)}</AppText>
                    <AppText variant="caption" color="inkSecondary">
                      {RHYTHM_DEFINITIONS[rhythm].description}
                    </AppText>
                  </Column>
                  <BeatPattern
                    rhythm={rhythm}
                    dotSize={7}
                    activeBeatIndex={isSelected ? activeBeatIndex : null}
                  />
                </Row>
              </Row>
            </Touchable>
          );
        })}
      </View>
      <Column style={styles.strength}>
        <AppText variant="strong">Strength</AppText>
        <SegmentedControl
          label="Strength"
          options={STRENGTHS}
          value={cue.strength}
          formatOption={formatStrength}
          onChange={(strength) => handleChange({ strength })}
        />
      </Column>
      <ToggleRow
        label="Sounds"
        description="Soft tones along with the taps"
        isOn={cue.soundsOn}
        onChange={(soundsOn) => handleChange({ soundsOn })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  rhythms: { paddingVertical: 6 },
  rhythm: { paddingVertical: 8 },
  rhythmText: { flexShrink: 1 },
  flexible: { flex: 1 },
  strength: { paddingVertical: 14 },
});
