import type { BadgeTone } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import type { WatchMissingReason, WatchStatus } from '@/src/services/watchLink';

const MISSING_ADVICE: Record<WatchMissingReason, string> = {
  unsupported: 'Night sensing needs an Apple Watch. Everything else works on this phone.',
  unpaired: 'To sense dreams at night, pair an Apple Watch with this phone.',
  appNotInstalled: 'Open the Watch app on this phone and install Dreamwick.',
  planTimeout: 'Bring your watch close and open Dreamwick on it.',
};

interface WatchStatusText {
  badge: { label: string; tone: BadgeTone; icon: IconName };
  /** What the user should do; null when the watch is ready. */
  advice: string | null;
}

export function describeWatchStatus(status: WatchStatus | null): WatchStatusText {
  switch (status?.state) {
    case undefined:
      return {
        badge: { label: 'Checking', tone: 'neutral', icon: 'sync' },
        advice: 'Looking for your watch.',
      };
    case 'ready':
      if (status.runningPlanId)
        return {
          badge: { label: 'Night in progress', tone: 'success', icon: 'moon' },
          advice: null,
        };
      if (status.planDelivery === 'waiting' || status.isErasePending)
        return {
          badge: { label: 'Waiting for watch', tone: 'neutral', icon: 'sync' },
          advice: null,
        };

      return {
        badge: { label: 'Watch ready', tone: 'success', icon: 'checkmark-circle' },
        advice: null,
      };
    case 'permissionMissing':
      return {
        badge: { label: 'Heart-rate access needed', tone: 'danger', icon: 'alert-circle' },
        advice:
          'Allow Dreamwick to use heart rate and motion in your watch’s Settings, then open it there again.',
      };
    case 'missing':
      return {
        badge: { label: 'Watch not connected', tone: 'neutral', icon: 'remove-circle-outline' },
        advice: MISSING_ADVICE[status.missingReason ?? 'planTimeout'],
      };
  }
}
