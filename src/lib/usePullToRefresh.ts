import { useState } from 'react';

import { runDetached } from './logError';

interface PullToRefresh {
  isRefreshing: boolean;
  refresh(): void;
}

/** `isRefreshing` covers only calls of `refresh`, so a poll shows no spinner. */
export function usePullToRefresh(
  refetch: () => Promise<unknown>,
): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refresh(): void {
    setIsRefreshing(true);
    runDetached(
      'Refreshing a list',
      refetch().finally(() => setIsRefreshing(false)),
    );
  }

  return { isRefreshing, refresh };
}
