import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';

import type { LocalNotification, NotificationGateway } from '..';
import { BACKGROUND_NOTICE_ID, buildNotification } from './notificationContent';
import type { NotificationPresses } from './notificationPresses';

const CHANNEL_NAMES: Record<LocalNotification['channel'], string> = {
  messages: 'Messages',
  requests: 'Message requests',
};

function buildChannel(id: LocalNotification['channel']): AndroidChannel {
  return {
    id,
    name: CHANNEL_NAMES[id],
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  };
}

export function createNotificationGateway(
  presses: Pick<NotificationPresses, 'onPress'>,
): NotificationGateway {
  return {
    async showNotification({ channel, ...content }) {
      await notifee.createChannel(buildChannel(channel));
      await notifee.displayNotification({
        ...buildNotification({ ...content, channelId: channel }),
        ios: { sound: 'default' },
      });
    },

    cancelNotification: id => notifee.cancelNotification(id),

    async cancelAllNotifications() {
      const notifications = await notifee.getDisplayedNotifications();
      const ids = notifications.flatMap(({ id }) =>
        id && id !== BACKGROUND_NOTICE_ID ? [id] : [],
      );
      await notifee.cancelDisplayedNotifications(ids);
    },

    onPress: presses.onPress,
  };
}
