import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasErrorCode } from '../../../api/ApiError';
import { fetchMemberProfile, type MemberProfile } from '../../../api/discovery';
import { useAccount } from '../../../context/AccountContext';
import { discoveryKeys } from '../lib/discoveryCache';

/** `data` is null for an unavailable member, which replaces a cached profile. */
export function useMemberProfile(
  userId: string,
): UseQueryResult<MemberProfile | null> {
  const { http } = useAccount();
  return useQuery({
    queryKey: discoveryKeys.getProfile(userId),
    queryFn: async () => {
      try {
        return await fetchMemberProfile(http, userId);
      } catch (error) {
        if (hasErrorCode(error, 'not_found')) {
          return null;
        }
        throw error;
      }
    },
  });
}
