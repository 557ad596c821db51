import type { JournalEntry } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';

/**
 * Returns the session that an entry belongs to. A session of `date` replaces a missing or deleted
 * link, and one with sleep also replaces a link to an earlier start that recorded none.
 */
export function resolveSessionId(
  { deletedSessions, sessions }: Tables,
  { date, sessionId }: Pick<JournalEntry, 'date' | 'sessionId'>,
): string | null {
  const sessionsOfDate = sessions
    .getChildRows(date)
    .filter(({ id }) => !deletedSessions.hasRow(id))
    .sort((left, right) => right.startAt - left.startAt);
  const sessionWithSleep = sessionsOfDate.find(({ sleepMinutes }) => sleepMinutes > 0);
  if (sessionId === null || deletedSessions.hasRow(sessionId)) {
    return (sessionWithSleep ?? sessionsOfDate.at(0))?.id ?? null;
  }

  const linkedSession = sessions.getRow(sessionId);
  if (!sessionWithSleep || linkedSession?.sleepMinutes !== 0) return sessionId;
  return sessionWithSleep.startAt >= linkedSession.startAt ? sessionWithSleep.id : sessionId;
}

/** Saves each of `entries` whose `sessionId` differs from the resolved one. */
export function relinkEntries(tables: Tables, entries: readonly JournalEntry[]): Promise<void> {
  const changedEntries = entries.flatMap((entry) => {
    const sessionId = resolveSessionId(tables, entry);
    return sessionId === entry.sessionId ? [] : [{ ...entry, sessionId }];
  });
  return tables.entries.saveRows(changedEntries);
}
