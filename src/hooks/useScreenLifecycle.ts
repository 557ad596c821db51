import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { navigateBack } from '@/src/navigation/navigateBack';
import { subscribeToAppState } from '@/src/services/appForeground';

export { useIsFocused };

/** True while the app is not in the background and the calling screen is the focused one. */
export function useIsForeground(): boolean {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return useIsFocused() && appState !== 'background';
}

interface LeaveGuard {
  /** The user tried to go back with unsaved changes, and must confirm. */
  isLeaveBlocked: boolean;
  /** Goes back whether or not there are unsaved changes. */
  leaveScreen(): void;
  stayOnScreen(): void;
}

/** Intercepts the back button and the back gesture while `hasUnsavedChanges`. */
export function useLeaveGuard(hasUnsavedChanges: boolean): LeaveGuard {
  const [state, setState] = useState<'staying' | 'blocked' | 'leaving'>('staying');
  usePreventRemove(hasUnsavedChanges && state !== 'leaving', () => setState('blocked'));

  useEffect(() => {
    if (state === 'leaving') navigateBack();
  }, [state]);

  return {
    isLeaveBlocked: state === 'blocked',
    leaveScreen: () => setState('leaving'),
    stayOnScreen: () => setState('staying'),
  };
}
