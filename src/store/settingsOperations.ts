import { DEFAULT_SETTINGS, settingsSchema } from '@/src/domain/records';
import type { Tables } from '@/src/storage/database';

import { getNewestPlan, getSettings } from './queries';

/** Keeps an existing `installationId`. */
export function saveOnboarding(tables: Tables, createId: () => string): Promise<void> {
  const settings = getSettings(tables);
  const installationId = settings.installationId ?? createId();
  return tables.settings.saveRows([{ ...settings, disclaimerAccepted: true, installationId }]);
}

/**
 * A row that was saved while the settings were unreadable started from the defaults. Once the
 * earlier row is readable again, it supplies every field that still has its default.
 */
export async function mergeRecoveredSettings(tables: Tables): Promise<void> {
  const recoveredSettings = tables.settings.getSupersededRows().at(0);
  if (!recoveredSettings) return;

  const settings = getSettings(tables);
  const changedFields = settingsSchema
    .keyof()
    .options.filter((key) => settings[key] !== DEFAULT_SETTINGS[key])
    .map((key) => [key, settings[key]]);
  // The watch records nights under the newest plan's id.
  const { installationId } = getNewestPlan(tables) ?? recoveredSettings;
  await tables.settings.saveRows([
    { ...recoveredSettings, ...Object.fromEntries(changedFields), installationId },
  ]);
  await tables.settings.removeSupersededRows();
}
