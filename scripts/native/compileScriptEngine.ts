import path from 'node:path';

import { runCommand } from './runCommand';

export const ENGINE_DIRECTORY = 'targets/engine';
export const HARNESS_DIRECTORY = 'scripts/native/harness';
export const C_FLAGS = ['-std=gnu11', '-O2', '-Wall', '-Wextra', '-Werror'];

/** Compiles the C shim into `outputDirectory`. Returns the linker inputs for it and QuickJS. */
export function compileScriptEngine(outputDirectory: string): string[] {
  const prefix = process.env.QUICKJS_PREFIX;
  if (!prefix) {
    throw new Error(
      'QUICKJS_PREFIX is unset; expected a directory with include/quickjs/quickjs.h and ' +
        'lib/quickjs/libquickjs.a. See docs/devices.md.',
    );
  }
  const objectPath = path.join(outputDirectory, 'script_engine.o');
  runCommand('cc', [
    ...C_FLAGS,
    ...['-isystem', path.join(prefix, 'include/quickjs')],
    ...['-c', path.join(ENGINE_DIRECTORY, 'script_engine.c')],
    ...['-o', objectPath],
  ]);
  return [objectPath, `-L${path.join(prefix, 'lib/quickjs')}`, '-lquickjs', '-lm'];
}
