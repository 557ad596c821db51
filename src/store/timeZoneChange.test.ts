import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { createDraft } from '@/dev/storage/recordFactories';

/** Jest cannot change the time zone of its own process, so each launch runs in a child process. */
function launchInTimeZone(timeZone, snapshot, draft = null) {
  const script = `
    const { MemoryKeyValueStore } = require('./dev/storage/memoryKeyValueStore');
    const { launchApp } = require('./dev/storage/testApp');
    const { snapshot, draft } = JSON.parse(process.argv[1]);
    launchApp(new MemoryKeyValueStore(snapshot)).then(async (app) => {
      if (draft) await app.actions.saveEntry(draft);
      console.log(JSON.stringify({ snapshot: app.storage.getSnapshot(), entries: app.state.entries }));
    });`;
  const output = execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script, JSON.stringify({ snapshot, draft })],
    { cwd: join(__dirname, '../..'), encoding: 'utf8', env: { ...process.env, TZ: timeZone } },
  );
  return JSON.parse(output);
}

test('an entry written in Auckland keeps its date in Los Angeles', () => {
  const { snapshot } = launchInTimeZone(
    'Pacific/Auckland',
    {},
    createDraft({ date: '2027-01-08' }),
  );
  expect(launchInTimeZone('America/Los_Angeles', snapshot).entries).toMatchObject([
    { date: '2027-01-08' },
  ]);
});
