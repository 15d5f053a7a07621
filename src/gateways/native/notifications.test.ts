import notifee from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';

import { BACKGROUND_NOTICE_ID } from './notificationContent';
import { createNotificationGateway } from './notifications';
import { setPlatform } from './testing/platform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const gateway = createNotificationGateway({ onPress: jest.fn() });

async function showNotification() {
  await gateway.showNotification({
    id: 'chat-1',
    channel: 'requests',
    title: '<b>Ana</b>',
    body: 'R&B <3\nTonight?',
    target: { screen: 'chat', accountId: 'account-1', userId: 'user-1' },
  });
  return notifee.displayNotification.mock.lastCall[0];
}

test('escapes HTML and keeps line breaks on Android', async () => {
  setPlatform('android');

  expect(await showNotification()).toMatchObject({
    title: '&lt;b&gt;Ana&lt;/b&gt;',
    body: 'R&amp;B &lt;3<br>Tonight?',
  });
});

test('leaves the text unchanged on iOS', async () => {
  expect(await showNotification()).toMatchObject({
    title: '<b>Ana</b>',
    body: 'R&B <3\nTonight?',
  });
});

test('creates the channel that the notification names', async () => {
  const notification = await showNotification();

  expect(notification.android.channelId).toBe('requests');
  expect(notifee.createChannel).toHaveBeenLastCalledWith(
    expect.objectContaining({ id: 'requests' }),
  );
});

test("passes notifee's validation", async () => {
  expect(validateNotification(await showNotification()).id).toBe('chat-1');
});

test('cancels one notification by id', async () => {
  await gateway.cancelNotification('chat-1');

  expect(notifee.cancelNotification).toHaveBeenCalledWith('chat-1');
});

test('cancels all notifications except the background notice', async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([
    { id: 'chat-1' },
    { id: BACKGROUND_NOTICE_ID },
  ]);

  await gateway.cancelAllNotifications();

  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalledWith(['chat-1']);
});
