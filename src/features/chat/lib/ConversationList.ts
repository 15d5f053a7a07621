import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import {
  fetchConversations,
  fetchConversationSummary,
  fetchConversationWith,
  type Conversation,
  type ConversationSection,
  type ConversationSummary,
} from '../../../api/conversations';
import type { Page } from '../../../api/types';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import type { StoredValueDefinition } from '../../../storage/StoredValue';
import { coalesceCalls } from './coalesceCalls';
import {
  adjustSummary,
  listSection,
  mergeConversation,
  summarizeConversations,
  type ConversationMap,
} from './conversationRules';

const SECTIONS: ConversationSection[] = ['chats', 'requests'];
const STORED_COUNT_PER_SECTION = 30;

interface Snapshot {
  conversations: ConversationMap;
  /** The server's totals; null when `conversations` holds every conversation. */
  summary: ConversationSummary | null;
  hasLoaded: boolean;
}

export interface ConversationListState extends Snapshot {
  nextCursors: Record<ConversationSection, string | null>;
  isLoadingMore: boolean;
  /** Why the last request failed. */
  error: unknown;
}

const storedConversations: StoredValueDefinition<Snapshot> = {
  name: 'conversations',
  initialValue: { conversations: {}, summary: null, hasLoaded: false },
};

export function selectSummary(state: Snapshot): ConversationSummary {
  return state.summary ?? summarizeConversations(state.conversations);
}

/** The member's conversations, kept current by events and by `refresh`. */
export class ConversationList {
  readonly store: StoreApi<ConversationListState>;

  private readonly pageCounts = { chats: 1, requests: 1 };
  private readonly retainedUserIds: string[] = [];
  /** `revision` at each conversation's last change that a list page did not cause. */
  private readonly changeRevisions = new Map<string, number>();
  private revision = 0;

  constructor(private readonly account: Account) {
    const snapshot = account.storage.open(storedConversations);
    this.store = createStore<ConversationListState>(() => ({
      ...snapshot.get(),
      nextCursors: { chats: null, requests: null },
      isLoadingMore: false,
      error: null,
    }));
    this.store.subscribe(state =>
      runDetached('Storing conversations', snapshot.set(takeSnapshot(state))),
    );
  }

  get(userId: string): Conversation | undefined {
    return this.store.getState().conversations[userId];
  }

  findById(conversationId: string): Conversation | undefined {
    return Object.values(this.store.getState().conversations).find(
      conversation => conversation?.id === conversationId,
    );
  }

  /** Exempts the conversation from removal by `refresh`, until released. */
  retain(userId: string): () => void {
    const { retainedUserIds } = this;
    retainedUserIds.push(userId);
    return () => retainedUserIds.splice(retainedUserIds.indexOf(userId), 1);
  }

  update(conversation: Conversation): void {
    const { userId } = conversation.participant;
    this.applyChange(userId, mergeConversation(this.get(userId), conversation));
  }

  remove(userId: string): void {
    this.applyChange(userId, undefined);
  }

  async refreshConversationWith(userId: string): Promise<void> {
    const { revision } = this;
    const conversation = await fetchConversationWith(this.account.http, userId);
    if (conversation && !this.wasRemovedSince(revision, userId)) {
      this.update(conversation);
    } else if (this.get(userId) && !this.hasChangedSince(revision, userId)) {
      this.remove(userId);
    }
  }

  /** Reloads every loaded page, and drops what the server no longer lists. */
  readonly refresh = coalesceCalls(() =>
    this.recordError(async () => {
      const { revision } = this;
      const [chats, requests] = await Promise.all(
        SECTIONS.map(section => this.fetchLoadedPages(section)),
      );
      const isComplete = !chats.nextCursor && !requests.nextCursor;
      const summary = isComplete
        ? null
        : await fetchConversationSummary(this.account.http);

      const listed = [...chats.results, ...requests.results];
      const listedUserIds = listed.map(item => item.participant.userId);
      const entries = Object.entries(this.mergePage(listed, revision)).filter(
        ([userId]) =>
          listedUserIds.includes(userId) ||
          this.retainedUserIds.includes(userId) ||
          this.hasChangedSince(revision, userId),
      );
      this.setState({
        conversations: Object.fromEntries(entries),
        nextCursors: { chats: chats.nextCursor, requests: requests.nextCursor },
        summary,
        hasLoaded: true,
      });
    }),
  );

