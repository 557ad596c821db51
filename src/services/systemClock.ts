import { MINUTE_MS } from '@/src/domain/time';

import { subscribeToForeground } from './appForeground';
import type { Clock } from './types';

export const systemClock: Clock = {
  getNow: () => Date.now(),

  subscribe(listener) {
    let timer = scheduleNextMinute();

    function scheduleNextMinute() {
      return setTimeout(notifyListener, MINUTE_MS - (Date.now() % MINUTE_MS));
    }

    function notifyListener() {
      clearTimeout(timer);
      timer = scheduleNextMinute();
      listener();
    }

    // Timers do not run while the app is suspended.
    const unsubscribeFromForeground = subscribeToForeground(notifyListener);
    return () => {
      clearTimeout(timer);
      unsubscribeFromForeground();
    };
  },
};
