import type { SleepSession } from './nightRecords';
import { type Strength, STRENGTHS } from './rhythms';
import { computeLucidRate, type LucidRate, type Night, type Statistic } from './trends';

export const COMPARISON_MIN_NIGHTS = 5;

function hasEnoughNights({ nightCount }: Pick<Statistic, 'nightCount'>): boolean {
  return nightCount >= COMPARISON_MIN_NIGHTS;
}

/** Null until both ranges have `COMPARISON_MIN_NIGHTS`. */
export function computeChange(current: Statistic, previous: Statistic): number | null {
  if (current.value === null || previous.value === null) return null;
  return hasEnoughNights(current) && hasEnoughNights(previous)
    ? current.value - previous.value
    : null;
}

/**
 * Splits the nights by whether a session matches `isMatch`; a night without the watch does not.
 * Both values are null until both sides have `COMPARISON_MIN_NIGHTS` with an entry.
 */
export function compareLucidRates(
  nights: readonly Night[],
  isMatch: (session: SleepSession) => boolean,
): { matching: LucidRate; other: LucidRate } {
  const matching = computeLucidRate(nights.filter(({ sessions }) => sessions.some(isMatch)));
  const other = computeLucidRate(nights.filter(({ sessions }) => !sessions.some(isMatch)));
  if (hasEnoughNights(matching) && hasEnoughNights(other)) return { matching, other };
  return { matching: { ...matching, value: null }, other: { ...other, value: null } };
}

export interface AwakeningRate extends Statistic {
  strength: Strength;
  cueCount: number;
  awakeningCount: number;
}

/** One result per strength that played a cue. A value is null until its strength has `COMPARISON_MIN_NIGHTS`. */
export function computeAwakeningRates(nights: readonly Night[]): AwakeningRate[] {
  const cuedSessions = nights
    .flatMap(({ sessions }) => sessions)
    .filter(({ cueCount }) => cueCount > 0);
  return STRENGTHS.map((strength) => {
    const sessions = cuedSessions.filter((session) => session.strength === strength);
    const nightCount = new Set(sessions.map(({ date }) => date)).size;
    const cueCount = sessions.reduce((sum, session) => sum + session.cueCount, 0);
    const awakeningCount = sessions.reduce((sum, session) => sum + session.awakenings, 0);
    const value = hasEnoughNights({ nightCount }) ? awakeningCount / cueCount : null;
    return { strength, nightCount, cueCount, awakeningCount, value };
  }).filter(({ cueCount }) => cueCount > 0);
}
