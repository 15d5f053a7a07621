import { useCallback, useEffect } from 'react';

import { useToasts } from '../../../components/ToastProvider';
import {
  useAccount,
  useMe,
  useStoredValue,
} from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { logError, runDetached } from '../../../lib/logError';
import { recordPickedImages } from '../../../storage/pickedImages';
import type { StoredValueDefinition } from '../../../storage/StoredValue';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';
import { canRequestVerification } from '../lib/verificationRules';

const storedSelfie: StoredValueDefinition<LocalImage | null> = {
  name: 'selfie',
  initialValue: null,
  isUnsent: true,
};

/** The selfie that is not sent yet. It is deleted once a request is pending. */
export function useSelfie(): {
  selfie: LocalImage | null;
  takeSelfie(): Promise<void>;
  removeSelfie(): void;
} {
  const account = useAccount();
  const toasts = useToasts();
  const selfie = useStoredValue(storedSelfie);
  const isNeeded = canRequestVerification(useMe().verificationStatus);

  const replaceSelfie = useCallback(
    async (image: LocalImage | null) => {
      const stored = account.storage.open(storedSelfie);
      const previous = stored.get();
      await stored.set(image);
      if (previous) {
        await account.getService(createUploadQueue).discard([previous]);
      }
    },
    [account],
  );

  const removeSelfie = useCallback(
    () => runDetached('Deleting a selfie', replaceSelfie(null)),
    [replaceSelfie],
  );

  useEffect(() => {
    if (selfie && !isNeeded) {
      removeSelfie();
    }
  }, [isNeeded, removeSelfie, selfie]);

  async function takeSelfie(): Promise<void> {
    try {
      if ((await account.permissions.request('camera')) !== 'granted') {
        return;
      }
      const image = await account.gateways.imagePicker.takeSelfie();
      if (image) {
        await recordPickedImages(account.storage, [image]);
        await replaceSelfie(image);
      }
    } catch (error) {
      logError('Taking a selfie', error);
      toasts.showFailure('Couldn’t use the camera. Please try again.');
    }
  }

  return { selfie: isNeeded ? selfie : null, takeSelfie, removeSelfie };
}
