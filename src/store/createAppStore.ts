import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { addCalendarDays, toCalendarDate } from '@/src/domain/calendar';
import type { NightResult } from '@/src/domain/nightRecords';
import type { Unsubscribe } from '@/src/services/types';
import { openDatabase } from '@/src/storage/database';
import { NewerFormatError } from '@/src/storage/keys';
import { dismissQuarantinedItems } from '@/src/storage/quarantine';

import type { ActionContext } from './actionContext';
import { Connection } from './connection';
import { INITIAL_STATE } from './deriveState';
import { eraseAllData, IncompleteEraseError, resumePendingErase } from './eraseAllData';
import { createJournalActions } from './journalActions';
import { createNightActions } from './nightActions';
import { storeNight } from './nightOperations';
import { createPlanActions, resendNewestPlan } from './planActions';
import { createPracticeActions } from './practiceActions';
import { isFulfilled, logRejection } from './promises';
import { getSettings } from './queries';
import type { AppState, AppStore, StoreDependencies } from './types';

const RECENT_DAY_COUNT = 14;

function getFailureStatus(error: unknown): AppState['loadStatus'] {
  if (error instanceof NewerFormatError) return 'newerFormat';
  return error instanceof IncompleteEraseError ? 'eraseFailed' : 'failed';
}

export function createAppStore(dependencies: StoreDependencies): AppStore {
  const { clock, createId, keyValueStore, watchLink } = dependencies;
  const state = createStore<AppState>(() => INITIAL_STATE);
  /** Serializes `loadData` and `deleteAllData`, which replace the connection. */
  const lifecycleMutex = new Mutex();
  let connection: Connection | null = null;
  let unsubscribeFromResults: Unsubscribe | null = null;
  /** Kept in memory too, because full storage may reject the erase marker. */
  let failedEraseId: string | null = null;

  const context: ActionContext = {
    ...dependencies,
    getConnection,
    isConnected: () => connection !== null,
  };

  function getConnection(): Connection {
    if (connection) return connection;
    throw new Error(`The database is not open (loadStatus: ${state.getState().loadStatus})`);
  }

  async function receiveNight(night: NightResult): Promise<void> {
    await getConnection().writeForDate(night.session.date, (database) =>
      storeNight(database, night),
    );
  }

  async function publishHistoryStatus(loadingConnection: Connection): Promise<void> {
    const isLoaded = await isFulfilled(loadingConnection.waitForHistory());
    if (connection !== loadingConnection) return;
    state.setState({ historyStatus: isLoaded ? 'ready' : 'failed' });
  }

  async function openConnection(): Promise<void> {
    const recentStartDate = addCalendarDays(toCalendarDate(clock.getNow()), -RECENT_DAY_COUNT);
    connection = new Connection(
      await openDatabase(keyValueStore, recentStartDate),
      state,
      createId,
    );
    connection.publishChanges({ ...INITIAL_STATE, loadStatus: 'ready' });
    void publishHistoryStatus(connection);
    unsubscribeFromResults = watchLink.onResults(receiveNight);
  }

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    unsubscribeFromResults?.();
    unsubscribeFromResults = null;
    await closingConnection?.close();
  }

  async function loadData(): Promise<void> {
    if (connection && state.getState().historyStatus !== 'failed') return;
    try {
      state.setState(INITIAL_STATE);
      await closeConnection();
      await resumePendingErase(dependencies, failedEraseId);
      failedEraseId = null;
      await openConnection();
    } catch (error) {
      const loadStatus = getFailureStatus(error);
      if (loadStatus !== 'newerFormat') console.warn('loadData failed', error);
      state.setState({ loadStatus });
      return;
    }
    // The app may have stopped between storing a plan and passing it to the link.
    await logRejection('resendNewestPlan', resendNewestPlan(context));
  }

  async function deleteAllData(): Promise<void> {
    const { installationId } = getSettings(getConnection().database.tables);
    await closeConnection();
    try {
      await eraseAllData(dependencies, installationId);
      await openConnection();
    } catch (error) {
      if (error instanceof IncompleteEraseError) failedEraseId = installationId;
      // The connection stays closed, because the resumed erase would remove any new data.
      state.setState({ ...INITIAL_STATE, loadStatus: getFailureStatus(error) });
      throw error;
    }
  }

  return {
    state,
    actions: {
      ...createPlanActions(context),
      ...createNightActions(context),
      ...createJournalActions(context),
      ...createPracticeActions(context),
      loadData: () => lifecycleMutex.runExclusive(loadData),
      deleteAllData: () => lifecycleMutex.runExclusive(deleteAllData),
      dismissQuarantineNotice: async () => getConnection().write(dismissQuarantinedItems),
    },
  };
}
