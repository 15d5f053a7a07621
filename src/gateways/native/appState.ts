import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateGateway } from '..';

// iOS reports `inactive` while a system prompt covers the visible app. Locking
// the device leads on to `background`.
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appStateGateway: AppStateGateway = {
  isForeground: () => isForegroundStatus(AppState.currentState),

  onChange(listener) {
    let isForeground = isForegroundStatus(AppState.currentState);
    const subscription = AppState.addEventListener('change', status => {
      if (isForegroundStatus(status) !== isForeground) {
        isForeground = !isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
