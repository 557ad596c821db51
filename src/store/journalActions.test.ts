import { readStoredRows } from '@/dev/storage/inspectStorage';
import { createDraft, createNight, NOW } from '@/dev/storage/recordFactories';
import { launchApp, launchOnboardedApp } from '@/dev/storage/testApp';
import { DAY_MS } from '@/src/domain/time';

let app;
beforeEach(async () => {
  app = await launchOnboardedApp();
});

function getSignId(name) {
  return app.state.signs.find((sign) => sign.name === name).id;
}

describe('entries', () => {
  test('a saved entry and its signs survive a relaunch', async () => {
    await app.actions.saveEntry(createDraft({ lucid: true, signNames: ['teeth', 'school'] }));
    const relaunched = await app.relaunch();
    expect(relaunched.state.entries).toMatchObject([{ id: 'entry', lucid: true }]);
    expect(relaunched.getSignNames('entry')).toEqual(['school', 'teeth']);
  });

  test('entries are ordered by date, then by creation, newest first', async () => {
    for (const [id, date] of [
      ['first', '2027-01-07'],
      ['second', '2026-03-01'],
      ['third', '2027-01-07'],
      ['fourth', '2027-01-02'],
    ]) {
      app.now += 1;
      await app.actions.saveEntry(createDraft({ id, date }));
    }
    expect(app.state.entries.map(({ id }) => id)).toEqual(['third', 'first', 'fourth', 'second']);
  });

  test('five saves leave the date and the creation time unchanged', async () => {
    await app.actions.saveEntry(createDraft({ date: '2027-01-01' }));
    for (let saveCount = 0; saveCount < 5; saveCount += 1) {
      app.now += DAY_MS;
      await app.actions.saveEntry({ ...app.state.entries[0], signNames: [] });
    }
    expect(app.state.entries).toMatchObject([
      { date: '2027-01-01', createdAt: NOW, updatedAt: app.now },
    ]);
  });

  test('an edit that fails to save adds no tag', async () => {
    await app.actions.saveEntry(createDraft());
    // The writes are the draft, the sign, the tag and then the entry.
    app.storage.injectWriteFault(4, 'fail');
    await expect(app.actions.saveEntry(createDraft({ signNames: ['sea'] }))).rejects.toThrow(
      'entries',
    );
    expect(app.getSignNames('entry')).toEqual([]);
  });

  describe('an entry linked to a start with no sleep', () => {
    beforeEach(async () => {
      const emptyNight = createNight(app.state.settings.installationId, 'empty');
      emptyNight.session.sleepMinutes = 0;
      await app.deliverResult(emptyNight);
      await app.actions.saveEntry(createDraft());
      await app.deliverNight('slept');
    });

    test('moves to the night that follows it', () => {
      expect(app.state.entries[0].sessionId).toBe('slept');
    });

    test('does not move back when an earlier draft is saved', async () => {
      await app.actions.saveEntry(createDraft({ sessionId: 'empty' }));
      expect(app.state.entries[0].sessionId).toBe('slept');
    });
  });

  test('an entry stays with a sleepless nap that followed the night', async () => {
    await app.deliverNight('slept');
    const nap = createNight(app.state.settings.installationId, 'nap');
    Object.assign(nap.session, { sleepMinutes: 0, startAt: nap.session.endAt });
    await app.deliverResult(nap);
    await app.actions.saveEntry(createDraft({ sessionId: 'nap' }));
    expect((await app.relaunch()).state.entries[0].sessionId).toBe('nap');
  });

  test('the dictation placeholder character is removed on save', async () => {
    await app.actions.saveEntry(createDraft({ title: '\uFFFC', body: 'A red\uFFFC door' }));
    expect(app.state.entries).toMatchObject([{ title: '', body: 'A red door' }]);
  });

  test('an edit replaces the tags', async () => {
    await app.actions.saveEntry(createDraft({ signNames: ['teeth', 'school'] }));
    await app.actions.saveEntry(createDraft({ signNames: ['school', 'water'] }));
    expect(app.getSignNames('entry')).toEqual(['school', 'water']);
  });

  test('deleting an entry removes its tags', async () => {
    await app.actions.saveEntry(createDraft({ signNames: ['teeth'] }));
    await app.actions.deleteEntry('entry');
    expect(app.state.entries).toEqual([]);
    expect(app.state.signIdsByEntryId.size).toBe(0);
    expect(readStoredRows(app.storage, 'entryTags')).toEqual([]);
  });

  test('an invalid entry is rejected before any write', async () => {
    const snapshot = app.storage.getSnapshot();
    const draft = createDraft({ vividness: 9, signNames: ['teeth'] });
    await expect(app.actions.saveEntry(draft)).rejects.toThrow('vividness');
    expect(app.storage.getSnapshot()).toEqual(snapshot);
  });

  test('concurrent saves do not overwrite each other', async () => {
    const drafts = Array.from({ length: 20 }, (_, index) => createDraft({ id: `entry-${index}` }));
    await Promise.all([...drafts.map(app.actions.saveEntry), app.deliverNight('night')]);
    const { entries } = (await app.relaunch()).state;
    expect(entries.map(({ sessionId }) => sessionId)).toEqual(Array(20).fill('night'));
  });

  test('a save keeps the identity of unrelated state fields', async () => {
    await app.deliverNight('night');
    const previousState = app.state;
    await app.actions.saveEntry(createDraft());
    const changedFields = Object.keys(app.state).filter(
      (field) => app.state[field] !== previousState[field],
    );
    expect(changedFields).toEqual(['entries', 'drafts', 'editDraftIds']);
  });
});

