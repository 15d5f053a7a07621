import type { Notification } from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import type { NotificationTarget } from '..';
import { palettes } from '../../theme';

export const BACKGROUND_NOTICE_ID = 'background-location';

/** The action that stops sharing without opening the app. */
export const STOP_ACTION_ID = 'stop-sharing';

interface NotificationContent {
  id: string;
  channelId: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** notifee parses `title` and `body` as HTML on Android only. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? escapeHtml(text).replace(/\r?\n/g, '<br>')
    : text;
}

/** The fields that all of the app's notifications share. */
export function buildNotification(content: NotificationContent): Notification {
  return {
    id: content.id,
    title: escapeText(content.title),
    body: escapeText(content.body),
    data: { target: JSON.stringify(content.target) },
    android: {
      channelId: content.channelId,
      smallIcon: 'ic_notification',
      color: palettes.dark.primary,
      // Without a `pressAction`, a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

export function getTarget(
  notification: Notification,
): NotificationTarget | null {
  const target = notification.data?.target;
  return typeof target === 'string' ? JSON.parse(target) : null;
}
