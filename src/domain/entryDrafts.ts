import { shallow } from 'zustand/vanilla/shallow';

import { type EntryFormValues, optionalSignNameSchema } from './inputRules';
import { VIVIDNESS_DEFAULT } from './limits';
import { type DreamSign, type EntryDraft, entryDraftSchema, type JournalEntry } from './records';
import { getSignKey, normalizeSignName } from './signNames';
import { sanitizeInputText } from './text';

const EXCERPT_LENGTH = 160;
const DRAFT_KEYS = entryDraftSchema.keyof().options;

export function createEmptyDraft({
  id,
  date,
  sessionId,
}: Pick<EntryDraft, 'id' | 'date' | 'sessionId'>): EntryDraft {
  return {
    id,
    sessionId,
    date,
    title: '',
    body: '',
    lucid: false,
    vividness: VIVIDNESS_DEFAULT,
    signNames: [],
  };
}

export function createDraftFromEntry(entry: JournalEntry, signNames: string[]): EntryDraft {
  const { id, sessionId, date, title, body, lucid, vividness } = entry;
  return { id, sessionId, date, title, body, lucid, vividness, signNames };
}

export function areDraftsEqual(left: EntryDraft, right: EntryDraft): boolean {
  return DRAFT_KEYS.every((key) => shallow(left[key], right[key]));
}

export function sanitizeDraftText(draft: EntryDraft): EntryDraft {
  return { ...draft, title: sanitizeInputText(draft.title), body: sanitizeInputText(draft.body) };
}

/** Whether saving `draft` would give `entry`, apart from its signs and its session. */
export function hasSameEntryFields(draft: EntryDraft, entry: JournalEntry): boolean {
  const savedDraft = { ...sanitizeDraftText(draft), sessionId: entry.sessionId };
  return areDraftsEqual(savedDraft, createDraftFromEntry(entry, draft.signNames));
}

export function hasSameSignNames(left: readonly string[], right: readonly string[]): boolean {
  return (
    left.every((name) => hasSignName(right, name)) && right.every((name) => hasSignName(left, name))
  );
}

export function hasSignName(signNames: readonly string[], name: string): boolean {
  return signNames.some((signName) => getSignKey(signName) === getSignKey(name));
}

/** Ignores a blank name and one that is already present. */
export function addSignName(signNames: string[], name: string): string[] {
  const normalizedName = normalizeSignName(name);
  if (normalizedName === '' || hasSignName(signNames, normalizedName)) return signNames;
  return [...signNames, normalizedName];
}

export function convertFormToDraft({ pendingSignName, ...draft }: EntryFormValues): EntryDraft {
  return { ...draft, signNames: addSignName(draft.signNames, pendingSignName) };
}

/** A sign that was too long to add returns to its input, where it is validated again. */
export function convertDraftToForm(draft: EntryDraft): EntryFormValues {
  const invalidName = draft.signNames.find(
    (name) => !optionalSignNameSchema.safeParse(name).success,
  );
  return {
    ...draft,
    signNames: draft.signNames.filter((name) => name !== invalidName),
    pendingSignName: invalidName ?? '',
  };
}

export function getSignNames(
  signs: readonly DreamSign[],
  signIds: readonly string[] = [],
): string[] {
  return signs.filter((sign) => signIds.includes(sign.id)).map((sign) => sign.name);
}

/** The heading and excerpt for a list. An untitled dream uses the start of its body as the heading. */
export function createPreview({ title, body }: Pick<EntryDraft, 'title' | 'body'>): {
  heading: string;
  excerpt: string;
} {
  const excerpt = body.trimStart().slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ');
  if (title.trim() !== '') return { heading: title, excerpt };
  return { heading: excerpt || 'Untitled dream', excerpt: '' };
}
