import type { SleepSession } from './nightRecords';
import type { CueAnswer } from './records';
import { type Strength, STRENGTHS } from './rhythms';

const RECENT_NIGHT_COUNT = 3;
const DISTURBED_NIGHT_THRESHOLD = 2;

export interface StrengthSuggestion {
  strength: Strength;
  reason: string;
}

/** The sleeper's own answer takes precedence over the awakenings that the watch inferred. */
function isDisturbed(session: SleepSession, answer: CueAnswer | undefined): boolean {
  if (answer === 'wokeMe') return true;
  if (answer === 'inDream' || answer === 'becameLucid') return false;
  return session.cuesDisabled || session.awakenings > session.cueCount / 2;
}

/** The newest cued sessions, as far back as they were all played at `strength`. */
function selectRecentSessions(
  sessions: readonly SleepSession[],
  strength: Strength,
): SleepSession[] {
  const recentSessions = [];
  for (const session of sessions) {
    if (session.cueCount === 0) continue;
    if (session.strength !== strength || recentSessions.length === RECENT_NIGHT_COUNT) break;
    recentSessions.push(session);
  }
  return recentSessions;
}

/** Suggests one step from `currentStrength`, or nothing. `sessions` must be newest first. */
export function suggestStrength(
  currentStrength: Strength,
  sessions: readonly SleepSession[],
  answerBySessionId: ReadonlyMap<string, CueAnswer>,
): StrengthSuggestion | null {
  const recentSessions = selectRecentSessions(sessions, currentStrength);
  const disturbedCount = recentSessions.filter((session) =>
    isDisturbed(session, answerBySessionId.get(session.id)),
  ).length;
  const unnoticedCount = recentSessions.filter(
    (session) => answerBySessionId.get(session.id) === 'notNoticed',
  ).length;

  const lowerStrength = STRENGTHS.find((strength) => strength === currentStrength - 1);
  if (lowerStrength && disturbedCount >= DISTURBED_NIGHT_THRESHOLD) {
    return {
      strength: lowerStrength,
      reason: `Cues woke you on ${disturbedCount} of your last ${recentSessions.length} nights with cues.`,
    };
  }

  const higherStrength = STRENGTHS.find((strength) => strength === currentStrength + 1);
  if (higherStrength && disturbedCount === 0 && unnoticedCount === RECENT_NIGHT_COUNT) {
    return {
      strength: higherStrength,
      reason: `You didn’t notice the cue on your last ${RECENT_NIGHT_COUNT} nights with cues, and you mostly slept through it.`,
    };
  }
  return null;
}
