import { addSampleData } from '@/dev/sampleData/addSampleData';
import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createDraft, NOW, TODAY } from '@/dev/storage/recordFactories';
import { launchApp, TestApp } from '@/dev/storage/testApp';
import { DAY_MS } from '@/src/domain/time';

let loadedApp;
beforeAll(async () => {
  const storage = new MemoryKeyValueStore();
  await addSampleData(storage, { now: NOW, size: 'tenYears' });
  loadedApp = await launchApp(storage);
});

// The history loads one page per timer, so it stays unloaded until a test runs the timers.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function launchWithoutHistory(previousApp = loadedApp, now = NOW) {
  jest.clearAllTimers();
  const app = new TestApp(new MemoryKeyValueStore(previousApp.storage.getSnapshot()));
  app.now = now;
  await app.actions.loadData();
  return app;
}

async function launchWithHistory() {
  const app = await launchWithoutHistory();
  await jest.runAllTimersAsync();
  return app;
}

test('ten years load in full within the limits of Android', () => {
  const { sessions, entries, quarantinedCount } = loadedApp.state;
  expect([sessions.length, entries.length, quarantinedCount]).toEqual([3650, 5000, 0]);
});

test('a launch reads under 1 MB', async () => {
  const app = await launchWithoutHistory();
  expect(app.state).toMatchObject({ loadStatus: 'ready', historyStatus: 'loading' });
  expect(app.storage.bytesRead).toBeLessThan(1_000_000);
});

test.each(['sessions', 'entries', 'trainingSessions'])(
  'a launch loads the %s of the last 14 days',
  async (field) => {
    const isRecent = ({ date }) => date >= '2026-12-25';
    const app = await launchWithoutHistory();
    expect(app.state[field].filter(isRecent)).toEqual(loadedApp.state[field].filter(isRecent));
  },
);

test('a launch after a year without use loads the newest entry from any page', async () => {
  const app = await launchWithHistory();
  const { id } = app.state.entries.at(-1);
  await app.actions.saveEntry(createDraft({ id, date: TODAY }));
  expect((await launchWithoutHistory(app, NOW + 365 * DAY_MS)).state.entries[0].id).toBe(id);
});

test('the history load rebuilds a missing pageDates index', async () => {
  const previousApp = await launchWithHistory();
  await previousApp.storage.removeItem('dreamwick/data/pageDates');
  const repairedApp = await launchWithoutHistory(previousApp);
  await jest.runAllTimersAsync();
  expect((await launchWithoutHistory(repairedApp)).storage.bytesRead).toBeLessThan(1_000_000);
});

test('the history load reads at most one page per task', async () => {
  const app = await launchWithoutHistory();
  while (app.state.historyStatus === 'loading') {
    app.storage.bytesRead = 0;
    await jest.runOnlyPendingTimersAsync();
    expect(app.storage.bytesRead).toBeLessThan(110_000);
  }
});

test('the history load publishes fewer than ten times', async () => {
  const app = await launchWithoutHistory();
  const listener = jest.fn();
  app.store.state.subscribe(listener);
  await jest.runAllTimersAsync();
  expect(app.state.historyStatus).toBe('ready');
  expect(listener.mock.calls.length).toBeLessThan(10);
});

test.each([
  ['a draft is saved', (app) => app.actions.saveDraft(createDraft())],
  ['a new entry is saved', (app) => app.actions.saveEntry(createDraft({ signNames: ['water'] }))],
  [
    'a backdated entry is saved',
    (app) => app.actions.saveEntry(createDraft({ date: '2020-03-01' })),
  ],
  ['last night is stored', (app) => app.deliverNight('night')],
  ['the newest report opens', (app) => app.actions.loadNightDetail(app.state.sessions[0].id)],
])('%s before the history has loaded', async (_, operation) => {
  const app = await launchWithoutHistory();
  await operation(app);
  expect(app.state.historyStatus).toBe('loading');
});

test('an entry saved during the history load joins the complete journal', async () => {
  const app = await launchWithoutHistory();
  await app.actions.saveEntry(createDraft());
  await jest.runAllTimersAsync();
  const getIds = ({ state }) => state.entries.map(({ id }) => id);
  expect(getIds(app)).toEqual(['entry', ...getIds(loadedApp)]);
});

test('a backdated entry is linked to its night once the history has loaded', async () => {
  const { id, date } = loadedApp.state.sessions.at(-1);
  const app = await launchWithoutHistory();
  await app.actions.saveEntry(createDraft({ date }));
  await jest.runAllTimersAsync();
  expect(app.state.entries.find((entry) => entry.id === 'entry').sessionId).toBe(id);
});

test('the later of two saves wins during the history load', async () => {
  const app = await launchWithoutHistory();
  await Promise.all([
    app.actions.saveEntry(createDraft({ date: '2020-03-01', body: 'First' })),
    app.actions.saveEntry(createDraft({ body: 'Second' })),
    jest.runAllTimersAsync(),
  ]);
  expect(app.state.entries[0]).toMatchObject({ id: 'entry', body: 'Second' });
});

test('a restored draft of an entry that has not loaded yet updates that entry', async () => {
  const previousApp = await launchWithHistory();
  const { id, createdAt } = previousApp.state.entries.at(-1);
  await previousApp.actions.saveDraft(createDraft({ id, signNames: ['lanterns'] }));

  const app = await launchWithoutHistory(previousApp);
  await Promise.all([app.actions.saveEntry(app.state.drafts[0]), jest.runAllTimersAsync()]);
  expect(app.state.entries[0]).toMatchObject({ id, createdAt });
  expect(app.getSignNames(id)).toEqual(['lanterns']);
});

test('saving a dream writes under 5% of the journal', async () => {
  const app = await launchWithHistory();
  await app.actions.saveEntry(createDraft({ signNames: ['water', 'lanterns'] }));
  expect(app.storage.bytesWritten).toBeLessThan(
    0.05 * app.storage.getStoredBytes('dreamwick/data/entries'),
  );
});
