import { MemoryHost } from '@/dev/host/memoryHost';
import { convertRowToReadings } from '@/dev/host/runNight';
import { createScriptedEstimatorFactory } from '@/dev/host/scriptedEstimator';
import { MemoryChannel } from '@/dev/link/memoryChannel';
import { getLocalTimeZone } from '@/src/domain/calendar';
import { HOUR_MS } from '@/src/domain/time';
import {
  type DeviceState,
  TICK_INTERVAL_MS,
  type WatchEffect,
  type WatchEventPayload,
} from '@/watch/hostProtocol';
import { createWatchProgram } from '@/watch/program';
import { createTrainedEstimator } from '@/watch/staging/trainedEstimator';

import type { PulsePlayer } from './pulsePlayer';
import { createSimulatedSleeper } from './simulatedSleeper';
import type { SimulationStore } from './simulationStore';

const BATTERY_DRAIN_PCT_PER_HOUR = 5;
const EMPTY_ROW = { hrBpm: null, activityCount: null };
const USES_24_HOUR_CLOCK = !new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions().hour12;

/** Hosts the real watch program on simulated sensors, a simulated radio and the simulated time. */
export class SimulatedWatch {
  readonly channel: MemoryChannel;
  private readonly host: MemoryHost;
  private readonly readSensors;
  // These change on every tick, so they are written to the store once per batch of ticks.
  private now: number;
  private drainedPct = 0;

  constructor(
    private readonly store: SimulationStore,
    private readonly pulsePlayer: PulsePlayer,
  ) {
    const { now, watchFiles, channel } = store.getState();
    this.now = now;
    this.readSensors = createSimulatedSleeper(store);

    const createEstimator = createScriptedEstimatorFactory(() => {
      const { forcedStage } = store.getState();
      return forcedStage === 'none' ? null : forcedStage;
    }, createTrainedEstimator);
    this.host = new MemoryHost({
      files: watchFiles,
      createProgram: () => createWatchProgram(createEstimator),
      getDevice: () => this.getDevice(),
      onEffect: (effect) => this.handleEffect(effect),
    });
    this.channel = new MemoryChannel({
      state: channel ?? undefined,
      getNow: () => this.now,
      deliverToWatch: (body) => this.dispatchEvent({ type: 'message', body }),
      onStateChange: () => store.setState({ channel: { ...this.channel.state } }),
    });

    this.host.launchProgram();
    this.publishState();
  }

  dispatchEvent(payload: WatchEventPayload): void {
    this.host.dispatchEvent(payload);
    this.publishState();
  }

  /** Ticks through to `targetAt` while the sensors run, and jumps the rest of the way otherwise. */
  advanceTo(targetAt: number): void {
    while (this.host.areSensorsRunning && this.now < targetAt) {
      this.now += TICK_INTERVAL_MS;
      this.drainedPct += (BATTERY_DRAIN_PCT_PER_HOUR * TICK_INTERVAL_MS) / HOUR_MS;
      this.host.dispatchEvent({
        type: 'tick',
        ...convertRowToReadings(this.readSensors(this.now), this.now),
      });
    }
    this.now = Math.max(this.now, targetAt);
    this.dispatchEvent({ type: 'tick', ...convertRowToReadings(EMPTY_ROW, this.now) });
  }

  private getBatteryPct(): number {
    return Math.max(0, this.store.getState().batteryPct - this.drainedPct);
  }

  private getDevice(): DeviceState {
    const { isHeartRateAllowed, isMotionAllowed } = this.store.getState();
    return {
      wallMs: this.now,
      monotonicMs: this.now,
      timeZone: getLocalTimeZone(this.now),
      uses24HourClock: USES_24_HOUR_CLOCK,
      batteryLevel: this.getBatteryPct() / 100,
      heartRatePermission: isHeartRateAllowed ? 'granted' : 'denied',
      motionPermission: isMotionAllowed ? 'granted' : 'denied',
    };
  }

  private handleEffect(effect: WatchEffect): void {
    if (effect.type === 'sendMessage') this.channel.sendFromWatch(effect.body);
    if (effect.type === 'playSound') this.pulsePlayer.playSound(effect);
    if (effect.type === 'stopPlayback') this.pulsePlayer.stopPlayback();
    if (effect.type === 'playPulses') {
      this.pulsePlayer.playPulses(effect.pulses);
      this.store.setState(({ pulseLog }) => ({
        pulseLog: [...pulseLog, { at: this.now, pulses: effect.pulses }],
      }));
    }
  }

  private publishState(): void {
    const batteryPct = this.getBatteryPct();
    this.drainedPct = 0;
    this.store.setState({
      now: this.now,
      batteryPct,
      watchFiles: { ...this.host.files },
      watchScreen: this.host.screen,
    });
  }
}
