import { createStore, type StoreApi } from 'zustand';

import { fetchMessages, type Message } from '../../../api/conversations';
import type { HttpClient } from '../../../api/httpClient';
import { runDetached } from '../../../lib/logError';
import { coalesceCalls } from './coalesceCalls';
import type { ConversationList } from './ConversationList';
import {
  findGap,
  hasOlderMessages,
  hasRecentHistory,
  mergeMessages,
} from './messageHistory';

export interface ThreadState {
  /** Oldest first. */
  messages: Message[];
  /** Increases when a catch-up replaces `messages` with the newest page. */
  historyVersion: number;
  /** True once the first `sync` has succeeded or failed. */
  hasSettled: boolean;
  isLoadingOlder: boolean;
  /** True when a block, ban or deletion hid the conversation. */
  isRemoved: boolean;
  /** Why the last request failed. */
  error: unknown;
}

/** The loaded history of the conversation with the member `userId`. */
export class Thread {
  readonly store: StoreApi<ThreadState>;

  private openCount = 0;
  private olderCursor?: string;

  constructor(
    readonly userId: string,
    storedMessages: Message[],
    private readonly http: HttpClient,
    private readonly conversations: ConversationList,
  ) {
    this.store = createStore<ThreadState>(() => ({
      messages: storedMessages,
      historyVersion: 0,
      hasSettled: false,
      isLoadingOlder: false,
      isRemoved: false,
      error: null,
    }));
  }

  getMessages(): Message[] {
    return this.store.getState().messages;
  }

  isOpen(): boolean {
    return this.openCount > 0;
  }

  /** Keeps the thread current for a screen. Returns the function that closes it. */
  open(): () => void {
    const release = this.conversations.retain(this.userId);
    this.openCount += 1;
    runDetached('Loading a thread', this.sync());
    return () => {
      this.openCount -= 1;
      release();
    };
  }

  /** Adds a live message, and fetches any that its `sequence` shows to be missing. */
  addMessage(message: Message): void {
    this.merge([message]);
    if (this.hasMissingMessages()) {
      runDetached('Catching up', this.recordError(this.fetchMissingMessages));
    }
  }

  setRemoved(isRemoved: boolean): void {
    if (isRemoved) {
      this.olderCursor = undefined;
      this.store.setState({ isRemoved, messages: [] });
    } else if (this.store.getState().isRemoved) {
      this.store.setState({ isRemoved });
    }
  }

  readonly sync = coalesceCalls(() =>
    this.recordError(async () => {
      await Promise.all([
        this.conversations.refreshConversationWith(this.userId),
        this.fetchMissingMessages(),
      ]);
      // The refresh may have found the conversation, or newer messages.
      await this.fetchMissingMessages();
    }).finally(() => this.store.setState({ hasSettled: true })),
  );

  async loadOlder(): Promise<void> {
    const { isLoadingOlder, messages } = this.store.getState();
    if (isLoadingOlder || !hasOlderMessages(messages)) {
      return;
    }
    this.store.setState({ isLoadingOlder: true });
    await this.recordError(() => this.fetchOlderPage()).finally(() =>
      this.store.setState({ isLoadingOlder: false }),
    );
  }

  private hasMissingMessages(): boolean {
    const messages = this.getMessages();
    return (
      findGap(messages) !== undefined ||
      (this.isOpen() && !hasRecentHistory(messages))
    );
  }

  private readonly fetchMissingMessages = coalesceCalls(async () => {
    await this.fillGap();
    if (this.isOpen() && !hasRecentHistory(this.getMessages())) {
      await this.fetchOlderPage();
    }
  });

  private async fillGap(): Promise<void> {
    const messages = this.getMessages();
    const afterSequence = findGap(messages);
    if (afterSequence === undefined) {
      return;
    }
    const { results, nextCursor } = await fetchMessages(
      this.http,
      messages[0].conversationId,
      { afterSequence },
    );
    this.merge(results);
    // When one page does not close the gap, the rest loads as older history.
    if (nextCursor !== null) {
      const oldestSequence = results[results.length - 1].sequence;
      this.olderCursor = undefined;
      this.store.setState(state => ({
        historyVersion: state.historyVersion + 1,
        messages: state.messages.filter(
          ({ sequence }) => sequence >= oldestSequence,
        ),
      }));
    }
  }

  /** Stored messages have no cursor, so this skips pages that are already known. */
  private async fetchOlderPage(): Promise<void> {
    const [oldest] = this.getMessages();
    do {
      const page = await fetchMessages(this.http, oldest.conversationId, {
        cursor: this.olderCursor,
      });
      // The page no longer adjoins a history that was replaced meanwhile.
      if (this.getMessages()[0] !== oldest) {
        return;
      }
      this.olderCursor = page.nextCursor ?? undefined;
      this.merge(page.results);
    } while (this.olderCursor && this.getMessages()[0] === oldest);
  }

  private merge(incoming: Message[]): void {
    const state = this.store.getState();
    const messages = mergeMessages(state.messages, incoming);
    // A late response must not restore the messages of a removed thread.
    if (messages !== state.messages && !state.isRemoved) {
      this.store.setState({ messages });
    }
  }

  private async recordError(request: () => Promise<void>): Promise<void> {
    this.store.setState({ error: null });
    try {
      await request();
    } catch (error) {
      this.store.setState({ error });
      throw error;
    }
  }
}
