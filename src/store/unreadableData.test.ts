import { readStoredRows } from '@/dev/storage/inspectStorage';
import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createDraft, createEntry, createNight, PLAN_INPUT } from '@/dev/storage/recordFactories';
import { launchApp, launchOnboardedApp } from '@/dev/storage/testApp';

let initialApp;
beforeAll(async () => {
  initialApp = await launchOnboardedApp();
  await initialApp.actions.sendPlan(PLAN_INPUT);
  await initialApp.deliverNight('night');
  await initialApp.actions.saveCueAnswer('night', 'inDream');
  await initialApp.actions.saveEntry(createDraft({ signNames: ['teeth'] }));
  await initialApp.actions.saveDraft(createDraft({ id: 'draft' }));
});

function getKey(name) {
  return `dreamwick/data/${name}`;
}

function launchWithValue(name, value) {
  return launchApp(
    new MemoryKeyValueStore({ ...initialApp.storage.getSnapshot(), [getKey(name)]: value }),
  );
}

function relaunchWithReadFault(app, ...names) {
  const storage = new MemoryKeyValueStore(app.storage.getSnapshot());
  for (const name of names) storage.unreadableKeys.add(getKey(name));
  return launchApp(storage);
}

function launchWithReadFault(...names) {
  return relaunchWithReadFault(initialApp, ...names);
}

function deliverNewNight(app) {
  return app.deliverResult(
    createNight(initialApp.state.settings.installationId, 'new-night', '2027-01-09'),
  );
}

async function writeToEveryTable(app) {
  await app.actions.updateSettings({ rhythm: 'B' });
  await app.actions.sendPlan(PLAN_INPUT);
  await deliverNewNight(app);
  await app.actions.saveCueAnswer('new-night', 'wokeMe');
  await app.actions.saveDraft(createDraft({ id: 'new-entry' }));
  await app.actions.saveEntry(createDraft({ id: 'new-entry', signNames: ['teeth'] }));
  await app.actions.dismissQuarantineNotice();
}

describe.each([
  'settings',
  'plans',
  'planCounter',
  'sessions',
  'cueEvents',
  'cueFeedback',
  'calibration',
  'entries',
  'signs',
  'entryTags',
  'drafts',
])('an unreadable %s key', (name) => {
  describe.each([
    ['the read throws', () => launchWithReadFault(name)],
    ['the JSON is truncated', () => launchWithValue(name, '[{"id":"entry","bo')],
    ['the JSON is not an array', () => launchWithValue(name, 'null')],
  ])('when %s', (_, launch) => {
    test('is reported while the rest opens', async () => {
      expect((await launch()).state).toMatchObject({
        loadStatus: 'ready',
        historyStatus: 'ready',
        quarantinedCount: 1,
      });
    });

    test('keeps its value through later writes', async () => {
      const app = await launch();
      const value = app.storage.getSnapshot()[getKey(name)];
      expect(app.storage.writeCount).toBe(0);
      await writeToEveryTable(app);
      expect(app.storage.getSnapshot()[getKey(name)]).toBe(value);
    });
  });

  test('returns with its links, beside newer data, once it is readable again', async () => {
    const app = await launchWithReadFault(name);
    await writeToEveryTable(app);
    const recoveredApp = await app.relaunch();
    expect(recoveredApp.state).toMatchObject({
      settings: { ...initialApp.state.settings, rhythm: 'B' },
      plan: { sequence: 2 },
      sessions: [{ id: 'new-night' }, { id: 'night' }],
      entries: [{ id: 'entry', sessionId: 'night' }, { id: 'new-entry' }],
      signs: [{ name: 'teeth' }],
      drafts: [{ id: 'draft' }],
    });
    expect(['entry', 'new-entry'].map((id) => recoveredApp.getSignNames(id))).toEqual([
      ['teeth'],
      ['teeth'],
    ]);
    expect((await recoveredApp.actions.loadNightDetail('night')).cues).toHaveLength(2);
  });
});

describe('an invalid row', () => {
  const invalidRow = { id: 'entry', body: 'The only copy', vividness: 'high' };
  const value = JSON.stringify([invalidRow, createEntry({ id: 'valid' })]);

  test('is reported while the other rows of its key open', async () => {
    const app = await launchWithValue('entries', value);
    expect(app.state).toMatchObject({ quarantinedCount: 1, entries: [{ id: 'valid' }] });
  });

  test('is kept when its key is rewritten', async () => {
    const app = await launchWithValue('entries', value);
    await app.actions.deleteEntry('valid');
    expect(readStoredRows(app.storage, 'entries')).toEqual([invalidRow]);
  });

  test('keeps the tags that refer to it', async () => {
    const app = await launchWithValue('entries', value);
    expect(readStoredRows(app.storage, 'entryTags')).toMatchObject([{ entryId: 'entry' }]);
  });

  test('is not reported again after the notice is dismissed', async () => {
    const app = await launchWithValue('entries', value);
    await app.actions.dismissQuarantineNotice();
    expect((await app.relaunch()).state.quarantinedCount).toBe(0);
  });

  test('is reported if it appears after the notice was dismissed', async () => {
    const app = await launchWithValue('entries', value);
    await app.actions.dismissQuarantineNotice();
    await app.storage.setItem(getKey('entries'), JSON.stringify([invalidRow, 42]));
    expect((await app.relaunch()).state.quarantinedCount).toBe(1);
  });
});

test('unreadable epochs are reported when the night is opened', async () => {
  const app = await launchWithValue('epochs/night', '{"stages":"ww"}');
  await expect(app.actions.loadEpochs('night')).rejects.toThrow('unreadable');
  expect(app.state.quarantinedCount).toBe(1);
});

