import { hasSignName } from './entryDrafts';
import { filterSignsByName, findSignsInText } from './journalSearch';
import type { DreamSign } from './records';

const OTHER_SIGN_MAX_COUNT = 6;

interface EditorContents {
  /** The signs already on the entry. */
  signNames: readonly string[];
  text: string;
  query: string;
}

/** Returns the unused signs that `text` mentions, and the most frequent others that match `query`. */
export function suggestSignNames(
  rankedSigns: readonly DreamSign[],
  { signNames, text, query }: EditorContents,
): { mentionedNames: string[]; otherNames: string[] } {
  const unusedSigns = rankedSigns.filter(({ name }) => !hasSignName(signNames, name));
  const mentionedSigns = findSignsInText(unusedSigns, text);
  const otherSigns = filterSignsByName(unusedSigns, query).filter(
    (sign) => !mentionedSigns.includes(sign),
  );
  return {
    mentionedNames: mentionedSigns.map(({ name }) => name),
    otherNames: otherSigns.slice(0, OTHER_SIGN_MAX_COUNT).map(({ name }) => name),
  };
}
