import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { launchApp } from '@/dev/storage/testApp';

import format1Snapshot from './fixtures/format1.json';

// Users have this data. If a schema change fails these tests, migrate the data; never edit the fixture.
describe('stored data of format 1', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp(new MemoryKeyValueStore(format1Snapshot));
  });

  function parseFixture(name) {
    return JSON.parse(format1Snapshot[`dreamwick/data/${name}`]);
  }

  test('opens with nothing newly quarantined', () => {
    expect(app.state).toMatchObject({
      loadStatus: 'ready',
      historyStatus: 'ready',
      quarantinedCount: 0,
    });
  });

  test('keeps every field of every record', () => {
    expect(app.state).toMatchObject({
      settings: parseFixture('settings')[0],
      plan: parseFixture('plans')[0],
      sessions: parseFixture('sessions'),
      entries: [...parseFixture('entries/1'), ...parseFixture('entries')],
      drafts: [parseFixture('drafts')[0].draft],
      reminders: parseFixture('reminders/1'),
      trainingSessions: parseFixture('trainingSessions'),
      cueAnswerBySessionId: new Map([['night-1', 'becameLucid']]),
      noRecallDates: new Set(['2027-01-07']),
    });
  });

  test('keeps the signs of each entry', () => {
    expect(app.getSignNames('entry-1')).toEqual(['water']);
    expect(app.getSignNames('entry-2')).toEqual(['Café', 'water']);
  });

  test('keeps the epochs and cues of a night', async () => {
    const { epochs, cues } = await app.actions.loadNightDetail('night-1');
    expect(cues).toMatchObject(parseFixture('cueEvents'));
    expect(epochs).toHaveLength(960);
    expect(epochs.slice(0, 2)).toEqual([
      { stage: 'wake', hrBpm: 58, motion: 0.1 },
      { stage: null, hrBpm: null, motion: null },
    ]);
  });

  test('keeps a deleted night deleted', async () => {
    await app.deliverNight('deleted-night');
    expect(app.state.sessions).toHaveLength(1);
  });
});