describe('signs', () => {
  test('composed, decomposed, upper-case and padded names are one sign', async () => {
    await app.actions.saveEntry(createDraft({ id: 'a', signNames: ['cafe\u0301', 'caf\u00e9'] }));
    await app.actions.saveEntry(createDraft({ id: 'b', signNames: ['CAF\u00c9', ' caf\u00e9 '] }));
    expect(app.state.signs).toMatchObject([{ name: 'caf\u00e9' }]);
    expect(readStoredRows(app.storage, 'entryTags')).toHaveLength(2);
  });

  test('a blank name creates no sign', async () => {
    await app.actions.saveEntry(createDraft({ signNames: [' '] }));
    expect(app.state.signs).toEqual([]);
  });

  test('concurrent saves with the same new name create one sign', async () => {
    const drafts = ['a', 'b'].map((id) => createDraft({ id, signNames: ['teeth'] }));
    await Promise.all(drafts.map(app.actions.saveEntry));
    expect(app.state.signs).toHaveLength(1);
  });

  test('a rename can change only the letter case', async () => {
    await app.actions.saveEntry(createDraft({ signNames: ['paris'] }));
    await app.actions.renameSign(getSignId('paris'), 'Paris');
    expect(app.getSignNames('entry')).toEqual(['Paris']);
  });

  test('renaming onto an existing sign merges them, with one tag per entry', async () => {
    await app.actions.saveEntry(createDraft({ id: 'a', signNames: ['sea', 'water'] }));
    await app.actions.saveEntry(createDraft({ id: 'b', signNames: ['sea'] }));
    const waterId = getSignId('water');
    await app.actions.renameSign(getSignId('sea'), 'WATER');
    expect(app.state.signs).toEqual([{ id: waterId, name: 'water' }]);
    expect(Object.fromEntries(app.state.signIdsByEntryId)).toEqual({ a: [waterId], b: [waterId] });
  });

  test('deleting a sign removes only its tags', async () => {
    await app.actions.saveEntry(createDraft({ signNames: ['teeth', 'school'] }));
    await app.actions.deleteSign(getSignId('teeth'));
    expect(readStoredRows(app.storage, 'entryTags')).toEqual([
      { entryId: 'entry', signId: getSignId('school') },
    ]);
  });
});

