import type {
  Conversation,
  ConversationSection,
  Participant,
} from '../../../api/conversations';
import { listSection, type ConversationMap } from './conversationRules';
import type { OutboxEntry } from './Outbox';
import { getMessageStatus, type MessageStatus } from './threadRows';

export interface ChatListItem {
  participant: Participant;
  /** The latest message, sent or not. */
  body: string;
  /** Epoch milliseconds. */
  sentAt: number;
  status: MessageStatus | 'awaitingReply';
  unreadCount: number;
}

interface ChatListContent {
  accountId: string;
  conversations: ConversationMap;
  outboxEntries: OutboxEntry[];
}

/** Newest first. A thread with an unsent message is always in `chats`. */
export function buildChatListItems(
  section: ConversationSection,
  { accountId, conversations, outboxEntries }: ChatListContent,
): ChatListItem[] {
  const items = new Map(
    listSection(conversations, section).map(conversation => [
      conversation.participant.userId,
      describeConversation(conversation, accountId),
    ]),
  );
  for (const entry of outboxEntries) {
    const { userId } = entry.recipient;
    if (section === 'requests') {
      items.delete(userId);
    } else if (items.get(userId)?.status !== 'refused') {
      items.set(userId, describeUnsent(entry, conversations[userId]));
    }
  }
  return [...items.values()].sort((left, right) => right.sentAt - left.sentAt);
}

/** The received requests that an unsent reply has moved to `chats`. */
export function countAnsweredRequests(
  conversations: ConversationMap,
  outboxEntries: OutboxEntry[],
): number {
  return listSection(conversations, 'requests').filter(({ participant }) =>
    outboxEntries.some(entry => entry.recipient.userId === participant.userId),
  ).length;
}

function describeConversation(
  conversation: Conversation,
  accountId: string,
): ChatListItem {
  const { lastMessage, peerReadSequence } = conversation;
  return {
    participant: conversation.participant,
    body: lastMessage.body,
    sentAt: Date.parse(lastMessage.sentAt),
    status:
      conversation.state === 'request' && conversation.isInitiator
        ? 'awaitingReply'
        : getMessageStatus(lastMessage, accountId, peerReadSequence),
    unreadCount: conversation.unreadCount,
  };
}

function describeUnsent(
  entry: OutboxEntry,
  conversation: Conversation | undefined,
): ChatListItem {
  const lastSentAt =
    conversation && Date.parse(conversation.lastMessage.sentAt);
  return {
    participant: conversation?.participant ?? entry.recipient,
    body: entry.body,
    sentAt: Math.max(entry.createdAt, lastSentAt ?? 0),
    status: entry.refusal ? 'refused' : 'pending',
    unreadCount: conversation?.unreadCount ?? 0,
  };
}
