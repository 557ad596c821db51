import {
  assertSupportedFormat,
  DATA_KEY_PREFIX,
  EPOCHS_KEY_PREFIX,
  getPageKey,
  PENDING_ERASE_KEY,
} from '@/src/storage/keys';

import { isFulfilled } from './promises';
import type { StoreDependencies } from './types';

/** Some data may already be gone. */
export class IncompleteEraseError extends Error {}

/** The keys of the installation id and the plan sequence, by which the watch accepts a plan. */
function isWatchIdentityKey(key: string): boolean {
  return ['settings', 'planCounter'].some((tableName) => key.startsWith(getPageKey(tableName, 0)));
}

/** Idempotent. `PENDING_ERASE_KEY` is written first and removed last, so a launch can resume it. */
async function runEraseSteps(
  { keyValueStore, notifications, watchLink }: StoreDependencies,
  installationId: string | null,
): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  const dataKeys = keys.filter(
    (key) =>
      key.startsWith(DATA_KEY_PREFIX) && key !== PENDING_ERASE_KEY && !isWatchIdentityKey(key),
  );
  const epochsKeys = dataKeys.filter((key) => key.startsWith(EPOCHS_KEY_PREFIX));
  const otherKeys = dataKeys.filter((key) => !key.startsWith(EPOCHS_KEY_PREFIX));

  let hasMarker = keys.includes(PENDING_ERASE_KEY);
  for (const key of [...epochsKeys, ...otherKeys]) {
    // Full storage rejects the marker until a removal has freed space.
    hasMarker ||= await isFulfilled(keyValueStore.setItem(PENDING_ERASE_KEY, installationId ?? ''));
    await keyValueStore.removeItem(key);
  }
  await notifications.replaceSchedule([]);
  if (installationId) await watchLink.erase(installationId);
  // If the marker could not be written, a relaunch continues this installation from these keys.
  for (const key of keys.filter(isWatchIdentityKey)) await keyValueStore.removeItem(key);
  await keyValueStore.removeItem(PENDING_ERASE_KEY);
}

export async function eraseAllData(
  dependencies: StoreDependencies,
  installationId: string | null,
): Promise<void> {
  try {
    await runEraseSteps(dependencies, installationId);
  } catch (cause) {
    throw new IncompleteEraseError(`Erasing installationId ${installationId} failed: ${cause}`);
  }
}

/** `failedEraseId` is the installation id of an erase that failed in this process, if any. */
export async function resumePendingErase(
  dependencies: StoreDependencies,
  failedEraseId: string | null,
): Promise<void> {
  const { keyValueStore } = dependencies;
  const installationId = (await keyValueStore.getItem(PENDING_ERASE_KEY)) ?? failedEraseId;
  if (installationId === null) return;
  assertSupportedFormat(await keyValueStore.getAllKeys());
  await eraseAllData(dependencies, installationId);
}
