import { DATA_KEY_PREFIX, EPOCHS_KEY_PREFIX, PENDING_ERASE_KEY } from '@/src/storage/keys';

import { isFulfilled } from './promises';
import type { StoreDependencies } from './types';

/** Some data may already be gone. */
export class IncompleteEraseError extends Error {}

/** Idempotent. `PENDING_ERASE_KEY` is written first and removed last, so a launch can resume it. */
async function runEraseSteps(
  { keyValueStore, notifications, watchLink }: StoreDependencies,
  installationId: string | null,
): Promise<void> {
  const keys = await keyValueStore.getAllKeys();
  const dataKeys = keys.filter(
    (key) => key.startsWith(DATA_KEY_PREFIX) && key !== PENDING_ERASE_KEY,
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

export async function resumePendingErase(dependencies: StoreDependencies): Promise<void> {
  const installationId = await dependencies.keyValueStore.getItem(PENDING_ERASE_KEY);
  if (installationId !== null) await eraseAllData(dependencies, installationId);
}
