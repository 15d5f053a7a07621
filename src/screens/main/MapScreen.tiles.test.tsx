import { act } from '@testing-library/react-native';
import { View } from 'react-native';

import { createFakeDevice, START_POSITION } from '../../../dev/gateways';
import { renderScreen } from '../../../dev/testing';
import {
  advanceSeconds,
  buildEntry,
  enableVerifiedFilter,
  queryPins,
  serveNearby,
  withDiscoveryServices,
} from '../../../dev/testing/discovery';
import { pressButton } from '../../../dev/testing/forms';
import type { MapCanvasProps } from '../../gateways';
import { MapScreen } from './MapScreen';

const BRUNO = buildEntry('Bruno');

beforeEach(() => {
  jest.useFakeTimers();
  serveNearby([buildEntry('Ana'), BRUNO]);
});

async function renderWithCanvas() {
  const device = createFakeDevice();
  const MapCanvas = jest.fn((_props: MapCanvasProps) => <View />);
  device.gateways.MapCanvas = MapCanvas;
  const { account } = await renderScreen(withDiscoveryServices(MapScreen), {
    device,
  });
  await advanceSeconds(1);
  return {
    account,
    device,
    getCanvasProps: () => MapCanvas.mock.lastCall![0],
  };
}

test('falls back to the plain canvas after onLoadError', async () => {
  const { getCanvasProps } = await renderWithCanvas();
  expect(queryPins()).toHaveLength(0);

  act(() => getCanvasProps().onLoadError());

  expect(queryPins()).toHaveLength(2);
});

test('loads the tiles again on reconnecting', async () => {
  const { device, getCanvasProps } = await renderWithCanvas();
  act(() => device.update({ isOnline: false }));
  act(() => getCanvasProps().onLoadError());

  await act(async () => device.update({ isOnline: true }));

  expect(queryPins()).toHaveLength(0);
});

test('a visible member has no dashed ring while offline', async () => {
  const { device, getCanvasProps } = await renderWithCanvas();

  await act(async () => device.update({ isOnline: false }));

  expect(getCanvasProps().circleStyle.isDashed).toBe(false);
});

test('a filter change moves no pin of a member who stays listed', async () => {
  const { account, getCanvasProps } = await renderWithCanvas();
  const getPoint = () => {
    const { markers } = getCanvasProps();
    const { x, y } = markers.find(({ id }) => id === BRUNO.userId)!;
    return { x, y };
  };
  const expectedPoint = getPoint();
  serveNearby([BRUNO]);

  await enableVerifiedFilter(account);

  expect(getPoint()).toEqual(expectedPoint);
});

test('follows the member again after recentring', async () => {
  const { getCanvasProps } = await renderWithCanvas();
  act(() => getCanvasProps().onGesture());
  expect(getCanvasProps().isFollowing).toBe(false);

  await pressButton('Centre the map on me');

  expect(getCanvasProps()).toMatchObject({
    isFollowing: true,
    center: START_POSITION,
  });
});
