import { expect, test } from './support/fixtures';
import { getButton, type SimulatorDriver } from './support/simulatorDriver';

/** Starts an eight-hour night at 23:00 and sleeps lightly until its midpoint, 03:00. */
async function sleepToMidpoint(app: SimulatorDriver, strength?: string) {
  await app.selectControlOption('Force light');
  await app.startNight({ strength });
  await app.pressControl('+1 h', 4);
}

/** Five dreaming epochs after the midpoint play the first cue at 03:02:30. */
async function dreamUntilFirstCue(app: SimulatorDriver) {
  await sleepToMidpoint(app);
  await app.selectControlOption('Force dreaming');
  await app.pressControl('+30 s', 5);
  await expect(app.haptics).toHaveCount(1);
}

function getCueRows(app: SimulatorDriver) {
  return app.phone.getByRole('list', { name: 'Cues' }).getByRole('listitem');
}

async function expectEmptyApp(app: SimulatorDriver) {
  await app.expectText('No report yet');
  await app.openTab('Journal');
  await app.expectText('No dreams yet — write your first one after waking.');
  await app.openTab('Trends');
  await app.expectText('Need 3 nights for trends.');
}

test('acceptance 1: a fresh install is empty after onboarding', async ({ app }) => {
  await expectEmptyApp(app);
});

test('acceptance 2: denied heart-rate access blocks Start and creates no session', async ({
  app,
}) => {
  await app.sendPlan();
  await app.toggleControl('Heart-rate access');

  await app.pressWatchButton('Start');

  await expect(app.watch).toContainText('Heart-rate access needed');
  await app.expectText('Heart-rate access needed');
  await app.pressControl('Morning');
  await expect(app.watch).not.toContainText('Session ended');
  await app.expectText('No report yet');
});

test('acceptance 3: the watch shows the intention, rhythm and strength that were sent', async ({
  app,
}) => {
  await app.pressButton('Plan tonight');
  await app.expectText(/8\sh in bed/);
  await app.selectOption(/Ripple/);
  await app.selectOption(/Firm/);
  await app.pressButton(/^Intention/);
  await app.getField('Your intention').fill('I will look at my hands.');
  await app.pressButton('Save intention');

  await app.pressButton('Send to watch');

  await expect(app.watch).toContainText('I will look at my hands.');
  await expect(app.watch).toContainText('C · Ripple');
  await expect(app.watch).toContainText('3 · Firm');
});

test('acceptance 4: dreaming at 2 h of 8 h plays no cue before the 4 h mark', async ({ app }) => {
  await app.selectControlOption('Force light');
  await app.startNight();
  await app.pressControl('+1 h', 2);

  await app.selectControlOption('Force dreaming');
  await app.pressControl('+1 h');
  await app.pressControl('+10 min', 5);
  await expect(app.haptics).toHaveCount(0);
  await app.pressControl('+10 min');

  await app.stopNight();
  await app.openLastReport();
  await expect(app.phone.getByRole('group', { name: 'Dream time' })).toContainText(/120\smin/);
  await expect(getCueRows(app)).toHaveText([/^3:00\sAM/]);
});

test('acceptance 5: five dreaming epochs after the midpoint play and store one cue', async ({
  app,
}) => {
  await sleepToMidpoint(app, 'Soft');
  await app.selectControlOption('Force dreaming');

  await app.pressControl('+30 s', 4);
  await expect(app.haptics).toHaveCount(0);
  await app.pressControl('+30 s');

  await expect(app.haptics).toHaveText(['Heartbeat, Soft']);
  await app.stopNight();
  await app.page.reload();
  await app.openLastReport();
  await expect(getCueRows(app)).toHaveText([/^3:02\sAMSlept through/]);
  await app.expectText('strength 1 · Soft');
});

test('acceptance 6: each awakening doubles the wait, to 20 and then 40 minutes', async ({
  app,
}) => {
  await dreamUntilFirstCue(app);

  await app.pressControl('Motion spike');
  await app.pressControl('+10 min', 2);
  await app.pressControl('Motion spike');
  await app.pressControl('+10 min', 4);

  await app.stopNight();
  await app.openLastReport();
  await expect(getCueRows(app)).toHaveText([
    /^3:02\sAMWoke you · 20 min/,
    /^3:22\sAMWoke you · 40 min/,
    /^4:02\sAMSlept through/,
  ]);
});

