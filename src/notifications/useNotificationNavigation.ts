import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import type { NotificationTarget } from '../gateways';
import { navigationRef } from '../navigation/navigationRef';

function openTarget(target: NotificationTarget, accountId: string): void {
  if (target.screen === 'securityCenter') {
    navigationRef.navigate('Tabs', { screen: 'Safety' }, { pop: true });
  } else if (target.accountId === accountId) {
    navigationRef.navigate('Chat', { userId: target.userId });
  }
}

/**
 * Opens the target of a pressed notification, including the press that launched
 * the app. Call it from the main navigator's parent, whose effects run after
 * the navigator is ready.
 */
export function useNotificationNavigation(): void {
  const { id, gateways } = useAccount();
  useEffect(
    () => gateways.notifications.onPress(target => openTarget(target, id)),
    [gateways, id],
  );
}
