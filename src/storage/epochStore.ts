import { type EpochColumns, epochColumnsSchema } from '@/src/domain/nightRecords';
import type { KeyValueStore } from '@/src/services/types';

import { EPOCHS_KEY_PREFIX, getEpochsKey } from './keys';
import { readJson } from './page';

/** One key per night, written once and read on demand. */
export class EpochStore {
  readonly quarantinedCountByKey = new Map<string, number>();

  private readonly storedKeys: Set<string>;

  constructor(
    private readonly keyValueStore: KeyValueStore,
    epochsKeys: readonly string[],
  ) {
    this.storedKeys = new Set(epochsKeys);
  }

  async loadColumns(sessionId: string): Promise<EpochColumns> {
    const key = getEpochsKey(sessionId);
    const result = epochColumnsSchema.safeParse(await readJson(this.keyValueStore, key));
    if (!result.success) {
      if (this.storedKeys.has(key)) this.quarantinedCountByKey.set(key, 1);
      throw new Error(`Key ${key} is missing or unreadable`, { cause: result.error });
    }
    this.quarantinedCountByKey.delete(key);
    return result.data;
  }

  /** Does nothing if `sessionId` already has a key, readable or not. */
  async addColumns(sessionId: string, columns: EpochColumns): Promise<void> {
    const key = getEpochsKey(sessionId);
    if (this.storedKeys.has(key)) return;
    await this.keyValueStore.setItem(key, JSON.stringify(columns));
    this.storedKeys.add(key);
  }

  async removeWhere(predicate: (sessionId: string) => boolean): Promise<void> {
    for (const key of [...this.storedKeys]) {
      if (!predicate(key.slice(EPOCHS_KEY_PREFIX.length))) continue;
      await this.keyValueStore.removeItem(key);
      this.storedKeys.delete(key);
      this.quarantinedCountByKey.delete(key);
    }
  }
}
