import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { hasErrorCode } from '../../../api/ApiError';
import { setBirthDate } from '../../../api/profile';
import type { Me } from '../../../api/types';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';

/** Takes an ISO date. Under 18, the HTTP client marks the account ineligible. */
export function useSetBirthDate(): UseMutationResult<Me, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (birthDate: string) =>
      setBirthDate(account.http, {
        birthDate,
        timeZone: account.gateways.deviceInfo.getTimeZone(),
      }),
    onSuccess: me => account.setMe(me),
    onError(error) {
      if (hasErrorCode(error, 'birth_date_already_set')) {
        runDetached('Refreshing /me', account.refreshMe());
      }
    },
  });
}
