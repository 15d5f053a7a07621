import type { Conversation } from '../../../api/conversations';

/** What the member can do in a thread. */
export type ThreadMode =
  'new' | 'sentRequest' | 'receivedRequest' | 'active' | 'unavailable';

interface ThreadFacts {
  conversation: Conversation | undefined;
  hasPendingMessage: boolean;
  isMemberUnavailable: boolean;
}

/** A pending message counts as sent, so the rules hold offline too. */
export function getThreadMode({
  conversation,
  hasPendingMessage,
  isMemberUnavailable,
}: ThreadFacts): ThreadMode {
  if (!conversation) {
    if (isMemberUnavailable) {
      return 'unavailable';
    }
    return hasPendingMessage ? 'sentRequest' : 'new';
  }
  if (conversation.state !== 'request') {
    return 'active';
  }
  if (conversation.isInitiator) {
    return 'sentRequest';
  }
  return hasPendingMessage ? 'active' : 'receivedRequest';
}
