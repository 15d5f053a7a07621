import type {
  Conversation,
  ConversationSection,
  ConversationSummary,
} from '../../../api/conversations';

/** Keyed by the other member's `userId`. */
export type ConversationMap = Partial<Record<string, Conversation>>;

/** Null for an ignored request, which no list shows. */
function getSection({
  state,
  isInitiator,
}: Conversation): ConversationSection | null {
  if (state === 'ignored') {
    return null;
  }
  return state === 'request' && !isInitiator ? 'requests' : 'chats';
}

/** Newest first. */
export function listSection(
  conversations: ConversationMap,
  section: ConversationSection,
): Conversation[] {
  return (Object.values(conversations) as Conversation[])
    .filter(conversation => getSection(conversation) === section)
    .sort(
      (left, right) =>
        Date.parse(right.lastMessage.sentAt) -
        Date.parse(left.lastMessage.sentAt),
    );
}

export function summarizeConversations(
  conversations: ConversationMap,
): ConversationSummary {
  const requests = listSection(conversations, 'requests');
  const listed = [...requests, ...listSection(conversations, 'chats')];
  return {
    requestCount: requests.length,
    unreadCount: listed.reduce((sum, item) => sum + item.unreadCount, 0),
  };
}

/** Returns `summary` with `next` counted in place of `previous`. */
export function adjustSummary(
  summary: ConversationSummary,
  previous: Conversation,
  next: Conversation | undefined,
): ConversationSummary {
  const removed = summarizeConversations({ previous });
  const added = summarizeConversations(next ? { next } : {});
  const adjustCount = (name: keyof ConversationSummary): number =>
    Math.max(summary[name] - removed[name] + added[name], 0);
  return {
    requestCount: adjustCount('requestCount'),
    unreadCount: adjustCount('unreadCount'),
  };
}

export function hasUnreadMessages(
  conversation: Conversation | undefined,
): conversation is Conversation {
  return (
    conversation !== undefined &&
    conversation.state !== 'ignored' &&
    conversation.unreadCount > 0
  );
}

/**
 * Combines two copies of a conversation. Events and responses arrive in any
 * order, so the sequences decide which copy is newer.
 */
export function mergeConversation(
  known: Conversation | undefined,
  incoming: Conversation,
): Conversation {
  if (!known) {
    return incoming;
  }
  const sequenceDifference =
    incoming.lastMessage.sequence - known.lastMessage.sequence;
  const isStale =
    (sequenceDifference || incoming.readSequence - known.readSequence) < 0;
  const newest = isStale ? known : incoming;
  const isIgnored =
    sequenceDifference === 0 &&
    [known.state, incoming.state].includes('ignored');
  return {
    ...newest,
    state: isIgnored ? 'ignored' : newest.state,
    peerReadSequence: Math.max(
      known.peerReadSequence,
      incoming.peerReadSequence,
    ),
  };
}
