import { act, screen } from '@testing-library/react-native';

import {
  createFakeDevice,
  START_POSITION,
  type DeviceUpdate,
} from '../../../dev/gateways';
import {
  closeRuntime,
  getAccount,
  launchRuntime,
  renderInRuntime,
  renderScreen,
  server,
} from '../../../dev/testing';
import {
  advanceSeconds,
  buildCrowd,
  buildEntry,
  enableVerifiedFilter,
  getListRequests,
  queryPins,
  serveNearby,
  withDiscoveryServices,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import { fakeSocket } from '../../../dev/testing/fakeSocket';
import * as mapMarkers from '../../components/MapMarkers';
import { refreshVisibility } from '../../features/discovery/lib/discoveryCache';
import { offsetPosition } from '../../lib/distance';
import { MapScreen } from './MapScreen';

const Subject = withDiscoveryServices(MapScreen);
const ANA = buildEntry('Ana');
const BRUNO = buildEntry('Bruno');

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([ANA, BRUNO]);
});

async function renderMap(deviceUpdate?: DeviceUpdate) {
  const rendered = await renderScreen(Subject, {
    device: createFakeDevice(deviceUpdate),
    destinations: ['MemberProfile', 'Chat', 'CityFilter'],
  });
  await advanceSeconds(1);
  return rendered;
}

describe('members', () => {
  test('shows a pin for each member', async () => {
    await renderMap();

    expect(queryPins()).toHaveLength(2);
    expect(screen.getByText('2 people nearby')).toBeOnTheScreen();
  });

  test('a pin opens the profile with its preview', async () => {
    const { navigation } = await renderMap();

    await pressButton('Ana, 27, on the map');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'MemberProfile',
      params: {
        userId: ANA.userId,
        preview: ANA,
        locationLabel: 'Within 300 m',
      },
    });
  });

  test('a row of the list opens the chat', async () => {
    const { navigation } = await renderMap();

    await pressButton('See all');
    await pressButton('Message Bruno');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'Chat',
      params: { userId: BRUNO.userId },
    });
  });

  test('pins and the overflow count add up to a crowd of 5,000', async () => {
    serveNearby(buildCrowd(5000));

    await renderMap();

    const overflowCount = 5000 - queryPins().length;
    expect(
      screen.getByText(`+${overflowCount.toLocaleString('en')}`),
    ).toBeOnTheScreen();
  });

  test('shows the stored list before any response', async () => {
    const { device, runtime } = await renderMap();
    screen.unmount();
    closeRuntime(runtime);
    server.reset();
    server.onAny().reply(() => new Promise(() => {}));

    await renderInRuntime(await launchRuntime(device), Subject);

    expect(queryPins()).toHaveLength(2);
  });
});

describe('refreshing', () => {
  test('drops a member who left within 15 s', async () => {
    await renderMap();
    serveNearby([ANA]);

    await advanceSeconds(15);

    expect(queryPins()).toHaveLength(1);
  });

  test('an unchanged refresh re-renders no pin', async () => {
    const renderPin = jest.spyOn(mapMarkers, 'PhotoPin');
    await renderMap();
    const renderCount = renderPin.mock.calls.length;
    server.resetHistory();

    await advanceSeconds(30);

    expect(getListRequests()).toHaveLength(2);
    expect(renderCount).toBeGreaterThan(0);
    expect(renderPin).toHaveBeenCalledTimes(renderCount);
  });

  test('pauses behind another screen', async () => {
    await renderMap();
    await pressButton('Ana, 27, on the map');
    server.resetHistory();

    await advanceSeconds(40);

    expect(getListRequests()).toHaveLength(0);
  });

  test('resumes at once on returning from another screen', async () => {
    const { navigation } = await renderMap();
    await pressButton('Ana, 27, on the map');
    server.resetHistory();

    await act(async () => navigation.goBack());

    expect(getListRequests()).toHaveLength(1);
  });

  test('pauses in the background', async () => {
    const { device } = await renderMap();
    act(() => device.update({ isForeground: false }));
    server.resetHistory();

    await advanceSeconds(40);

    expect(getListRequests()).toHaveLength(0);
  });

  test('resumes at once in the foreground', async () => {
    const { device } = await renderMap();
    act(() => device.update({ isForeground: false }));
    server.resetHistory();

    await act(async () => device.update({ isForeground: true }));

    expect(getListRequests()).toHaveLength(1);
  });

  test('follows a reported move without waiting for the interval', async () => {
    const { device } = await renderMap();
    serveNearby([ANA]);

    act(() =>
      device.update({
        position: offsetPosition(START_POSITION, { north: 200 }),
      }),
    );
    await advanceSeconds(11);

    expect(queryPins()).toHaveLength(1);
  });

  test('applies visibility:update at once', async () => {
    await renderMap();
    serveNearby([ANA]);

    act(() => fakeSocket.emit('visibility:update', {}));
    await advanceSeconds(1);

    expect(queryPins()).toHaveLength(1);
  });

  test('visibility:update repeats a first request that is still pending', async () => {
    server.onGet('/nearby').reply(() => new Promise(() => {}));
    await renderMap();
    serveNearby([ANA]);

    act(() => fakeSocket.emit('visibility:update', {}));
    await advanceSeconds(1);

    expect(queryPins()).toHaveLength(1);
  });

  test.each(['connect', 'sync:required'] as const)(
    'applies a missed block after %s',
    async eventName => {
      await renderMap();
      serveNearby([ANA]);

      act(() => fakeSocket.emit(eventName, {}));
      await advanceSeconds(1);

      expect(queryPins()).toHaveLength(1);
    },
  );

  test('visibility:update drops a stored list that cannot be refetched', async () => {
    const { device, runtime } = await renderMap();
    screen.unmount();
    closeRuntime(runtime);
    device.update({ position: null });
    const restarted = await launchRuntime(device);
    await renderInRuntime(restarted, Subject);
    expect(queryPins()).toHaveLength(2);

    act(() => refreshVisibility(getAccount(restarted).queryClient));
    await advanceSeconds(1);

    expect(queryPins()).toHaveLength(0);
  });

  test('reports presence again after presence_required', async () => {
    server.onGet('/nearby').reply(409, { code: 'presence_required' });
    await renderMap();
    expect(screen.getByText('Looking around…')).toBeOnTheScreen();
    serveNearby([ANA]);

    await advanceSeconds(11);

    expect(queryPins()).toHaveLength(1);
  });
});

