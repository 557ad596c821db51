import { expect, test } from './support/fixtures';
import { getButton, type SimulatorDriver } from './support/simulatorDriver';

/** Sleeps lightly from 23:00 and dreams from 03:00 to 03:10, which plays exactly one cue. */
async function sleepWithOneCue(app: SimulatorDriver) {
  await app.pressWatchButton('Start');
  await app.pressControl('+1 h', 4);
  await app.selectControlOption('Force dreaming');
  await app.pressControl('+10 min');
  await app.selectControlOption('Force light');
}

async function openMorningReport(app: SimulatorDriver) {
  await app.pressControl('Morning');
  await app.openLastReport();
}

async function skipToEvening(app: SimulatorDriver) {
  await app.pressButton('Back');
  await app.pressControl('Evening');
}

async function liveCuedNight(
  app: SimulatorDriver,
  answer: string,
  dream: { body: string; signs?: string[] },
) {
  await sleepWithOneCue(app);
  await openMorningReport(app);
  await app.selectOption(answer);
  await app.pressButton('Write dream');
  await app.saveDream(dream);
}

test('a week of practice', async ({ app }) => {
  test.slow();
  await app.selectControlOption('Force light');

  await test.step('before the watch: five dreams from the week before', async () => {
    for (const day of ['06', '07', '08', '09', '10'])
      await app.addDream({ body: `Early dream ${day}`, date: `2027-01-${day}` });
    await app.openTab('Home');
  });

  await test.step('night 1: rehearsal on the wrist stores no cue', async () => {
    await app.pressButton('Plan tonight');
    await app.expectText('No alarm will ring.');
    await app.pickValue(/^Wake time/, '06:45');
    await app.pressButton('Send to watch');

    await app.pressWatchButton('Feel the cue');
    await expect(app.watch).toContainText('Rest your wrist');
    await app.pressControl('+30 s');
    await expect(app.haptics).toHaveCount(1);
    await app.pressWatchButton('Rehearse');
    await expect(app.watch).toContainText('I will know I am dreaming');
    await app.pressControl('+10 min');
    expect(await app.haptics.count()).toBeGreaterThan(3);

    await liveCuedNight(app, 'No', { body: 'A flooded library', signs: ['water', 'library'] });
    await app.expectText('Your watch played 1 cue, and you slept through it.');
    await skipToEvening(app);
  });

  await test.step('night 2: MILD offers the latest dream and the top signs', async () => {
    await app.pressButton(/^Intention/);
    await app.expectText('Go back into “A flooded library”');
    await app.selectOption('water');
    await app.expectText('with your sign “water”');
    await app.pressButton('Done');

    await sleepWithOneCue(app);
    await openMorningReport(app);
    await app.selectOption('No');
    await app.togglePill('No dream remembered');
    await app.expectNoText('Try a firmer cue');
    await skipToEvening(app);
  });

  await test.step('night 3: a third unnoticed night suggests a firmer cue, applied by one tap', async () => {
    await liveCuedNight(app, 'No', { body: 'A train with no driver' });
    await app.expectText('You didn’t notice the cue on your last 3 nights');
    await app.pressWatchButton('Done');
    await expect(app.watch).toContainText('2 · Medium');

    await app.pressButton('Use strength 3 · Firm');
    await expect(app.watch).toContainText('3 · Firm');
    await app.expectNoText('Try a firmer cue');
    await skipToEvening(app);
  });

  await test.step('night 4: Wake Back to Bed and the wake-up buzz', async () => {
    await app.pressButton('Plan tonight');
    await expect(getButton(app.phone, /^Wake time: 6:45/)).toBeVisible();
    await expect(app.phone.getByRole('radio', { name: '3 · Firm' })).toBeChecked();
    await app.toggleSwitch('Wake me');
    await app.toggleSwitch('Wake Back to Bed');
    await expect(getButton(app.phone, /^Gentle wake Suggested for tonight 4:30/)).toBeVisible();
    await app.pressButton('Send to watch');

    await sleepWithOneCue(app);
    await app.pressControl('+1 h');
    await app.pressControl('+10 min', 2);
    await expect(app.watch).toContainText('Stay up 15 min');
    await expect(app.watch).toContainText('I will know I am dreaming');
    await app.pressWatchButton('Rehearse');
    await app.pressControl('+10 min');
    await app.pressWatchButton('Back to bed');
    await app.pressControl('+1 h', 2);
    await app.pressControl('+30 s', 10);
    await expect(app.watch).toContainText('Good morning');

    await openMorningReport(app);
    await app.expectText('Your watch played 1 cue');
    await app.expectText(/^Wake Back to Bed$/);
    await app.selectOption('It made me lucid');
    await app.pressButton('Write dream');
    await expect(app.phone.getByRole('switch', { name: 'Lucid' })).toBeChecked();
    await app.saveDream({ body: 'I felt the taps and flew' });
    await skipToEvening(app);
  });

  await test.step('night 5: awake at 04:10, a dream is caught in one tap', async () => {
    await app.pressWatchButton(/^Skip/);
    await sleepWithOneCue(app);
    await app.pressWatchButton("I'm awake");

    await app.pressButton('Catch a dream');
    await expect(app.getField('What happened?')).toBeFocused();
    await expect(app.getField('What happened?')).toHaveCSS('background-color', 'rgb(15, 15, 17)');
    await app.page.keyboard.insertText('Water up to the windows');
    await app.phone
      .getByRole('group', { name: 'Found in your text' })
      .getByRole('checkbox', { name: 'water' })
      .click();
    await app.saveDream({});

    await app.pressControl('+1 h');
    await app.stopNight();
    await openMorningReport(app);
    await expect(app.phone.getByLabel(/^Sleep stages: Awake 1[01]\smin/)).toBeVisible();
    await expect(getButton(app.phone, /^Water up to the windows Today · water/)).toBeVisible();
    await skipToEvening(app);
  });

  await test.step('night 6: a low charge is predicted, and explains the missing cue', async () => {
    await app.sendPlan({ wbtb: false });
    await app.controls.getByRole('slider', { name: 'Watch battery' }).fill('30');
    await expect(app.watch).toContainText('Charge may not last the night');

    await app.pressWatchButton('Start');
    await openMorningReport(app);
    await app.expectText('No cue played because the watch’s battery ran low');
    await skipToEvening(app);
  });

  await test.step('night 7: a cue noticed in the dream, then a reality check by day', async () => {
    await liveCuedNight(app, 'In my dream', { body: 'Knocking on a boat', signs: ['water'] });
    await app.pressButton('Back');
    await app.openRealityCheck('08:05');
    await app.pressButton('Reality check done');
  });

  await test.step('Home shows the week', async () => {
    for (const name of [
      'Tuesday: dream written, night recorded',
      'Wednesday: no dream remembered, night recorded',
      'Friday: lucid dream, night recorded',
      'Monday: dream written, night recorded, practised',
    ]) {
      await expect(app.phone.getByRole('img', { name, exact: true })).toBeVisible();
    }
  });

  await test.step('Trends compare only sides that have five nights', async () => {
    const getCard = (name: string) => app.phone.getByRole('group', { name, exact: true });
    await app.openTab('Trends');
    await expect(getCard('Lucid rate')).toContainText(
      /20%Lucid on 1 of 5 nights.*Up 20 pts.*from 0 of 5/,
    );
    await expect(
      app.phone.getByRole('img', { name: 'Dream calendar: dreams on 10 days, lucid on 1' }),
    ).toBeVisible();
    await expect(getCard('Cues that woke you, by strength')).toContainText(
      /Medium0 of 3 cues.*Firm0 of 3 cues/,
    );
    await expect(getCard('Lucid rate and cues')).not.toContainText('%');

    await app.selectOption('30 days');
    await expect(getCard('Lucid rate and cues')).toContainText(/1 of 5 nights20%.*0 of 5 nights0%/);
    await expect(getCard('Lucid rate and Wake Back to Bed')).toContainText(
      /1 of 1 night–.*0 of 9 nights–/,
    );
  });
});
