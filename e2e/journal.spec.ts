import { expect, test } from './support/fixtures';
import { getButton } from './support/simulatorDriver';
import {
  failAppWrites,
  relaunchWithStalledHistory,
  relaunchWithUnreadableKey,
} from './support/storageFaults';

const BODY_FIELD = 'What happened?';

test('a draft is back after a reload with no warning', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.getField(BODY_FIELD).pressSequentially('A staircase of books');

  await app.page.reload();

  await expect(app.getField(BODY_FIELD)).toHaveValue('A staircase of books');
});

test('a pending autosave is flushed when the app leaves the foreground', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.pauseTimers();
  await app.getField(BODY_FIELD).fill('A staircase of books');

  await app.setVisibility('hidden');

  expect(JSON.stringify(await app.readAppStorage())).toContain('A staircase of books');
});

test('a pending autosave is flushed by a reload', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.pauseTimers();
  await app.getField(BODY_FIELD).fill('A staircase of books');

  await app.page.reload();

  expect(JSON.stringify(await app.readAppStorage())).toContain('A staircase of books');
});

test('a pending autosave is flushed when the editor closes', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.pauseTimers();
  await app.getField(BODY_FIELD).fill('A staircase of books');

  await app.pressButton('Back');

  await expect(getButton(app.phone, /^A staircase of books.*Draft/)).toBeVisible();
});

test('an autosave that runs after Save leaves no draft', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.pauseTimers();
  await app.saveDream({ body: 'A staircase of books' });

  await app.page.clock.resume();

  await app.openTab('Journal');
  await expect(getButton(app.phone, /^A staircase of books/)).toHaveCount(1);
});

test('Back and a tab change keep the draft', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.getField(BODY_FIELD).fill('A staircase of books');

  await app.pressButton('Back');
  await app.openTab('Journal');
  await app.pressButton(/^A staircase of books.*Draft/);

  await expect(app.getField(BODY_FIELD)).toHaveValue('A staircase of books');
});

test('unsaved changes to a saved dream are restored and can be discarded', async ({ app }) => {
  await app.addDream({ title: 'Harbour', body: 'Boats' });
  await app.pressButton(/^Harbour/);
  await app.getField(BODY_FIELD).fill('Boats and gulls');
  await app.page.reload();
  await expect(app.getField(BODY_FIELD)).toHaveValue('Boats and gulls');

  await app.pressButton('Discard changes');
  await app.pressSheetButton('Discard');

  await app.openTab('Journal');
  await expect(getButton(app.phone, /^Harbour.*Boats$/)).toBeVisible();
});

test.describe('with a draft of a dream that has not loaded', () => {
  test.beforeEach(async ({ app }) => {
    await app.addDream({ body: 'Boats' });
    await app.pressButton(/^Boats/);
    await app.getField(BODY_FIELD).fill('Gulls');
    await relaunchWithStalledHistory(app.page, '/');
    await relaunchWithUnreadableKey(app.page, 'dreamwick/data/entries');
  });

  test('"Catch a dream" starts a separate dream', async ({ app }) => {
    await app.pressButton('Catch a dream');

    await expect(app.getField(BODY_FIELD)).toHaveValue('');
  });

  test('the draft does not open as a new dream', async ({ app }) => {
    await app.pressButton(/^Gulls.*Draft/);

    await expect(app.page).toHaveURL(/dream\/(?!new)/);
  });
});

test('a sign that is too long is still refused in a restored draft', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.getField('Find or add a sign').fill('x'.repeat(45));
  await app.pressButton('Back');

  await app.pressButton('Catch a dream');

  await app.expectText('15 characters too long');
});

test('a failed autosave is repeated when the app returns to the foreground', async ({ app }) => {
  await app.pressButton('Catch a dream');
  const restoreWrites = await failAppWrites(app.page);
  await app.getField(BODY_FIELD).fill('A whale in the kitchen');
  await app.expectText('Your draft can’t be kept');
  await app.setVisibility('hidden');
  await restoreWrites();

  await app.setVisibility('visible');

  await expect.poll(async () => JSON.stringify(await app.readAppStorage())).toContain('A whale');
});

test('autosave never rewrites or remounts the focused field', async ({ app }) => {
  await app.pressButton('Catch a dream');
  const field = await app.getField(BODY_FIELD).elementHandle();
  const session = await app.page.context().newCDPSession(app.page);

  // Writing to the field would end the composition, and the next update would then be appended.
  for (const text of ['I was', 'I was flying', 'I was flying low']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect.poll(async () => JSON.stringify(await app.readAppStorage())).toContain(text);
  }

  expect(await field.evaluate((element) => element === document.activeElement)).toBe(true);
  await expect(app.getField(BODY_FIELD)).toHaveValue('I was flying low');
});

