import { generateRecording } from '@/dev/recordings/generateRecording';
import { ROW_SECONDS } from '@/dev/recordings/recording';
import { HOUR_MS } from '@/src/domain/time';

import { expect, test } from './support/fixtures';
import { getButton, type SimulatorDriver } from './support/simulatorDriver';

async function loadRecording(app: SimulatorDriver, text: string) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressControl('Load recording');
  await (
    await fileChooser
  ).setFiles({ name: 'night.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test('the guide leads a newcomer from the plan to a report with cues', async ({ app }) => {
  await expect(app.controls).toContainText('Plan on the phone');
  await app.sendPlan();
  await expect(app.controls).toContainText('Start on the watch');
  await app.pressWatchButton('Start');
  await expect(app.controls).toContainText('Play the night');

  await app.pressControl('Play night');

  await expect(app.controls).toContainText('Read the report', { timeout: 100_000 });
  await app.openLastReport();
  await app.expectText(`Your watch played ${await app.haptics.count()} cues`);
});

test('a loaded recording plays its cues and opens as a report', async ({ app }) => {
  const { rows } = generateRecording({ seed: 7, durationMs: 7 * HOUR_MS });
  const lines = rows.map((row, index) =>
    [index * ROW_SECONDS, row.hrBpm, row.activityCount].join(),
  );
  await loadRecording(app, ['t_s,hr_bpm,activity_count', ...lines].join('\n'));
  await expect(app.controls).toContainText(/night\.csv lasts 7\sh/);

  await app.startNight({ wakeTime: '06:00' });
  await app.pressControl('Morning');

  await app.openLastReport();
  await app.expectText(/Your watch played \d+ cues/);
  await app.expectText('No reading');
});

test('a malformed recording is refused with its file and line', async ({ app }) => {
  await loadRecording(app, 't_s,hr_bpm,activity_count\n0,fast,');

  await expect(app.controls.getByRole('alert')).toContainText('night.csv: line 2');
});

test('a running night and the clock survive a reload', async ({ app }) => {
  await app.startNight();
  await app.pressControl('+1 h', 2);

  await app.page.reload();

  await expect(app.watch).toContainText('1:00');
  await app.pressControl('Morning');
  await app.openLastReport();
  await app.expectText(/11:00\sPM to 7:30\sAM/);
});

test('a tap or a short hold does not stop the night', async ({ app }) => {
  await app.startNight();
  const stopButton = getButton(app.watch, 'Hold to stop');
  await app.pauseTimers();

  await stopButton.click();
  await app.page.mouse.down();
  await app.page.clock.runFor(1000);
  await app.page.mouse.up();
  await app.page.clock.runFor(5000);

  await expect(stopButton).toBeVisible();
});

test('deleting all data while the watch is away erases it on reconnection', async ({ app }) => {
  await app.sendPlan();
  await app.toggleControl('Watch in range');
  await app.openTab('Settings');
  await app.pressButton('Delete all data');
  await app.pressSheetButton('Delete everything');
  await app.completeOnboarding();
  await app.expectText('Reconnect your watch before sleeping');

  await app.toggleControl('Watch in range');

  await expect(app.watch).toContainText('No plan yet');
  await app.expectNoText('Reconnect your watch before sleeping');
});

test.describe('on a phone-width window', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('the app fills the screen and a handle opens the watch', async ({ app }) => {
    await app.sendPlan();
    expect(await app.phone.boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });

    await app.page.getByRole('button', { name: 'Open the watch' }).click();

    await expect(getButton(app.watch, 'Start')).toBeVisible();
  });
});
