import type { SessionPlan } from '@/src/domain/records';
import { MINUTE_MS } from '@/src/domain/time';
import type { WatchMissingReason, WatchStatus } from '@/src/services/watchLink';
import type { WatchMessage } from '@/watch/messages';

import type { LinkState } from './linkState';
import type { PairingState } from './transport';

const PLAN_TIMEOUT_MS = 2 * MINUTE_MS;

export function queuePlan(state: LinkState, plan: SessionPlan, now: number): LinkState {
  const queuedPlan = state.delivery?.plan;
  const isSuperseded =
    queuedPlan?.installationId === plan.installationId && queuedPlan.sequence >= plan.sequence;
  if (isSuperseded || state.pendingEraseIds.includes(plan.installationId)) return state;
  return { ...state, delivery: { plan, queuedAt: now, isAcknowledged: false } };
}

export function queueErase(state: LinkState, installationId: string): LinkState {
  if (state.delivery && state.delivery.plan.installationId !== installationId) return state;

  const pendingEraseIds = new Set(state.pendingEraseIds);
  if (state.hasSentPlan) pendingEraseIds.add(installationId);
  return {
    ...state,
    delivery: null,
    hasSentPlan: false,
    lastMessageAt: null,
    pendingEraseIds: [...pendingEraseIds],
  };
}

export function applyWatchMessage(
  previousState: LinkState,
  message: WatchMessage,
  receivedAt: number,
): LinkState {
  const lastMessageAt = Math.max(previousState.lastMessageAt ?? receivedAt, receivedAt);
  const state = { ...previousState, lastMessageAt };
  if (message.type === 'eraseAck') {
    state.pendingEraseIds = state.pendingEraseIds.filter((id) => id !== message.installationId);
  }
  if (message.type !== 'state') return state;

  state.isPermissionMissing = message.isPermissionMissing;
  state.runningNight = message.runningNight;
  if (state.delivery) {
    const { plan } = state.delivery;
    const isAcknowledged = message.plans.some(
      ({ installationId, sequence }) =>
        installationId === plan.installationId && sequence === plan.sequence,
    );
    // A new or reset watch no longer has an acknowledged plan, which is then queued again.
    if (isAcknowledged !== state.delivery.isAcknowledged) {
      state.delivery = { plan, queuedAt: receivedAt, isAcknowledged };
    }
  }
  return state;
}

/** Installations that the watch still holds from before the app was reinstalled. */
export function findObsoleteInstallationIds(
  { delivery }: LinkState,
  message: WatchMessage,
): string[] {
  if (!delivery || message.type !== 'state') return [];
  return message.plans
    .map((plan) => plan.installationId)
    .filter((id) => id !== delivery.plan.installationId);
}

function getMissingReason(
  { delivery }: LinkState,
  pairingState: PairingState,
  now: number,
): WatchMissingReason | null {
  if (pairingState !== 'installed') return pairingState;
  if (!delivery || delivery.isAcknowledged) return null;
  // The absolute value keeps a clock that was set back from postponing the timeout.
  return Math.abs(now - delivery.queuedAt) >= PLAN_TIMEOUT_MS ? 'planTimeout' : null;
}

function getPlanDelivery({ delivery }: LinkState): WatchStatus['planDelivery'] {
  if (!delivery) return 'none';
  return delivery.isAcknowledged ? 'onWatch' : 'waiting';
}

export function deriveStatus(
  state: LinkState,
  pairingState: PairingState,
  now: number,
): WatchStatus {
  const { runningNight } = state;
  const missingReason = getMissingReason(state, pairingState, now);
  const connectedState = state.isPermissionMissing ? 'permissionMissing' : 'ready';
  return {
    state: missingReason ? 'missing' : connectedState,
    missingReason,
    planDelivery: getPlanDelivery(state),
    runningPlanId: runningNight && now < runningNight.endAt ? runningNight.planId : null,
    lastMessageAt: state.lastMessageAt === null ? null : Math.min(state.lastMessageAt, now),
    isErasePending: state.pendingEraseIds.length > 0,
  };
}