  async loadMore(section: ConversationSection): Promise<void> {
    const cursor = this.store.getState().nextCursors[section];
    if (cursor === null || this.store.getState().isLoadingMore) {
      return;
    }
    this.setState({ isLoadingMore: true });
    await this.recordError(async () => {
      const { revision } = this;
      const page = await fetchConversations(this.account.http, section, cursor);
      const { nextCursors } = this.store.getState();
      this.pageCounts[section] += 1;
      this.setState({
        conversations: this.mergePage(page.results, revision),
        nextCursors: { ...nextCursors, [section]: page.nextCursor },
      });
    }).finally(() => this.setState({ isLoadingMore: false }));
  }

  private readonly refreshSummary = coalesceCalls(async () => {
    const summary = await fetchConversationSummary(this.account.http);
    if (this.store.getState().summary) {
      this.setState({ summary });
    }
  });

  private applyChange(userId: string, next: Conversation | undefined): void {
    const state = this.store.getState();
    const conversations = { ...state.conversations, [userId]: next };
    if (!next) {
      delete conversations[userId];
    }
    this.changeRevisions.set(userId, ++this.revision);
    const previous = state.conversations[userId];
    // Only the server knows whether it has counted a conversation that is new here.
    const summary =
      state.summary && previous
        ? adjustSummary(state.summary, previous, next)
        : state.summary;
    this.setState({ conversations, summary });
    if (summary) {
      runDetached('Refreshing the unread count', this.refreshSummary());
    }
  }

  private async fetchLoadedPages(
    section: ConversationSection,
  ): Promise<Page<Conversation>> {
    const results: Conversation[] = [];
    let pageCount = 0;
    let cursor: string | undefined;
    do {
      const page = await fetchConversations(this.account.http, section, cursor);
      results.push(...page.results);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && ++pageCount < this.pageCounts[section]);
    return { results, nextCursor: cursor ?? null };
  }

  /** `revision` is its value from when `page` was requested. */
  private mergePage(page: Conversation[], revision: number): ConversationMap {
    const conversations = { ...this.store.getState().conversations };
    for (const incoming of page) {
      const { userId } = incoming.participant;
      if (!this.wasRemovedSince(revision, userId)) {
        conversations[userId] = mergeConversation(this.get(userId), incoming);
      }
    }
    return conversations;
  }

  private hasChangedSince(revision: number, userId: string): boolean {
    return (this.changeRevisions.get(userId) ?? 0) > revision;
  }

  private wasRemovedSince(revision: number, userId: string): boolean {
    return !this.get(userId) && this.hasChangedSince(revision, userId);
  }

  private async recordError(request: () => Promise<void>): Promise<void> {
    try {
      await request();
      this.setState({ error: null });
    } catch (error) {
      this.setState({ error });
      throw error;
    }
  }

  /** Equal data keeps its identity, so it causes no render and no write. */
  private setState(changes: Partial<ConversationListState>): void {
    this.store.setState(
      state => replaceEqualDeep(state, { ...state, ...changes }),
      true,
    );
  }
}

function takeSnapshot(state: ConversationListState): Snapshot {
  const sections = SECTIONS.map(name => listSection(state.conversations, name));
  const newest = sections.flatMap(section =>
    section.slice(0, STORED_COUNT_PER_SECTION),
  );
  const isTruncated = newest.length < sections.flat().length;
  return {
    conversations: Object.fromEntries(
      newest.map(item => [item.participant.userId, item]),
    ),
    summary: isTruncated ? selectSummary(state) : state.summary,
    hasLoaded: state.hasLoaded,
  };
}
