import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createBlock } from '../../../api/blocks';
import { useAccount } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { removeCachedMember } from '../../discovery/lib/discoveryCache';

/** Blocks the member whose id is the mutation's variable, without a confirmation. */
export function useBlockMember(): UseMutationResult<void, Error, string> {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: userId => createBlock(http, userId),
    onSuccess: (_, userId) => {
      removeCachedMember(queryClient, userId);
      // Includes the conversations: the socket may be down and miss the event.
      runDetached('Refetching after a block', queryClient.invalidateQueries());
    },
  });
}
