import { test as baseTest, expect } from '@playwright/test';

import { SimulatorDriver } from './simulatorDriver';

interface Fixtures {
  /** Nothing is open yet. The test fails if the page logs an error or a warning that it did not inject. */
  driver: SimulatorDriver;
  /** `driver`, launched at bedtime and past onboarding. */
  app: SimulatorDriver;
}

export const test = baseTest.extend<Fixtures>({
  driver: async ({ page }, runTest) => {
    const consoleProblems: string[] = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });

    await runTest(new SimulatorDriver(page));

    expect(consoleProblems.filter((text) => !text.includes('injected fault'))).toEqual([]);
  },
  app: async ({ driver }, runTest) => {
    await driver.launchApp();
    await driver.completeOnboarding();
    await runTest(driver);
  },
});

export { expect };
