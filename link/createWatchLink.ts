import { Mutex } from 'async-mutex';

import type { NightResult } from '@/src/domain/nightRecords';
import { MINUTE_MS, SECOND_MS } from '@/src/domain/time';
import type { Clock, KeyValueStore } from '@/src/services/types';
import type { WatchLink } from '@/src/services/watchLink';
import { NewerFormatError } from '@/src/storage/keys';
import {
  decodeWatchMessage,
  encodeMessage,
  type PhoneMessage,
  type WatchMessage,
} from '@/watch/messages';

import {
  applyWatchMessage,
  deriveStatus,
  findObsoleteInstallationIds,
  queueErase,
  queuePlan,
} from './linkRules';
import { createLinkStateStore } from './linkState';
import type { InboxMessage, PairingState, Transport } from './transport';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;
const SYNC_REQUEST_INTERVAL_MS = 10 * MINUTE_MS;

interface WatchLinkOptions {
  transport: Transport;
  keyValueStore: KeyValueStore;
  clock: Clock;
}

/** The phone's end of the protocol in watch/messages.ts. It runs for the life of the process. */
export function createWatchLink({ transport, keyValueStore, clock }: WatchLinkOptions): WatchLink {
  const { readState, updateState } = createLinkStateStore(keyValueStore);
  // Separate from the state's mutex, because the results callback may call back into the link.
  const inboxMutex = new Mutex();
  let resultsCallback: ((night: NightResult) => Promise<void>) | null = null;
  let knownPairingState: PairingState | null = null;
  let lastRetryAt = clock.getNow();
  let lastSyncRequestAt = -Infinity;

  function hasElapsed(intervalMs: number, sinceAt: number): boolean {
    return Math.abs(clock.getNow() - sinceAt) >= intervalMs;
  }

  async function isInstalled(): Promise<boolean> {
    return (await transport.getPairingState()) === 'installed';
  }

  async function sendMessage(message: PhoneMessage): Promise<void> {
    if (await isInstalled()) await transport.sendMessage(encodeMessage(message));
  }

  async function sendPendingMessages(): Promise<void> {
    if (!(await isInstalled())) return;

    // Saved before the plan is sent, so that a later erase knows to reach the watch.
    const { delivery, pendingEraseIds } = await updateState((state) =>
      state.delivery ? { ...state, hasSentPlan: true } : state,
    );
    for (const installationId of pendingEraseIds)
      await sendMessage({ type: 'erase', installationId });
    if (delivery && !delivery.isAcknowledged)
      await sendMessage({ type: 'plan', plan: delivery.plan });
    if (hasElapsed(SYNC_REQUEST_INTERVAL_MS, lastSyncRequestAt)) {
      await sendMessage({ type: 'syncRequest' });
      lastSyncRequestAt = clock.getNow();
    }
  }

  /** Returns false if the night must wait for a subscriber. */
  async function deliverNight(night: NightResult): Promise<boolean> {
    if ((await readState()).pendingEraseIds.includes(night.installationId)) return true;
    if (!resultsCallback) return false;

    await resultsCallback(night);
    await sendMessage({ type: 'nightAck', sessionId: night.session.id });
    return true;
  }

  async function recordMessage(message: WatchMessage, receivedAt: number): Promise<void> {
    const state = await updateState((previous) => applyWatchMessage(previous, message, receivedAt));
    for (const installationId of findObsoleteInstallationIds(state, message)) {
      await sendMessage({ type: 'erase', installationId });
    }
  }

  /** Returns whether the message can leave the inbox. */
  async function handleInboxMessage({ id, body, receivedAt }: InboxMessage): Promise<boolean> {
    const decoded = decodeWatchMessage(body);
    if (!decoded.ok) {
      console.warn(`Discarded watch message ${id}: ${decoded.error}`);
      return true;
    }
    const { message } = decoded;
    try {
      if (message.type === 'night' && !(await deliverNight(message.night))) return false;
      await recordMessage(message, receivedAt);
      return true;
    } catch (error) {
      logFailure(error);
      return false;
    }
  }

  function processInbox(): Promise<void> {
    return inboxMutex.runExclusive(async () => {
      // The watch repeats a night until it is acknowledged; one copy is enough to retry from.
      const retainedBodies = new Set<string>();
      for (const message of await transport.readInbox()) {
        const isDone = retainedBodies.has(message.body) || (await handleInboxMessage(message));
        if (isDone) await transport.removeInboxMessage(message.id);
        else retainedBodies.add(message.body);
      }
    });
  }

  async function handleTransportChange(): Promise<void> {
    await processInbox();
    const pairingState = await transport.getPairingState();
    if (pairingState === knownPairingState) return;

    knownPairingState = pairingState;
    lastSyncRequestAt = -Infinity;
    await sendPendingMessages();
  }

  async function retryIfDue(): Promise<void> {
    if (!hasElapsed(RETRY_INTERVAL_MS, lastRetryAt)) return;
    lastRetryAt = clock.getNow();
    await processInbox();
    await sendPendingMessages();
  }

  transport.onChange(() => void handleTransportChange().catch(logFailure));
  clock.subscribe(() => void retryIfDue().catch(logFailure));
  void handleTransportChange().catch(logFailure);

  return {
    async sendPlan(plan) {
      await updateState((state) => queuePlan(state, plan, clock.getNow()));
      await sendPendingMessages().catch(logFailure);
    },
    async status() {
      const pairingState = await transport.getPairingState();
      return deriveStatus(await readState(), pairingState, clock.getNow());
    },
    onResults(callback) {
      resultsCallback = callback;
      void processInbox().catch(logFailure);
      return () => {
        if (resultsCallback === callback) resultsCallback = null;
      };
    },
    async erase(installationId) {
      await updateState((state) => queueErase(state, installationId));
      await sendPendingMessages().catch(logFailure);
      // Removes that installation's nights from the inbox.
      void processInbox().catch(logFailure);
    },
  };
}

function logFailure(error: unknown): void {
  // The app's load reports a newer format to the user.
  if (error instanceof NewerFormatError) return;
  console.warn('Watch link operation failed and will be retried', error);
}
