import { useStore } from 'zustand';

import type { AppActions, AppState, AppStore } from '@/src/store/types';

import { createRequiredContext } from './createRequiredContext';

export const [AppStoreContext, useAppStore] = createRequiredContext<AppStore>('AppStoreContext');

export function useAppState<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useAppStore().state, selectValue);
}

export function useAppActions(): AppActions {
  return useAppStore().actions;
}

export function useIsHistoryReady(): boolean {
  return useAppState((state) => state.historyStatus === 'ready');
}
