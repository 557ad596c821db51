import { expect, test } from './support/fixtures';
import { getButton, type SimulatorDriver } from './support/simulatorDriver';

const NOTIFICATION = 'Notification: Look at your hands';
const MAX_PLAY_INTERVAL_MS = 90_000;

/** Adds a daily reminder that is due five minutes after the simulated launch time. */
async function addReminder(app: SimulatorDriver) {
  await app.addReminder('23:05', 'Look at your hands');
}

async function startRound(app: SimulatorDriver) {
  await app.pressButton('Train now');
  await app.pauseTimers();
  await app.pressButton('Start round');
  await app.expectText('0 of 10 played');
}

async function waitForPlay(app: SimulatorDriver, playNumber: number) {
  await app.page.clock.fastForward(MAX_PLAY_INTERVAL_MS);
  await app.expectText(`${playNumber} of 10 played`);
}

test('a round of ten plays ends with a summary of the checks done', async ({ app }) => {
  await startRound(app);

  await waitForPlay(app, 1);
  for (let playNumber = 2; playNumber <= 10; playNumber++) {
    await waitForPlay(app, playNumber);
    await app.pressButton('Reality check done');
  }

  await app.expectText('Round complete');
  await expect(app.phone.getByRole('group', { name: 'Reality checks' })).toContainText('9');
});

test('a round pauses while the app is in the background', async ({ app }) => {
  await startRound(app);

  await app.setVisibility('hidden');
  await app.page.clock.runFor(3 * MAX_PLAY_INTERVAL_MS);
  await app.setVisibility('visible');

  await waitForPlay(app, 1);
});

test('a round left early is saved', async ({ app }) => {
  await startRound(app);
  await waitForPlay(app, 1);

  await app.pressButton('Back');

  await expect(app.phone.getByRole('img', { name: /^Monday.*practised/ })).toBeVisible();
});

test('training offers the rhythm of the plan when it differs from the default', async ({ app }) => {
  await app.sendPlan({ rhythm: 'Tide' });
  await app.pressButton('Train now');

  await app.pressButton('Practise B · Tide');

  await expect(app.phone.getByRole('radio', { name: /Tide/ })).toBeChecked();
});

test('choosing a rhythm previews one haptic per beat', async ({ app }) => {
  const vibrations = await app.page.evaluateHandle(() => {
    const patterns = [];
    navigator.vibrate = (pattern) => patterns.push(pattern) > 0;
    return patterns;
  });
  await app.pressButton('Train now');

  await app.selectOption(/Ripple/);

  await expect.poll(() => vibrations.jsonValue()).toHaveLength(5);
});

test('with sounds on, the preview plays the sound of the rhythm', async ({ app }) => {
  const playedSources = await app.page.evaluateHandle(() => {
    const sources = [];
    HTMLMediaElement.prototype.play = async function () {
      sources.push(this.src);
    };
    return sources;
  });
  await app.pressButton('Train now');

  await app.toggleSwitch('Sounds');

  await expect.poll(() => playedSources.jsonValue()).toEqual([expect.stringContaining('rhythm-a')]);
});

test('tapping a reminder opens a reality check and keeps an open draft', async ({ app }) => {
  await addReminder(app);
  await app.pressButton('Back');
  await app.pressButton('Catch a dream');
  await app.getField('What happened?').fill('Half written');

  await app.pressControl('+10 min');
  await app.pressButton(NOTIFICATION);
  await app.expectText('Is this a dream?');
  await app.pressButton('Reality check done');

  await expect(app.getField('What happened?')).toHaveValue('Half written');
});

test('a reminder that is switched off does not appear', async ({ app }) => {
  await addReminder(app);

  await app.toggleSwitch('Look at your hands');
  await app.pressControl('+10 min');

  await expect(getButton(app.phone, NOTIFICATION)).toBeHidden();
});

test('an edited reminder appears only on its weekdays', async ({ app }) => {
  await addReminder(app);
  await app.pressButton(/Look at your hands/);
  await app.togglePill('Monday');
  await app.pressSheetButton('Save reminder');

  await app.pressControl('Evening');
  await expect(getButton(app.phone, NOTIFICATION)).toBeHidden();
  await app.pressControl('+10 min');

  await expect(getButton(app.phone, NOTIFICATION)).toBeVisible();
});

test('a deleted reminder does not appear', async ({ app }) => {
  await addReminder(app);
  await app.pressButton(/Look at your hands/);

  await app.pressSheetButton('Delete reminder');
  await app.pressSheetButton('Delete');

  await app.expectText('No reminders yet');
  await app.pressControl('+10 min');
  await expect(getButton(app.phone, NOTIFICATION)).toBeHidden();
});

test('reminders saved while notifications are denied are scheduled once they are allowed', async ({
  app,
}) => {
  await app.toggleControl('Notifications');
  await addReminder(app);

  await app.pressButton('Open system settings');
  await app.togglePill('Allow notifications');
  await app.pressButton('Return to Dreamwick');

  await app.expectNoText('Notifications are off');
  await app.pressControl('+10 min');
  await expect(getButton(app.phone, NOTIFICATION)).toBeVisible();
});

test('opening the app rebuilds a schedule that the system lost', async ({ app }) => {
  await addReminder(app);
  await app.page.evaluate(() => {
    localStorage.simulator = JSON.stringify({
      ...JSON.parse(localStorage.simulator),
      reminderTriggers: [],
    });
  });

  await app.page.reload();
  await app.expectText('Look at your hands · Every day');
  await app.pressControl('+10 min');

  await expect(getButton(app.phone, NOTIFICATION)).toBeVisible();
});
