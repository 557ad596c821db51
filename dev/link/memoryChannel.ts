import type { InboxMessage, PairingState, Transport } from '@/link/transport';

export type Direction = 'toWatch' | 'toPhone';

/** Plain JSON, so that messages in flight can be saved and restored. */
export interface ChannelState {
  pairingState: PairingState;
  isInRange: boolean;
  toWatch: string[];
  toPhone: string[];
  inbox: InboxMessage[];
  receivedCount: number;
}

interface MemoryChannelOptions {
  getNow(): number;
  /** Passes `body` to the watch program as a `message` event. */
  deliverToWatch(body: string): void;
  state?: ChannelState;
  onStateChange?(): void;
}

/** Both ends of a phone-to-watch channel. Messages wait in order until the watch is in range. */
export class MemoryChannel {
  readonly state: ChannelState;
  private readonly listeners = new Set<() => void>();

  /** The phone's end. */
  readonly transport: Transport = {
    getPairingState: async () => this.state.pairingState,
    sendMessage: async (body) => {
      const { pairingState } = this.state;
      if (pairingState !== 'installed') throw new Error(`pairingState is "${pairingState}"`);
      this.enqueueMessage('toWatch', body);
    },
    readInbox: async () => [...this.state.inbox],
    removeInboxMessage: async (id) => {
      this.state.inbox = this.state.inbox.filter((message) => message.id !== id);
      this.options.onStateChange?.();
    },
    onChange: (listener) => {
      this.listeners.add(listener);
      return () => this.listeners.delete(listener);
    },
  };

  constructor(private readonly options: MemoryChannelOptions) {
    this.state = options.state ?? {
      pairingState: 'installed',
      isInRange: true,
      toWatch: [],
      toPhone: [],
      inbox: [],
      receivedCount: 0,
    };
  }

  /** The watch's end: call it for each `sendMessage` effect. */
  sendFromWatch(body: string): void {
    this.enqueueMessage('toPhone', body);
  }

  setInRange(isInRange: boolean): void {
    this.state.isInRange = isInRange;
    this.flushQueues();
  }

  setPairingState(pairingState: PairingState): void {
    this.state.pairingState = pairingState;
    this.flushQueues();
    this.notifyListeners();
  }

  /** Delivers `body` now, bypassing the queue. */
  deliverMessage(direction: Direction, body: string): void {
    if (direction === 'toWatch') {
      this.options.deliverToWatch(body);
      return;
    }
    const id = String(++this.state.receivedCount);
    this.state.inbox.push({ id, body, receivedAt: this.options.getNow() });
    this.notifyListeners();
  }

  private enqueueMessage(direction: Direction, body: string): void {
    // An equal body moves to the end, so that the newest `state` message also arrives last.
    this.state[direction] = [...this.state[direction].filter((queued) => queued !== body), body];
    this.flushQueues();
  }

  private flushQueues(): void {
    if (this.state.isInRange && this.state.pairingState === 'installed') {
      for (const direction of ['toPhone', 'toWatch'] as const) {
        for (const body of this.state[direction].splice(0)) this.deliverMessage(direction, body);
      }
    }
    this.options.onStateChange?.();
  }

  private notifyListeners(): void {
    for (const listener of this.listeners) listener();
  }
}
