import { findIntegrityViolations } from '@/dev/storage/inspectStorage';
import { createDraft, PLAN_INPUT, TODAY } from '@/dev/storage/recordFactories';
import { launchOnboardedApp } from '@/dev/storage/testApp';

jest.spyOn(console, 'warn').mockImplementation(() => undefined);

const YESTERDAY = '2027-01-07';
const LONG_BODY = 'z'.repeat(10_000);

let initialApp;

/** The entries span two pages, and one more long edit overflows the first. */
beforeAll(async () => {
  initialApp = await launchOnboardedApp();
  const { actions } = initialApp;
  await actions.sendPlan(PLAN_INPUT);
  await initialApp.deliverNight('stored-night', YESTERDAY);
  await actions.saveCueAnswer('stored-night', 'inDream');

  const drafts = Array.from({ length: 17 }, (_, index) =>
    createDraft({
      id: `entry-${index}`,
      date: index % 2 === 0 ? TODAY : YESTERDAY,
      signNames: index % 3 === 0 ? ['sea', 'water'] : ['sea'],
    }),
  );
  for (const draft of drafts.slice(0, 15)) await actions.saveEntry(draft);
  for (const draft of drafts.slice(1, 15)) await actions.saveEntry({ ...draft, body: LONG_BODY });
  for (const draft of drafts.slice(15)) await actions.saveEntry(draft);
  await actions.saveDraft(createDraft({ id: 'new-entry' }));
});

function getSeaSignId() {
  return initialApp.state.signs.find(({ name }) => name === 'sea').id;
}

/** What the user has confirmed, without generated ids. */
function getConfirmedData(app) {
  const { settings, plan, sessions, cueAnswerBySessionId, entries } = app.state;
  return {
    settings,
    sessions,
    cueAnswerBySessionId,
    plan: plan && { ...plan, id: null, sequence: null },
    entries: entries.map((entry) => ({ ...entry, signNames: app.getSignNames(entry.id) })),
  };
}

/** Runs `operation` once per write that it makes, with a fault injected at that write. */
async function runWithFaultAtEachWrite(operation, mode) {
  const completedApp = await initialApp.relaunch();
  await operation(completedApp);
  expect(completedApp.storage.writeCount).toBeGreaterThan(1);

  const runs = [];
  for (let writeOffset = 1; writeOffset <= completedApp.storage.writeCount; writeOffset += 1) {
    const app = await initialApp.relaunch();
    app.storage.injectWriteFault(writeOffset, mode);
    const [{ status }] = await Promise.allSettled([operation(app)]);
    runs.push({ app, isConfirmed: status === 'fulfilled' });
  }
  return { runs, completedData: getConfirmedData(completedApp) };
}

const OPERATIONS = {
  'saving an entry with new and existing signs': (app) =>
    app.actions.saveEntry(createDraft({ id: 'new-entry', signNames: ['sea', 'teeth'] })),
  'an edit that moves an entry to another page': (app) =>
    app.actions.saveEntry(
      createDraft({ id: 'entry-0', body: LONG_BODY, signNames: ['sea', 'water'] }),
    ),
  'deleting an entry with tags': (app) => app.actions.deleteEntry('entry-0'),
  'merging signs': (app) => app.actions.renameSign(getSeaSignId(), 'Water'),
  'deleting a sign': (app) => app.actions.deleteSign(getSeaSignId()),
  'deleting a night': (app) => app.actions.deleteNight('stored-night'),
  'sending a plan': (app) => app.actions.sendPlan({ ...PLAN_INPUT, wakeTime: '06:00' }),
  'changing the battery guard': (app) => app.actions.updateSettings({ batteryGuardPct: 25 }),
  'deleting all data': (app) => app.actions.deleteAllData(),
};
const receiveNight = (app) => app.deliverNight('new-night');

