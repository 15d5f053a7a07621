import { act, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import type { City } from '../../src/api/cities';
import type { MemberProfile, NearbyEntry } from '../../src/api/discovery';
import { useDiscoveryServices } from '../../src/features/discovery/hooks/useDiscoveryServices';
import {
  NO_FILTERS,
  storedFilters,
} from '../../src/features/discovery/lib/filters';
import type { Account } from '../../src/session/Account';
import './fakeSocket';
import { server } from './testRuntime';

const PAGE_SIZE = 50;

export function buildCity(overrides: Partial<City> = {}): City {
  return {
    id: 3390760,
    name: 'Recife',
    state: 'Pernambuco',
    country: 'BR',
    ...overrides,
  };
}

export function buildEntry(
  displayName: string,
  overrides: Partial<NearbyEntry> = {},
): NearbyEntry {
  return {
    userId: `user-${displayName}`,
    displayName,
    age: 27,
    thumbUrl: `https://api.nearish.test/${displayName}-thumb.jpg`,
    verified: false,
    bucket: 'within300',
    ...overrides,
  };
}

export function buildCrowd(memberCount: number): NearbyEntry[] {
  return Array.from({ length: memberCount }, (_, index) =>
    buildEntry(`Member${index}`),
  );
}

export function buildProfile(entry: NearbyEntry): MemberProfile {
  const { userId, displayName, age, verified, thumbUrl } = entry;
  return {
    userId,
    displayName,
    age,
    verified,
    bio: 'Architect, new in town.',
    interests: ['Coffee', 'Running'],
    photos: [{ id: 'photo-2', url: thumbUrl, thumbUrl }],
  };
}

/** Pages through `entries` at `path`; the cursor is an index. */
export function serveMemberList(path: string, entries: NearbyEntry[]): void {
  server.onGet(path).reply(({ params }) => {
    const start = Number(params.cursor ?? 0);
    const end = start + PAGE_SIZE;
    const page = {
      results: entries.slice(start, end),
      nextCursor: end < entries.length ? String(end) : null,
      totalCount: entries.length,
    };
    return [200, page];
  });
}

export function serveNearby(entries: NearbyEntry[]): void {
  server.onPut('/presence').reply(200, { city: buildCity() });
  server.onPut('/me/geofences').reply(204);
  server.onPut('/me/hidden').reply(({ data }) => [200, JSON.parse(data)]);
  serveMemberList('/nearby', entries);
}

export function getListRequests(path = '/nearby') {
  return server.history.get.filter(request => request.url === path);
}

export function getPutBodies(path: string): any[] {
  return server.history.put
    .filter(request => request.url === path)
    .map(request => JSON.parse(request.data));
}

/** Adds the presence reporter and socket listeners, as MainNavigator does. */
export function withDiscoveryServices(
  Screen: ComponentType<any>,
): ComponentType<any> {
  return function ScreenWithServices(props) {
    useDiscoveryServices();
    return <Screen {...props} />;
  };
}

/** Requires fake timers. Renders after each second, so that effects can run. */
export async function advanceSeconds(secondCount: number): Promise<void> {
  for (let second = 0; second < secondCount; second++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
}

export function queryPins() {
  return screen.queryAllByLabelText(/, on the map$/);
}

export async function enableVerifiedFilter(account: Account): Promise<void> {
  const filters = { ...NO_FILTERS, isVerifiedOnly: true };
  await act(() => account.storage.open(storedFilters).set(filters));
  await advanceSeconds(1);
}
