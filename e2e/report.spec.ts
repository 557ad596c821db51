import { expect, test } from './support/fixtures';
import { enlargeText } from './support/layoutAudit';
import { getButton, type SimulatorDriver } from './support/simulatorDriver';
import { failAppWrites } from './support/storageFaults';

async function openReportOfTypicalNight(app: SimulatorDriver) {
  await app.startNight();
  await app.pressControl('Morning');
  await app.openLastReport();
}

/** A night of light sleep with one hour of dreaming, from 01:00 to 02:00. */
async function openReportOfScriptedNight(app: SimulatorDriver) {
  await app.selectControlOption('Force light');
  await app.startNight();
  await app.pressControl('+1 h', 2);
  await app.selectControlOption('Force dreaming');
  await app.pressControl('+1 h');
  await app.selectControlOption('Force light');
  await app.pressControl('Morning');
  await app.openLastReport();
}

async function getHourLabelCenter(app: SimulatorDriver, label: RegExp) {
  const box = await app.phone.locator('svg text', { hasText: label }).boundingBox();
  return { x: box.x + box.width / 2, y: box.y };
}

test('the stage band lines up with the hour labels', async ({ app }) => {
  await openReportOfScriptedNight(app);

  const dreamingBlock = await app.phone
    .getByLabel(/^Sleep stages/)
    .locator('rect[fill="#e8380d"]')
    .boundingBox();

  expect(dreamingBlock.x).toBeCloseTo((await getHourLabelCenter(app, /^1\sAM/)).x, 0);
});

test('scrubbing shows the time, stage and heart rate under the cursor', async ({ app }) => {
  await openReportOfScriptedNight(app);
  const { x, y } = await getHourLabelCenter(app, /^1\sAM/);

  await app.page.mouse.move(x + 120, y - 100);
  await app.page.mouse.down();
  await app.page.mouse.move(x + 15, y - 100, { steps: 10 });

  await app.expectText(/^1:\d\d\sAM · Dreaming/);
  await app.expectText('58 bpm');
});

test('scrubbing with large text does not move the chart', async ({ app }) => {
  await openReportOfScriptedNight(app);
  await app.page.setViewportSize({ width: 430, height: 1500 });
  await enlargeText(app.page);
  const scrubber = app.phone.getByRole('slider');
  await scrubber.hover();
  const initialBox = await scrubber.boundingBox();

  await scrubber.click();

  await app.expectText(/^\d+ bpm/);
  expect(await scrubber.boundingBox()).toEqual(initialBox);
});

test('a dream written from a report and its night each show the other', async ({ app }) => {
  await openReportOfTypicalNight(app);

  await app.pressButton('Write dream');
  await app.saveDream({ body: 'A lighthouse in a field' });

  await app.pressButton(/^A lighthouse in a field/);
  await app.pressButton(/^Last night/);
  await expect(getButton(app.phone, 'Write dream')).toBeVisible();
});

test('"Write dream" returns to the open editor of an unsaved dream', async ({ app }) => {
  await openReportOfTypicalNight(app);
  await app.pressButton('Write dream');
  await app.getField('What happened?').fill('A lighthouse');
  await app.page.goto('/');
  await app.pressButton(/^A lighthouse/);
  await app.openLastReport();

  await app.pressButton('Write dream');
  await app.saveDream({ body: 'A lighthouse in a field' });

  await expect(getButton(app.phone, 'Train now')).toBeVisible();
});

test('deleting a night keeps its dreams', async ({ app }) => {
  await openReportOfTypicalNight(app);
  await app.pressButton('Write dream');
  await app.saveDream({ body: 'A lighthouse in a field' });

  await app.pressButton('Delete night');
  await app.pressSheetButton('Delete');

  await app.expectText('No report yet');
  await app.openTab('Journal');
  await app.expectText('A lighthouse in a field');
});

test('a night stays on the watch while the phone cannot store it', async ({ app }) => {
  await app.startNight();
  const restoreWrites = await failAppWrites(app.page);
  await app.pressControl('Morning');
  await expect(app.watch).toContainText('Report waiting for your iPhone');

  await restoreWrites();
  await app.pressControl('+10 min');

  await expect(getButton(app.phone, /^Last night/)).toBeVisible();
});

test('a night that ends at once has a valid, empty report', async ({ app }) => {
  await app.startNight();
  await app.stopNight();

  await app.openLastReport();

  await app.expectText('No sleep detected');
  await app.expectText('No cue played because the night ended early');
});

test('a night of one epoch draws its charts', async ({ app }) => {
  await app.startNight();
  await app.pressControl('+30 s');
  await app.stopNight();

  await app.openLastReport();

  await expect(app.phone.getByLabel(/^Sleep stages/)).toBeVisible();
  await expect(app.phone.getByLabel(/^Heart rate/)).toBeVisible();
});

test('a watch taken off the wrist leaves a gap, and the report gives that as the reason', async ({
  app,
}) => {
  await app.selectControlOption('Off the wrist');

  await openReportOfTypicalNight(app);

  await app.expectText('probably loose or off your wrist');
  await app.expectText('No reading');
});

test('a heart-rate curve with a gap between readings draws', async ({ app }) => {
  await app.selectControlOption('Force light');
  await app.startNight();
  await app.pressControl('+1 h', 2);
  await app.selectControlOption('Off the wrist');
  await app.pressControl('+1 h', 2);
  await app.selectControlOption('Force light');
  await app.pressControl('Morning');

  await app.openLastReport();

  const chart = app.phone.getByLabel(/^Heart rate/);
  await expect(chart).toBeVisible();
  expect(await chart.innerHTML()).not.toContain('NaN');
});

test('trends draw a single night with no dreaming', async ({ app }) => {
  await app.selectControlOption('Force light');
  await app.startNight();
  await app.pressControl('Morning');
  for (const date of ['2027-01-09', '2027-01-10']) await app.addDream({ body: 'A dream', date });

  await app.openTab('Trends');

  await expect(app.phone.getByLabel('Dreaming minutes over 1 night: from 0 to 0')).toBeVisible();
});

test('an editor that a report opened does not link to a second report', async ({ app }) => {
  await app.pressControl('+1 h');
  await app.pressControl('+10 min');
  await app.startNight();
  await app.stopNight();
  await app.addDream({ title: 'Harbour' });
  await app.pressButton(/^Harbour/);
  // The draft keeps the link to the empty start, while the saved dream moves to the real night.
  await app.getField('What happened?').fill('Boats');
  await app.pressButton('Back');
  await app.pressWatchButton('Done');
  await app.pressWatchButton('Start');
  await expect(getButton(app.watch, 'Hold to stop')).toBeVisible();
  await app.pressControl('Morning');
  await app.openTab('Home');
  await app.openLastReport();

  await app.pressButton(/^Harbour/);

  await app.expectText('Unsaved changes restored');
  await expect(app.phone.getByText('That night')).toHaveCount(0);
});
