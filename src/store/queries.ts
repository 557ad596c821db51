import { DEFAULT_SETTINGS, type SessionPlan, type Settings } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';
import { SINGLETON_ID } from '@/src/storage/schema';

export function getNewestPlan(tables: Tables): SessionPlan | null {
  let newestPlan: SessionPlan | null = null;
  for (const plan of tables.plans.getRows()) {
    if (!newestPlan || plan.sequence > newestPlan.sequence) newestPlan = plan;
  }
  return newestPlan;
}

export function getSettings(tables: Tables): Settings {
  const settings = tables.settings.getRow(SINGLETON_ID);
  if (settings) return settings;

  // If the settings are unreadable, a plan proves that onboarding was completed and holds its id.
  const plan = getNewestPlan(tables);
  if (!plan) return DEFAULT_SETTINGS;
  const { installationId, intention, batteryGuardPct } = plan;
  return {
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
    installationId,
    intention,
    batteryGuardPct,
  };
}
