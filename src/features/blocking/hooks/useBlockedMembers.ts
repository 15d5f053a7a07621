import { useInfiniteQuery } from '@tanstack/react-query';

import { fetchBlocks } from '../../../api/blocks';
import { cursorPagination, flattenPages } from '../../../api/pagination';
import { useAccount } from '../../../context/AccountContext';

export const BLOCKS_KEY = ['blocks'];

/** `data` holds the loaded pages' members, most recently blocked first. */
export function useBlockedMembers() {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: BLOCKS_KEY,
    queryFn: ({ pageParam }) => fetchBlocks(http, pageParam),
    select: flattenPages,
  });
}
