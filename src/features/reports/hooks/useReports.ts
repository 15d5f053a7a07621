import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../api/pagination';
import { fetchReports, type Report } from '../../../api/reports';
import { useAccount } from '../../../context/AccountContext';
import { persistedQuery } from '../../../session/queryClient';

export const REPORTS_KEY = ['reports'];

/** `data` holds the loaded pages' reports, newest first. */
export function useReports(): UseInfiniteQueryResult<Report[]> {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...cursorPagination,
    ...persistedQuery,
    queryKey: REPORTS_KEY,
    queryFn: ({ pageParam }) => fetchReports(http, pageParam),
    select: flattenPages,
  });
}
