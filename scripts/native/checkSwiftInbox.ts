import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, test } from 'node:test';

import type { InboxMessage } from '@/link/transport';

import { callHarness } from './swiftHarness';
import { createTemporaryDirectory } from './temporaryFiles';

function getBodies(messages: readonly InboxMessage[]): string[] {
  return messages.map(({ body }) => body);
}

export function checkSwiftInbox(): void {
  let directoryPath: string;

  function updateInbox(appendedBodies: string[], removedIds: string[] = []): InboxMessage[] {
    return callHarness('inbox', { directoryPath, removedIds, appendedBodies });
  }

  beforeEach(() => {
    directoryPath = createTemporaryDirectory();
  });

  test('keeps messages in order of arrival across a relaunch', () => {
    const bodies = Array.from({ length: 30 }, (_, index) => `night ${index} 🌙`);
    updateInbox(bodies.slice(0, 15));
    assert.deepEqual(getBodies(updateInbox(bodies.slice(15))), bodies);
  });

  test('removes only the given message', () => {
    const [first] = updateInbox(['first', 'second']);
    assert.deepEqual(getBodies(updateInbox([], [first.id])), ['second']);
  });

  test('ignores a repeated removal, even after a new message has arrived', () => {
    const [first] = updateInbox(['first']);
    updateInbox(['second'], [first.id]);
    assert.deepEqual(getBodies(updateInbox([], [first.id])), ['second']);
  });

  test('skips a corrupt file', () => {
    const [first] = updateInbox(['first', 'second']);
    writeFileSync(path.join(directoryPath, `${first.id}.json`), '{"id":');
    assert.deepEqual(getBodies(updateInbox([])), ['second']);
  });
}