describe('states', () => {
  test('empty', async () => {
    serveNearby([]);
    const { navigation } = await renderMap();

    expect(screen.getByText('No one nearby right now')).toBeOnTheScreen();
    await pressButton('Browse a city');
    expect(navigation.getCurrentRoute()?.name).toBe('CityFilter');
  });

  test('emptied by filters', async () => {
    server.onGet('/nearby').reply(({ params }) => {
      const results = params.verified ? [] : [ANA];
      return [200, { results, nextCursor: null, totalCount: results.length }];
    });
    const { account } = await renderMap();
    await enableVerifiedFilter(account);

    expect(
      await screen.findByText('No one nearby matches your filters'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Filters, 1 active')).toBeOnTheScreen();
    await pressButton('Clear filters');
    await advanceSeconds(1);
    expect(queryPins()).toHaveLength(1);
  });

  test('permission requestable', async () => {
    await renderMap({ permissions: { location: 'requestable' } });

    await pressButton('Allow location');
    await advanceSeconds(1);

    expect(queryPins()).toHaveLength(2);
  });

  test('permission blocked', async () => {
    const { device } = await renderMap({
      permissions: { location: 'blocked' },
    });

    await pressButton('Open Settings');

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test('approximate location opens Settings when the prompt does not help', async () => {
    const { device } = await renderMap({
      permissions: { location: 'limited' },
      promptAnswer: 'limited',
    });

    await pressButton('Use precise location');

    expect(device.getState().settingsOpenCount).toBe(1);
  });

  test('no fix', async () => {
    await renderMap({ position: null });

    expect(
      screen.getByRole('heading', { name: 'Can’t find your location' }),
    ).toBeOnTheScreen();
  });

  test('server error', async () => {
    server.onGet('/nearby').reply(500, { code: 'server_error' });
    await renderMap();
    await advanceSeconds(2);
    expect(screen.getByText('Couldn’t load who’s nearby')).toBeOnTheScreen();
    serveNearby([ANA]);

    await pressButton('Try again');
    await advanceSeconds(1);

    expect(queryPins()).toHaveLength(1);
  });

  test('a failed refresh keeps the list', async () => {
    await renderMap();
    server.onGet('/nearby').reply(500, { code: 'server_error' });

    await advanceSeconds(17);

    expect(screen.getByText('Can’t refresh right now')).toBeOnTheScreen();
    expect(queryPins()).toHaveLength(2);
  });

  test('offline with the last list and its age', async () => {
    const { device } = await renderMap();
    server.onGet('/nearby').networkError();
    act(() => device.update({ isOnline: false }));

    await advanceSeconds(140);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('2 people were nearby')).toBeOnTheScreen();
    expect(screen.getByText('Updated 2 min ago')).toBeOnTheScreen();
  });

  test('offline without a list', async () => {
    await renderMap({ isOnline: false });

    expect(
      screen.getByText('People nearby will appear when you reconnect.'),
    ).toBeOnTheScreen();
  });
});
