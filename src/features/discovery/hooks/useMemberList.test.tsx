import { act } from '@testing-library/react-native';

import { renderScreen, server } from '../../../../dev/testing';
import {
  advanceSeconds,
  buildCrowd,
  getListRequests,
  serveMemberList,
} from '../../../../dev/testing/discovery';
import { refreshVisibility, removeCachedMember } from '../lib/discoveryCache';
import { REFETCH_PAGE_COUNT } from '../lib/refetchWindow';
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
  const rendered = await renderScreen(ListProbe);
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
  await renderPages(REFETCH_PAGE_COUNT);

  await advanceSeconds(16);

  expect(getListRequests(PATH)).toHaveLength(REFETCH_PAGE_COUNT);
});

test('polls only the last pages of a long list', async () => {
  await renderPages(10);

  await advanceSeconds(16);

  expect(getListRequests(PATH).map(({ params }) => params.cursor)).toEqual([
    '350',
    '400',
    '450',
  ]);
});

test('a poll drops a member who left from the end of a long list', async () => {
  await renderPages(10);
  const remaining = CROWD.filter((_, index) => index !== 480);
  serveMemberList(PATH, remaining);

  await advanceSeconds(16);

  expect(list.entries).toEqual(remaining.slice(0, 500));
});

test('scrolling back refetches the pages that come into view', async () => {
  await renderPages(10);
  const remaining = CROWD.filter((_, index) => index !== 120);
  serveMemberList(PATH, remaining);
  const token = { item: CROWD[110], key: '', index: 110, isViewable: true };

  act(() => list.onViewableItemsChanged({ viewableItems: [token] }));
  await advanceSeconds(1);

  expect(list.entries).toEqual(remaining.slice(0, 250));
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

  expect(getListRequests(PATH)).toHaveLength(REFETCH_PAGE_COUNT);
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
