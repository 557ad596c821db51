// Passes each line of standard input to the shipped bundle in QuickJS, and prints each result.
// Jest runs this as a child process, because its sandbox cannot load quickjs-emscripten.

import { createInterface } from 'node:readline';

import { buildWatchBundle } from '@/plugins/buildWatchBundle';

import { createQuickJsProgram, type QuickJsProgram } from './quickJsProgram';

async function replayEvents(): Promise<void> {
  const bundle = await buildWatchBundle();
  let program: QuickJsProgram | null = null;
  for await (const eventJson of createInterface({ input: process.stdin })) {
    // As on the watch, nothing in memory survives a relaunch.
    if (!program || JSON.parse(eventJson).type === 'launch') {
      program = await createQuickJsProgram(bundle);
    }
    console.log(program.handleEvent(eventJson));
  }
}

void replayEvents();
