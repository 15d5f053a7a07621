import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { cursorPagination, flattenPages } from '../../../api/pagination';
import { fetchReportCandidates } from '../../../api/reports';
import type { Schemas } from '../../../api/types';
import { useAccount } from '../../../context/AccountContext';

/** `data` holds the members of recent conversations, latest message first. */
export function useReportCandidates(): UseInfiniteQueryResult<
  Schemas['ReportCandidate'][]
> {
  const { http } = useAccount();
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: ['reportCandidates'],
    queryFn: ({ pageParam }) => fetchReportCandidates(http, pageParam),
    select: flattenPages,
  });
}
