export interface PushMessage {
  kind: 'message' | 'request';
  messageId: string;
  senderId: string;
  senderName: string;
  body: string;
}

export interface PushGateway {
  /** Resolves to the token that identifies this installation. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): () => void;
}

/** The app's own socket, as a source of push messages. */
export type PushFeed = Pick<PushGateway, 'onMessage'>;

export type NotificationTarget =
  | { screen: 'chat'; accountId: string; userId: string }
  | { screen: 'securityCenter' };

export interface LocalNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  channel: 'messages' | 'requests';
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface NotificationGateway {
  showNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Leaves the background location notice in place. */
  cancelAllNotifications(): Promise<void>;
  /**
   * A press that arrived before any listener, such as the one that launched
   * the app, goes to the first listener, once.
   */
  onPress(listener: (target: NotificationTarget) => void): () => void;
}
