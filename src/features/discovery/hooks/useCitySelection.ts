import { createStore, useStore, type StoreApi } from 'zustand';

import type { City } from '../../../api/cities';
import { useAccount, useStoredValue } from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import type { StoredValueDefinition } from '../../../storage/StoredValue';

const MAX_RECENT_CITY_COUNT = 5;

export const storedRecentCities: StoredValueDefinition<City[]> = {
  name: 'recentCities',
  initialValue: [],
};

/** Not persisted, so that each launch opens on the live map. */
export function createCitySelection(): StoreApi<{ city: City | null }> {
  return createStore<{ city: City | null }>(() => ({ city: null }));
}

interface CitySelection {
  /** Null in live proximity mode. */
  city: City | null;
  /** Most recent first. */
  recentCities: City[];
  selectCity(city: City | null): void;
  clearRecentCities(): void;
}

export function useCitySelection(): CitySelection {
  const account = useAccount();
  const selection = account.getService(createCitySelection);
  const recentCities = useStoredValue(storedRecentCities);

  function saveRecentCities(cities: City[]): void {
    runDetached(
      'Storing recent cities',
      account.storage.open(storedRecentCities).set(cities),
    );
  }

  function selectCity(city: City | null): void {
    selection.setState({ city });
    if (city) {
      const others = recentCities.filter(({ id }) => id !== city.id);
      saveRecentCities([city, ...others].slice(0, MAX_RECENT_CITY_COUNT));
    }
  }

  return {
    city: useStore(selection).city,
    recentCities,
    selectCity,
    clearRecentCities: () => saveRecentCities([]),
  };
}
