import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';
import type { FlatListProps, ViewToken } from 'react-native';

import type { MemberListParams, NearbyEntry } from '../../../api/discovery';
import { cursorPagination, flattenPages } from '../../../api/pagination';
import { useAccount } from '../../../context/AccountContext';
import { useIsOnline } from '../../../context/deviceStatus';
import { runDetached } from '../../../lib/logError';
import { MINUTE_MS, SECOND_MS } from '../../../lib/time';
import { useNow } from '../../../lib/useNow';
import { usePullToRefresh } from '../../../lib/usePullToRefresh';
import { persistedQuery } from '../../../session/queryClient';
import { refreshMemberLists, type MemberPage } from '../lib/discoveryCache';
import { buildListParams } from '../lib/filters';
import { findRetainedPage, moveRefetchWindow } from '../lib/refetchWindow';
import { useDiscoveryFilters } from './useDiscoveryFilters';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;
const MAX_CURRENT_AGE_MS = 5 * MINUTE_MS;

interface MemberListOptions {
  queryKey: readonly unknown[];
  fetchPage(params: MemberListParams): Promise<MemberPage>;
  isEnabled?: boolean;
  isPersisted?: boolean;
}

interface ViewabilityChange {
  viewableItems: ViewToken<NearbyEntry>[];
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
  /** For the list view; keeps the members in view among the refetched ones. */
  onViewableItemsChanged(change: ViewabilityChange): void;
  /** Restarts from the first page, with `isRefreshing` set. */
  refresh(): void;
}

/** Connects a FlatList's keys, paging and pull to refresh to `list`. */
export function getListViewProps(list: MemberList) {
  return {
    keyExtractor: (entry: NearbyEntry) => entry.userId,
    onViewableItemsChanged: list.onViewableItemsChanged,
    onEndReached: list.loadNextPage,
    refreshing: list.isRefreshing,
    onRefresh: list.refresh,
  } satisfies Partial<FlatListProps<NearbyEntry>>;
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
    queryFn: ({ queryKey: filteredKey, pageParam: cursor }) =>
      findRetainedPage(queryClient.getQueryData(filteredKey), cursor) ??
      fetchPage({ ...params, cursor }),
    enabled: isEnabled,
    refetchInterval: isFocused && REFRESH_INTERVAL_MS,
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

  const onViewableItemsChanged = useCallback(
    ({ viewableItems: [first] }: ViewabilityChange) => {
      if (first) {
        moveRefetchWindow(queryClient, first.item.userId);
      }
    },
    [queryClient],
  );

  return {
    entries,
    totalCount: data?.pages.at(-1)?.totalCount ?? 0,
    error: hasRefreshFailed ? error : null,
    outdatedMs: data && isOutdated ? ageMs : null,
    hasNextPage,
    hasNextPageFailed: isFetchNextPageError,
    isRefreshing,
    loadNextPage,
    onViewableItemsChanged,
    refresh,
  };
}
