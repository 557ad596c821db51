import type { ScreenLine } from '@/watch/hostProtocol';
import { PRACTICE_DEFINITIONS, type PracticeProgress } from '@/watch/playback/practice';

import { createButton, type Screen } from './buttons';

const REHEARSAL_PROMPTS = [
  'Close your eyes. When you feel the taps, think:',
  'Picture a recent dream. The taps come, and you think:',
  'See yourself knowing it is a dream, and think:',
];

export function buildFeelCueLines(progress: PracticeProgress | null): ScreenLine[] {
  if (progress?.kind !== 'feelCue') return [];
  return [{ style: 'caption', text: 'Rest your wrist. The cue is coming.' }];
}

export function buildRehearsalScreen({ plan, playedCount }: PracticeProgress): Screen {
  const { playCount } = PRACTICE_DEFINITIONS.rehearse;
  const promptIndex = Math.floor(((playedCount - 1) * REHEARSAL_PROMPTS.length) / playCount);
  return {
    id: 'rehearsal',
    isDimmed: true,
    lines: [
      { style: 'caption', text: `Rehearsal · ${playedCount} of ${playCount}` },
      { style: 'body', text: REHEARSAL_PROMPTS[promptIndex] },
      { style: 'quote', text: plan.intention },
    ],
    buttons: [createButton('endRehearsal', 'primary')],
  };
}
