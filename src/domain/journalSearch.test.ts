import { createEntry } from '@/dev/storage/recordFactories';

import { EMPTY_FILTER, filterEntries, findSignsInText } from './journalSearch';

function isMatch(query, overrides) {
  return (
    filterEntries([createEntry(overrides)], new Map(), { ...EMPTY_FILTER, query }).length === 1
  );
}

test.each([
  ['cafe', 'At the CAFÉ'],
  ['café', 'At the cafe\u0301'],
  ['strasse', 'Die Straße'],
  ['lodz', 'Łódź'],
  ["couldn't", 'I couldn’t run'],
  ['(.*', 'a sign reading (.*'],
])('the query "%s" finds "%s"', (query, body) => {
  expect(isMatch(query, { body })).toBe(true);
});

test('the words of a query may be split between title and body', () => {
  expect(isMatch(' tide  tower ', { title: 'The tower', body: 'A high tide' })).toBe(true);
});

test('an entry that lacks one word of the query does not match', () => {
  expect(isMatch('tide castle', { title: 'The tower', body: 'A high tide' })).toBe(false);
});

test.each([
  ['teeth', 'My TEETH, again.', true],
  ['old school', 'Back at my old school', true],
  ['cafe', 'the café', true],
  ['cat', 'A cathedral, then a cat', true],
  ['学校', '昔の学校にいた', true],
  ['cat', 'A cathedral', false],
])('the sign "%s" is found in "%s": %s', (name, text, expected) => {
  expect(findSignsInText([{ id: 'sign', name }], text).length === 1).toBe(expected);
});
