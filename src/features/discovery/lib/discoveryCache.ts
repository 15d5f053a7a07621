import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { NearbyEntry } from '../../../api/discovery';
import type { Page } from '../../../api/types';
import { runDetached } from '../../../lib/logError';

export const discoveryKeys = {
  all: ['discovery'],
  memberLists: ['discovery', 'memberLists'],
  nearby: ['discovery', 'memberLists', 'nearby'],
  cityMembers: ['discovery', 'memberLists', 'city'],
  profiles: ['discovery', 'profiles'],
  getProfile: (userId: string) => [...discoveryKeys.profiles, userId],
} as const;

/** Only the nearby list has a `totalCount`. */
export type MemberPage = Page<NearbyEntry> & { totalCount?: number };

export type MemberListData = InfiniteData<MemberPage>;

const EMPTY_LIST: MemberListData = {
  pages: [{ results: [], nextCursor: null }],
  pageParams: [undefined],
};

function updateMemberLists(
  queryClient: QueryClient,
  getNextData: (data: MemberListData) => MemberListData,
): void {
  const filters = { queryKey: discoveryKeys.memberLists };
  for (const query of queryClient.getQueryCache().findAll(filters)) {
    queryClient.setQueryData<MemberListData>(
      query.queryKey,
      data => data && getNextData(data),
      // A local edit does not make the list any more recent.
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

/** Drops the pages after `pageCount`, then refetches. */
export function refreshMemberLists(
  queryClient: QueryClient,
  pageCount = 1,
): Promise<void> {
  updateMemberLists(queryClient, ({ pages, pageParams }) => ({
    pages: pages.slice(0, pageCount),
    pageParams: pageParams.slice(0, pageCount),
  }));
  return queryClient.invalidateQueries({ queryKey: discoveryKeys.memberLists });
}

/** Removes `userId` from every cached list, and marks the profile unavailable. */
export function removeCachedMember(
  queryClient: QueryClient,
  userId: string,
): void {
  const isOther = (entry: NearbyEntry): boolean => entry.userId !== userId;
  updateMemberLists(queryClient, data => {
    if (data.pages.every(page => page.results.every(isOther))) {
      return data;
    }
    const pages = data.pages.map(page => ({
      ...page,
      results: page.results.filter(isOther),
      totalCount: page.totalCount && page.totalCount - 1,
    }));
    return { ...data, pages };
  });
  queryClient.setQueryData(discoveryKeys.getProfile(userId), null);
}

/**
 * For a block or unblock in either direction. The event names no member, so
 * active queries are refetched and the data of inactive ones is dropped.
 */
export function refreshVisibility(queryClient: QueryClient): void {
  for (const queryKey of [discoveryKeys.profiles, discoveryKeys.cityMembers]) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
  // Disabled while there is no presence, but still on screen and persisted.
  queryClient.setQueriesData(
    { queryKey: discoveryKeys.nearby, type: 'inactive' },
    EMPTY_LIST,
    { updatedAt: 0 },
  );
  refetchMembers(queryClient);
}

/** Refetches the active lists and profiles. */
export function refetchMembers(queryClient: QueryClient): void {
  const filters = { queryKey: discoveryKeys.all };
  runDetached(
    'Refetching members',
    // Invalidation alone would keep a query's first request, which may be outdated.
    queryClient
      .cancelQueries(filters)
      .then(() => queryClient.invalidateQueries(filters)),
  );
}
