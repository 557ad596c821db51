import { setAudioModeAsync, useAudioPlayer, type AudioPlayer } from 'expo-audio';
import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';

import { RHYTHM_SOUNDS } from '@/assets/sounds';
import type { Settings } from '@/src/domain/records';
import { RHYTHM_DEFINITIONS, STRENGTH_DEFINITIONS } from '@/src/domain/rhythms';

const BEAT_HIGHLIGHT_MS = 220;

export type CueSettings = Pick<Settings, 'rhythm' | 'strength' | 'soundsOn'>;

interface RhythmPlayer {
  /** Restarts playback if a rhythm is already playing. */
  playRhythm(cue: CueSettings): void;
  /** The beat that is being played, for showing each pulse on screen. */
  activeBeatIndex: number | null;
}

async function restartSound(player: AudioPlayer, volume: number): Promise<void> {
  // Sounds are opt-in, so they ignore the silent switch. Other apps' audio keeps playing.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  await player.seekTo(0);
  player.volume = volume;
  player.play();
}

export function useRhythmPlayer(): RhythmPlayer {
  const players = {
    A: useAudioPlayer(RHYTHM_SOUNDS.A),
    B: useAudioPlayer(RHYTHM_SOUNDS.B),
    C: useAudioPlayer(RHYTHM_SOUNDS.C),
  };
  const [playback, setPlayback] = useState<CueSettings | null>(null);
  const [activeBeatIndex, setActiveBeatIndex] = useState<number | null>(null);

  const startSound = useEffectEvent(({ rhythm, strength, soundsOn }: CueSettings) => {
    Object.values(players).forEach((player) => player.pause());
    if (soundsOn) void restartSound(players[rhythm], STRENGTH_DEFINITIONS[strength].soundVolume);
  });

  useEffect(() => {
    if (!playback) return undefined;
    startSound(playback);

    const impactStyle = ImpactFeedbackStyle[STRENGTH_DEFINITIONS[playback.strength].phoneImpact];
    const timeouts = RHYTHM_DEFINITIONS[playback.rhythm].beatOffsetsMs.flatMap(
      (offsetMs, index) => [
        setTimeout(() => {
          void impactAsync(impactStyle);
          setActiveBeatIndex(index);
        }, offsetMs),
        setTimeout(() => setActiveBeatIndex(null), offsetMs + BEAT_HIGHLIGHT_MS),
      ],
    );
    return () => timeouts.forEach(clearTimeout);
  }, [playback]);

  // The copy gives each call a new identity, which restarts the effect.
  return { playRhythm: (cue) => setPlayback({ ...cue }), activeBeatIndex };
}
