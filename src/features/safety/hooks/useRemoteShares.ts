import {
  useMutation,
  useQuery,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  deleteShare,
  fetchActiveShares,
  type ServerShare,
} from '../../../api/safety';
import { useAccount } from '../../../context/AccountContext';
import { storedShares } from '../lib/shares';

const REMOTE_SHARES_KEY = ['remoteShares'];

/** Active shares from another phone, or from before a reinstall. */
export function useRemoteShares(): ServerShare[] {
  const { http, storage } = useAccount();
  const { data = [] } = useQuery({
    queryKey: REMOTE_SHARES_KEY,
    async queryFn() {
      // Read before and after: a share may start or end during the request.
      const localShares = storage.open(storedShares);
      const sharesBefore = localShares.get();
      const shares = await fetchActiveShares(http);
      const localIds = [...sharesBefore, ...localShares.get()].map(
        ({ id }) => id,
      );
      return shares.filter(share => !localIds.includes(share.id));
    },
  });
  return data;
}

export function useStopRemoteShare(): UseMutationResult<void, Error, string> {
  const { http, queryClient } = useAccount();
  return useMutation({
    mutationFn: (shareId: string) => deleteShare(http, shareId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: REMOTE_SHARES_KEY }),
  });
}
