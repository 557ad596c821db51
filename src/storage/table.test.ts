import fc from 'fast-check';

import { readStoredRows } from '@/dev/storage/inspectStorage';
import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createEntry, TODAY } from '@/dev/storage/recordFactories';

import { loadHistory, openDatabase, savePageDates } from './database';

const LONG_BODY = '夢'.repeat(10_000);

async function openEntries(storage) {
  const database = await openDatabase(storage, TODAY);
  await loadHistory(database);
  return database.tables.entries;
}

function createEntries(count, fields) {
  return Array.from({ length: count }, (_, index) =>
    createEntry({ id: `entry-${index}`, ...fields }),
  );
}

let storage;
let entries;
beforeEach(async () => {
  storage = new MemoryKeyValueStore();
  entries = await openEntries(storage);
});

test('a small table is one JSON array under one key, beside the format key', async () => {
  await entries.saveRows([createEntry()]);
  expect(storage.getSnapshot()).toEqual({
    'dreamwick/data/format/1': 'true',
    'dreamwick/data/entries': JSON.stringify([createEntry()]),
  });
});

test('a table over 100,000 characters continues in numbered keys', async () => {
  await entries.saveRows(createEntries(20, { body: LONG_BODY }));
  expect((await storage.getAllKeys()).slice(1)).toEqual([
    'dreamwick/data/entries',
    'dreamwick/data/entries/1',
    'dreamwick/data/entries/2',
  ]);
});

test('an update rewrites only the page of its row', async () => {
  await entries.saveRows(createEntries(20, { body: LONG_BODY }));
  const setItem = jest.spyOn(storage, 'setItem');
  await entries.saveRows([createEntry({ id: 'entry-10' })]);
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['dreamwick/data/entries/1']);
});

test('short rows of one page stay readable after each grows to the maximum length', async () => {
  await entries.saveRows(createEntries(100, { body: '' }));
  await entries.saveRows(createEntries(100, { body: LONG_BODY }));
  expect(
    (await openEntries(storage)).getRows().filter(({ body }) => body === LONG_BODY),
  ).toHaveLength(100);
});

test('a recent row is loaded at launch when pages of older rows follow it', async () => {
  const database = await openDatabase(storage, TODAY);
  const olderEntries = createEntries(30, { date: '2020-01-01', body: LONG_BODY });
  await database.tables.entries.saveRows([
    createEntry(),
    ...olderEntries,
    createEntry({ id: 'newest', date: '2027-01-09' }),
  ]);
  await savePageDates(database);
  const { tables } = await openDatabase(storage, TODAY);
  expect(tables.entries.getUnloadedPageIndexes()).toEqual([2, 1]);
});

describe('a row that is stored in two pages', () => {
  beforeEach(async () => {
    await storage.setItem('dreamwick/data/entries', JSON.stringify([createEntry({ body: 'old' })]));
    await storage.setItem(
      'dreamwick/data/entries/1',
      JSON.stringify([createEntry({ body: 'new' })]),
    );
    entries = await openEntries(storage);
  });

  test('is read from the higher page', () => {
    expect(entries.getRows()).toMatchObject([{ body: 'new' }]);
  });

  test('keeps an update that was made while the higher page was unreadable', async () => {
    storage.unreadableKeys.add('dreamwick/data/entries/1');
    await (await openEntries(storage)).saveRows([createEntry({ body: 'newest' })]);
    storage.unreadableKeys.clear();
    expect((await openEntries(storage)).getRows()).toMatchObject([{ body: 'newest' }]);
  });

  test('is removed from both', async () => {
    await entries.removeByIds(['entry']);
    expect(readStoredRows(storage, 'entries')).toEqual([]);
  });

  test('does not revert to the superseded copy when its removal is interrupted', async () => {
    storage.injectWriteFault(2, 'stop');
    await expect(entries.removeByIds(['entry'])).rejects.toThrow('write fault');
    expect((await openEntries(storage)).getRows()).toMatchObject([{ body: 'new' }]);
  });
});

test('any sequence of saves, removals and relaunches gives the rows of an equivalent Map', async () => {
  const commandArbitrary = fc.record({
    type: fc.constantFrom('save', 'save', 'save', 'remove', 'relaunch'),
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    bodyLength: fc.constantFrom(0, 30_000, 70_000),
  });
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 20 }),
    async (commands) => {
      const runStorage = new MemoryKeyValueStore();
      const expectedLengthById = new Map();
      let table = await openEntries(runStorage);
      for (const { type, id, bodyLength } of commands) {
        if (type === 'save') {
          await table.saveRows([createEntry({ id, body: 'z'.repeat(bodyLength) })]);
          expectedLengthById.set(id, bodyLength);
        } else if (type === 'remove') {
          await table.removeByIds([id]);
          expectedLengthById.delete(id);
        } else {
          table = await openEntries(runStorage);
        }
        expect(new Map(table.getRows().map((row) => [row.id, row.body.length]))).toEqual(
          expectedLengthById,
        );
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
