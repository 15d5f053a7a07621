import { useMutation, useMutationState } from '@tanstack/react-query';

import { updateHidden } from '../../../api/discovery';
import { getErrorMessage } from '../../../api/errorMessages';
import { useToasts } from '../../../components/ToastProvider';
import { useAccount, useMe } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { useGeofencePrompts } from '../../geofences/hooks/useGeofencePrompts';
import { useGeofences } from '../../geofences/hooks/useGeofences';
import { createGeofenceStore } from '../../geofences/lib/GeofenceStore';
import { createPresenceReporter } from '../lib/PresenceReporter';

const HIDDEN_MUTATION_KEY = ['discovery', 'hidden'];

export interface HiddenMode {
  /** The value that the server last confirmed; never optimistic. */
  isHidden: boolean;
  isPending: boolean;
  /** The last attempt to hide failed, and the member is still visible. */
  hasHideFailed: boolean;
  /** Shows its own failure message and geofence prompts. */
  setHidden(isHidden: boolean): void;
}

/** Every caller shares the pending and failed states. */
export function useHiddenMode(): HiddenMode {
  const account = useAccount();
  const { hidden: isHidden } = useMe();
  const toasts = useToasts();
  const { areMissing } = useGeofences();
  const { offerGeofence, confirmWithoutGeofences } = useGeofencePrompts();

  const { mutate } = useMutation({
    mutationKey: HIDDEN_MUTATION_KEY,
    mutationFn: async (shouldHide: boolean) => {
      if (!shouldHide) {
        await (areMissing
          ? account.getService(createGeofenceStore).setUse(false)
          : account.getService(createPresenceReporter).flushReport());
      }
      return updateHidden(account.http, shouldHide);
    },
    onSuccess: ({ hidden }) => {
      account.setMe({ hidden });
      account.gateways.haptics.trigger('success');
      if (!hidden) {
        runDetached('Offering a geofence', offerGeofence());
      }
    },
    onError: (error, shouldHide) => {
      account.gateways.haptics.trigger('warning');
      const state = shouldHide ? 'visible' : 'hidden';
      toasts.showFailure(`You’re still ${state}. ${getErrorMessage(error)}`);
      // The server may have applied a change whose response was lost.
      runDetached('Refreshing /me', account.refreshMe());
    },
  });
  const lastChange = useMutationState({
    filters: { mutationKey: HIDDEN_MUTATION_KEY },
  }).at(-1);

  async function requestChange(shouldHide: boolean): Promise<void> {
    if (shouldHide || !areMissing || (await confirmWithoutGeofences())) {
      mutate(shouldHide);
    }
  }

  return {
    isHidden,
    isPending: lastChange?.status === 'pending',
    hasHideFailed:
      !isHidden &&
      lastChange?.status === 'error' &&
      lastChange.variables === true,
    setHidden: shouldHide =>
      runDetached('Changing Hidden Mode', requestChange(shouldHide)),
  };
}
