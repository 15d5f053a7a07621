import { useMutation, useMutationState } from '@tanstack/react-query';

import { getErrorMessage } from '../../../api/errorMessages';
import { useToasts } from '../../../components/ToastProvider';
import { useAccount, useMe } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { useGeofencePrompts } from '../../geofences/hooks/useGeofencePrompts';
import { useGeofences } from '../../geofences/hooks/useGeofences';
import { createGeofenceStore } from '../../geofences/lib/GeofenceStore';
import {
  changeHiddenMode,
  UnconfirmedVisibilityError,
} from '../lib/changeHiddenMode';
import { createPresenceReporter } from '../lib/PresenceReporter';

const HIDDEN_MUTATION_KEY = ['discovery', 'hidden'];

export interface HiddenMode {
  /** True only when the server has confirmed it. */
  isHidden: boolean;
  isPending: boolean;
  /** The last attempt to hide failed, and the member is still visible. */
  hasHideFailed: boolean;
  /** The last attempt to go visible got no response, and may have been applied. */
  isVisibilityUnconfirmed: boolean;
  /** Shows its own failure message and geofence prompts. */
  setHidden(isHidden: boolean): void;
}

function describeFailure(error: Error, shouldHide: boolean): string {
  if (error instanceof UnconfirmedVisibilityError) {
    return 'We couldn’t confirm the change, so you may be visible.';
  }
  const state = shouldHide ? 'visible' : 'hidden';
  return `You’re still ${state}. ${getErrorMessage(error)}`;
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
          ? account.getService(createGeofenceStore).setUsesGeofences(false)
          : account.getService(createPresenceReporter).flushReport());
      }
      await changeHiddenMode(account, shouldHide);
    },
    onSuccess: (_, shouldHide) => {
      account.gateways.haptics.trigger('success');
      if (!shouldHide) {
        runDetached('Offering a geofence', offerGeofence());
      }
    },
    onError: (error, shouldHide) => {
      account.gateways.haptics.trigger('warning');
      toasts.showFailure(describeFailure(error, shouldHide));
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
    isVisibilityUnconfirmed:
      !isHidden && lastChange?.error instanceof UnconfirmedVisibilityError,
    setHidden: shouldHide =>
      runDetached('Changing Hidden Mode', requestChange(shouldHide)),
  };
}
