import { chromium } from '@playwright/test';
import { program } from 'commander';

import { SimulatorDriver } from '@/e2e/support/simulatorDriver';

import { getChromiumLaunchOptions } from './lib/chromium';

const OUTPUT_PATH = 'docs/screenshots.png';
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SIMULATOR_VIEWPORT = { width: 1280, height: 900 };
const GAP_PX = 16;

async function captureScreens(app: SimulatorDriver): Promise<Buffer[]> {
  const images: Buffer[] = [];
  async function captureScreen(expectedText: string | RegExp) {
    await app.expectText(expectedText);
    images.push(
      await app.page.screenshot({
        animations: 'disabled',
        style: '[aria-label="Open the watch"] { display: none !important }',
      }),
    );
  }

  await app.launchApp('2027-01-11T22:40');
  await app.addSampleData();
  await app.page.setViewportSize(PHONE_VIEWPORT);
  await captureScreen('Plan is on your watch');
  await app.pressButton('Plan tonight');
  await captureScreen('Cue window');
  await app.pressButton('Back');

  await app.openTab('Settings');
  await app.selectOption('Light');
  await app.openTab('Home');
  await app.openLastReport();
  await captureScreen('Heart rate');
  await app.pressButton('Back');
  await app.openTab('Journal');
  await captureScreen(/^\d+ dreams$/);
  await app.openTab('Trends');
  await app.selectOption('30 days');
  await captureScreen('30 days before');
  return images;
}

async function writeScreenshotStrip(baseURL: string): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({
    baseURL,
    viewport: SIMULATOR_VIEWPORT,
    locale: 'en-US',
    deviceScaleFactor: 2,
  });
  const images = await captureScreens(new SimulatorDriver(page));

  const imageTags = images.map(
    (image) =>
      `<img width="${PHONE_VIEWPORT.width}" style="border: 1px solid #8885; border-radius: 20px" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  const stripPage = await browser.newPage();
  await stripPage.setContent(
    `<main style="display: inline-flex; gap: ${GAP_PX}px">${imageTags.join('')}</main>`,
  );
  await stripPage.locator('main').screenshot({ path: OUTPUT_PATH, omitBackground: true });
  await browser.close();
  console.log(`Wrote ${OUTPUT_PATH}`);
}

void program
  .description('Captures the screenshots in the README from a running `npm run dev`.')
  .argument('[url]', 'address of the simulator', 'http://localhost:8081')
  .action(writeScreenshotStrip)
  .parseAsync();
