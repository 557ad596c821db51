import { createDraft } from '@/dev/storage/recordFactories';

import { addSignName, convertFormToDraft, createPreview } from './entryDrafts';

test.each(['café', 'cafe\u0301', 'CAFÉ', '  café ', ' '])(
  'adding "%s" to the sign café adds nothing',
  (name) => {
    expect(addSignName(['café'], name)).toEqual(['café']);
  },
);

test('a sign that was typed but not added is saved with the entry', () => {
  expect(
    convertFormToDraft({ ...createDraft({ signNames: ['water'] }), pendingSignName: ' boats' })
      .signNames,
  ).toEqual(['water', 'boats']);
});

test('an untitled dream is listed under the start of its body', () => {
  expect(createPreview({ title: '', body: '\nA red\n\ndoor' })).toEqual({
    heading: 'A red door',
    excerpt: '',
  });
});
