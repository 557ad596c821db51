import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { WatchStatus } from '@/src/services/watchLink';

import { useIsForeground } from './useScreenLifecycle';
import { useServices } from './useServices';

const POLL_INTERVAL_MS = 1000;

const UNREADABLE_STATUS: WatchStatus = {
  state: 'missing',
  missingReason: null,
  planDelivery: 'none',
  runningPlanId: null,
  lastMessageAt: null,
  isErasePending: false,
};

/** Polls `WatchLink.status` while the screen is visible. Null until the first result. */
export function useWatchStatus(): WatchStatus | null {
  const { watchLink } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<WatchStatus | null>(null);

  useEffect(() => {
    if (!isForeground) return undefined;

    async function refreshStatus() {
      const next = await watchLink.status().catch(() => UNREADABLE_STATUS);
      setStatus((previous) => (shallow(previous, next) ? previous : next));
    }

    void refreshStatus();
    const interval = setInterval(refreshStatus, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isForeground, watchLink]);

  return status;
}

/** False on a phone that cannot pair with an Apple Watch. */
export function useIsWatchSupported(): boolean {
  return useWatchStatus()?.missingReason !== 'unsupported';
}
