import type { SleepSession } from '@/src/domain/nightRecords';
import type { JournalEntry } from '@/src/domain/records';
import type { CalendarDate } from '@/src/domain/time';
import type { Tables } from '@/src/storage/database';

/** Returns the latest session of `date` that has sleep, or else its latest session. */
function findSessionOfDate(
  { deletedSessions, sessions }: Tables,
  date: CalendarDate,
): SleepSession | undefined {
  const sessionsOfDate = sessions
    .getChildRows(date)
    .filter(({ id }) => !deletedSessions.hasRow(id))
    .sort((left, right) => right.startAt - left.startAt);
  return sessionsOfDate.find(({ sleepMinutes }) => sleepMinutes > 0) ?? sessionsOfDate.at(0);
}

/**
 * Returns the session that an entry belongs to. A session of `date` replaces a missing or deleted
 * link, and one with sleep also replaces a link to an earlier start that recorded none.
 */
export function resolveSessionId(
  tables: Tables,
  { date, sessionId }: Pick<JournalEntry, 'date' | 'sessionId'>,
): string | null {
  if (sessionId === null || tables.deletedSessions.hasRow(sessionId)) {
    return findSessionOfDate(tables, date)?.id ?? null;
  }
  const linkedSession = tables.sessions.getRow(sessionId);
  if (linkedSession?.sleepMinutes !== 0) return sessionId;

  const session = findSessionOfDate(tables, date);
  const isLaterSleep =
    session && session.sleepMinutes > 0 && session.startAt >= linkedSession.startAt;
  return isLaterSleep ? session.id : sessionId;
}

/** Saves each of `entries` whose `sessionId` differs from the resolved one. */
export function relinkEntries(tables: Tables, entries: readonly JournalEntry[]): Promise<void> {
  const changedEntries = entries.flatMap((entry) => {
    const sessionId = resolveSessionId(tables, entry);
    return sessionId === entry.sessionId ? [] : [{ ...entry, sessionId }];
  });
  return tables.entries.saveRows(changedEntries);
}
