import { createStore } from 'zustand';

import { hasErrorCode } from '../../../api/ApiError';
import type { SocketClient } from '../../../api/socket';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import type {
  StoredValue,
  StoredValueDefinition,
} from '../../../storage/StoredValue';
import { coalesceCalls } from './coalesceCalls';
import type { ConversationList } from './ConversationList';
import { findGap, hasRecentHistory } from './messageHistory';
import type { Thread } from './Thread';

/** The last read `messageId` by `conversationId`, until the server confirms it. */
const storedPendingReads: StoredValueDefinition<Record<string, string>> = {
  name: 'pendingReads',
  initialValue: {},
};

/** Marks a thread as read while it is on screen and the app is in front. */
export class ReadTracker {
  readonly store = createStore(() => ({
    visibleUserId: null as string | null,
  }));

  private readonly pendingReads: StoredValue<Record<string, string>>;
  private focusedThread: Thread | null = null;

  constructor(
    private readonly account: Account,
    private readonly socket: SocketClient,
    private readonly conversations: ConversationList,
  ) {
    this.pendingReads = account.storage.open(storedPendingReads);
    conversations.store.subscribe(() => this.updateReadState());
    account.onClose(
      account.gateways.appState.onChange(() => this.updateReadState()),
    );
  }

  /** Call when the thread's screen gains focus; call the result when it loses it. */
  focus(thread: Thread): () => void {
    const unsubscribe = thread.store.subscribe(() => this.updateReadState());
    this.focusedThread = thread;
    this.updateReadState();
    return () => {
      unsubscribe();
      if (this.focusedThread === thread) {
        this.focusedThread = null;
        this.updateReadState();
      }
    };
  }

  readonly flush = coalesceCalls(async () => {
    const reads = Object.entries(this.pendingReads.get());
    for (const [conversationId, messageId] of reads) {
      if (this.socket.isConnected()) {
        await this.sendRead(conversationId, messageId);
      }
    }
  });

  private updateReadState(): void {
    const isForeground = this.account.gateways.appState.isForeground();
    const thread = isForeground ? this.focusedThread : null;
    this.store.setState({ visibleUserId: thread?.userId ?? null });
    if (thread) {
      this.markRead(thread);
    }
  }

  private markRead(thread: Thread): void {
    const conversation = this.conversations.get(thread.userId);
    const messages = thread.getMessages();
    if (
      !conversation?.unreadCount ||
      // Messages that have not loaded cannot have been seen.
      messages.at(-1)?.sequence !== conversation.lastMessage.sequence ||
      findGap(messages) !== undefined ||
      !hasRecentHistory(messages)
    ) {
      return;
    }
    const { id, lastMessage } = conversation;
    runDetached(
      'Storing a read',
      this.pendingReads.update(reads => ({ ...reads, [id]: lastMessage.id })),
    );
    this.conversations.update({
      ...conversation,
      unreadCount: 0,
      readSequence: lastMessage.sequence,
    });
    runDetached('Sending a read', this.flush());
  }

  private async sendRead(
    conversationId: string,
    messageId: string,
  ): Promise<void> {
    try {
      await this.socket.request('message:read', { conversationId, messageId });
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) {
        throw error;
      }
    }
    const { [conversationId]: latestId, ...others } = this.pendingReads.get();
    if (latestId === messageId) {
      await this.pendingReads.set(others);
    }
  }
}
