import type { KeyValueStore } from '@/src/services/types';

const MEBIBYTE = 1024 * 1024;

export interface StorageLimits {
  /** A larger value is written, but reading it throws. */
  maxReadableBytes: number;
  /** A write that would grow the store beyond this size throws. */
  maxTotalBytes: number;
}

/** Android's cursor window, and the database size that the app configures. */
export const ANDROID_LIMITS: StorageLimits = {
  maxReadableBytes: 2 * MEBIBYTE,
  maxTotalBytes: 256 * MEBIBYTE,
};

/** `fail` rejects one write. `stop` rejects that write and all later ones, as a power cut does. */
export type WriteFaultMode = 'fail' | 'stop';

const textEncoder = new TextEncoder();

/** A `KeyValueStore` with size limits, counters and fault injection. Sizes are UTF-8 bytes. */
export class MemoryKeyValueStore implements KeyValueStore {
  /** Reading one of these keys throws. */
  readonly unreadableKeys = new Set<string>();
  /** Calls of `setItem` and `removeItem`, including rejected ones. */
  writeCount = 0;
  bytesWritten = 0;
  bytesRead = 0;

  private readonly itemByKey = new Map<string, { value: string; byteCount: number }>();
  private totalBytes = 0;
  private writeFault: { writeNumber: number; mode: WriteFaultMode } | null = null;

  constructor(
    snapshot: Readonly<Record<string, string>> = {},
    public limits: StorageLimits = ANDROID_LIMITS,
  ) {
    for (const [key, value] of Object.entries(snapshot)) this.storeItem(key, value);
  }

  async getAllKeys(): Promise<readonly string[]> {
    return [...this.itemByKey.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    if (this.unreadableKeys.has(key)) throw new Error(`Injected read fault for key ${key}`);
    const item = this.itemByKey.get(key);
    if (!item) return null;
    if (item.byteCount > this.limits.maxReadableBytes) {
      throw new Error(`Key ${key} has ${item.byteCount} bytes, more than maxReadableBytes`);
    }
    this.bytesRead += item.byteCount;
    return item.value;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.beginWrite(key);
    this.bytesWritten += this.storeItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.beginWrite(key);
    this.totalBytes -= this.itemByKey.get(key)?.byteCount ?? 0;
    this.itemByKey.delete(key);
  }

  /** `writeOffset` 1 is the next write. */
  injectWriteFault(writeOffset: number, mode: WriteFaultMode): void {
    this.writeFault = { writeNumber: this.writeCount + writeOffset, mode };
  }

  clearWriteFault(): void {
    this.writeFault = null;
  }

  /** The size of the keys that start with `keyPrefix`, with their values. */
  getStoredBytes(keyPrefix = ''): number {
    return [...this.itemByKey]
      .filter(([key]) => key.startsWith(keyPrefix))
      .reduce((total, [, { byteCount }]) => total + byteCount, 0);
  }

  getSnapshot(): Record<string, string> {
    return Object.fromEntries(Array.from(this.itemByKey, ([key, { value }]) => [key, value]));
  }

  private beginWrite(key: string): void {
    this.writeCount += 1;
    if (!this.writeFault || this.writeCount < this.writeFault.writeNumber) return;
    if (this.writeFault.mode === 'fail') this.clearWriteFault();
    throw new Error(`Injected write fault for key ${key}`);
  }

  /** Returns the item's size. */
  private storeItem(key: string, value: string): number {
    const byteCount = textEncoder.encode(key).length + textEncoder.encode(value).length;
    const addedBytes = byteCount - (this.itemByKey.get(key)?.byteCount ?? 0);
    if (addedBytes > 0 && this.totalBytes + addedBytes > this.limits.maxTotalBytes) {
      throw new Error(`Storage is full: key ${key} needs ${addedBytes} more bytes`);
    }
    this.itemByKey.set(key, { value, byteCount });
    this.totalBytes += addedBytes;
    return byteCount;
  }
}
