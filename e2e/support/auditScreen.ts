import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { enlargeText, findClippedWords, findSmallTargets } from './layoutAudit';
import type { SimulatorDriver } from './simulatorDriver';

/** Tall, because axe cannot measure the contrast of text that is scrolled out of view. */
const AXE_VIEWPORT = { width: 390, height: 2400 };

const LAYOUTS = [
  { layoutName: '430', viewport: { width: 430, height: 932 }, isTextLarge: false },
  { layoutName: '320', viewport: { width: 320, height: 568 }, isTextLarge: false },
  { layoutName: '320-large-text', viewport: { width: 320, height: 1500 }, isTextLarge: true },
];

/** Set this to a directory to save a screenshot of every audited screen and layout. */
const screenshotDirectory = process.env.E2E_SCREENSHOT_DIRECTORY;

async function waitForLayout({ page }: SimulatorDriver) {
  await page.evaluate(async () => {
    // A resize passes through a media query, `onLayout` and a chart redraw, one frame each.
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
}

/** Checks the current screen with axe, then for clipped text and small targets in each layout. */
export async function auditScreen(
  app: SimulatorDriver,
  screenName: string,
  expectedText: string | RegExp,
) {
  const { page, phone } = app;
  await app.expectText(expectedText);
  const originalViewport = page.viewportSize();
  await page.setViewportSize(AXE_VIEWPORT);
  await waitForLayout(app);

  const { violations } = await new AxeBuilder({ page }).include('main').setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `axe on ${screenName}`).toEqual([]);

  for (const { layoutName, viewport, isTextLarge } of LAYOUTS) {
    await page.setViewportSize(viewport);
    await waitForLayout(app);
    const restoreText = isTextLarge ? await enlargeText(page) : null;

    const message = `${screenName} at ${layoutName}`;
    await expect
      .configure({ soft: true })
      .poll(() => findClippedWords(phone), { message, timeout: 3000 })
      .toEqual([]);
    expect.soft(await findSmallTargets(phone), message).toEqual([]);
    if (screenshotDirectory) {
      const [, themeName] = test.info().titlePath;
      await page.screenshot({
        path: `${screenshotDirectory}/${themeName}/${layoutName}/${screenName}.png`,
      });
    }
    await restoreText?.();
  }
  await page.setViewportSize(originalViewport);
}
