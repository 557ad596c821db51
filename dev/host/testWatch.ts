import { decodeEpochs } from '@/src/domain/epochColumns';
import type { Epoch, NightResult, Stage } from '@/src/domain/nightRecords';
import type { SessionPlan } from '@/src/domain/records';
import { EPOCH_MS, MINUTE_MS } from '@/src/domain/time';
import {
  type DeviceState,
  type SensorReadings,
  TICK_INTERVAL_MS,
  type WatchEffect,
} from '@/watch/hostProtocol';
import {
  decodeWatchMessage,
  encodeMessage,
  type PhoneMessage,
  type WatchMessage,
} from '@/watch/messages';
import { decodeSavedFiles } from '@/watch/persistence/savedFiles';
import { createWatchProgram } from '@/watch/program';
import { ACTIVITY_SPAN_MS } from '@/watch/sensing/epochSignals';
import type { StageEstimatorFactory } from '@/watch/staging/stageEstimator';

import { DEFAULT_DEVICE, DEFAULT_PLAN } from './defaults';
import { type FileEffect, MemoryHost } from './memoryHost';
import { convertRowToReadings } from './runNight';
import { createScriptedEstimatorFactory } from './scriptedEstimator';

interface ScriptedEpoch {
  stage: Stage;
  hrBpm: number | null;
  /** The count of each of the epoch's two spans. */
  activityCount: number | null;
}

const LIGHT_SLEEP: ScriptedEpoch = { stage: 'light', hrBpm: 60, activityCount: 0 };

interface TestWatchOptions {
  /** Null launches the watch without a plan. */
  plan?: Partial<SessionPlan> | null;
  device?: Partial<DeviceState>;
  /** Describes the epoch that starts `minute` minutes after Start. The default is light sleep. */
  script?(minute: number): Partial<ScriptedEpoch>;
  createEstimator?: StageEstimatorFactory;
  /** A divisor of `ACTIVITY_SPAN_MS`. */
  tickIntervalMs?: number;
  onEffect?(effect: WatchEffect): void;
}

type TimedEffect<Type> = Extract<WatchEffect, { type: Type }> & { minute: number };

/** The watch program with scripted sensors and a manual clock. Minutes count from the last Start. */
export class TestWatch {
  readonly host: MemoryHost;
  readonly device: DeviceState;
  canWrite: (effect: FileEffect) => boolean = () => true;
  private readonly effects: TimedEffect<string>[] = [];
  private elapsedMs = 0;
  private pressCount = 0;

  constructor(private readonly options: TestWatchOptions = {}) {
    const createEstimator =
      options.createEstimator ??
      createScriptedEstimatorFactory((epochIndex) => this.getEpoch(epochIndex).stage);
    this.device = { ...DEFAULT_DEVICE, ...options.device };
    this.host = new MemoryHost({
      createProgram: () => createWatchProgram(createEstimator),
      getDevice: () => this.device,
      canWrite: (effect) => this.canWrite(effect),
      onEffect: (effect) => {
        this.effects.push({ ...effect, minute: this.elapsedMs / MINUTE_MS });
        options.onEffect?.(effect);
      },
    });
    this.host.launchProgram();
    if (options.plan !== null) this.receivePlan(options.plan);
  }

  receiveMessage(message: PhoneMessage): void {
    this.host.dispatchEvent({ type: 'message', body: encodeMessage(message) });
  }

  receivePlan(overrides: Partial<SessionPlan> = {}): void {
    this.receiveMessage({ type: 'plan', plan: { ...DEFAULT_PLAN, ...overrides } });
  }

  pressButton(label: string): void {
    if (label === 'Start') this.elapsedMs = 0;
    this.host.pressButton(label, `id-${++this.pressCount}`);
  }

  /** Moves both clocks without a tick. */
  advanceClocks(durationMs: number): void {
    this.elapsedMs += durationMs;
    this.device.wallMs += durationMs;
    this.device.monotonicMs += durationMs;
  }

  sendTick(readings: SensorReadings): void {
    this.host.dispatchEvent({ type: 'tick', ...readings });
  }

  runUntilMinute(minute: number): void {
    while (this.elapsedMs < minute * MINUTE_MS) {
      const { hrBpm, activityCount } = this.getEpoch(Math.floor(this.elapsedMs / EPOCH_MS));
      this.advanceClocks(this.options.tickIntervalMs ?? TICK_INTERVAL_MS);
      const isSpanEnd = this.elapsedMs % ACTIVITY_SPAN_MS === 0;
      const row = { hrBpm, activityCount: isSpanEnd ? activityCount : null };
      this.sendTick(convertRowToReadings(row, this.device.monotonicMs));
    }
  }

  /** Simulates a crash and a reboot, which resets the monotonic clock. */
  relaunchProgram(downtimeMin = 0): void {
    this.advanceClocks(downtimeMin * MINUTE_MS);
    this.device.monotonicMs = 0;
    this.host.launchProgram();
  }

  /** Stops the night at `minute`, unless it has ended by then, and returns its result. */
  finishNight(minute: number): NightResult {
    this.runUntilMinute(minute);
    if (this.host.screen.id !== 'ended') this.pressButton('Hold to stop');
    const results = this.getSavedResults();
    return results[results.length - 1];
  }

  getSavedResults(): NightResult[] {
    return decodeSavedFiles(this.host.files).results;
  }

  getEffects<Type extends WatchEffect['type']>(type: Type): TimedEffect<Type>[] {
    return this.effects.filter((effect): effect is TimedEffect<Type> => effect.type === type);
  }

  getSentMessages(type: WatchMessage['type']): WatchMessage[] {
    return this.getEffects('sendMessage').flatMap(({ body }) => {
      const decoded = decodeWatchMessage(body);
      if (!decoded.ok) throw new Error(decoded.error);
      return decoded.message.type === type ? [decoded.message] : [];
    });
  }

  getScreenText(): string {
    return this.host.screen.lines.map(({ text }) => text).join('\n');
  }

  private getEpoch(epochIndex: number): ScriptedEpoch {
    return { ...LIGHT_SLEEP, ...this.options.script?.((epochIndex * EPOCH_MS) / MINUTE_MS) };
  }
}

export function startNight(options?: TestWatchOptions): TestWatch {
  const watch = new TestWatch(options);
  watch.pressButton('Start');
  return watch;
}

export function getCueMinutes({ session, cues }: NightResult): number[] {
  return cues.map(({ at }) => (at - session.startAt) / MINUTE_MS);
}

export function getEpochAtMinute(result: NightResult, minute: number): Epoch {
  return decodeEpochs(result.epochs)[(minute * MINUTE_MS) / EPOCH_MS];
}
