import { createEntry } from '@/dev/storage/recordFactories';

import { rankSigns, selectTopSigns } from './signCounts';

const SIGNS = Array.from('abcdefg', (name) => ({ id: name, name }));

function getTopSignNames(signIdsPerEntry) {
  const entries = signIdsPerEntry.map((_, index) => createEntry({ id: String(index) }));
  const signIdsByEntryId = new Map(
    signIdsPerEntry.map((signIds, index) => [String(index), [...signIds]]),
  );
  return selectTopSigns(rankSigns(SIGNS, entries, signIdsByEntryId)).map(({ name }) => name);
}

test('the top five signs are ordered by count, with ties in alphabetical order', () => {
  expect(getTopSignNames(['gfedcb', 'g'])).toEqual(['g', 'b', 'c', 'd', 'e']);
});

test('a sign with no entries is not a top sign', () => {
  expect(getTopSignNames(['c'])).toEqual(['c']);
});
