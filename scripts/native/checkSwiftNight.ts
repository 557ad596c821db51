import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { buildWatchBundle } from '@/plugins/buildWatchBundle';
import type { WatchEffect, WatchEvent } from '@/watch/hostProtocol';

import { PARTIAL_WRITE, recordNightWithFaults } from './recordNights';
import { replayInSwift, type ReplayStep } from './swiftHarness';
import type { Transcript } from './transcriptRecorder';

/** A record, so that a type added to the protocol is a compile error until it is listed here. */
const PROTOCOL_TYPES: Record<WatchEvent['type'] | WatchEffect['type'], true> = {
  launch: true,
  tick: true,
  press: true,
  message: true,
  sensorFailure: true,
  fileFailure: true,
  requestPermissions: true,
  startSensors: true,
  stopSensors: true,
  playPulses: true,
  playSound: true,
  stopPlayback: true,
  appendFile: true,
  replaceFile: true,
  deleteFile: true,
  sendMessage: true,
  showScreen: true,
};

interface ExpectedStep extends ReplayStep {
  expectedEffects: WatchEffect[];
}

function createSteps({ entries }: Transcript): ExpectedStep[] {
  const steps: ExpectedStep[] = [];
  for (const { event, appliedEffects, isStorageFailing } of entries) {
    const expectedEffects = appliedEffects.filter((effect) => !('name' in effect));
    if (event.type === 'fileFailure') {
      // The Swift runner must create this event itself, within the previous step.
      steps.at(-1)?.expectedEffects.push(...expectedEffects);
      continue;
    }
    const isRelaunch = event.type === 'launch' && steps.length > 0;
    const partialWrite = isRelaunch ? PARTIAL_WRITE : undefined;
    steps.push({ event, isStorageFailing, partialWrite, expectedEffects });
  }
  return steps;
}

export function checkSwiftNight(): void {
  const transcript = recordNightWithFaults();
  const steps = createSteps(transcript);
  let result: ReturnType<typeof replayInSwift>;

  before(async () => {
    result = replayInSwift(await buildWatchBundle(), steps);
  });

  test('contains every event type and effect type', () => {
    const types = transcript.entries
      .flatMap(({ event, appliedEffects }) => [event, ...appliedEffects])
      .map(({ type }) => type);
    assert.deepEqual(new Set(types), new Set(Object.keys(PROTOCOL_TYPES)));
  });

  test('gives the same device effects as Node at every step', () => {
    for (const [index, { expectedEffects }] of steps.entries()) {
      assert.deepEqual(result.effectsByStep[index], expectedEffects);
    }
  });

  test('leaves the same files as Node', () => {
    assert.deepEqual(result.finalFiles, transcript.finalFiles);
  });

  test('logs no error but the injected write failure', () => {
    assert.equal(result.errors.length, 1, result.errors.join('\n'));
  });
}
