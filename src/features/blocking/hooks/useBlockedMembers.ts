import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { fetchBlocks, type BlockedUser } from '../../../api/blocks';
import { cursorPagination, flattenPages } from '../../../api/pagination';
import { useAccount } from '../../../context/AccountContext';

export const BLOCKS_KEY = ['blocks'];

/** `data` holds the loaded pages' members, most recently blocked first. */
export function useBlockedMembers(): UseInfiniteQueryResult<BlockedUser[]> {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: BLOCKS_KEY,
    queryFn: ({ pageParam }) => fetchBlocks(http, pageParam),
    select: flattenPages,
  });
}
