import { useSyncExternalStore } from 'react';

import { navigationRef } from '../../../navigation/navigationRef';

/** An allowlist, so that no present or future safety screen is ever covered. */
const NOTICE_ROUTE_NAMES = ['Map', 'Chats', 'Profile', 'Chat', 'MemberProfile'];

function subscribeToRoute(listener: () => void): () => void {
  const cleanups = [
    navigationRef.addListener('ready', listener),
    navigationRef.addListener('state', listener),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}

function isNoticeRouteFocused(): boolean {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return route ? NOTICE_ROUTE_NAMES.includes(route.name) : false;
}

export function useCanShowNotice(): boolean {
  return useSyncExternalStore(subscribeToRoute, isNoticeRouteFocused);
}
