import * as z from 'zod';

export const RHYTHMS = ['A', 'B', 'C'] as const;
export const rhythmSchema = z.enum(RHYTHMS);
export type Rhythm = z.infer<typeof rhythmSchema>;

export const STRENGTHS = [1, 2, 3] as const;
export const strengthSchema = z.literal(STRENGTHS);
export type Strength = z.infer<typeof strengthSchema>;

/** Case names of `WKHapticType`. */
export type WatchHaptic = 'click' | 'start' | 'directionUp' | 'notification';

interface RhythmDefinition {
  name: string;
  description: string;
  beatOffsetsMs: readonly number[];
}

/** The single source of timing for the phone's haptics, the watch's haptics and the sound files. */
export const RHYTHM_DEFINITIONS: Record<Rhythm, RhythmDefinition> = {
  A: { name: 'Heartbeat', description: 'Two quick pairs', beatOffsetsMs: [0, 400, 1600, 2000] },
  B: { name: 'Tide', description: 'Three slow, even taps', beatOffsetsMs: [0, 1200, 2400] },
  C: {
    name: 'Ripple',
    description: 'Five taps that speed up',
    beatOffsetsMs: [0, 1000, 1700, 2200, 2550],
  },
};

interface StrengthDefinition {
  name: string;
  watchHaptic: WatchHaptic;
  /** Offsets within one beat. watchOS has no intensity parameter, so strength is type and repeats. */
  watchRepeatOffsetsMs: readonly number[];
  /** Key of `ImpactFeedbackStyle` in expo-haptics. */
  phoneImpact: 'Light' | 'Medium' | 'Heavy';
  soundVolume: number;
}

export const STRENGTH_DEFINITIONS: Record<Strength, StrengthDefinition> = {
  1: {
    name: 'Soft',
    watchHaptic: 'click',
    watchRepeatOffsetsMs: [0],
    phoneImpact: 'Light',
    soundVolume: 0.25,
  },
  2: {
    name: 'Medium',
    watchHaptic: 'start',
    watchRepeatOffsetsMs: [0],
    phoneImpact: 'Medium',
    soundVolume: 0.5,
  },
  3: {
    name: 'Firm',
    watchHaptic: 'start',
    watchRepeatOffsetsMs: [0, 130],
    phoneImpact: 'Heavy',
    soundVolume: 0.85,
  },
};

/** For example "A · Heartbeat". The phone and the watch show the same label. */
export function formatRhythm(rhythm: Rhythm): string {
  return `${rhythm} · ${RHYTHM_DEFINITIONS[rhythm].name}`;
}

/** For example "2 · Medium". */
export function formatStrength(strength: Strength): string {
  return `${strength} · ${STRENGTH_DEFINITIONS[strength].name}`;
}

/** For example "Heartbeat, Medium". */
export function formatCue({ rhythm, strength }: { rhythm: Rhythm; strength: Strength }): string {
  return `${RHYTHM_DEFINITIONS[rhythm].name}, ${STRENGTH_DEFINITIONS[strength].name}`;
}
