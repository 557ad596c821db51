import type { DeviceState, EmitEffect } from './hostProtocol';
import {
  decodePhoneMessage,
  encodeMessage,
  type RunningNight,
  type WatchMessage,
} from './messages';
import { isPermissionDenied } from './permissions';
import type { FileWriter } from './persistence/fileWriter';
import type { WatchStore } from './persistence/watchStore';

/** The watch's end of the protocol in messages.ts. */
interface Sync {
  /** Ignores a malformed or oversized `body`. */
  handleMessage(body: string, device: DeviceState): void;
  /** Sends `state` on the first call, and after that whenever the permissions or the running night change. */
  reportStateChange(device: DeviceState): void;
  sendQueuedResults(): void;
}

interface SyncOptions {
  store: WatchStore;
  writer: FileWriter;
  emit: EmitEffect;
  eraseInstallation(installationId: string): void;
  getRunningNight(): RunningNight;
}

export function createSync({
  store,
  writer,
  emit,
  eraseInstallation,
  getRunningNight,
}: SyncOptions): Sync {
  let reportedPermissionMissing: boolean | null = null;
  let reportedNight: RunningNight = null;

  /** The host drops a message that follows a failed write, so this never confirms unsaved data. */
  function sendConfirmation(message: WatchMessage): void {
    writer.retryFailedWrites();
    emit({ type: 'sendMessage', body: encodeMessage(message) });
  }

  function sendState(device: DeviceState): void {
    reportedPermissionMissing = isPermissionDenied(device);
    reportedNight = getRunningNight();
    sendConfirmation({
      type: 'state',
      plans: store
        .getProfiles()
        .map(({ plan }) => ({ installationId: plan.installationId, sequence: plan.sequence })),
      isPermissionMissing: reportedPermissionMissing,
      runningNight: reportedNight,
    });
  }

  function sendQueuedResults(): void {
    for (const night of store.getQueuedResults()) {
      emit({ type: 'sendMessage', body: encodeMessage({ type: 'night', night }) });
    }
  }

  return {
    sendQueuedResults,
    reportStateChange(device) {
      const hasNightChanged = getRunningNight()?.endAt !== reportedNight?.endAt;
      if (hasNightChanged || isPermissionDenied(device) !== reportedPermissionMissing)
        sendState(device);
    },
    handleMessage(body, device) {
      const decoded = decodePhoneMessage(body);
      if (!decoded.ok) return;

      const { message } = decoded;
      switch (message.type) {
        case 'plan':
          store.savePlan(message.plan);
          sendState(device);
          break;
        case 'syncRequest':
          sendQueuedResults();
          sendState(device);
          break;
        case 'nightAck':
          store.deleteResult(message.sessionId);
          break;
        case 'erase':
          eraseInstallation(message.installationId);
          sendConfirmation({ type: 'eraseAck', installationId: message.installationId });
          break;
      }
    },
  };
}