test('acceptance 7: three awakenings end cueing, and the report says so', async ({ app }) => {
  await dreamUntilFirstCue(app);
  await app.pressControl('Motion spike');
  await app.pressControl('+10 min', 2);
  await app.pressControl('Motion spike');
  await app.pressControl('+10 min', 4);
  await app.pressControl('Motion spike');

  await app.pressControl('Morning');

  await expect(app.haptics).toHaveCount(3);
  await app.openLastReport();
  await app.expectText('Cues were turned off');
  await app.expectText(/You dreamed for about 270\smin/);
});

test('acceptance 8: the battery guard ends the night at 14% and keeps its report', async ({
  app,
}) => {
  await app.startNight();
  await app.pressControl('+1 h', 2);

  await app.controls.getByRole('slider', { name: 'Watch battery' }).fill('14');

  await expect(app.watch).toContainText('Battery ran low');
  await app.openLastReport();
  await app.expectText(/^Battery ran low$/);
  await app.expectText(/11:00\sPM to 1:00\sAM/);
});

test('acceptance 9: a night spent offline and out of range syncs afterwards', async ({
  app,
  context,
}) => {
  await app.sendPlan();
  await context.setOffline(true);
  await app.toggleControl('Watch in range');
  await app.pressWatchButton('Start');
  await app.pressControl('Morning');
  await expect(app.watch).toContainText('Report waiting for your iPhone');
  await app.expectText('No report yet');

  await app.toggleControl('Watch in range');

  await expect(app.watch).toContainText('Report sent to your iPhone');
  // The browser requests its favicon again on each navigation.
  await context.setOffline(false);
  await app.openLastReport();
  await app.expectText('Synced');
});

test('acceptance 10: creating, editing and deleting an entry updates the list and top signs', async ({
  app,
}) => {
  for (const date of ['2027-01-08', '2027-01-09', '2027-01-10'])
    await app.addDream({ body: `Dream of ${date}`, date });
  const topSigns = app.phone.getByRole('group', { name: 'Top dream signs' }).getByRole('button');

  await app.pressButton('New dream');
  await expect(app.getField('What happened?')).toBeFocused();
  // Dictation inserts whole phrases with no key events.
  await app.page.keyboard.insertText('My teeth fell out ');
  await app.page.keyboard.insertText('during an exam');
  await app.saveDream({ lucid: true, signs: ['teeth', 'school'] });
  await expect(
    getButton(app.phone, /^My teeth fell out during an exam.*school · teeth.*Lucid/),
  ).toBeVisible();
  await app.openTab('Trends');
  await expect(topSigns).toHaveText([/^school1 dream/, /^teeth1 dream/]);

  await app.openTab('Journal');
  await app.pressButton(/^My teeth/);
  await app.togglePill('school');
  await app.saveDream({ title: 'The exam' });
  await expect(getButton(app.phone, /^The exam Today · teeth/)).toBeVisible();
  await app.openTab('Trends');
  await expect(topSigns).toHaveText([/^teeth1 dream/]);

  await app.openTab('Journal');
  await app.pressButton(/^The exam/);
  await app.pressButton('Delete dream');
  await app.pressSheetButton('Delete');
  await app.expectText('3 dreams');
  await app.expectNoText('The exam');
  await app.openTab('Trends');
  await app.expectText('No signs in this range');
});

test('acceptance 11: one lucid date of four gives a 7-day lucid rate of 25%', async ({ app }) => {
  for (const date of ['2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'])
    await app.addDream({ body: 'An ordinary dream', date });
  await app.addDream({ body: 'A lucid dream', date: '2027-01-09', lucid: true });

  await app.openTab('Trends');

  await expect(app.phone.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(app.phone.getByRole('group', { name: 'Lucid rate', exact: true })).toContainText(
    '25%Lucid on 1 of 4 nights',
  );
});

test('acceptance 12: deleting all data returns the app to its first run', async ({ app }) => {
  await app.startNight();
  await app.pressControl('Morning');
  await app.addDream({ body: 'A dream to forget', signs: ['water'] });
  await app.openTab('Settings');

  await app.pressButton('Delete all data');
  await app.pressSheetButton('Delete everything');

  await app.expectText('Step 1 of 4');
  await expect(app.watch).toContainText('No plan yet');
  await expect.poll(() => app.readAppStorage()).toEqual({});
  await app.completeOnboarding();
  await expectEmptyApp(app);
});
