import { TestWatch } from '@/dev/host/testWatch';
import { MemoryKeyValueStore } from '@/dev/storage/memoryKeyValueStore';
import { createWatchLink } from '@/link/createWatchLink';
import { MINUTE_MS } from '@/src/domain/time';
import type { Clock, KeyValueStore } from '@/src/services/types';
import type { WatchLink } from '@/src/services/watchLink';
import { ACTIVITY_SPAN_MS } from '@/watch/sensing/epochSignals';

import { type ChannelState, MemoryChannel } from './memoryChannel';

interface PhoneProcess {
  watchLink: WatchLink;
  keyValueStore: KeyValueStore;
  clock: Clock;
}

/** Resolves after every pending promise callback has run. */
export function waitUntilIdle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** The watch program and the real link, joined by a `MemoryChannel` and sharing one clock. */
export class TestSystem {
  readonly storage = new MemoryKeyValueStore();
  readonly channel: MemoryChannel;
  readonly watch: TestWatch;
  private clockListeners = new Set<() => void>();
  private launchCount = 0;

  constructor({ pairingState = 'installed', isInRange = true }: Partial<ChannelState> = {}) {
    this.channel = new MemoryChannel({
      getNow: () => this.watch.device.wallMs,
      deliverToWatch: (body) => this.watch.host.dispatchEvent({ type: 'message', body }),
    });
    // The watch sends a message while it launches, before `this.watch` is assigned.
    this.channel.setInRange(false);
    this.watch = new TestWatch({
      plan: null,
      tickIntervalMs: ACTIVITY_SPAN_MS,
      onEffect: (effect) => {
        if (effect.type === 'sendMessage') this.channel.sendFromWatch(effect.body);
      },
    });
    this.channel.setPairingState(pairingState);
    this.channel.setInRange(isInRange);
  }

  /** Starts a phone process and terminates the previous one, whose later I/O never completes. */
  launchPhone(): PhoneProcess {
    const launchIndex = ++this.launchCount;
    const runIfAlive = <Result>(operation: () => Promise<Result>): Promise<Result> =>
      launchIndex === this.launchCount ? operation() : new Promise(() => {});
    const { storage } = this;
    const { transport } = this.channel;
    const clockListeners = new Set<() => void>();
    this.clockListeners = clockListeners;

    const clock: Clock = {
      getNow: () => this.watch.device.wallMs,
      subscribe: (listener) => {
        clockListeners.add(listener);
        return () => clockListeners.delete(listener);
      },
    };
    const keyValueStore: KeyValueStore = {
      getAllKeys: () => runIfAlive(() => storage.getAllKeys()),
      getItem: (key) => runIfAlive(() => storage.getItem(key)),
      setItem: (key, value) => runIfAlive(() => storage.setItem(key, value)),
      removeItem: (key) => runIfAlive(() => storage.removeItem(key)),
    };
    const watchLink = createWatchLink({
      clock,
      keyValueStore,
      transport: {
        ...transport,
        sendMessage: (body) => runIfAlive(() => transport.sendMessage(body)),
        readInbox: () => runIfAlive(transport.readInbox),
        removeInboxMessage: (id) => runIfAlive(() => transport.removeInboxMessage(id)),
      },
    });
    return { watchLink, keyValueStore, clock };
  }

  async advanceMinutes(minutes: number): Promise<void> {
    await waitUntilIdle();
    this.watch.advanceClocks(minutes * MINUTE_MS);
    for (const listener of this.clockListeners) listener();
    await waitUntilIdle();
  }

  /** Runs a one-minute night on the watch and returns its session id. */
  recordNight(): string {
    if (this.watch.host.screen.id === 'ended') this.watch.pressButton('Done');
    this.watch.pressButton('Start');
    return this.watch.finishNight(1).session.id;
  }
}