test('a failed save says so, keeps the text and can be repeated', async ({ app }) => {
  await app.pressButton('Catch a dream');
  const restoreWrites = await failAppWrites(app.page);
  await app.getField(BODY_FIELD).fill('A whale in the kitchen');

  await app.pressButton('Save dream');

  await app.expectText('Your dream wasn’t saved');
  await restoreWrites();
  await app.saveDream({});
  await app.openTab('Journal');
  await expect(getButton(app.phone, /^A whale in the kitchen/)).toHaveCount(1);
});

test('leaving asks first when the draft could not be stored', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await failAppWrites(app.page);
  await app.getField(BODY_FIELD).fill('A whale in the kitchen');
  await app.expectText('Your draft can’t be kept');

  await app.pressButton('Back');

  await app.expectText('Discard your changes?');
});

test('deleting a dream whose draft could not be stored returns to the journal', async ({ app }) => {
  await app.addDream({ title: 'Harbour' });
  await app.pressButton(/^Harbour/);
  await failAppWrites(app.page);
  await app.getField(BODY_FIELD).fill('Boats');
  await app.expectText('Your draft can’t be kept');

  await app.pressButton('Delete dream');
  await app.pressSheetButton('Delete');

  await app.expectText('No dreams yet');
});

test('an empty dream is refused beside the field', async ({ app }) => {
  await app.pressButton('Catch a dream');

  await app.pressButton('Save dream');

  await app.expectText('Write a few words, or give the dream a title.');
});

test('a refused save focuses the invalid field', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.getField('Title').fill('a'.repeat(83));

  await app.pressButton('Save dream');

  await expect(app.getField('Title')).toBeFocused();
});

test('typing after a refused save clears the error', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.pressButton('Save dream');
  await app.expectText('Write a few words');

  await app.getField(BODY_FIELD).pressSequentially('Boats');

  await app.expectNoText('Write a few words');
});

test('an over-long title gets a counter and a message, and is not cut', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.getField('Title').fill('a'.repeat(83));

  await app.pressButton('Save dream');

  await app.expectText('83 / 80');
  await app.expectText('That’s 3 characters too long.');
  await expect(app.getField('Title')).toHaveValue('a'.repeat(83));
});

test('a future date is refused', async ({ app }) => {
  await app.pressButton('Catch a dream');
  await app.getField(BODY_FIELD).fill('Next week');
  await app.pickValue(/^Date/, '2027-01-18');

  await app.pressButton('Save dream');

  await app.expectText('Pick today or an earlier date.');
});

test('search, the lucid filter and a sign filter combine', async ({ app }) => {
  await app.addDream({ title: 'Match', body: 'At the Café', lucid: true, signs: ['water'] });
  await app.addDream({ title: 'Not lucid', body: 'At the café', signs: ['water'] });
  await app.addDream({ title: 'No sign', body: 'At the café', lucid: true });
  await app.addDream({ title: 'Other text', body: 'At the pool', lucid: true, signs: ['water'] });

  await app.getField('Search dreams').fill('CAFE');
  await app.togglePill('Lucid');
  await app.togglePill('water');

  await app.expectText('1 of 4 dreams');
  await expect(getButton(app.phone, /^Match/)).toBeVisible();
});

test('renaming a sign onto another merges them and counts each dream once', async ({ app }) => {
  await app.addDream({ body: 'Both', signs: ['sea', 'ocean'] });
  await app.addDream({ body: 'One', signs: ['ocean'] });
  await app.pressButton('Dream signs');
  await app.pressButton(/^ocean/);
  await app.pressButton('Rename, merge or delete');

  await app.getField('Name').fill(' SEA ');
  await app.pressSheetButton('Merge signs');

  await expect(getButton(app.phone, /\d dreams?/)).toHaveText([/^sea2 dreams/]);
});

test('deleting a sign keeps its dreams', async ({ app }) => {
  await app.addDream({ body: 'Swimming', signs: ['ocean'] });
  await app.pressButton('Dream signs');
  await app.pressButton(/^ocean/);
  await app.pressButton('Rename, merge or delete');

  await app.pressSheetButton('Delete sign');
  await app.pressSheetButton('Delete');

  await app.expectText('No dream signs yet');
  await app.pressButton('Back');
  await expect(getButton(app.phone, 'Swimming Today')).toBeVisible();
});
