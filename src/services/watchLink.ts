import type { NightResult } from '@/src/domain/nightRecords';
import type { SessionPlan } from '@/src/domain/records';

export type WatchMissingReason =
  /** The phone cannot pair with an Apple Watch (Android). */
  | 'unsupported'
  | 'unpaired'
  | 'appNotInstalled'
  /** The watch has not acknowledged the newest plan within the link's timeout. */
  | 'planTimeout';

export interface WatchStatus {
  state: 'ready' | 'missing' | 'permissionMissing';
  /** Set only when `state` is `missing`. */
  missingReason: WatchMissingReason | null;
  planDelivery: 'none' | 'waiting' | 'onWatch';
  /** The plan of the night that the watch is running, as far as the phone knows. */
  runningPlanId: string | null;
  lastMessageAt: number | null;
  /** True until the watch has acknowledged an `erase`. */
  isErasePending: boolean;
}

/** The phone app's only view of the watch. */
export interface WatchLink {
  /** Resolves once `plan` is queued durably; it is retried until acknowledged. Idempotent per `plan.id`. */
  sendPlan(plan: SessionPlan): Promise<void>;
  /** Reads local state only, so it is cheap to poll. */
  status(): Promise<WatchStatus>;
  /** A night is acknowledged when `callback` resolves, and delivered again if it rejects. Returns an unsubscribe function. */
  onResults(callback: (night: NightResult) => Promise<void>): () => void;
  /** Deletes the link's and the watch's data for `installationId`, now or when the watch is next in range. Idempotent. */
  erase(installationId: string): Promise<void>;
}
