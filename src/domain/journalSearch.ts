import type { DreamSign, JournalEntry, SignIdsByEntryId } from './records';

/** Letters that have no Unicode decomposition, and the keyboard's typographic quotes. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTERS = new RegExp(
  `[\\u0300-\\u036f${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes differences of case and accent. */
function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(FOLDED_CHARACTERS, (character) => CHARACTER_REPLACEMENTS[character] ?? '');
}

// Entries are immutable, so an edited entry is a new key.
const searchTextCache = new WeakMap<JournalEntry, string>();

export function getSearchText(entry: JournalEntry): string {
  let searchText = searchTextCache.get(entry);
  if (searchText === undefined) {
    searchText = foldText(`${entry.title}\n${entry.body}`);
    searchTextCache.set(entry, searchText);
  }
  return searchText;
}

export interface JournalFilter {
  query: string;
  isLucidOnly: boolean;
  signIds: readonly string[];
}

export const EMPTY_FILTER: JournalFilter = { query: '', isLucidOnly: false, signIds: [] };

/** Keeps the entries that have every word of the query and every selected sign. */
export function filterEntries(
  entries: readonly JournalEntry[],
  signIdsByEntryId: SignIdsByEntryId,
  filter: JournalFilter,
): JournalEntry[] {
  const terms = foldText(filter.query).split(/\s+/).filter(Boolean);
  return entries.filter(
    (entry) =>
      (entry.lucid || !filter.isLucidOnly) &&
      filter.signIds.every((signId) => signIdsByEntryId.get(entry.id)?.includes(signId)) &&
      terms.every((term) => getSearchText(entry).includes(term)),
  );
}

export function filterSignsByName(signs: readonly DreamSign[], query: string): DreamSign[] {
  const term = foldText(query.trim());
  return signs.filter((sign) => foldText(sign.name).includes(term));
}

/** Cased letters and digits only: scripts without case often have no spaces between words. */
const WORD_CHARACTER = /[\p{Ll}\d]/u;

function containsWholeWord(text: string, word: string): boolean {
  if (word === '') return false;
  for (let index = text.indexOf(word); index !== -1; index = text.indexOf(word, index + 1)) {
    const adjacentCharacters = text.charAt(index - 1) + text.charAt(index + word.length);
    if (!WORD_CHARACTER.test(adjacentCharacters)) return true;
  }
  return false;
}

/** Returns the signs whose names appear in `text` as whole words. */
export function findSignsInText(signs: readonly DreamSign[], text: string): DreamSign[] {
  const foldedText = foldText(text);
  return signs.filter((sign) => containsWholeWord(foldedText, foldText(sign.name)));
}
