import type { Calibration, NightResult } from '@/src/domain/nightRecords';
import type { Database, Tables } from '@/src/storage/database';
import { SINGLETON_ID } from '@/src/storage/schema';

import { relinkEntries } from './entryLinks';
import { getNewestPlan, getSettings } from './queries';

async function saveCalibrationIfNewer(tables: Tables, calibration: Calibration): Promise<void> {
  const storedDate = tables.calibration.getRow(SINGLETON_ID)?.date ?? '';
  if ((calibration.date ?? '') >= storedDate) await tables.calibration.saveRows([calibration]);
}

function isFromOtherInstallation(tables: Tables, night: NightResult): boolean {
  // Quarantined settings may hold the night's installationId.
  if (tables.settings.hasQuarantinedData()) return false;
  // The two ids can differ until `mergeRecoveredSettings` has run.
  const knownIds = [getSettings(tables).installationId, getNewestPlan(tables)?.installationId];
  return !knownIds.includes(night.installationId);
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
  const entriesOfDate = tables.entries.getRows().filter(({ date }) => date === session.date);
  await relinkEntries(tables, entriesOfDate);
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
  await relinkEntries(database.tables, linkedEntries);
  await cueFeedback.removeWhere(({ sessionId }) => isDeleted(sessionId));
  await sessions.removeWhere(({ id }) => isDeleted(id));
  await removeNightDetail(database, isDeleted);
}

/** Marks every session that is referenced but absent as deleted. Requires every session row. */
export function addMissingTombstones(tables: Tables): Promise<void> {
  const { cueFeedback, deletedSessions, entries, sessions } = tables;
  const absentIds = new Set<string>();
  for (const { sessionId } of [...entries.getRows(), ...cueFeedback.getRows()]) {
    if (sessionId !== null && !sessions.hasRow(sessionId)) absentIds.add(sessionId);
  }
  return deletedSessions.addMissingRows(Array.from(absentIds, (id) => ({ id })));
}

/** The commit point is the tombstone or, if storage is full, the removal of the session's row. */
export async function removeNight(database: Database, sessionId: string): Promise<void> {
  const saveTombstone = () => database.tables.deletedSessions.saveRows([{ id: sessionId }]);
  try {
    await saveTombstone();
  } catch {
    await database.tables.sessions.removeByIds([sessionId]);
    // The epochs free enough space for the tombstone.
    await database.epochs.removeWhere((id) => id === sessionId);
    await saveTombstone();
  }
  await purgeDeletedNights(database);
}
