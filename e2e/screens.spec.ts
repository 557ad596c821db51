import { auditScreen } from './support/auditScreen';
import { expect, test } from './support/fixtures';
import { getButton, type SimulatorDriver } from './support/simulatorDriver';
import {
  failAppWrites,
  overwriteKeyAndRelaunch,
  relaunchWithStalledHistory,
  relaunchWithUnreadableStorage,
} from './support/storageFaults';

/** Early enough that automatic appearance still follows the system. */
const EARLY_EVENING = '2027-01-11T20:00';

function createText(length: number): string {
  return 'wander through moonlit rooms '.repeat(length).slice(0, length - 1) + 's';
}

async function launchPastOnboarding(app: SimulatorDriver) {
  await app.launchApp(EARLY_EVENING);
  await app.completeOnboarding();
}

async function auditPushedScreen(
  app: SimulatorDriver,
  buttonName: string | RegExp,
  screenName: string,
  expectedText: string | RegExp,
) {
  await app.pressButton(buttonName);
  await auditScreen(app, screenName, expectedText);
  await app.pressButton('Back');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });
    test.slow();

    test('onboarding is accessible and fits', async ({ driver: app }) => {
      await app.launchApp(EARLY_EVENING);
      await auditScreen(app, 'onboarding-1', 'Step 1');
      await app.pressButton('I understand and accept');
      await auditScreen(app, 'onboarding-2', 'Step 2');
      await app.pressButton('Not now');
      await auditScreen(app, 'onboarding-3', 'Step 3');
      await app.pressButton('Not now');
      await auditScreen(app, 'onboarding-4', 'Watch ready');
    });

    test('empty and loading screens are accessible and fit', async ({ driver: app }) => {
      await launchPastOnboarding(app);
      await auditScreen(app, 'home-empty', 'No report yet');
      await auditPushedScreen(app, 'Catch a dream', 'editor-empty', 'New dream');
      await app.openTab('Journal');
      await auditScreen(app, 'journal-empty', 'No dreams yet');
      await auditPushedScreen(app, 'Dream signs', 'signs-empty', 'No dream signs yet');
      await app.openTab('Trends');
      await auditScreen(app, 'trends-empty', 'Need 3 nights');
      await app.page.goto('/nights');
      await auditScreen(app, 'nights-empty', 'No nights yet');
      await app.page.goto('/nights/deleted');
      await auditScreen(app, 'night-deleted', 'This night can’t be found');
      await relaunchWithStalledHistory(app.page, '/trends');
      await auditScreen(app, 'trends-loading', 'Opening your journal');
    });

    test('full screens are accessible and fit', async ({ driver: app }) => {
      await launchPastOnboarding(app);
      await app.addSampleData();
      await auditScreen(app, 'home', 'Last night');
      await auditPushedScreen(app, /^Last night/, 'report', 'Drag across');
      await auditPushedScreen(app, 'All nights', 'nights', 'Last night');
      await auditPushedScreen(app, /^Intention/, 'intention', 'Rehearse with');
      await auditPushedScreen(app, 'Reminders', 'reminders', 'Every day');
      await app.openTab('Journal');
      await auditScreen(app, 'journal', /^\d+ dreams$/);
      await auditPushedScreen(app, 'Dream signs', 'signs', 'Open a sign');
      await app.openTab('Trends');
      await auditScreen(app, 'trends-7', 'Lucid rate');
      await app.selectOption('30 days');
      await auditScreen(app, 'trends-30', 'days before');
    });

    test('settings and training are accessible and fit', async ({ driver: app }) => {
      await launchPastOnboarding(app);
      await app.pressButton('Train now');
      await auditScreen(app, 'training', 'Teach the rhythm');
      await app.pressButton('Start round');
      await auditScreen(app, 'training-round', 'of 10 played');
      await auditPushedScreen(app, 'End round', 'training-summary', 'Round ended');
      await app.openTab('Settings');
      await auditScreen(app, 'settings', 'Default cue');
      await auditPushedScreen(app, 'Privacy', 'privacy', 'only copy');
      await auditPushedScreen(app, 'Disclaimer', 'disclaimer', 'not a medical device');
      await auditPushedScreen(app, 'Credits', 'credits', 'PhysioNet');
      await app.pressButton('Delete all data');
      await expect(getButton(app.sheet, 'Delete everything')).toBeEnabled();
      await auditScreen(app, 'delete-all', 'can’t be undone');
      await app.pressSheetButton('Cancel');
      await app.openRealityCheck('20:05');
      await auditScreen(app, 'reality-check', 'Is this a dream?');
    });

    test('denied and failed states are accessible and fit', async ({ driver: app }) => {
      await launchPastOnboarding(app);
      await app.selectControlOption('Off the wrist');
      await app.startNight({ wbtb: true });
      await app.pressControl('Morning');
      await auditPushedScreen(app, /^Last night/, 'report-gap', 'No cue played');
      await app.pressButton('Plan tonight');
      await auditPushedScreen(app, 'Send to watch', 'plan-refused', 'Not sent');
      await app.toggleControl('Notifications');
      await auditPushedScreen(app, 'Reminders', 'reminders-denied', 'Notifications are off');
      await app.toggleControl('Heart-rate access');
      await overwriteKeyAndRelaunch(app.page, 'dreamwick/data/reminders', '[{');
      await auditScreen(app, 'home-warnings', 'Heart-rate access needed');
      await app.pressButton('Catch a dream');
      await failAppWrites(app.page);
      await app.getField('What happened?').fill('A whale in the kitchen');
      await app.pressButton('Save dream');
      await auditScreen(app, 'editor-failed', 'wasn’t saved');
      await relaunchWithUnreadableStorage(app.page);
      await auditScreen(app, 'launch-failed', 'didn’t open');
    });

    test('the longest texts are accessible and fit', async ({ driver: app }) => {
      await launchPastOnboarding(app);
      await app.pressButton(/^Intention/);
      await app.getField('Your intention').fill(createText(200));
      await app.pressButton('Save intention');
      await app.pressButton('Plan tonight');
      await app.toggleSwitch('Wake Back to Bed');
      await auditScreen(app, 'plan', 'Gentle wake');
      await app.page.goto('/reminders');
      await app.pressButton('New reminder');
      await app.getField('Label').fill(createText(41));
      await auditScreen(app, 'reminder-editor', 'too long');
      await app.page.goto('/');
      await app.addDream({
        title: createText(80),
        body: createText(10_000),
        lucid: true,
        signs: [createText(30), 'teeth'],
      });
      await auditScreen(app, 'journal-long', '1 dream');
      await auditPushedScreen(app, /^wander/, 'editor-long', '80 / 80');
      await app.pressButton('Dream signs');
      await app.pressButton(/^wander/);
      await auditScreen(app, 'sign-long', 'Rename, merge');
      await app.pressButton('Rename, merge or delete');
      await auditScreen(app, 'sign-editor', 'Edit dream sign');
    });
  });
}
