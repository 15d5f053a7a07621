import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '../../../api/ApiError';
import type { Me } from '../../../api/types';
import { requestVerification } from '../../../api/verification';
import { useAccount } from '../../../context/AccountContext';
import type { LocalImage } from '../../../gateways';
import { runDetached } from '../../../lib/logError';
import { createUploadQueue } from '../../uploads/lib/uploadQueue';

/** Uploads the selfie and queues it for review. */
export function useRequestVerification(): UseMutationResult<
  Me,
  Error,
  LocalImage
> {
  const account = useAccount();
  return useMutation({
    mutationFn: selfie =>
      account.getService(createUploadQueue).submit({
        images: [selfie],
        purpose: 'selfie',
        fieldName: 'selfieId',
        send: ([selfieId]) => requestVerification(account.http, selfieId!),
      }),
    onSuccess: me => {
      account.setMe(me);
      account.gateways.haptics.trigger('success');
    },
    onError: error => {
      if (hasErrorCode(error, 'verification_pending', 'already_verified')) {
        runDetached('Refreshing /me', account.refreshMe());
      }
    },
  });
}
