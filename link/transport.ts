import type { Unsubscribe } from '@/src/services/types';

export type PairingState = 'unsupported' | 'unpaired' | 'appNotInstalled' | 'installed';

export interface InboxMessage {
  id: string;
  body: string;
  receivedAt: number;
}

/** The phone's end of a queued string channel to the watch. */
export interface Transport {
  getPairingState(): Promise<PairingState>;
  /** Queues `body` until the watch is in range, unless an equal body is still queued. Rejects unless `installed`. */
  sendMessage(body: string): Promise<void>;
  /** Received messages, oldest first. Each survives a relaunch until it is removed. */
  readInbox(): Promise<InboxMessage[]>;
  removeInboxMessage(id: string): Promise<void>;
  /** Calls `listener` when a message arrives or the pairing state changes. */
  onChange(listener: () => void): Unsubscribe;
}
