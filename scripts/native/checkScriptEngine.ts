import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { buildWatchBundle } from '@/plugins/buildWatchBundle';

import {
  C_FLAGS,
  compileScriptEngine,
  ENGINE_DIRECTORY,
  HARNESS_DIRECTORY,
} from './compileScriptEngine';
import { recordNightWithFaults } from './recordNights';
import { runCommand } from './runCommand';
import { createTemporaryDirectory, writeTemporaryFile } from './temporaryFiles';

export function checkScriptEngine(): void {
  const outputDirectory = createTemporaryDirectory();
  const executablePath = path.join(outputDirectory, 'replay');

  function runScript(source: string, inputLines: readonly string[]): string[] {
    const output = runCommand(executablePath, [writeTemporaryFile(source)], inputLines.join('\n'));
    return output.trimEnd().split('\n');
  }

  before(() => {
    const inputs = [
      path.join(HARNESS_DIRECTORY, 'replay.c'),
      ...compileScriptEngine(outputDirectory),
    ];
    runCommand('cc', [...C_FLAGS, '-I', ENGINE_DIRECTORY, ...inputs, '-o', executablePath]);
  });

  test('replays a night with the same effects as Node', async () => {
    const { entries } = recordNightWithFaults();
    const events = entries.map(({ event }) => JSON.stringify(event));
    const outputs = runScript(await buildWatchBundle(), events);
    for (const [index, { effects }] of entries.entries()) {
      assert.equal(outputs[index], JSON.stringify(effects));
    }
  });

  test('reports a syntax error in the script', () => {
    assert.throws(() => runScript('function (', []), /SyntaxError/);
  });

  test('reports unbounded recursion as an exception', () => {
    const source = 'function handleEvent() { return handleEvent() + 1; }';
    assert.throws(() => runScript(source, ['{}']), /Error: .*stack/);
  });

  test('exposes no file, network or timer binding', () => {
    const source = `function handleEvent() {
      return JSON.stringify(['std', 'os', 'fetch', 'setTimeout'].filter((name) => name in globalThis));
    }`;
    assert.deepEqual(runScript(source, ['{}']), ['[]']);
  });
}
