import type { Page } from '@playwright/test';

/** Makes every write to the app's keys fail, as a full disk does. Returns a function that ends the fault. */
export async function failAppWrites(page: Page): Promise<() => Promise<void>> {
  const originalSetItem = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.startsWith('dreamwick/'))
        throw new DOMException(`injected fault: no space for key "${key}"`, 'QuotaExceededError');
      setItem.call(this, key, value);
    };
    return setItem;
  });
  return () =>
    originalSetItem.evaluate((setItem) => {
      Storage.prototype.setItem = setItem;
    });
}

export async function overwriteKeyAndRelaunch(page: Page, key: string, value: string) {
  await page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });
  await page.reload();
}

/** Relaunches with key listing broken. Returns a function that ends the fault. */
export async function relaunchWithUnreadableStorage(page: Page): Promise<() => Promise<void>> {
  await page.evaluate(() => sessionStorage.setItem('isUnreadable', 'true'));
  await page.addInitScript(() => {
    const { key } = Storage.prototype;
    Storage.prototype.key = function (index) {
      if (sessionStorage.getItem('isUnreadable'))
        throw new Error(`injected fault: cannot read key at index ${index}`);
      return key.call(this, index);
    };
  });
  await page.reload();
  return () => page.evaluate(() => sessionStorage.removeItem('isUnreadable'));
}

/** Opens `path` with the history load suspended at its first yield to the event loop. */
export async function relaunchWithStalledHistory(page: Page, path: string) {
  await page.addInitScript(() => {
    // A second page makes the table load in the history phase.
    for (const key of ['dreamwick/data/cueEvents', 'dreamwick/data/cueEvents/1'])
      localStorage.setItem(key, '[]');
    const { setTimeout } = window;
    window.setTimeout = ((callback, delayMs) => {
      if (delayMs !== 0) return setTimeout(callback, delayMs);
      window.setTimeout = setTimeout;
      return 0;
    }) as typeof setTimeout;
  });
  await page.goto(path);
}

/** Relaunches at Home. Reading `key` throws from then on. */
export async function relaunchWithUnreadableKey(page: Page, key: string) {
  await page.addInitScript((unreadableKey) => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (requestedKey) {
      if (requestedKey === unreadableKey)
        throw new Error(`injected fault: cannot read key "${requestedKey}"`);
      return getItem.call(this, requestedKey);
    };
  }, key);
  await page.goto('/');
}
