import {
  DocumentDirectoryPath,
  exists,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import * as Keychain from 'react-native-keychain';

import type { SecureStorageGateway } from '..';

const SERVICE_PREFIX = 'app.nearish.';
const INSTALLATION_MARKER_PATH = `${DocumentDirectoryPath}/installed`;

/** The iOS keychain outlives an uninstall; the marker file does not. */
async function deletePreviousInstallationItems(): Promise<void> {
  if (await exists(INSTALLATION_MARKER_PATH)) {
    return;
  }
  const services = await Keychain.getAllGenericPasswordServices();
  await Promise.all(
    services
      .filter(service => service.startsWith(SERVICE_PREFIX))
      .map(service => Keychain.resetGenericPassword({ service })),
  );
  await writeFile(INSTALLATION_MARKER_PATH, '');
}

export function createSecureStorageGateway(): SecureStorageGateway {
  let cleanup: Promise<void> | null = null;

  /** Resolves after the one-time cleanup; a failed cleanup runs again. */
  async function getService(key: string): Promise<string> {
    cleanup ??= deletePreviousInstallationItems().catch(error => {
      cleanup = null;
      throw error;
    });
    await cleanup;
    return SERVICE_PREFIX + key;
  }

  return {
    async getItem(key) {
      const service = await getService(key);
      const credentials = await Keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const result = await Keychain.setGenericPassword(key, value, {
        service: await getService(key),
        // A live share refreshes its token while the device is locked.
        accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keychain did not store key "${key}".`);
      }
    },

    async removeItem(key) {
      await Keychain.resetGenericPassword({ service: await getService(key) });
    },
  };
}
