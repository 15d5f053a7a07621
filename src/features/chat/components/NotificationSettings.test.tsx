import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeDevice } from '../../../../dev/gateways';
import { renderScreen } from '../../../../dev/testing';
import type { PermissionStatus } from '../../../gateways';
import { storedNotificationChannels } from '../../../notifications/notificationSettings';
import { NotificationSettings } from './NotificationSettings';

function renderSettings(notifications: PermissionStatus) {
  const device = createFakeDevice({ permissions: { notifications } });
  return renderScreen(NotificationSettings, { device });
}

test('stores a channel that is turned off', async () => {
  const { account } = await renderSettings('granted');

  fireEvent.press(screen.getByRole('switch', { name: 'Requests' }));

  expect(account.storage.open(storedNotificationChannels).get()).toEqual({
    messages: true,
    requests: false,
  });
});

test('asks for a permission that can still be requested', async () => {
  await renderSettings('requestable');

  await act(async () =>
    fireEvent.press(screen.getByText('Notifications are off')),
  );

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('opens the system settings for a blocked permission', async () => {
  const { device } = await renderSettings('blocked');

  fireEvent.press(screen.getByText('Notifications are off'));

  expect(device.getState().settingsOpenCount).toBe(1);
});
