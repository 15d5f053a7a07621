import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createBlock } from '../../../api/blocks';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { createChat } from '../../chat/lib/Chat';
import { removeCachedMember } from '../../discovery/lib/discoveryCache';

/** Blocks the member whose id is the mutation's variable, without a confirmation. */
export function useBlockMember(): UseMutationResult<void, Error, string> {
  const account = useAccount();
  const { http, queryClient } = account;
  return useMutation({
    mutationFn: userId => createBlock(http, userId),
    onSuccess: (_, userId) => {
      removeCachedMember(queryClient, userId);
      account.getService(createChat).removeMember(userId);
      // The socket may be down, so `visibility:update` is not relied on.
      runDetached('Refetching after a block', queryClient.invalidateQueries());
    },
  });
}
