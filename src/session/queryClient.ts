import {
  dehydrate,
  hydrate,
  QueryClient,
  type DehydratedState,
  type InfiniteData,
  type Query,
} from '@tanstack/react-query';

import { isRetryable } from '../api/ApiError';
import type { ConnectivityGateway } from '../gateways';
import { runDetached } from '../lib/logError';
import type { ScopedStorage } from '../storage/ScopedStorage';
import type { StoredValueDefinition } from '../storage/StoredValue';

/** Spread into a query whose last result opens offline and after a restart. */
export const persistedQuery = {
  meta: { isPersisted: true },
  gcTime: Infinity,
};

const storedQueries: StoredValueDefinition<DehydratedState> = {
  name: 'queries',
  initialValue: { queries: [], mutations: [] },
};

/** One account's server state, restored from `storage` and written back to it. */
export function createQueryClient(
  storage: ScopedStorage,
  connectivity: ConnectivityGateway,
): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With 'always', an offline request fails at once instead of pausing.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) =>
          failureCount < 1 && isRetryable(error) && connectivity.isOnline(),
      },
      mutations: { networkMode: 'always' },
    },
  });

  const snapshot = storage.open(storedQueries);
  hydrate(queryClient, snapshot.get(), {
    defaultOptions: { queries: { gcTime: persistedQuery.gcTime } },
  });
  queryClient.getQueryCache().subscribe(event => {
    const hasChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && event.action.type === 'success');
    if (hasChanged && isPersisted(event.query)) {
      runDetached('Storing queries', snapshot.set(takeSnapshot(queryClient)));
    }
  });
  return queryClient;
}

function isPersisted(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

/** A query whose last refresh failed is stored with its last good data. */
function takeSnapshot(queryClient: QueryClient): DehydratedState {
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: isPersisted,
    shouldDehydrateMutation: () => false,
    serializeData: keepFirstPage,
  });
  return {
    mutations: [],
    queries: queries.map(query => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    })),
  };
}

/** Bounds the snapshot: Android cannot read an entry over 2 MB. */
function keepFirstPage(data: Partial<InfiniteData<unknown>> | null): unknown {
  return data?.pages && data.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}
