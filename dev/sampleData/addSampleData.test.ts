import { findIntegrityViolations } from '@/dev/storage/inspectStorage';
import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createDraft, PLAN_INPUT, TODAY } from '@/dev/storage/recordFactories';
import { launchApp, launchOnboardedApp } from '@/dev/storage/testApp';
import { getNightDate } from '@/src/domain/nightSchedule';
import { DAY_MS, EPOCH_MS } from '@/src/domain/time';

import { addSampleData } from './addSampleData';

const now = new Date(`${TODAY}T22:00`).getTime();

async function launchWithSampleData(options = {}) {
  const storage = new MemoryKeyValueStore();
  await addSampleData(storage, { now, ...options });
  return launchApp(storage);
}

describe('three months on a fresh install', () => {
  let app;
  beforeAll(async () => {
    app = await launchWithSampleData();
  });

  test('onboarding is complete', () => {
    expect(app.state.settings).toMatchObject({
      disclaimerAccepted: true,
      installationId: expect.any(String),
    });
  });

  test('every reference resolves', () => {
    expect(findIntegrityViolations(app.storage)).toEqual([]);
  });

  test('no dream title repeats', () => {
    expect(new Set(app.state.entries.map(({ title }) => title)).size).toBe(72);
  });

  test('about one journal date in five is lucid', () => {
    const countDates = (entries) => new Set(entries.map(({ date }) => date)).size;
    const { entries } = app.state;
    expect(countDates(entries.filter(({ lucid }) => lucid)) / countDates(entries)).toBeCloseTo(
      0.2,
      1,
    );
  });

  test.each([
    ['no cue', { cueCount: 0 }],
    ['three awakenings', { cuesDisabled: true }],
    ['a battery end', { endReason: 'battery' }],
    ['Wake Back to Bed', { wbtbInterval: expect.anything() }],
  ])('some night has %s', (_, fields) => {
    expect(app.state.sessions).toContainEqual(expect.objectContaining(fields));
  });

  test('each night is dated as the watch would date it', () => {
    const { sessions } = app.state;
    expect(sessions.map(({ date }) => date)).toEqual(
      sessions.map(({ startAt, timeZone }) => getNightDate(startAt, timeZone)),
    );
  });

  test('each cue follows five dreaming epochs inside the cue window', async () => {
    expect.hasAssertions();
    for (const session of app.state.sessions) {
      const { epochs, cues } = await app.actions.loadNightDetail(session.id);
      for (const cue of cues) {
        const index = (cue.at - session.startAt) / EPOCH_MS;
        expect(epochs.slice(index - 5, index).map(({ stage }) => stage)).toEqual(
          Array(5).fill('rem'),
        );
        expect(cue.at).toBeGreaterThanOrEqual(session.cueWindowStart);
      }
    }
  });

  test('adding them again changes nothing', async () => {
    const { storage } = await app.relaunch();
    await addSampleData(storage, { now });
    expect(storage.getSnapshot()).toEqual(app.storage.getSnapshot());
  });

  test('adding them again a day later adds one night', async () => {
    const { storage } = await app.relaunch();
    await addSampleData(storage, { now: now + DAY_MS });
    expect((await launchApp(storage)).state.sessions.slice(1)).toEqual(app.state.sessions);
  });
});

describe('three months added to existing data', () => {
  let previousState;
  let app;
  beforeAll(async () => {
    const previousApp = await launchOnboardedApp();
    await previousApp.actions.sendPlan({ ...PLAN_INPUT, wakeTime: '05:55' });
    await previousApp.deliverNight('night');
    await previousApp.actions.saveEntry(createDraft({ signNames: ['Water'] }));
    previousState = previousApp.state;
    await addSampleData(previousApp.storage, { now });
    app = await previousApp.relaunch();
  });

  test('a date in use keeps only its own night and dream', () => {
    const isToday = ({ date }) => date === TODAY;
    expect(app.state.sessions.filter(isToday)).toEqual(previousState.sessions);
    expect(app.state.entries.filter(isToday)).toEqual(previousState.entries);
  });

  test('the current plan stays the newest, with a higher counter', () => {
    const { installationId, wakeTime, sequence } = previousState.plan;
    expect(app.state.plan).toMatchObject({ installationId, wakeTime });
    expect(app.state.plan.sequence).toBeGreaterThan(sequence);
  });
});

test('a night still in progress is not generated', async () => {
  const app = await launchWithSampleData({
    size: 'oneWeek',
    now: new Date(`${TODAY}T03:00`).getTime(),
  });
  expect(app.state.sessions[0].date).toBe('2027-01-07');
});

test('isLastNightLong makes the newest night 14 hours long', async () => {
  const app = await launchWithSampleData({ size: 'oneWeek', isLastNightLong: true });
  expect(await app.actions.loadEpochs(app.state.sessions[0].id)).toHaveLength(14 * 120);
});