describe('drafts', () => {
  const draft = createDraft();
  const otherDraft = createDraft({ body: 'The shelves' });

  test('a draft survives a relaunch with its text unchanged', async () => {
    const untrimmedDraft = createDraft({ body: ' I was \n', signNames: ['teeth'] });
    await app.actions.saveDraft(untrimmedDraft);
    expect((await app.relaunch()).state.drafts).toEqual([untrimmedDraft]);
  });

  describe.each([
    ['saveEntry', () => app.actions.saveEntry(draft)],
    ['deleteEntry', () => app.actions.deleteEntry(draft.id)],
    ['deleteAllData', () => app.actions.deleteAllData()],
  ])('%s', (_, closeDraft) => {
    test('removes a draft whose write is still queued', async () => {
      await Promise.all([app.actions.saveDraft(otherDraft), closeDraft()]);
      expect(readStoredRows(app.storage, 'drafts')).toEqual([]);
    });

    test('suppresses an autosave of the same draft that fires while it runs', async () => {
      await Promise.all([closeDraft(), app.actions.saveDraft(draft)]);
      expect(readStoredRows(app.storage, 'drafts')).toEqual([]);
    });

    test('suppresses a later autosave of the same draft', async () => {
      await app.actions.saveDraft(draft);
      await closeDraft();
      await app.actions.saveDraft(draft);
      expect(readStoredRows(app.storage, 'drafts')).toEqual([]);
    });
  });

  test('an autosave of the untrimmed text leaves no draft after a save', async () => {
    await app.actions.saveEntry(draft);
    await app.actions.saveDraft({ ...draft, body: `${draft.body} ` });
    expect(app.state.drafts).toEqual([]);
  });

  test('a sign that is typed again after its deletion is kept as a draft', async () => {
    const taggedDraft = createDraft({ signNames: ['ocean'] });
    await app.actions.saveEntry(taggedDraft);
    await app.actions.deleteSign(getSignId('ocean'));
    await app.actions.saveDraft(taggedDraft);
    expect((await app.relaunch()).state.drafts).toEqual([taggedDraft]);
  });

  test('dictated text that arrives during a save is kept as a draft', async () => {
    await Promise.all([app.actions.saveEntry(draft), app.actions.saveDraft(otherDraft)]);
    expect(app.state.drafts).toEqual([otherDraft]);
  });

  test.each([
    ['renamed', () => app.actions.renameSign(getSignId('sea'), 'waves'), ['boat', 'waves']],
    ['merged', () => app.actions.renameSign(getSignId('sea'), 'BOAT'), ['boat']],
    ['deleted', () => app.actions.deleteSign(getSignId('sea')), ['boat']],
  ])('a sign that is %s changes in drafts too', async (_, changeSign, expected) => {
    const signNames = ['boat', 'sea'];
    await app.actions.saveEntry({ ...draft, signNames });
    await app.actions.saveDraft({ ...otherDraft, signNames });
    await changeSign();
    expect(app.state.drafts[0].signNames).toEqual(expected);
  });

  test('an entry deleted while the drafts were unreadable does not return as a draft', async () => {
    await app.actions.saveEntry(draft);
    await app.actions.saveDraft(otherDraft);
    app.storage.unreadableKeys.add('dreamwick/data/drafts');
    const secondRun = await launchApp(app.storage);
    await secondRun.actions.deleteEntry(draft.id);
    expect((await secondRun.relaunch()).state.drafts).toEqual([]);
  });

  test('discardDraft removes a draft whose write is still queued', async () => {
    await Promise.all([app.actions.saveDraft(draft), app.actions.discardDraft(draft.id)]);
    expect(readStoredRows(app.storage, 'drafts')).toEqual([]);
  });

  test('text that is cut and pasted back is a draft again', async () => {
    await app.actions.saveDraft(draft);
    await Promise.all([app.actions.discardDraft(draft.id), app.actions.saveDraft(draft)]);
    expect(app.state.drafts).toEqual([draft]);
  });

  test('editing a saved entry starts a new draft', async () => {
    await app.actions.saveEntry(draft);
    await app.actions.saveDraft(otherDraft);
    expect(app.state.drafts).toEqual([otherDraft]);
  });

  test('an autosave that fires during a failed save is stored', async () => {
    // Both writes of the save fail, so only the autosave can store the draft.
    const error = new Error('disk full');
    jest.spyOn(app.storage, 'setItem').mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await Promise.allSettled([app.actions.saveEntry(draft), app.actions.saveDraft(draft)]);
    expect(app.state.drafts).toEqual([draft]);
  });
});
