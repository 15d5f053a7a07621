import { useSyncExternalStore } from 'react';

import { useGateways } from './RuntimeContext';

export function useIsOnline(): boolean {
  const { connectivity } = useGateways();
  return useSyncExternalStore(connectivity.onChange, connectivity.isOnline);
}

export function useIsForeground(): boolean {
  const { appState } = useGateways();
  return useSyncExternalStore(appState.onChange, appState.isForeground);
}
