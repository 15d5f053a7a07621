import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import { fetchNearby } from '../../../api/discovery';
import { useAccount, useService } from '../../../context/AccountContext';
import { usePermissionStatus } from '../../../context/RuntimeContext';
import { runDetached } from '../../../lib/logError';
import { discoveryKeys } from '../lib/discoveryCache';
import { createPresenceReporter } from '../lib/PresenceReporter';
import { useDiscoveryFilters } from './useDiscoveryFilters';
import { useMemberList, type MemberList } from './useMemberList';
import { usePresence } from './usePresence';

/** Serves the stored list until the server holds the member's presence. */
export function useNearbyMembers(): MemberList {
  const { http, queryClient } = useAccount();
  const reporter = useService(createPresenceReporter);
  const isFocused = useIsFocused();
  const permission = usePermissionStatus('location');
  const { filters } = useDiscoveryFilters();
  const hasPresence = usePresence(state => state.report !== null);
  const presenceError = usePresence(state => state.error);
  const moveCount = usePresence(state => state.moveCount);

  const list = useMemberList({
    queryKey: discoveryKeys.nearby,
    isEnabled: hasPresence && permission === 'granted',
    isPersisted: true,
    fetchPage: params =>
      fetchNearby(http, params).catch(error => {
        if (hasErrorCode(error, 'presence_required')) {
          reporter.discardReport();
        }
        throw error;
      }),
  });

  useEffect(() => {
    if (isFocused && moveCount > 0) {
      runDetached(
        'Refetching after a move',
        queryClient.invalidateQueries(
          { queryKey: discoveryKeys.nearby },
          { cancelRefetch: false },
        ),
      );
    }
  }, [isFocused, moveCount, queryClient]);

  // Persisted queries never expire, so only the current filters' list is kept.
  useEffect(() => {
    queryClient.removeQueries({
      queryKey: discoveryKeys.nearby,
      predicate: query => query.getObserversCount() === 0,
    });
  }, [filters, queryClient]);

  // The reporter recovers from `presence_required` without the member.
  const listError = hasErrorCode(list.error, 'presence_required')
    ? null
    : list.error;
  return { ...list, error: listError ?? presenceError };
}
