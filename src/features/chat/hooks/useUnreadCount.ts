import { useStore } from 'zustand';

import { useService } from '../../../context/AccountContext';
import { createChat } from '../lib/Chat';
import { selectSummary } from '../lib/ConversationList';

/** Unread messages in chats and requests. */
export function useUnreadCount(): number {
  const { store } = useService(createChat).conversations;
  return useStore(store, state => selectSummary(state).unreadCount);
}
