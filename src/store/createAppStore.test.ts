import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createDraft, createNight, PLAN_INPUT } from '@/dev/storage/recordFactories';
import { launchApp, launchOnboardedApp } from '@/dev/storage/testApp';

jest.spyOn(console, 'warn').mockImplementation(() => undefined);

describe('loading', () => {
  test('a fresh install writes nothing', async () => {
    const app = await launchApp();
    expect(app.state).toMatchObject({ loadStatus: 'ready', historyStatus: 'ready' });
    expect(app.storage.writeCount).toBe(0);
  });

  test('an interrupted deletion of all data is reported as such, not as a failed load', async () => {
    const app = await launchOnboardedApp();
    app.storage.injectWriteFault(3, 'stop');
    await expect(app.actions.deleteAllData()).rejects.toThrow();
    await app.actions.loadData();
    expect(app.state.loadStatus).toBe('eraseFailed');
  });

  test('a failed load succeeds on retry', async () => {
    const { storage } = await launchOnboardedApp();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
    const app = await launchApp(storage);
    expect(app.state.loadStatus).toBe('failed');
    await app.actions.loadData();
    expect(app.state).toMatchObject({
      loadStatus: 'ready',
      settings: { disclaimerAccepted: true },
    });
  });

  test('a second load leaves the state unchanged', async () => {
    const app = await launchOnboardedApp();
    const previousState = app.state;
    await app.actions.loadData();
    expect(app.state).toBe(previousState);
  });
});

describe('data of a newer format', () => {
  const snapshot = { 'dreamwick/data/format/2': 'true', 'dreamwick/data/entries': '{"rows":[]}' };

  test('is refused', async () => {
    const app = await launchApp(new MemoryKeyValueStore(snapshot));
    expect(app.state.loadStatus).toBe('newerFormat');
  });

  test('is not removed by a pending erase', async () => {
    const erasingSnapshot = { ...snapshot, 'dreamwick/data/pendingErase': '' };
    const app = await launchApp(new MemoryKeyValueStore(erasingSnapshot));
    expect(app.storage.getSnapshot()).toEqual(erasingSnapshot);
  });

  test.each(['completeOnboarding', 'saveEntry', 'deleteAllData'])(
    'is not overwritten by %s',
    async (actionName) => {
      const app = await launchApp(new MemoryKeyValueStore(snapshot));
      await expect(app.actions[actionName](createDraft())).rejects.toThrow('newerFormat');
      expect(app.storage.getSnapshot()).toEqual(snapshot);
    },
  );
});

describe('deleting all data', () => {
  let app;
  let installationId;
  beforeEach(async () => {
    app = await launchOnboardedApp();
    installationId = app.state.settings.installationId;
    await app.actions.sendPlan(PLAN_INPUT);
    await app.deliverNight('night');
    await app.actions.saveEntry(createDraft({ signNames: ['teeth'] }));
  });

  test('returns to the state of a fresh install', async () => {
    await app.actions.deleteAllData();
    await app.waitForHistory();
    expect(app.state).toEqual((await launchApp()).state);
  });

  test('removes every data key, including unknown ones, and no other key', async () => {
    await app.storage.setItem('dreamwick/data/unknown', '?');
    await app.storage.setItem('dreamwick/link', '{}');
    await app.actions.deleteAllData();
    expect(await app.storage.getAllKeys()).toEqual(['dreamwick/link']);
  });

  test('erases the watch', async () => {
    await app.actions.deleteAllData();
    expect(app.erasedInstallationIds).toEqual([installationId]);
  });

  test('cancels the reminders', async () => {
    await app.actions.deleteAllData();
    expect(app.reminderSchedules).toEqual([[]]);
  });

  test('leaves no key when other writes are in progress', async () => {
    await Promise.allSettled([
      app.deliverNight('earlier', '2026-01-01'),
      app.actions.deleteAllData(),
      app.actions.saveEntry(createDraft({ id: 'late', signNames: ['water'] })),
    ]);
    expect(await app.storage.getAllKeys()).toEqual([]);
  });

  test('drops a night of the deleted installation that arrives afterwards', async () => {
    await app.actions.deleteAllData();
    await app.deliverResult(createNight(installationId, 'late'));
    expect(await app.storage.getAllKeys()).toEqual([]);
  });

  test('gives the next onboarding a new installation id', async () => {
    await app.actions.deleteAllData();
    await app.actions.completeOnboarding();
    expect([installationId, null]).not.toContain(app.state.settings.installationId);
  });
});
