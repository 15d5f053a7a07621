import { useSyncExternalStore } from 'react';

import { useGateways } from './RuntimeContext';

export function useIsOnline(): boolean {
  const { connectivity } = useGateways();
  return useSyncExternalStore(connectivity.onChange, connectivity.isOnline);
}
