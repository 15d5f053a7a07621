import type { Conversation } from '../api/conversations';
import { createSocketClient } from '../api/socket';
import { createChat } from '../features/chat/lib/Chat';
import { hasUnreadMessages } from '../features/chat/lib/conversationRules';
import type { PushFeed, PushMessage } from '../gateways';
import type { Account } from '../session/Account';

/**
 * Reports each incoming message once: live ones, and those that a catch-up
 * finds in the background. In the foreground the chat list shows those.
 */
export function createSocketFeed(account: Account): PushFeed {
  const { conversations } = account.getService(createChat);
  const socket = account.getService(createSocketClient);

  return {
    onMessage(listener) {
      const reportedSequences = new Map<string, number>();

      function reportLastMessage(conversation: Conversation | undefined): void {
        if (!hasUnreadMessages(conversation)) {
          return;
        }
        const { senderId, sequence } = conversation.lastMessage;
        const isNew = sequence > (reportedSequences.get(senderId) ?? 0);
        if (isNew && senderId !== account.id) {
          reportedSequences.set(senderId, sequence);
          listener(buildPushMessage(conversation));
        }
      }

      const subscriptions = [
        socket.on('message:new', ({ senderId }) =>
          reportLastMessage(conversations.get(senderId)),
        ),
        conversations.store.subscribe((state, previousState) => {
          if (account.gateways.appState.isForeground()) {
            return;
          }
          for (const [userId, item] of Object.entries(state.conversations)) {
            const previous = previousState.conversations[userId];
            if (item?.lastMessage.id !== previous?.lastMessage.id) {
              reportLastMessage(item);
            }
          }
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

function buildPushMessage({
  state,
  participant,
  lastMessage,
}: Conversation): PushMessage {
  return {
    kind: state === 'request' ? 'request' : 'message',
    messageId: lastMessage.id,
    senderId: participant.userId,
    senderName: participant.displayName,
    body: lastMessage.body,
  };
}
