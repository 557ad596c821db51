import type { Rhythm } from '@/src/domain/rhythms';

export const RHYTHM_SOUNDS: Record<Rhythm, number> = {
  A: require('./rhythm-a.wav'),
  B: require('./rhythm-b.wav'),
  C: require('./rhythm-c.wav'),
};
