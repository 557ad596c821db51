import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { WatchEffect, WatchEvent } from '@/watch/hostProtocol';

import { compileScriptEngine, HARNESS_DIRECTORY } from './compileScriptEngine';
import { runCommand } from './runCommand';
import { createTemporaryDirectory, writeTemporaryFile } from './temporaryFiles';

const FOUNDATION_ONLY_DIRECTORIES = ['targets/watch/Core', 'modules/watch-link/ios/Core'];

const outputDirectory = createTemporaryDirectory();
const executablePath = path.join(outputDirectory, 'harness');

export interface ReplayStep {
  event: WatchEvent;
  isStorageFailing?: boolean;
  /** Bytes to append to a file before the event. */
  partialWrite?: { name: string; bytes: number[] };
}

interface ReplayResult<Effect> {
  /** File effects are absent: the runner applies them. */
  effectsByStep: Effect[][];
  errors: string[];
  finalFiles: Record<string, string>;
}

/** The synthesized `Codable` form of a Swift enum: `{ caseName: associatedValues }`. */
type SwiftEnum = Record<string, object>;

export function listSwiftFiles(directories: readonly string[]): string[] {
  return directories.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.swift'))
      .map((name) => path.join(directory, name)),
  );
}

export function compileHarness(): void {
  runCommand('swiftc', [
    ...['-swift-version', '5', '-O', '-whole-module-optimization'],
    ...['-I', HARNESS_DIRECTORY],
    ...listSwiftFiles([...FOUNDATION_ONLY_DIRECTORIES, HARNESS_DIRECTORY]),
    ...compileScriptEngine(outputDirectory),
    ...['-o', executablePath],
  ]);
}

function encodeNonFiniteNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' && !Number.isFinite(value) ? String(value) : value;
}

/** Runs one command of harness/main.swift in a new process. */
export function callHarness<Result>(
  command: 'replay' | 'timeZone' | 'inbox',
  request: object,
): Result {
  const input = JSON.stringify(request, encodeNonFiniteNumber);
  return JSON.parse(runCommand(executablePath, [command], input));
}

function convertSwiftEffect(effect: SwiftEnum): WatchEffect {
  const [[type, fields]] = Object.entries(effect);
  return { type, ...fields } as WatchEffect;
}

/** Runs `steps` through ProgramRunner.swift, with `script` as the program and no saved files. */
export function replayInSwift(
  script: string,
  steps: readonly ReplayStep[],
): ReplayResult<WatchEffect> {
  const result = callHarness<ReplayResult<SwiftEnum>>('replay', {
    scriptPath: writeTemporaryFile(script),
    directoryPath: createTemporaryDirectory(),
    steps: steps.map(({ event, isStorageFailing = false, partialWrite }) => {
      const { type, device, ...fields } = event;
      return { input: { [type]: fields }, device, isStorageFailing, partialWrite };
    }),
  });
  const effectsByStep = result.effectsByStep.map((effects) => effects.map(convertSwiftEffect));
  return { ...result, effectsByStep };
}
