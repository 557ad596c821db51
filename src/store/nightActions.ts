import { decodeEpochs } from '@/src/domain/epochColumns';
import type { CueEvent, Epoch } from '@/src/domain/nightRecords';

import type { ActionContext } from './actionContext';
import { removeNight } from './nightOperations';
import type { AppActions } from './types';

export function createNightActions({ getConnection }: ActionContext) {
  async function loadEpochs(sessionId: string): Promise<Epoch[]> {
    const connection = getConnection();
    try {
      return decodeEpochs(await connection.database.epochs.loadColumns(sessionId));
    } catch (error) {
      // The failed read may have raised `quarantinedCount`.
      connection.publishChanges();
      throw error;
    }
  }

  async function loadCues(sessionId: string): Promise<CueEvent[]> {
    const connection = getConnection();
    const { cueEvents, sessions } = connection.database.tables;
    const hasAllCues =
      cueEvents.getChildRows(sessionId).length === sessions.getRow(sessionId)?.cueCount;
    if (!hasAllCues) await connection.waitForHistory();
    return [...cueEvents.getChildRows(sessionId)].sort((left, right) => left.at - right.at);
  }

  return {
    loadEpochs,

    async loadNightDetail(sessionId) {
      const [epochs, cues] = await Promise.all([loadEpochs(sessionId), loadCues(sessionId)]);
      return { epochs, cues };
    },

    async deleteNight(sessionId) {
      await getConnection().writeAfterHistory((database) => removeNight(database, sessionId));
    },

    async saveCueAnswer(sessionId, answer) {
      await getConnection().write(async ({ tables }) => {
        if (tables.deletedSessions.hasRow(sessionId)) return;
        await tables.cueFeedback.saveRows([{ sessionId, answer }]);
      });
    },

    async setNoRecall(date, isMarked) {
      await getConnection().writeForDate(date, ({ tables }) =>
        isMarked
          ? tables.noRecallMornings.addMissingRows([{ date }])
          : tables.noRecallMornings.removeByIds([date]),
      );
    },
  } satisfies Partial<AppActions>;
}
