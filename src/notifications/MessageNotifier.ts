import { createChat, type Chat } from '../features/chat/lib/Chat';
import {
  hasUnreadMessages,
  type ConversationMap,
} from '../features/chat/lib/conversationRules';
import type { PushMessage } from '../gateways';
import { runDetached } from '../lib/logError';
import { isolateDirection } from '../lib/text';
import type { Account } from '../session/Account';
import { storedNotificationChannels } from './notificationSettings';
import { createSocketFeed } from './socketFeed';

/** A thread has one notification, which its newest message replaces. */
function getNotificationId(userId: string): string {
  return `chat-${userId}`;
}

/** Shows a notification per unread thread, and removes it when that is handled. */
export class MessageNotifier {
  private readonly chat: Chat;

  constructor(private readonly account: Account) {
    this.chat = account.getService(createChat);
    const push = account.gateways.createPushGateway(createSocketFeed(account));
    runDetached('Registering for push', push.register());
    account.onClose(push.onMessage(message => this.showMessage(message)));

    this.chat.conversations.store.subscribe((state, previousState) =>
      this.cancelHandled(state.conversations, previousState.conversations),
    );
    this.chat.reads.store.subscribe(({ visibleUserId }, previousState) => {
      if (visibleUserId && visibleUserId !== previousState.visibleUserId) {
        this.cancel(visibleUserId);
      }
    });
  }

  private showMessage({ kind, senderId, senderName, body }: PushMessage): void {
    const { id: accountId, gateways, permissions, storage } = this.account;
    const channel = kind === 'request' ? 'requests' : 'messages';
    if (
      permissions.getStatus('notifications') !== 'granted' ||
      !storage.open(storedNotificationChannels).get()[channel] ||
      this.chat.reads.store.getState().visibleUserId === senderId
    ) {
      return;
    }
    const name = isolateDirection(senderName);
    runDetached(
      'Showing a notification',
      gateways.notifications.showNotification({
        id: getNotificationId(senderId),
        channel,
        title: kind === 'request' ? `${name} wants to chat` : name,
        body,
        target: { screen: 'chat', accountId, userId: senderId },
      }),
    );
  }

  /** Covers a read on any device, Ignore, and a block by either member. */
  private cancelHandled(
    conversations: ConversationMap,
    previousConversations: ConversationMap,
  ): void {
    for (const [userId, previous] of Object.entries(previousConversations)) {
      if (
        hasUnreadMessages(previous) &&
        !hasUnreadMessages(conversations[userId])
      ) {
        this.cancel(userId);
      }
    }
  }

  private cancel(userId: string): void {
    const { notifications } = this.account.gateways;
    runDetached(
      'Removing a notification',
      notifications.cancelNotification(getNotificationId(userId)),
    );
  }
}

export function createMessageNotifier(account: Account): MessageNotifier {
  return new MessageNotifier(account);
}
