import type { ActionContext } from './actionContext';
import type { AppActions } from './types';

export function createPracticeActions({ getConnection }: ActionContext) {
  return {
    async saveReminder(reminder) {
      await getConnection().write(({ tables }) => tables.reminders.saveRows([reminder]));
    },

    async deleteReminder(reminderId) {
      await getConnection().write(({ tables }) => tables.reminders.removeByIds([reminderId]));
    },

    async saveTrainingSession(trainingSession) {
      await getConnection().write(({ tables }) =>
        tables.trainingSessions.saveRows([trainingSession]),
      );
    },
  } satisfies Partial<AppActions>;
}
