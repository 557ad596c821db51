import { Mutex } from 'async-mutex';
import type { StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from '@/src/domain/time';
import {
  type Database,
  hasDatedRowChanges,
  listTables,
  loadHistory,
  savePageDates,
} from '@/src/storage/database';

import { deriveState } from './deriveState';
import { logRejection } from './promises';
import { repairDatabase } from './repair';
import type { AppState } from './types';

type Operation<Result> = (database: Database) => Promise<Result>;

/** Serializes writes to an open database and publishes their results. Starts the history load. */
export class Connection {
  private readonly writeMutex = new Mutex();
  private readonly historyLoad: Promise<void>;
  private isHistoryLoaded = false;
  private isClosed = false;

  constructor(
    readonly database: Database,
    private readonly state: StoreApi<AppState>,
    private readonly createId: () => string,
  ) {
    this.historyLoad = this.loadAndRepairHistory();
  }

  waitForHistory(): Promise<void> {
    return this.historyLoad;
  }

  /** Runs operations one at a time in call order, without waiting for the history. */
  async write<Result>(operation: Operation<Result>): Promise<Result> {
    if (this.isClosed) throw new Error('Cannot write: the connection is closed');
    return this.writeMutex.runExclusive(async () => {
      try {
        const result = await operation(this.database);
        if (hasDatedRowChanges(this.database)) {
          await logRejection('savePageDates', savePageDates(this.database));
        }
        return result;
      } finally {
        // A failed operation may have completed some of its writes.
        this.publishChanges();
      }
    });
  }

  /** For operations that need every row. The wait does not block other writes. */
  async writeAfterHistory<Result>(operation: Operation<Result>): Promise<Result> {
    if (!this.isHistoryLoaded) await this.historyLoad;
    return this.write(operation);
  }

  /** For operations that need every row of `date`. */
  writeForDate<Result>(date: CalendarDate, operation: Operation<Result>): Promise<Result> {
    const isRecent = date >= this.database.recentStartDate;
    return isRecent ? this.write(operation) : this.writeAfterHistory(operation);
  }

  /** Publishes `baseState` with the tables' pending changes applied. */
  publishChanges(baseState: AppState = this.state.getState()): void {
    if (this.isClosed) return;
    const nextState = deriveState(baseState, this.database);
    for (const table of listTables(this.database.tables)) table.clearChanges();
    this.state.setState(nextState);
  }

  /** Rejects all later writes, and resolves once the queued ones have finished. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.writeMutex.runExclusive(() => undefined);
  }

  private async loadAndRepairHistory(): Promise<void> {
    await loadHistory(this.database, () => this.publishChanges());
    if (this.isClosed) return;
    const repair = this.write((database) => repairDatabase(database, this.createId));
    await logRejection('repairDatabase', repair);
    this.isHistoryLoaded = true;
  }
}
