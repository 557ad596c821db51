import path from 'node:path';

import { build } from 'esbuild';

/** The resource name that WatchHost.swift loads. Xcode would treat a `.js` file as source code. */
export const WATCH_BUNDLE_NAME = 'program.jsbundle';

/** Returns the watch program as the single script that QuickJS evaluates on the watch. */
export async function buildWatchBundle(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(__dirname, '../targets/engine/entry.ts')],
    bundle: true,
    format: 'iife',
    target: 'es2020',
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}
