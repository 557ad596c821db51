import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_DEVICE as device } from '@/dev/host/defaults';
import type { WatchHaptic } from '@/src/domain/rhythms';
import type { ScreenLine, WatchEffect, WatchEvent } from '@/watch/hostProtocol';

import { replayInSwift, type ReplayStep } from './swiftHarness';

const LAUNCH: WatchEvent = { type: 'launch', files: {}, device };

/** Returns each event as the body of a message. */
const ECHO_SCRIPT = `function handleEvent(body) {
  return JSON.stringify([{ type: 'sendMessage', body }]);
}`;

/** Returns the body of each message as the effects. It throws if the body is not JSON. */
const EFFECT_SCRIPT = `function handleEvent(eventJson) {
  const { body = '[]' } = JSON.parse(eventJson);
  return JSON.stringify(JSON.parse(body));
}`;

const HAPTICS: Record<WatchHaptic, true> = {
  click: true,
  start: true,
  directionUp: true,
  notification: true,
};
const LINE_STYLES: Record<ScreenLine['style'], true> = {
  caption: true,
  title: true,
  clock: true,
  body: true,
  quote: true,
  warning: true,
};

/** Returns the event that the program receives for `step`. */
function getReceivedEvent(step: ReplayStep): unknown {
  const [effect] = replayInSwift(ECHO_SCRIPT, [{ event: LAUNCH }, step]).effectsByStep[1];
  assert.ok(effect.type === 'sendMessage');
  return JSON.parse(effect.body);
}

function createEffectEvent(effects: readonly object[]): WatchEvent {
  return { type: 'message', body: JSON.stringify(effects), device };
}

function runEffectScript(...steps: ReplayStep[]) {
  const result = replayInSwift(EFFECT_SCRIPT, [{ event: LAUNCH }, ...steps]);
  return { ...result, effects: result.effectsByStep.flat() };
}

function createTick(bpm: number[], z: number[]): WatchEvent {
  const heartRate = bpm.map((value, index) => ({ monotonicMs: index, bpm: value }));
  const motion = { kind: 'acceleration' as const, monotonicMs: [...z.keys()], z };
  return { type: 'tick', heartRate, motion, device };
}

export function checkSwiftRunner(): void {
  const events: WatchEvent[] = [
    LAUNCH,
    createTick([61.5], [-0.98765, 0.5]),
    { type: 'press', buttonId: 'stop', heldMs: 1500, randomId: 'id', device },
    { type: 'message', body: 'é "🌙"\u0000\n', device },
    { type: 'sensorFailure', reason: 'workout ended', device },
  ];
  for (const event of events) {
    test(`encodes every field of a ${event.type} event`, () => {
      assert.deepEqual(getReceivedEvent({ event }), event);
    });
  }

  test('drops non-finite samples and keeps the rest of the tick', () => {
    const event = createTick([60, NaN], [1, Infinity]);
    assert.deepEqual(getReceivedEvent({ event }), createTick([60], [1]));
  });

  test('decodes every haptic and line style', () => {
    const pulses = Object.keys(HAPTICS).map((haptic) => ({ haptic, offsetMs: 0 }));
    const lines = Object.keys(LINE_STYLES).map((style) => ({ style, text: style }));
    const effects = [
      { type: 'playPulses', pulses },
      { type: 'showScreen', screen: { id: 'styles', isDimmed: false, lines, buttons: [] } },
    ];
    assert.deepEqual(runEffectScript({ event: createEffectEvent(effects) }).effects, effects);
  });

  test('reads a file that is truncated inside a UTF-8 sequence', () => {
    const { finalFiles } = runEffectScript(
      { event: createEffectEvent([{ type: 'appendFile', name: 'log', text: 'rêve ' }]) },
      { event: LAUNCH, partialWrite: { name: 'log', bytes: [0xf0, 0x9f] } },
    );
    assert.deepEqual(finalFiles, { log: 'rêve \uFFFD' });
  });

  test('skips the messages that follow a failed write', () => {
    const event = createEffectEvent([
      { type: 'replaceFile', name: 'plan', text: '' },
      { type: 'sendMessage', body: 'acknowledgement' },
      { type: 'stopPlayback' },
    ] satisfies WatchEffect[]);
    const { effects } = runEffectScript({ event, isStorageFailing: true });
    assert.deepEqual(effects, [{ type: 'stopPlayback' }]);
  });

  test('stops unused sensors after an exception, and handles later events', () => {
    const { effects } = runEffectScript(
      { event: { type: 'message', body: 'not JSON', device } },
      { event: createEffectEvent([{ type: 'stopPlayback' }]) },
    );
    assert.deepEqual(effects, [{ type: 'stopSensors' }, { type: 'stopPlayback' }]);
  });

  test('launches again once unreadable storage has recovered', () => {
    const event = createEffectEvent([{ type: 'stopPlayback' }]);
    const steps = [{ event: LAUNCH, isStorageFailing: true }, { event }, { event }];
    assert.deepEqual(replayInSwift(EFFECT_SCRIPT, steps).effectsByStep[2], [
      { type: 'stopPlayback' },
    ]);
  });

  test('shows a failure screen if the program cannot launch', () => {
    const effect = replayInSwift('throw new Error()', [{ event: LAUNCH }]).effectsByStep[0].at(-1);
    assert.ok(effect?.type === 'showScreen');
    assert.equal(effect.screen.id, 'launchFailure');
  });
}
