import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from './types';

/** Spread into `useInfiniteQuery` for a `{results, nextCursor}` route. */
export const cursorPagination = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined =>
    page.nextCursor ?? undefined,
};

export function flattenPages<T>(data: InfiniteData<Page<T>> | undefined): T[] {
  return data?.pages.flatMap(page => page.results) ?? [];
}
