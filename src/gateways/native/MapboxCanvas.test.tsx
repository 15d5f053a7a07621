import * as Mapbox from '@rnmapbox/maps';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Text } from 'react-native';

import { configureMapbox, MapboxCanvas } from './MapboxCanvas';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  MarkerView: 'MarkerView',
  ShapeSource: 'ShapeSource',
  StyleURL: { Dark: 'dark-style', Light: 'light-style' },
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
}));

function renderCanvas(overrides = {}) {
  const props = {
    center: { lat: -8.06, lon: -34.87 },
    radiusMeters: 300,
    radiusPoints: 170,
    insets: { top: 100, bottom: 260 },
    circleStyle: {
      strokeColor: 'blue',
      isDashed: false,
      fillColor: 'white',
      outsideColor: 'black',
    },
    colorScheme: 'dark',
    markers: [{ id: 'ana', x: 0, y: 0, element: <Text>Ana</Text> }],
    isFollowing: true,
    onGesture: jest.fn(),
    onLoadError: jest.fn(),
    ...overrides,
  };
  render(<MapboxCanvas {...props} />);
  return props;
}

function getProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

function fireMapEvent(name, payload) {
  fireEvent(screen.UNSAFE_getByType('MapView'), name, payload);
}

test('turns telemetry off after the token is set', async () => {
  configureMapbox('pk.token');

  expect(Mapbox.setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  await waitFor(() =>
    expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false),
  );
});

test('centres the camera between the insets while following', () => {
  renderCanvas();

  expect(getProps('Camera')).toMatchObject({
    centerCoordinate: [-34.87, -8.06],
    padding: { paddingTop: 100, paddingBottom: 260 },
  });
});

test('gives the camera no target while not following', () => {
  renderCanvas({ isFollowing: false });

  expect(getProps('Camera').centerCoordinate).toBeUndefined();
});

test('draws a marker even where it overlaps another', () => {
  renderCanvas();

  expect(getProps('MarkerView')).toMatchObject({
    coordinate: [-34.87, -8.06],
    allowOverlap: true,
  });
  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('keeps the logo and the attribution above the bottom inset', () => {
  renderCanvas();

  expect(getProps('MapView').logoPosition.bottom).toBeGreaterThan(260);
  expect(getProps('MapView').attributionPosition.bottom).toBeGreaterThan(260);
});

test('reports a gesture, and not a camera animation', () => {
  const { onGesture } = renderCanvas();

  fireMapEvent('cameraChanged', { gestures: { isGestureActive: false } });
  fireMapEvent('cameraChanged', { gestures: { isGestureActive: true } });

  expect(onGesture).toHaveBeenCalledTimes(1);
});

test('reports a style that fails to load', () => {
  const { onLoadError } = renderCanvas();

  fireMapEvent('mapLoadingError');

  expect(onLoadError).toHaveBeenCalled();
});

test('ignores a tile error after the style has loaded', () => {
  const { onLoadError } = renderCanvas();

  fireMapEvent('didFinishLoadingStyle');
  fireMapEvent('mapLoadingError');

  expect(onLoadError).not.toHaveBeenCalled();
});
