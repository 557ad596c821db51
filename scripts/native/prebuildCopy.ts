import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '@/scripts/lib/runExpo';

const PREBUILD_INPUTS = [
  ...['app.config.ts', 'app.json', 'package.json', 'tsconfig.json'],
  ...['assets', 'plugins', 'src', 'targets', 'watch'],
];
/** Output of an earlier prebuild, which would mask a plugin that no longer runs. */
const PREBUILD_OUTPUT_PATTERN = /^targets\/watch\/(generated|Assets\.xcassets)$/;

/** Runs prebuild on a copy of the project in `projectRoot`, so that the checkout is not modified. */
export function prebuildCopy(projectRoot: string, platform: 'ios' | 'android'): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectRoot, input), {
      recursive: true,
      filter: (source) => !PREBUILD_OUTPUT_PATTERN.test(source),
    });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectRoot, 'node_modules'));
  const exitCode = runExpo(['prebuild', projectRoot, '--platform', platform, '--no-install']);
  assert.equal(exitCode, 0, 'expo prebuild failed');
}
