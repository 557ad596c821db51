import { expect, test } from './support/fixtures';
import { getButton } from './support/simulatorDriver';

test('a wake time under three hours away is refused with the valid range, and kept', async ({
  app,
}) => {
  await app.pressButton('Plan tonight');
  await app.pickValue(/^Wake time/, '01:59');

  await app.pressButton('Send to watch');

  await app.expectText(/Pick a time between 2:00\sAM and 1:00\sPM/);
  await expect(getButton(app.phone, /^Wake time: 1:59/)).toBeVisible();
  await expect(app.watch).toContainText('No plan yet');
});

test('a Wake Back to Bed time in the last hour is refused with the valid range', async ({
  app,
}) => {
  await app.pressButton('Plan tonight');
  await app.toggleSwitch('Wake Back to Bed');
  await app.pickValue(/^Gentle wake/, '06:30');

  await app.pressButton('Send to watch');

  await app.expectText(/Pick a time between 2:00\sAM and 6:00\sAM/);
  await expect(app.watch).toContainText('No plan yet');
});

test('a plan sent out of range waits, survives a reload and arrives later', async ({ app }) => {
  await app.toggleControl('Watch in range');
  await app.sendPlan({ rhythm: 'Tide' });
  await app.expectText('Plan is waiting to send');
  await app.pressControl('+10 min');
  await app.expectText('Watch not connected');

  await app.page.reload();
  await app.toggleControl('Watch in range');

  await expect(app.watch).toContainText('B · Tide');
  await app.expectText(/Plan is on your watch · Last synced 11:10\sPM/);
});

test('Home says that a plan sent during a night does not change that night', async ({ app }) => {
  await app.startNight();
  await app.expectText('Night in progress');

  await app.sendPlan({ wakeTime: '06:00' });

  await app.expectText('This night keeps the plan and alarm it started with');
});

test('the plan says when sending would replace the cue on the watch', async ({ app }) => {
  await app.sendPlan({ rhythm: 'Ripple', strength: 'Soft' });

  await app.pressButton('Plan tonight');

  await app.expectText('Cue changes from Ripple, Soft to Heartbeat, Medium');
});

test('a changed intention is sent to the watch again', async ({ app }) => {
  await app.sendPlan();
  await app.pressButton(/^Intention/);
  await app.getField('Your intention').fill('Tonight I will fly.');

  await app.pressButton('Save intention');

  await expect(app.watch).toContainText('Tonight I will fly.');
});

test('a changed battery guard reaches the watch with the plan', async ({ app }) => {
  await app.sendPlan();
  await app.openTab('Settings');
  await app.pressButton('Raise the battery guard');
  await app.expectText('16%');
  await app.pressWatchButton('Start');

  await app.controls.getByRole('slider', { name: 'Watch battery' }).fill('16');

  await expect(app.watch).toContainText('Battery ran low');
});

test('leaving an edited intention asks before discarding it', async ({ app }) => {
  await app.pressButton(/^Intention/);
  await app.getField('Your intention').fill('Half a thought');

  await app.pressButton('Back');
  await app.pressSheetButton('Cancel');

  await expect(app.getField('Your intention')).toHaveValue('Half a thought');
});

test('the rehearsal ring counts down 60 seconds', async ({ app }) => {
  await app.pressButton(/^Intention/);
  await app.pauseTimers();
  await app.pressButton('Start rehearsal');

  await app.page.clock.runFor(59_000);
  await expect(app.phone.getByRole('timer')).toHaveText('1seconds');
  await app.page.clock.runFor(1000);

  await app.expectText('Well done');
});

test('on Android the app says that night sensing needs an Apple Watch', async ({ driver }) => {
  await driver.launchApp();
  await driver.selectControlOption('Android');
  await driver.expectText('Step 1 of 2');

  await driver.pressButton('I understand and accept');
  await driver.pressButton('Allow notifications');

  await driver.expectText('Night sensing needs an Apple Watch');
  await expect(getButton(driver.phone, 'Plan tonight')).toBeHidden();
});

test('only the disclaimer blocks onboarding', async ({ driver }) => {
  await driver.launchApp();
  await driver.selectControlOption('Unpaired');
  await driver.page.goto('/journal');

  await driver.pressButton('I understand and accept');
  await driver.pressButton('Not now');
  await driver.pressButton('Not now');
  await driver.expectText('Watch not connected');
  await driver.pressButton('Get started');

  await expect(getButton(driver.phone, 'Catch a dream')).toBeVisible();
});
