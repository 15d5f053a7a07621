import { useMemo } from 'react';

import {
  useAccount,
  useMe,
  useStoredValue,
} from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { foldText } from '../../../lib/text';
import {
  countActiveFilters,
  NO_FILTERS,
  storedFilters,
  type DiscoveryFilters,
} from '../lib/filters';

interface DiscoveryFilterControls {
  filters: DiscoveryFilters;
  activeCount: number;
  saveFilters(filters: DiscoveryFilters): void;
  clearFilters(): void;
}

/** An interest that the member removes from their profile stops filtering. */
export function useDiscoveryFilters(): DiscoveryFilterControls {
  const { storage } = useAccount();
  const { interests: ownInterests } = useMe();
  const saved = useStoredValue(storedFilters);

  const filters = useMemo(() => {
    const savedKeys = saved.interests.map(foldText);
    const interests = ownInterests.filter(interest =>
      savedKeys.includes(foldText(interest)),
    );
    return { ...saved, interests };
  }, [saved, ownInterests]);

  function saveFilters(nextFilters: DiscoveryFilters): void {
    runDetached(
      'Storing filters',
      storage.open(storedFilters).set(nextFilters),
    );
  }

  return {
    filters,
    activeCount: countActiveFilters(filters),
    saveFilters,
    clearFilters: () => saveFilters(NO_FILTERS),
  };
}
