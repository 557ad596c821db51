import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';

import { checkSwiftInbox } from './native/checkSwiftInbox';
import { checkSwiftNight } from './native/checkSwiftNight';
import { checkSwiftRunner } from './native/checkSwiftRunner';
import { runCommand } from './native/runCommand';
import { callHarness, compileHarness, listSwiftFiles } from './native/swiftHarness';

function getTimeZoneState(identifier: string, isoTime: string): unknown {
  return callHarness('timeZone', { timeZone: { identifier }, at: Date.parse(isoTime) });
}

test('every Swift file parses', () => {
  assert.doesNotThrow(() =>
    runCommand('swiftc', ['-parse', ...listSwiftFiles(['targets', 'modules'])]),
  );
});

describe('the Foundation-only Swift', () => {
  before(compileHarness);

  describe('a whole night', checkSwiftNight);
  describe('ProgramRunner', checkSwiftRunner);
  describe('Inbox', checkSwiftInbox);

  describe('TimeZoneState', () => {
    test('reports the next daylight-saving transition', () => {
      assert.deepEqual(getTimeZoneState('America/New_York', '2026-03-08T04:00Z'), {
        utcOffsetMin: -300,
        nextTransition: { at: Date.parse('2026-03-08T07:00Z'), utcOffsetMin: -240 },
      });
    });

    test('reports a null transition in a zone without daylight saving', () => {
      assert.deepEqual(getTimeZoneState('Asia/Kolkata', '2026-03-08T04:00Z'), {
        utcOffsetMin: 330,
        nextTransition: null,
      });
    });
  });
});
