import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '../../../api/account';
import { isRetryable } from '../../../api/ApiError';
import { useAccount } from '../../../context/AccountContext';
import { useRuntime } from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';

/** The mutation's variable is the member's password. Signs out on success. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  const { session } = useRuntime();
  return useMutation({
    mutationFn: password => deleteAccount(account.http, password),
    onSuccess: () => session.signOut('deleted'),
    onError(error) {
      // If only the response was lost, this request signs out with the reason.
      if (isRetryable(error)) {
        runDetached('Refreshing /me', account.refreshMe());
      }
    },
    // The cache would otherwise keep the password after the screen closes.
    gcTime: 0,
  });
}
