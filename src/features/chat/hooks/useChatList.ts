import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ConversationSection } from '../../../api/conversations';
import {
  useAccount,
  useService,
  useStoredValue,
} from '../../../context/AccountContext';
import { runDetached } from '../../../lib/logError';
import { usePullToRefresh } from '../../../lib/usePullToRefresh';
import { createChat } from '../lib/Chat';
import {
  buildChatListItems,
  countAnsweredRequests,
  type ChatListItem,
} from '../lib/chatListItems';
import { selectSummary } from '../lib/ConversationList';
import { storedOutbox } from '../lib/Outbox';

export interface ChatList {
  items: ChatListItem[];
  /** Received requests, including those on pages that have not loaded. */
  requestCount: number;
  /** False until the first response, unless the device has a stored list. */
  hasLoaded: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  /** True only for a refresh that the member asked for. */
  isRefreshing: boolean;
  error: unknown;
  refresh(): void;
  loadMore(): void;
}

export function useChatList(section: ConversationSection): ChatList {
  const { id: accountId } = useAccount();
  const list = useService(createChat).conversations;
  const state = useStore(list.store);
  const outboxEntries = useStoredValue(storedOutbox);
  const { isRefreshing, refresh } = usePullToRefresh(list.refresh);
  const { conversations } = state;

  const items = useMemo(
    () =>
      buildChatListItems(section, { accountId, conversations, outboxEntries }),
    [section, accountId, conversations, outboxEntries],
  );

  return {
    items,
    requestCount:
      selectSummary(state).requestCount -
      countAnsweredRequests(conversations, outboxEntries),
    hasLoaded: state.hasLoaded,
    hasMore: state.nextCursors[section] !== null,
    isLoadingMore: state.isLoadingMore,
    isRefreshing,
    error: state.error,
    refresh,
    loadMore: () => runDetached('Loading more chats', list.loadMore(section)),
  };
}
