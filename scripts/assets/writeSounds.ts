import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { WaveFile } from 'wavefile';

import { type Rhythm, RHYTHM_DEFINITIONS, RHYTHMS } from '@/src/domain/rhythms';
import { SECOND_MS } from '@/src/domain/time';

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 18_000;
const ATTACK_S = 0.015;
const DECAY_S = 0.09;
const TAIL_S = 0.7;

/** High enough for a watch speaker. */
const PITCHES_HZ: Record<Rhythm, number> = { A: 523.25, B: 587.33, C: 659.25 };

/** A soft bell: a sine with a quiet octave, a short attack and an exponential decay. */
function sampleTone(pitchHz: number, elapsedS: number): number {
  if (elapsedS < 0) return 0;
  const phase = 2 * Math.PI * pitchHz * elapsedS;
  const envelope = Math.min(elapsedS / ATTACK_S, 1) * Math.exp(-elapsedS / DECAY_S);
  return envelope * (Math.sin(phase) + 0.2 * Math.sin(2 * phase));
}

export function synthesizeRhythm(rhythm: Rhythm): Uint8Array {
  const beatTimesS = RHYTHM_DEFINITIONS[rhythm].beatOffsetsMs.map(
    (offsetMs) => offsetMs / SECOND_MS,
  );
  const sampleCount = Math.round((Math.max(...beatTimesS) + TAIL_S) * SAMPLE_RATE_HZ);
  const samples = Array.from({ length: sampleCount }, (_, index) => {
    const tones = beatTimesS.map((beatS) =>
      sampleTone(PITCHES_HZ[rhythm], index / SAMPLE_RATE_HZ - beatS),
    );
    return Math.round(PEAK_AMPLITUDE * tones.reduce((sum, tone) => sum + tone));
  });

  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return waveFile.toBuffer();
}

export function writeSounds(outputDirectory: string): void {
  for (const rhythm of RHYTHMS) {
    writeFileSync(
      join(outputDirectory, `rhythm-${rhythm.toLowerCase()}.wav`),
      synthesizeRhythm(rhythm),
    );
  }
}
