import { createDraft, TODAY } from '@/dev/storage/recordFactories';

import { createEntryFormSchema, intentionFormSchema, signFormSchema } from './inputRules';

const TOMORROW = '2027-01-09';

function parseEntry(overrides, savedDate = TODAY) {
  return createEntryFormSchema(TODAY, savedDate).safeParse({
    ...createDraft(overrides),
    pendingSignName: '',
  });
}

test.each([{ title: '' }, { body: '' }])('an entry with %j is valid', (overrides) => {
  expect(parseEntry(overrides).success).toBe(true);
});

test('the dictation placeholder is removed', () => {
  expect(parseEntry({ body: 'I was flying\uFFFC' }).data.body).toBe('I was flying');
});

test('the dictation placeholder alone counts as empty', () => {
  expect(parseEntry({ title: ' ', body: '\uFFFC\n' }).success).toBe(false);
});

test.each([
  ['title', 80],
  ['body', 10_000],
])('the %s is limited to %i characters', (field, limit) => {
  expect(parseEntry({ [field]: '🌙'.repeat(limit) }).success).toBe(true);
  expect(parseEntry({ [field]: '🌙'.repeat(limit + 1) }).error.issues).toMatchObject([
    { path: [field], message: 'That’s 1 character too long.' },
  ]);
});

test('a newly picked future date is refused', () => {
  expect(parseEntry({ date: TOMORROW }).error.issues).toMatchObject([{ path: ['date'] }]);
});

test('a saved date that travel has made a future date stays valid', () => {
  expect(parseEntry({ date: TOMORROW }, TOMORROW).success).toBe(true);
});

test.each([
  [0, false],
  [1, true],
  [200, true],
  [201, false],
])('an intention of %i characters is valid: %s', (length, expected) => {
  expect(intentionFormSchema.safeParse({ intention: ` ${'a'.repeat(length)} ` }).success).toBe(
    expected,
  );
});

test('a sign name is measured after composition', () => {
  expect(signFormSchema.parse({ name: 'e\u0301'.repeat(30) }).name).toBe('é'.repeat(30));
});
