import { act } from '@testing-library/react-native';

import { renderScreen, server } from '../../../../dev/testing';
import {
  advanceSeconds,
  buildCrowd,
  getListRequests,
  serveMemberList,
} from '../../../../dev/testing/discovery';
import {
  MAX_REFETCH_PAGE_COUNT,
  refreshVisibility,
  removeCachedMember,
} from '../lib/discoveryCache';
import { useCityMembers } from './useCityMembers';
import type { MemberList } from './useMemberList';

const PATH = '/city/1/members';
const CROWD = buildCrowd(5000);

let list: MemberList;

function ListProbe() {
  list = useCityMembers(1);
  return null;
}

beforeEach(() => {
  jest.useFakeTimers();
  serveMemberList(PATH, CROWD);
});

async function loadNextPage() {
  list.loadNextPage();
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function renderPages(pageCount: number) {
  const rendered = await renderScreen(ListProbe, {
    destinations: ['MemberProfile'],
  });
  await advanceSeconds(1);
  for (let page = 1; page < pageCount; page++) {
    await loadNextPage();
  }
  server.resetHistory();
  return rendered;
}

test('pages through 5,000 members without repeats or gaps', async () => {
  await renderPages(100);

  expect(list.entries).toEqual(CROWD);
  expect(list.hasNextPage).toBe(false);
});

test('polls every page of a short list', async () => {
  await renderPages(MAX_REFETCH_PAGE_COUNT);

  await advanceSeconds(16);

  expect(getListRequests(PATH)).toHaveLength(MAX_REFETCH_PAGE_COUNT);
});

test('refetches no long list on the interval, on focus or on reconnect', async () => {
  const { device, navigation } = await renderPages(10);

  await advanceSeconds(16);
  act(() => navigation.navigate('MemberProfile'));
  act(() => navigation.goBack());
  act(() => device.update({ isOnline: false, isForeground: false }));
  act(() => device.update({ isOnline: true, isForeground: true }));
  await advanceSeconds(1);

  expect(getListRequests(PATH)).toHaveLength(0);
});

test('refresh requests only the first page', async () => {
  await renderPages(10);

  act(() => list.refresh());
  await advanceSeconds(1);

  expect(getListRequests(PATH)).toHaveLength(1);
});

test('a visibility change refetches a bounded number of pages', async () => {
  const { account } = await renderPages(10);

  act(() => refreshVisibility(account.queryClient));
  await advanceSeconds(1);

  expect(getListRequests(PATH)).toHaveLength(MAX_REFETCH_PAGE_COUNT);
});

test('removes a blocked member from a later page without a request', async () => {
  const { account } = await renderPages(10);

  act(() => removeCachedMember(account.queryClient, CROWD[420].userId));
  await advanceSeconds(1);

  expect(list.entries).toHaveLength(499);
  expect(list.totalCount).toBe(4999);
});

test('a failed next page leaves the loaded ones current', async () => {
  await renderPages(1);
  server.onGet(PATH).reply(500, { code: 'server_error' });

  await loadNextPage();
  await advanceSeconds(2);

  expect(list).toMatchObject({
    hasNextPageFailed: true,
    outdatedMs: null,
    entries: CROWD.slice(0, 50),
  });
});
