import type { JournalEntry } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';

/**
 * Returns the session that an entry belongs to. A session of `date` replaces a missing or deleted
 * link, and one with sleep also replaces a link to a start that recorded none.
 */
export function resolveSessionId(
  { deletedSessions, sessions }: Tables,
  { date, sessionId }: Pick<JournalEntry, 'date' | 'sessionId'>,
): string | null {
  const isLinked = sessionId !== null && !deletedSessions.hasRow(sessionId);
  if (isLinked && sessions.getRow(sessionId)?.sleepMinutes !== 0) return sessionId;

  const sessionsOfDate = sessions
    .getChildRows(date)
    .filter(({ id }) => !deletedSessions.hasRow(id))
    .sort((left, right) => right.startAt - left.startAt);
  const sessionWithSleep = sessionsOfDate.find(({ sleepMinutes }) => sleepMinutes > 0);
  if (sessionWithSleep) return sessionWithSleep.id;
  return isLinked ? sessionId : (sessionsOfDate.at(0)?.id ?? null);
}

/** Saves each of `entries` whose `sessionId` differs from the resolved one. */
export function relinkEntries(tables: Tables, entries: readonly JournalEntry[]): Promise<void> {
  const changedEntries = entries.flatMap((entry) => {
    const sessionId = resolveSessionId(tables, entry);
    return sessionId === entry.sessionId ? [] : [{ ...entry, sessionId }];
  });
  return tables.entries.saveRows(changedEntries);
}
