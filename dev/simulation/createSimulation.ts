import { getLocalTimeZone } from '@/src/domain/calendar';
import { findNextOccurrence, MINUTE_MS, type TimeOfDay } from '@/src/domain/time';
import type { Clock } from '@/src/services/types';
import { TICK_INTERVAL_MS } from '@/watch/hostProtocol';
import { ACTIVITY_SPAN_MS } from '@/watch/sensing/epochSignals';

import { PulsePlayer } from './pulsePlayer';
import { createSimulatedNotifications } from './simulatedNotifications';
import { SimulatedWatch } from './simulatedWatch';
import { createSimulationStore, type SimulationState } from './simulationStore';

/** "Play night" covers `PLAY_STEP_MS` of simulated time in each `PLAY_FRAME_MS` of real time. */
const PLAY_FRAME_MS = 50;
const PLAY_STEP_MS = 4 * MINUTE_MS;

/** Builds the simulated world and starts its clock. The clock only moves forward. */
export function createSimulation() {
  const store = createSimulationStore();
  const pulsePlayer = new PulsePlayer();
  const watch = new SimulatedWatch(store, pulsePlayer);
  const clock: Clock = { getNow: () => store.getState().now, subscribe: store.subscribe };

  function advanceBy(durationMs: number): void {
    watch.advanceTo(clock.getNow() + durationMs);
  }

  function skipTo(time: TimeOfDay): void {
    const now = clock.getNow();
    watch.advanceTo(findNextOccurrence(time, now, getLocalTimeZone(now)));
  }

  /** Applies a control's change and lets the watch program see it. */
  function updateControls(changes: Partial<SimulationState>): void {
    store.setState(changes);
    advanceBy(0);
  }

  function pressWatchButton(buttonId: string, heldMs: number): void {
    const isStart = buttonId === 'start';
    if (isStart) store.setState({ scriptStartAt: clock.getNow(), pulseLog: [] });
    watch.dispatchEvent({ type: 'press', buttonId, heldMs, randomId: crypto.randomUUID() });
    // The session begins with the first readings; skip the wait for them.
    if (isStart) advanceBy(ACTIVITY_SPAN_MS);
  }

  /** Waits while a cue plays, and stops when the watch needs attention or the night has ended. */
  function playNightFrame(): void {
    if (!store.getState().isPlayingNight || pulsePlayer.isPlaying()) return;
    const previousScreenId = store.getState().watchScreen?.id;
    advanceBy(PLAY_STEP_MS);
    const screenId = store.getState().watchScreen?.id;
    const needsAttention = screenId !== previousScreenId && screenId !== 'running';
    if (needsAttention || screenId === 'ended') store.setState({ isPlayingNight: false });
  }

  setInterval(playNightFrame, PLAY_FRAME_MS);
  setInterval(() => {
    if (!store.getState().isPaused) advanceBy(TICK_INTERVAL_MS);
  }, TICK_INTERVAL_MS);

  const notifications = createSimulatedNotifications(store);
  return {
    store,
    pulsePlayer,
    watch,
    clock,
    notifications,
    advanceBy,
    skipTo,
    updateControls,
    pressWatchButton,
  };
}

export type Simulation = ReturnType<typeof createSimulation>;
