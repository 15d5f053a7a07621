import { screen, waitFor } from '@testing-library/react-native';

import { buildLocalImage, createFakeDevice } from '../../../dev/gateways';
import {
  buildMe,
  getRequestBodies,
  renderScreen,
  server,
} from '../../../dev/testing';
import { pressButton } from '../../../dev/testing/forms';
import { VerificationScreen } from './VerificationScreen';

function renderWithCamera(camera = 'granted', overrides = {}) {
  const device = createFakeDevice({
    permissions: { camera },
    nextImages: [buildLocalImage('selfie.jpg')],
    ...overrides,
  });
  return renderScreen(VerificationScreen, { device });
}

beforeEach(() => {
  server.onPost('/uploads').reply(201, { id: 'upload-1' });
  server
    .onPost('/verification')
    .reply(200, buildMe({ verificationStatus: 'pending' }));
});

test.each([
  ['none', 'Show it’s really you', 'Take a selfie'],
  ['pending', 'Your selfie is in review', 'Done'],
  ['verified', 'You’re verified', 'Done'],
  ['rejected', 'We couldn’t match your selfie', 'Take a selfie'],
])('shows status %s', async (verificationStatus, title, action) => {
  await renderScreen(VerificationScreen, { me: { verificationStatus } });

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeOnTheScreen();
});

test('explains the camera permission before the system prompt', async () => {
  const { device } = await renderWithCamera('requestable');
  expect(screen.getByText(/may ask to use the camera/)).toBeOnTheScreen();
  expect(device.getState().promptedPermissions).toEqual([]);

  await pressButton('Take a selfie');

  expect(await screen.findByText('Is your face clear?')).toBeOnTheScreen();
  expect(device.getState().promptedPermissions).toEqual(['camera']);
});

test('offers Settings after the permission is refused', async () => {
  const { device } = await renderWithCamera('requestable', {
    promptAnswer: 'blocked',
  });

  await pressButton('Take a selfie');
  await pressButton('Open Settings');

  expect(device.getState().settingsOpenCount).toBe(1);
});

test('explains a device without a camera', async () => {
  await renderWithCamera('unavailable');

  expect(screen.getByText('No camera on this device')).toBeOnTheScreen();
});

test('uploads nothing before Send', async () => {
  await renderWithCamera();

  await pressButton('Take a selfie');

  await screen.findByText('Is your face clear?');
  expect(server.history.post).toEqual([]);
});

test('sends the selfie for review', async () => {
  await renderWithCamera();

  await pressButton('Take a selfie');
  await pressButton('Send selfie');

  expect(await screen.findByText('Your selfie is in review')).toBeOnTheScreen();
  expect(getRequestBodies('post', '/verification')).toEqual([
    { selfieId: 'upload-1' },
  ]);
});

test('deletes a sent selfie from the device', async () => {
  const { device } = await renderWithCamera();

  await pressButton('Take a selfie');
  await pressButton('Send selfie');

  await waitFor(() => expect(device.getState().deletedImages).toHaveLength(1));
});

test('keeps the selfie after a failed upload', async () => {
  server.onPost('/uploads').networkError();
  await renderWithCamera();

  await pressButton('Take a selfie');
  await pressButton('Send selfie');

  expect(await screen.findByText(/^Can’t reach Nearish/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send selfie' })).toBeEnabled();
});

test('shows a request that another device has made', async () => {
  await renderWithCamera();
  server.onPost('/verification').reply(409, { code: 'verification_pending' });
  server.onGet('/me').reply(200, buildMe({ verificationStatus: 'pending' }));

  await pressButton('Take a selfie');
  await pressButton('Send selfie');

  expect(await screen.findByText('Your selfie is in review')).toBeOnTheScreen();
});
