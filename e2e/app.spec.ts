import { expect, test } from './support/fixtures';
import { getButton, SimulatorDriver } from './support/simulatorDriver';
import { overwriteKeyAndRelaunch, relaunchWithUnreadableStorage } from './support/storageFaults';

const LIGHT_INK = 'rgb(14, 14, 14)';
const DARK_INK = 'rgb(250, 250, 250)';

test('the app requests nothing beyond its own files', async ({ driver, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  driver.page.on('websocket', (socket) => requests.push(`SOCKET ${socket.url()}`));

  await driver.launchApp();
  await driver.completeOnboarding();
  await driver.startNight();
  await driver.pressControl('Morning');
  await driver.openLastReport();
  await driver.pressButton('Write dream');
  await driver.saveDream({ body: 'Private', signs: ['secret'] });
  await driver.pressButton('Back');
  for (const tab of ['Journal', 'Trends', 'Settings']) await driver.openTab(tab);
  await driver.toggleSwitch('Sounds');
  await driver.pressButton('Reminders');

  const ownFile = new RegExp(
    `^GET ${baseURL}/(|favicon\\.ico|_expo/static/.+\\.(js|css)|assets/.+\\.(ttf|wav|png))$`,
  );
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});

test('automatic appearance is dark at night and follows the system by day', async ({ app }) => {
  const title = app.phone.getByRole('heading', { name: 'Dreamwick' });
  await expect(title).toHaveCSS('color', DARK_INK);

  await app.pressControl('Morning');

  await expect(title).toHaveCSS('color', LIGHT_INK);
});

test('a chosen appearance applies at night and survives a reload', async ({ app }) => {
  await app.openTab('Settings');
  await app.selectOption('Light');

  await app.page.reload();

  await expect(app.phone.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', LIGHT_INK);
});

for (const [path, expectedTitle] of [
  ['/nights/deleted', 'This night can’t be found'],
  ['/dream/deleted', 'This dream can’t be found'],
  ['/unknown', 'There’s nothing here'],
]) {
  test(`the link ${path} gets a page that leads Home`, async ({ app }) => {
    await app.page.goto(path);
    await app.expectText(expectedTitle);

    await app.pressButton('Go to Home');

    await expect(getButton(app.phone, 'Plan tonight')).toBeVisible();
  });
}

test('a double tap cannot confirm "Delete all data"', async ({ app }) => {
  await app.openTab('Settings');
  await app.pauseTimers();

  await app.pressButton('Delete all data');
  await app.page.clock.runFor(400);

  await expect(getButton(app.sheet, 'Delete everything')).toBeDisabled();
});

test('Back from a deep link goes to Home', async ({ app }) => {
  await app.page.goto('/legal/privacy');

  await app.pressButton('Back');

  await expect(getButton(app.phone, 'Plan tonight')).toBeVisible();
});

test('the user is told about an unreadable key, and the rest opens', async ({ app }) => {
  await app.addDream({ body: 'Still here' });
  await app.openTab('Home');

  await overwriteKeyAndRelaunch(app.page, 'dreamwick/data/reminders', '[{"id":');

  await app.expectText('Some data couldn’t be read');
  await app.openTab('Journal');
  await app.expectText('Still here');
});

test('data from a newer format is refused and left unchanged', async ({ app }) => {
  await app.addDream({ body: 'From the future' });
  const expectedStorage = { ...(await app.readAppStorage()), 'dreamwick/data/format/2': '2' };

  await overwriteKeyAndRelaunch(app.page, 'dreamwick/data/format/2', '2');

  await app.expectText('Update Dreamwick to continue');
  expect(await app.readAppStorage()).toEqual(expectedStorage);
});

test('a launch that cannot read storage can be retried', async ({ app }) => {
  const restoreReads = await relaunchWithUnreadableStorage(app.page);
  await app.expectText('Your journal didn’t open');

  await restoreReads();
  await app.pressButton('Try again');

  await expect(getButton(app.phone, 'Plan tonight')).toBeVisible();
});

test.describe('in a 24-hour region', () => {
  test.use({ locale: 'en-GB' });

  test('times have no AM or PM', async ({ app }) => {
    await app.startNight();
    await app.pressControl('Morning');

    await app.openLastReport();

    await app.expectText(/^23:00 to 0?7:30$/);
  });
});

for (const timezoneId of ['Pacific/Auckland', 'America/Los_Angeles']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('five saves leave the date unchanged', async ({ app }) => {
      await app.addDream({ title: 'Save 0', date: '2027-01-05' });

      for (let saveCount = 1; saveCount <= 5; saveCount++) {
        await app.pressButton(/^Save \d/);
        await app.saveDream({ title: `Save ${saveCount}` });
      }

      await expect(getButton(app.phone, 'Save 5 Tue, Jan 5')).toBeVisible();
    });

    for (const time of ['00:30', '23:30']) {
      test(`a dream written at ${time} gets the local date`, async ({ driver }) => {
        await driver.launchApp(`2027-01-11T${time}`);
        await driver.completeOnboarding();

        await driver.addDream({ body: 'Near midnight' });

        expect((await driver.readAppStorage())['dreamwick/data/entries']).toContain(
          '"date":"2027-01-11"',
        );
      });
    }
  });
}

test('a dream written in Auckland keeps its date and lucid rate in Los Angeles', async ({
  browser,
}) => {
  const aucklandContext = await browser.newContext({ timezoneId: 'Pacific/Auckland' });
  const auckland = new SimulatorDriver(await aucklandContext.newPage());
  await auckland.launchApp('2027-01-11T08:00');
  await auckland.completeOnboarding();
  for (const date of ['2027-01-08', '2027-01-09'])
    await auckland.addDream({ body: 'Ordinary', date });
  await auckland.addDream({ body: 'Before the flight', lucid: true });

  // The same instant is still January 10 in Los Angeles.
  const losAngelesContext = await browser.newContext({
    timezoneId: 'America/Los_Angeles',
    storageState: await aucklandContext.storageState(),
  });
  const losAngeles = new SimulatorDriver(await losAngelesContext.newPage());
  await losAngeles.page.goto('/journal');

  await expect(getButton(losAngeles.phone, /^Before the flight Mon, Jan 11/)).toBeVisible();
  await losAngeles.openTab('Trends');
  await losAngeles.expectText('1 of 3 nights');
  await Promise.all([aucklandContext.close(), losAngelesContext.close()]);
});
