import type { QueryClient } from '@tanstack/react-query';

import { runDetached } from '../../../lib/logError';
import {
  discoveryKeys,
  refreshMemberLists,
  type MemberListData,
  type MemberPage,
} from './discoveryCache';

/**
 * A refetch requests only this many pages, the last loaded ones. Each starts at
 * the cursor of the page before it, so no member is repeated or skipped.
 */
export const REFETCH_PAGE_COUNT = 3;

/** The cached page at `cursor` if it precedes the refetched pages. */
export function findRetainedPage(
  data: MemberListData | undefined,
  cursor: string | undefined,
): MemberPage | undefined {
  const retainedCursors = data?.pageParams.slice(0, -REFETCH_PAGE_COUNT);
  return data?.pages[retainedCursors?.indexOf(cursor) ?? -1];
}

/** Drops the active list's last pages until the page of `userId` is refetched. */
export function moveRefetchWindow(
  queryClient: QueryClient,
  userId: string,
): void {
  const activeLists = queryClient.getQueriesData<MemberListData>({
    queryKey: discoveryKeys.memberLists,
    type: 'active',
  });
  const pages = activeLists[0]?.[1]?.pages ?? [];
  const pageIndex = pages.findIndex(page =>
    page.results.some(entry => entry.userId === userId),
  );
  const pageCount = pageIndex + REFETCH_PAGE_COUNT;
  if (pageIndex !== -1 && pageCount < pages.length) {
    runDetached(
      'Refetching earlier pages',
      refreshMemberLists(queryClient, pageCount),
    );
  }
}
