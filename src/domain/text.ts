/** Keyboard dictation can leave this placeholder character in a text field. */
const OBJECT_REPLACEMENT_CHARACTER = '\uFFFC';

const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function sanitizeInputText(text: string): string {
  return text.replaceAll(OBJECT_REPLACEMENT_CHARACTER, '').trim();
}

/** Counts Unicode code points, so that a surrogate pair counts once against a length limit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}
