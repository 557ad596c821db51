import type { Calibration, NightResult, SleepSession } from '@/src/domain/nightRecords';
import type { Database, Tables } from '@/src/storage/database';
import { SINGLETON_ID } from '@/src/storage/schema';

import { getSettings } from './queries';

async function saveCalibrationIfNewer(tables: Tables, calibration: Calibration): Promise<void> {
  const storedDate = tables.calibration.getRow(SINGLETON_ID)?.date ?? '';
  if ((calibration.date ?? '') >= storedDate) await tables.calibration.saveRows([calibration]);
}

/** A session with sleep also takes over the entries of an earlier start that recorded none. */
function linkEntriesOfDate(tables: Tables, session: SleepSession): Promise<void> {
  const canRelink = (sessionId: string) =>
    session.sleepMinutes > 0 && tables.sessions.getRow(sessionId)?.sleepMinutes === 0;
  const entries = tables.entries
    .getRows()
    .filter(
      ({ date, sessionId }) =>
        date === session.date && (sessionId === null || canRelink(sessionId)),
    );
  return tables.entries.saveRows(entries.map((entry) => ({ ...entry, sessionId: session.id })));
}

function isFromOtherInstallation(tables: Tables, night: NightResult): boolean {
  // Quarantined settings may hold the night's installationId.
  if (tables.settings.hasQuarantinedData()) return false;
  return night.installationId !== getSettings(tables).installationId;
}

/** Idempotent. The session row is the commit point, so it follows the epochs and cues. */
export async function storeNight({ tables, epochs }: Database, night: NightResult): Promise<void> {
  const { session } = night;
  if (isFromOtherInstallation(tables, night) || tables.deletedSessions.hasRow(session.id)) return;

  if (!tables.sessions.hasRow(session.id)) {
    await epochs.addColumns(session.id, night.epochs);
    await tables.cueEvents.addMissingRows(night.cues);
    await saveCalibrationIfNewer(tables, night.calibration);
    await tables.sessions.saveRows([{ ...session, status: 'synced' }]);
  }
  // Also runs for a repeated delivery, because the first may have been interrupted here.
  await linkEntriesOfDate(tables, session);
}

export async function removeNightDetail(
  { tables, epochs }: Database,
  predicate: (sessionId: string) => boolean,
): Promise<void> {
  await tables.cueEvents.removeWhere(({ sessionId }) => predicate(sessionId));
  await epochs.removeWhere(predicate);
}

/** Removes every session that has a tombstone, and every reference to it. */
export async function purgeDeletedNights(database: Database): Promise<void> {
  const { cueFeedback, deletedSessions, entries, sessions } = database.tables;
  if (deletedSessions.getRows().length === 0) return;
  const isDeleted = (sessionId: string | null) =>
    sessionId !== null && deletedSessions.hasRow(sessionId);

  const linkedEntries = entries.getRows().filter(({ sessionId }) => isDeleted(sessionId));
  await entries.saveRows(linkedEntries.map((entry) => ({ ...entry, sessionId: null })));
  await cueFeedback.removeWhere(({ sessionId }) => isDeleted(sessionId));
  await sessions.removeWhere(({ id }) => isDeleted(id));
  await removeNightDetail(database, isDeleted);
}

/** The tombstone is the commit point. */
export async function removeNight(database: Database, sessionId: string): Promise<void> {
  const saveTombstone = () => database.tables.deletedSessions.saveRows([{ id: sessionId }]);
  try {
    await saveTombstone();
  } catch {
    // Deleting a night must work when storage is full; its epochs free enough space.
    await database.epochs.removeWhere((id) => id === sessionId);
    await saveTombstone();
  }
  await purgeDeletedNights(database);
}
