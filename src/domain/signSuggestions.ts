import { hasSignName } from './entryDrafts';
import { filterSignsByName } from './journalSearch';
import type { DreamSign } from './records';

const OTHER_SIGN_MAX_COUNT = 6;

interface EditorContents {
  /** The signs already on the entry. */
  signNames: readonly string[];
  signIdsInText: readonly string[];
  query: string;
}

/** Returns the unused signs that the text mentions, and the most frequent others that match `query`. */
export function suggestSignNames(
  rankedSigns: readonly DreamSign[],
  { signNames, signIdsInText, query }: EditorContents,
): { mentionedNames: string[]; otherNames: string[] } {
  const unusedSigns = rankedSigns.filter(({ name }) => !hasSignName(signNames, name));
  const mentionedSigns = unusedSigns.filter(({ id }) => signIdsInText.includes(id));
  const otherSigns = filterSignsByName(unusedSigns, query).filter(
    ({ id }) => !signIdsInText.includes(id),
  );
  return {
    mentionedNames: mentionedSigns.map(({ name }) => name),
    otherNames: otherSigns.slice(0, OTHER_SIGN_MAX_COUNT).map(({ name }) => name),
  };
}