describe.each(['fail', 'stop'])('with a "%s" fault at each write, after a relaunch', (mode) => {
  test.each(Object.entries(OPERATIONS))(
    '%s is complete, or else unconfirmed and without effect',
    async (_, operation) => {
      const { runs, completedData } = await runWithFaultAtEachWrite(operation, mode);
      for (const { app, isConfirmed } of runs) {
        const allowedData = isConfirmed
          ? [completedData]
          : [completedData, getConfirmedData(initialApp)];
        expect(allowedData).toContainEqual(getConfirmedData(await app.relaunch()));
      }
    },
  );

  test.each([...Object.entries(OPERATIONS), ['receiving a night', receiveNight]])(
    '%s leaves no duplicate or dangling row',
    async (_, operation) => {
      for (const { app } of (await runWithFaultAtEachWrite(operation, mode)).runs) {
        expect(findIntegrityViolations((await app.relaunch()).storage)).toEqual([]);
      }
    },
  );

  test('a night is stored and linked once the watch has repeated an unacknowledged delivery', async () => {
    const { runs, completedData } = await runWithFaultAtEachWrite(receiveNight, mode);
    for (const { app, isConfirmed } of runs) {
      const relaunched = await app.relaunch();
      if (!isConfirmed) await receiveNight(relaunched);
      expect(getConfirmedData(relaunched)).toEqual(completedData);
    }
  });

  test.each([
    ['a new entry', { id: 'entry-17' }],
    ['an edit', { id: 'entry-0', body: 'Edited' }],
    ['an edit that moves to another page', { id: 'entry-0', body: LONG_BODY }],
  ])('%s is either saved with its signs or still a draft', async (_, fields) => {
    const draft = createDraft({ ...fields, signNames: ['teeth'] });
    async function editEntry(app) {
      app.now += 1;
      await app.actions.saveDraft(draft);
      await app.actions.saveEntry(draft);
    }
    // The first run interrupts saveDraft itself.
    for (const { app } of (await runWithFaultAtEachWrite(editEntry, mode)).runs.slice(1)) {
      const relaunched = await app.relaunch();
      const { entries, drafts } = relaunched.state;
      const isSaved = entries.some(({ id, body }) => id === draft.id && body === draft.body);
      expect(drafts).toEqual(
        isSaved ? initialApp.state.drafts : [...initialApp.state.drafts, draft],
      );
      if (isSaved) expect(relaunched.getSignNames(draft.id)).toEqual(['teeth']);
    }
  });

  test('a started deletion of all data removes every key and erases the watch', async () => {
    const { runs } = await runWithFaultAtEachWrite(OPERATIONS['deleting all data'], mode);
    // A stop at the first write precedes the start.
    for (const { app } of mode === 'stop' ? runs.slice(1) : runs) {
      const relaunched = await app.relaunch();
      expect(await relaunched.storage.getAllKeys()).toEqual([]);
      expect([...app.erasedInstallationIds, ...relaunched.erasedInstallationIds]).toContain(
        initialApp.state.settings.installationId,
      );
    }
  });
});

describe('when one write fails and the app keeps running', () => {
  test.each([...Object.entries(OPERATIONS), ['receiving a night', receiveNight]])(
    '%s succeeds on retry',
    async (_, operation) => {
      const { runs, completedData } = await runWithFaultAtEachWrite(operation, 'fail');
      for (const { app } of runs) {
        if (app.state.loadStatus !== 'ready') await app.actions.loadData();
        await operation(app);
        expect(getConfirmedData(app)).toEqual(completedData);
        expect(getConfirmedData(await app.relaunch())).toEqual(completedData);
      }
    },
  );

  test('no entry is accepted while an unfinished deletion of all data could remove it', async () => {
    const app = await initialApp.relaunch();
    app.storage.injectWriteFault(3, 'fail');
    await expect(app.actions.deleteAllData()).rejects.toThrow('write fault');
    await expect(app.actions.saveEntry(createDraft())).rejects.toThrow('not open');
  });
});

describe('when storage is full', () => {
  let app;
  beforeEach(async () => {
    app = await initialApp.relaunch();
    app.storage.limits = { ...app.storage.limits, maxTotalBytes: app.storage.getStoredBytes() };
  });

  test('saving an entry is rejected and keeps its draft', async () => {
    await expect(app.actions.saveEntry(createDraft({ id: 'new-entry' }))).rejects.toThrow('full');
    expect(app.state).toEqual(initialApp.state);
  });

  test('an edit that needs no more space is saved', async () => {
    await app.actions.saveEntry(
      createDraft({ id: 'entry-2', body: 'Shorter', signNames: ['sea'] }),
    );
    expect(app.state.entries.find(({ id }) => id === 'entry-2').body).toBe('Shorter');
  });

  test('a night is not acknowledged, so that it stays on the watch', async () => {
    await expect(receiveNight(app)).rejects.toThrow('full');
  });

  test('deleting a night frees space for an entry', async () => {
    await app.actions.deleteNight('stored-night');
    await expect(app.actions.saveEntry(createDraft({ id: 'new-entry' }))).resolves.toBeUndefined();
  });

  test('deleting a night leaves no dangling row after a power cut at any write', async () => {
    await app.actions.deleteNight('stored-night');
    for (let writeOffset = 1; writeOffset <= app.storage.writeCount; writeOffset += 1) {
      const interruptedApp = await initialApp.relaunch();
      interruptedApp.storage.limits = app.storage.limits;
      interruptedApp.storage.injectWriteFault(writeOffset, 'stop');
      await Promise.allSettled([interruptedApp.actions.deleteNight('stored-night')]);
      expect(findIntegrityViolations((await interruptedApp.relaunch()).storage)).toEqual([]);
    }
  });

  test('all data can be deleted', async () => {
    await app.actions.deleteAllData();
    expect(await app.storage.getAllKeys()).toEqual([]);
  });
});
