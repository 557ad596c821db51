import { ANDROID_LIMITS, MemoryKeyValueStore } from './memoryKeyValueStore';

test('a value over 2 MB of UTF-8 is written but cannot be read', async () => {
  const storage = new MemoryKeyValueStore();
  await storage.setItem('key', '夢'.repeat(800_000));
  await expect(storage.getItem('key')).rejects.toThrow('maxReadableBytes');
});

test('a write past the total limit is rejected and keeps the previous value', async () => {
  const storage = new MemoryKeyValueStore({ key: 'a' }, { ...ANDROID_LIMITS, maxTotalBytes: 5 });
  await expect(storage.setItem('key', 'abc')).rejects.toThrow('full');
  expect(await storage.getItem('key')).toBe('a');
});

test.each([
  ['fail', ['a', 'c']],
  ['stop', ['a']],
])('a "%s" fault at the second of three writes stores %j', async (mode, expectedKeys) => {
  const storage = new MemoryKeyValueStore();
  storage.injectWriteFault(2, mode);
  await Promise.allSettled(['a', 'b', 'c'].map((key) => storage.setItem(key, '')));
  expect(await storage.getAllKeys()).toEqual(expectedKeys);
});
