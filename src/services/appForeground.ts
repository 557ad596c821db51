import { AppState, type AppStateStatus } from 'react-native';

import type { Unsubscribe } from './types';

export function subscribeToAppState(listener: (state: AppStateStatus) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function subscribeToForeground(listener: () => void): Unsubscribe {
  return subscribeToAppState((state) => {
    if (state === 'active') listener();
  });
}
