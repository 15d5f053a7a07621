import { createFakeDevice } from './createFakeDevice';

function watchPosition(device) {
  const listener = { onFix: jest.fn(), onFailure: jest.fn() };
  const stopWatching = device.gateways.location.watchPosition(listener);
  return { ...listener, stopWatching };
}

test('delivers a fix when the position changes', () => {
  const device = createFakeDevice();
  const { onFix, stopWatching } = watchPosition(device);

  device.update({ position: { lat: 1, lon: 2 } });
  stopWatching();

  expect(onFix).toHaveBeenCalledWith(
    expect.objectContaining({ lat: 1, lon: 2 }),
  );
});

test('delivers no fix in the background without the background service', () => {
  const device = createFakeDevice({ isForeground: false });
  const { onFix, stopWatching } = watchPosition(device);

  device.update({ position: { lat: 1, lon: 2 } });
  stopWatching();

  expect(onFix).not.toHaveBeenCalled();
});

test('resolves a permission request with the answer to its prompt', async () => {
  const device = createFakeDevice({
    permissions: { location: 'requestable' },
    promptAnswer: null,
  });

  const request = device.gateways.permissions.requestPermission('location');
  device.answerPrompt('limited');

  expect(await request).toBe('limited');
});

test('shows no prompt for a blocked permission', async () => {
  const device = createFakeDevice({ permissions: { camera: 'blocked' } });

  await device.gateways.permissions.requestPermission('camera');

  expect(device.getState().promptedPermissions).toEqual([]);
});

test('delivers an early notification press to the first listener only', () => {
  const device = createFakeDevice();
  const listener = jest.fn();

  device.emitNotificationPress({ screen: 'securityCenter' });
  device.gateways.notifications.onPress(listener);
  device.gateways.notifications.onPress(listener);

  expect(listener.mock.calls).toEqual([[{ screen: 'securityCenter' }]]);
});
