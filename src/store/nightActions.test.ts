import { findIntegrityViolations, readStoredRows } from '@/dev/storage/inspectStorage';
import { createDraft, createNight, TODAY } from '@/dev/storage/recordFactories';
import { launchOnboardedApp } from '@/dev/storage/testApp';

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

describe('receiving a night', () => {
  test('stores the session as synced', async () => {
    await app.deliverNight('night');
    expect((await app.relaunch()).state.sessions).toMatchObject([
      { id: 'night', status: 'synced' },
    ]);
  });

  test('stores its epochs and cues', async () => {
    await app.deliverNight('earlier', '2027-01-07');
    await app.deliverNight('night');
    const { epochs, cues } = await (await app.relaunch()).actions.loadNightDetail('night');
    expect(epochs).toHaveLength(960);
    expect(epochs[959]).toEqual({ stage: 'rem', hrBpm: 58, motion: 0.1 });
    expect(cues.map(({ id }) => id)).toEqual(['night-cue-1', 'night-cue-2']);
  });

  test('an 8-hour night takes under 10 KB', async () => {
    const previousBytes = app.storage.getStoredBytes();
    await app.deliverNight('night');
    expect(app.storage.getStoredBytes() - previousBytes).toBeLessThan(10_000);
  });

  test('a repeated delivery writes nothing', async () => {
    await app.deliverNight('night');
    const relaunched = await app.relaunch();
    await relaunched.deliverNight('night');
    expect(relaunched.storage.writeCount).toBe(0);
  });

  test('concurrent deliveries store one night', async () => {
    await Promise.all([app.deliverNight('night'), app.deliverNight('night')]);
    expect(readStoredRows(app.storage, 'sessions')).toHaveLength(1);
  });

  test('nights delivered out of order are listed newest first', async () => {
    for (const date of ['2027-01-05', '2027-01-07', '2026-11-01'])
      await app.deliverNight(date, date);
    expect(app.state.sessions.map(({ date }) => date)).toEqual([
      '2027-01-07',
      '2027-01-05',
      '2026-11-01',
    ]);
  });

  test('a late delivery does not replace a newer calibration', async () => {
    await app.deliverNight('night');
    await app.deliverNight('earlier', '2027-01-07');
    expect(readStoredRows(app.storage, 'calibration')).toMatchObject([{ date: TODAY }]);
  });

  test('a night of another installation is acknowledged and dropped', async () => {
    const snapshot = app.storage.getSnapshot();
    await app.deliverResult(createNight('other-installation', 'night'));
    expect(app.storage.getSnapshot()).toEqual(snapshot);
  });

  test('a deleted night is acknowledged and dropped', async () => {
    await app.deliverNight('night');
    await app.actions.deleteNight('night');
    const relaunched = await app.relaunch();
    await relaunched.deliverNight('night');
    expect(relaunched.state.sessions).toEqual([]);
  });
});

describe('linking entries', () => {
  function getSessionIdByEntryId() {
    return Object.fromEntries(app.state.entries.map(({ id, sessionId }) => [id, sessionId]));
  }

  test('an arriving night is linked to the unlinked entries of its date', async () => {
    await app.actions.saveEntry(createDraft({ id: 'today' }));
    await app.actions.saveEntry(createDraft({ id: 'yesterday', date: '2027-01-07' }));
    await app.deliverNight('night');
    expect(getSessionIdByEntryId()).toEqual({ today: 'night', yesterday: null });
  });

  test('a new entry is linked to the night of its date', async () => {
    await app.deliverNight('night');
    await app.actions.saveEntry(createDraft());
    expect(getSessionIdByEntryId()).toEqual({ entry: 'night' });
  });

  test('a second session on the date leaves existing links unchanged', async () => {
    await app.deliverNight('night');
    await app.actions.saveEntry(createDraft());
    await app.deliverNight('nap');
    expect(getSessionIdByEntryId()).toEqual({ entry: 'night' });
  });

  test('deleting a night keeps its entries, unlinked', async () => {
    await app.deliverNight('night');
    await app.actions.saveEntry(createDraft());
    await app.actions.deleteNight('night');
    expect(getSessionIdByEntryId()).toEqual({ entry: null });
  });

  test('a draft of a night that was deleted since is saved unlinked', async () => {
    await app.deliverNight('night');
    await app.actions.deleteNight('night');
    await app.actions.saveEntry(createDraft({ sessionId: 'night' }));
    expect(getSessionIdByEntryId()).toEqual({ entry: null });
  });
});

test('deleting a night removes its epochs, cues and cue answer, and no others', async () => {
  await app.deliverNight('earlier', '2027-01-07');
  await app.deliverNight('night');
  await app.actions.saveCueAnswer('night', 'inDream');
  await app.actions.deleteNight('night');
  expect(app.state.sessions).toMatchObject([{ id: 'earlier' }]);
  expect(findIntegrityViolations(app.storage)).toEqual([]);
});

test('a second cue answer replaces the first', async () => {
  await app.deliverNight('night');
  await app.actions.saveCueAnswer('night', 'inDream');
  await app.actions.saveCueAnswer('night', 'wokeMe');
  expect([...(await app.relaunch()).state.cueAnswerBySessionId]).toEqual([['night', 'wokeMe']]);
});

test('a no-recall mark can be set and removed', async () => {
  await app.actions.setNoRecall('2027-01-07', true);
  await app.actions.setNoRecall(TODAY, true);
  await app.actions.setNoRecall('2027-01-07', false);
  expect([...app.state.noRecallDates]).toEqual([TODAY]);
});
