import type { SessionPlan } from '@/src/domain/records';
import { SECOND_MS } from '@/src/domain/time';
import type { EmitEffect } from '@/watch/hostProtocol';

import { playCue } from './pulses';

/** Time to lower the wrist before a play. */
const PLAY_DELAY_MS = 4 * SECOND_MS;

export const PRACTICE_DEFINITIONS = {
  feelCue: { playCount: 1, intervalMs: 8 * SECOND_MS },
  rehearse: { playCount: 6, intervalMs: 30 * SECOND_MS },
};

export interface PracticeProgress {
  kind: keyof typeof PRACTICE_DEFINITIONS;
  plan: SessionPlan;
  playedCount: number;
  nextStepMs: number;
}

/** Plays the cue to someone who is awake. These plays are never CueEvents. Times are monotonic. */
export interface Practice {
  getProgress(): Readonly<PracticeProgress> | null;
  startPractice(kind: PracticeProgress['kind'], plan: SessionPlan, nowMs: number): void;
  advancePractice(nowMs: number): void;
  stopPractice(): void;
}

export function createPractice(emit: EmitEffect): Practice {
  let progress: PracticeProgress | null = null;

  function advancePractice(nowMs: number): void {
    if (!progress || nowMs < progress.nextStepMs) return;

    const { playCount, intervalMs } = PRACTICE_DEFINITIONS[progress.kind];
    if (progress.playedCount === playCount) {
      progress = null;
      return;
    }
    playCue(emit, progress.plan, PLAY_DELAY_MS);
    progress.playedCount++;
    progress.nextStepMs = nowMs + intervalMs;
  }

  return {
    getProgress: () => progress,
    advancePractice,
    startPractice(kind, plan, nowMs) {
      emit({ type: 'stopPlayback' });
      progress = { kind, plan, playedCount: 0, nextStepMs: nowMs };
      advancePractice(nowMs);
    },
    stopPractice() {
      if (progress) emit({ type: 'stopPlayback' });
      progress = null;
    },
  };
}
