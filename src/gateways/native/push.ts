import AsyncStorage from '@react-native-async-storage/async-storage';
import { v4 as generateUuid } from 'uuid';

import type { PushFeed, PushGateway } from '..';

const TOKEN_KEY = 'push/installationToken';

/**
 * Delivers the messages of the app's own socket, so only while the process
 * runs. A push service would replace this module.
 */
export function createPushGateway(socketFeed: PushFeed): PushGateway {
  return {
    async register() {
      const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? generateUuid();
      await AsyncStorage.setItem(TOKEN_KEY, token);
      return token;
    },

    onMessage: listener => socketFeed.onMessage(listener),
  };
}
