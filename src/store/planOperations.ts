import type { SessionPlan } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';
import { SINGLETON_ID } from '@/src/storage/schema';

import { getNewestPlan, getSettings } from './queries';
import type { PlanInput } from './types';

export type NewPlan = PlanInput & Pick<SessionPlan, 'id' | 'createdAt'>;

/** Stores `newPlans` with consecutive `sequence` values, so the last becomes the newest plan. */
export async function appendPlans(
  tables: Tables,
  newPlans: readonly NewPlan[],
): Promise<SessionPlan[]> {
  const { installationId, intention, batteryGuardPct } = getSettings(tables);
  if (!installationId) throw new Error('Cannot store a plan: settings.installationId is null');

  const lastSequence = Math.max(
    tables.planCounter.getRow(SINGLETON_ID)?.sequence ?? 0,
    getNewestPlan(tables)?.sequence ?? 0,
  );
  const plans = newPlans.map((plan, index) => ({
    ...plan,
    installationId,
    intention,
    batteryGuardPct,
    sequence: lastSequence + index + 1,
  }));
  await tables.planCounter.saveRows([{ sequence: lastSequence + plans.length }]);
  await tables.plans.saveRows(plans);
  return plans;
}