test('an edit keeps the tags of unreadable signs', async () => {
  const app = await launchWithReadFault('signs');
  await app.actions.saveEntry(createDraft({ signNames: ['water'] }));
  expect((await app.relaunch()).getSignNames('entry')).toEqual(['teeth', 'water']);
});

test('a merge keeps the sign that unreadable tags refer to', async () => {
  const app = await launchWithReadFault('entryTags');
  await app.actions.saveEntry(createDraft({ id: 'new-entry', signNames: ['tooth'] }));
  await app.actions.renameSign(initialApp.state.signs[0].id, 'tooth');
  expect((await app.relaunch()).getSignNames('entry')).toEqual(['teeth']);
});

test('unreadable settings take the installation id from the newest plan', async () => {
  const app = await launchWithReadFault('settings');
  expect(app.state.settings).toEqual(initialApp.state.settings);
});

test('a night is stored when the installation id cannot be read from any key', async () => {
  const app = await launchWithReadFault('settings', 'plans');
  await app.actions.completeOnboarding();
  await deliverNewNight(app);
  expect(app.state.sessions[0].id).toBe('new-night');
});

test('the plan counter continues when the plans are unreadable', async () => {
  const app = await launchWithReadFault('plans');
  await app.actions.sendPlan(PLAN_INPUT);
  expect(app.sentPlans).toMatchObject([{ sequence: 2 }]);
});

describe('after a dismissed notice, an unreadable key is reported', () => {
  test('if the notice was for an invalid row of that key', async () => {
    const app = await launchWithValue('entries', JSON.stringify([42, createEntry()]));
    await app.actions.dismissQuarantineNotice();
    expect((await relaunchWithReadFault(app, 'entries')).state.quarantinedCount).toBe(1);
  });

  test('if the key was readable in between', async () => {
    const app = await launchWithReadFault('entries');
    await app.actions.dismissQuarantineNotice();
    const recoveredApp = await app.relaunch();
    expect((await relaunchWithReadFault(recoveredApp, 'entries')).state.quarantinedCount).toBe(1);
  });
});

describe('when unreadable settings force a second onboarding', () => {
  let originalSettings;
  let app;
  beforeEach(async () => {
    const firstRun = await launchOnboardedApp();
    await firstRun.actions.updateSettings({ rhythm: 'C', intention: 'My own words' });
    originalSettings = firstRun.state.settings;
    app = await relaunchWithReadFault(firstRun, 'settings');
    await app.actions.completeOnboarding();
  });

  test('the original settings return, with the changes made since', async () => {
    await app.actions.updateSettings({ appearance: 'dark' });
    expect((await app.relaunch()).state.settings).toEqual({
      ...originalSettings,
      appearance: 'dark',
    });
  });

  test('the new installation id stays if a plan was sent with it', async () => {
    await app.actions.sendPlan(PLAN_INPUT);
    const { installationId } = app.state.settings;
    expect((await app.relaunch()).state.settings.installationId).toBe(installationId);
  });

  test('a recovered field can be set to its default again', async () => {
    const recoveredApp = await app.relaunch();
    await recoveredApp.actions.updateSettings({ rhythm: 'A' });
    expect((await recoveredApp.relaunch()).state.settings.rhythm).toBe('A');
  });
});

test('a draft that was unreadable while its entry was saved returns under its own id', async () => {
  const firstRun = await launchOnboardedApp();
  await firstRun.actions.saveEntry(createDraft());
  await firstRun.actions.saveDraft(createDraft({ body: 'Older edit' }));
  const app = await relaunchWithReadFault(firstRun, 'drafts');
  app.now += 1;
  await app.actions.saveEntry(createDraft({ body: 'Newer edit' }));

  expect((await app.relaunch()).state.drafts).toMatchObject([
    { id: expect.not.stringMatching(/^entry$/), body: 'Older edit' },
  ]);
});

test('a draft that was unreadable does not undo the signs of a later save', async () => {
  const firstRun = await initialApp.relaunch();
  await firstRun.actions.saveDraft(createDraft({ signNames: ['owl'] }));
  const app = await relaunchWithReadFault(firstRun, 'drafts');
  app.now += 1;
  await app.actions.saveEntry(createDraft({ signNames: ['moon', 'teeth'] }));

  expect((await app.relaunch()).getSignNames('entry')).toEqual(['moon', 'teeth']);
});

test('the draft of an unreadable entry is saved beside that entry', async () => {
  const firstRun = await launchOnboardedApp();
  await firstRun.actions.saveEntry(createDraft({ body: 'Original' }));
  await firstRun.actions.saveDraft(createDraft({ body: 'Edited' }));
  const app = await relaunchWithReadFault(firstRun, 'entries');
  await app.actions.saveEntry(app.state.drafts[0]);

  expect((await app.relaunch()).state.entries).toMatchObject([
    { body: 'Original' },
    { body: 'Edited' },
  ]);
});

test('an entry that is unreadable twice keeps both of its drafts', async () => {
  let app = await launchOnboardedApp();
  await app.actions.saveEntry(createDraft());
  for (const body of ['First edit', 'Second edit']) {
    await app.actions.saveDraft(createDraft({ body }));
    app = await (await relaunchWithReadFault(app, 'entries')).relaunch();
  }

  expect(app.state.drafts).toMatchObject([{ body: 'First edit' }, { body: 'Second edit' }]);
});

test('an entry saved while the sessions were unreadable is linked afterwards', async () => {
  const app = await launchWithReadFault('sessions');
  await app.actions.saveEntry(createDraft({ id: 'new-entry' }));
  expect((await app.relaunch()).state.entries[1]).toMatchObject({
    id: 'new-entry',
    sessionId: 'night',
  });
});
