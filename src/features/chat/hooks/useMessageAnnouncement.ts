import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import type { Conversation } from '../../../api/conversations';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** Has the screen reader speak a message that arrives in the open thread. */
export function useMessageAnnouncement(
  conversation: Conversation | undefined,
): void {
  const [initialMessageId] = useState(conversation?.lastMessage.id);
  const isFocused = useIsFocused();
  const isAnnounced =
    isFocused &&
    conversation !== undefined &&
    conversation.lastMessage.id !== initialMessageId &&
    conversation.lastMessage.senderId === conversation.participant.userId;
  useAnnouncement(
    isAnnounced
      ? `${conversation.participant.displayName}: ${conversation.lastMessage.body}`
      : null,
  );
}
