import { useCallback } from 'react';

import type { NearbyEntry } from '../../../api/discovery';
import { useMainNavigation } from '../../../navigation/useMainNavigation';

export type EntryHandler = (entry: NearbyEntry) => void;

/** Returns a stable callback, for memoized pins and rows. */
export function useOpenProfile(locationLabel: string): EntryHandler {
  const navigation = useMainNavigation();
  return useCallback(
    preview =>
      navigation.navigate('MemberProfile', {
        userId: preview.userId,
        preview,
        locationLabel,
      }),
    [navigation, locationLabel],
  );
}

export function useOpenChat(): EntryHandler {
  const navigation = useMainNavigation();
  return useCallback(
    preview => navigation.navigate('Chat', { userId: preview.userId, preview }),
    [navigation],
  );
}
