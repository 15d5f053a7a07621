import { useInfiniteQuery } from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../api/pagination';
import { fetchReports } from '../../../api/reports';
import { useAccount } from '../../../context/AccountContext';
import { persistedQuery } from '../../../session/queryClient';

export const REPORTS_KEY = ['reports'];

/** `data` holds the loaded pages' reports, newest first. */
export function useReports() {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...cursorPagination,
    ...persistedQuery,
    queryKey: REPORTS_KEY,
    queryFn: ({ pageParam }) => fetchReports(http, pageParam),
    select: flattenPages,
  });
}
