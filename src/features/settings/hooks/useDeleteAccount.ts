import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount } from '../../../api/account';
import { useAccount } from '../../../context/AccountContext';
import { useRuntime } from '../../../context/RuntimeContext';

/** The mutation's variable is the member's password. Signs out on success. */
export function useDeleteAccount(): UseMutationResult<void, Error, string> {
  const { http } = useAccount();
  const { session } = useRuntime();
  return useMutation({
    mutationFn: password => deleteAccount(http, password),
    onSuccess: () => session.signOut('deleted'),
    // The cache would otherwise keep the password after the screen closes.
    gcTime: 0,
  });
}
