import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchCities, type City } from '../../../api/cities';
import { useAccount } from '../../../context/AccountContext';

const DEBOUNCE_MS = 150;

/** Keeps the previous results while the next ones load. */
export function useCitySearch(query: string): UseQueryResult<City[]> {
  const { http } = useAccount();
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  return useQuery({
    queryKey: ['cities', debouncedQuery],
    queryFn: () => searchCities(http, debouncedQuery),
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
}
