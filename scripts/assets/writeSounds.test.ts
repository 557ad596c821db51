import { readFileSync } from 'node:fs';

import { RHYTHMS } from '@/src/domain/rhythms';

import { synthesizeRhythm } from './writeSounds';

test.each(RHYTHMS)('the bundled sound of rhythm %s matches the rhythm table', (rhythm) => {
  const bundledSound = readFileSync(`assets/sounds/rhythm-${rhythm.toLowerCase()}.wav`);

  expect(bundledSound.equals(synthesizeRhythm(rhythm))).toBe(true);
});
