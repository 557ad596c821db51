import type { SessionPlan, Settings } from '@/src/domain/records';

import type { ActionContext } from './actionContext';
import { appendPlans } from './planOperations';
import { getNewestPlan, getSettings } from './queries';
import { saveOnboarding } from './settingsOperations';
import type { AppActions } from './types';

// `watchLink` is called outside `write`: the link may itself be waiting for a night to be written.

function isPlanOutdated(plan: SessionPlan, settings: Settings): boolean {
  return plan.intention !== settings.intention || plan.batteryGuardPct !== settings.batteryGuardPct;
}

/** Passes the newest plan to the link, as a new plan if the settings that it carries have changed. */
export async function resendNewestPlan(context: ActionContext): Promise<void> {
  const plan = await context.getConnection().write(async ({ tables }) => {
    const newestPlan = getNewestPlan(tables);
    if (!newestPlan || !isPlanOutdated(newestPlan, getSettings(tables))) return newestPlan;
    const [updatedPlan] = await appendPlans(tables, [{ ...newestPlan, id: context.createId() }]);
    return updatedPlan;
  });
  if (plan) await context.watchLink.sendPlan(plan);
}

export function createPlanActions(context: ActionContext) {
  const { clock, createId, getConnection, watchLink } = context;
  return {
    async completeOnboarding() {
      await getConnection().write(({ tables }) => saveOnboarding(tables, createId));
    },

    async updateSettings(changes) {
      await getConnection().write(({ tables }) =>
        tables.settings.saveRows([{ ...getSettings(tables), ...changes }]),
      );
      if ('intention' in changes || 'batteryGuardPct' in changes) await resendNewestPlan(context);
    },

    async sendPlan(input) {
      const newPlan = { ...input, id: createId(), createdAt: clock.getNow() };
      const [plan] = await getConnection().write(({ tables }) => appendPlans(tables, [newPlan]));
      await watchLink.sendPlan(plan);
    },
  } satisfies Partial<AppActions>;
}
