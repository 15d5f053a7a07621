import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { MemberListParams, NearbyEntry } from '../../../api/discovery';
import { cursorPagination, flattenPages } from '../../../api/pagination';
import { useAccount } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/deviceStatus';
import { runDetached } from '../../../lib/logError';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';
import { usePullToRefresh } from '../../../lib/usePullToRefresh';
import { persistedQuery } from '../../../session/queryClient';
import {
  MAX_REFETCH_PAGE_COUNT,
  refreshMemberLists,
  type MemberPage,
} from '../lib/discoveryCache';
import { buildListParams } from '../lib/filters';
import { useDiscoveryFilters } from './useDiscoveryFilters';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const MAX_CURRENT_AGE_MS = 5 * MINUTE_MS;

interface MemberListOptions {
  queryKey: readonly unknown[];
  fetchPage(params: MemberListParams): Promise<MemberPage>;
  isEnabled?: boolean;
  isPersisted?: boolean;
}

export interface MemberList {
  /** Undefined until a response or a stored list exists. */
  entries: NearbyEntry[] | undefined;
  totalCount: number;
  error: unknown;
  /** The age of `entries` when they may no longer be true, and else null. */
  outdatedMs: number | null;
  hasNextPage: boolean;
  hasNextPageFailed: boolean;
  isRefreshing: boolean;
  loadNextPage(): void;
  /** Restarts from the first page, with `isRefreshing` set. */
  refresh(): void;
}

function isTooLongToRefetch(query: {
  state: { data?: InfiniteData<unknown> };
}): boolean {
  return (query.state.data?.pages.length ?? 0) > MAX_REFETCH_PAGE_COUNT;
}

/** A filtered, paged list that refreshes while its screen is in front. */
export function useMemberList({
  queryKey,
  fetchPage,
  isEnabled = true,
  isPersisted = false,
}: MemberListOptions): MemberList {
  const { queryClient, gateways } = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const now = useNow(REFRESH_INTERVAL_MS);
  const { isRefreshing, refresh } = usePullToRefresh(() =>
    Promise.all([
      gateways.connectivity.refresh(),
      refreshMemberLists(queryClient),
    ]),
  );
  const params = buildListParams(useDiscoveryFilters().filters);

  const query = useInfiniteQuery({
    ...cursorPagination,
    ...(isPersisted && persistedQuery),
    queryKey: [...queryKey, params],
    queryFn: ({ pageParam }) => fetchPage({ ...params, cursor: pageParam }),
    enabled: isEnabled,
    staleTime: current => (isTooLongToRefetch(current) ? 'static' : 0),
    refetchInterval: current =>
      isFocused && !isTooLongToRefetch(current) && REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: isFocused,
    refetchOnReconnect: isFocused,
  });

  useEffect(() => {
    if (isFocused) {
      runDetached(
        'Refetching a member list',
        queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
      );
    }
  }, [isFocused, queryClient, queryKey]);

  const { data, error, hasNextPage, isFetchNextPageError } = query;
  const entries = useMemo(() => data && flattenPages(data), [data]);
  const ageMs = now - query.dataUpdatedAt;
  const hasRefreshFailed = error !== null && !isFetchNextPageError;
  const isOutdated =
    !isOnline || hasRefreshFailed || ageMs > MAX_CURRENT_AGE_MS;

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetchingNextPage) {
      runDetached('Fetching the next page', query.fetchNextPage());
    }
  }

  return {
    entries,
    totalCount: data?.pages[0].totalCount ?? 0,
    error: hasRefreshFailed ? error : null,
    outdatedMs: data && isOutdated ? ageMs : null,
    hasNextPage,
    hasNextPageFailed: isFetchNextPageError,
    isRefreshing,
    loadNextPage,
    refresh,
  };
}
