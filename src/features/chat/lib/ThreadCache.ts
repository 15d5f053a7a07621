import type { Message } from '../../../api/conversations';
import { runDetached } from '../../../lib/logError';
import type { Account } from '../../../session/Account';
import type { StoredValueDefinition } from '../../../storage/StoredValue';
import type { ConversationList } from './ConversationList';
import type { ConversationMap } from './conversationRules';
import { mergeMessages, RECENT_MESSAGE_COUNT } from './messageHistory';
import { Thread } from './Thread';

/** With 4 kB messages the entry stays under the 2 MB that Android can read. */
export const STORED_THREAD_COUNT = 12;

const storedThreads: StoredValueDefinition<Record<string, Message[]>> = {
  name: 'threads',
  initialValue: {},
};

/** One `Thread` per member. The most recent threads are stored on the device. */
export class ThreadCache {
  private readonly threads = new Map<string, Thread>();

  constructor(
    private readonly account: Account,
    private readonly conversations: ConversationList,
  ) {
    const stored = account.storage.open(storedThreads).get();
    for (const [userId, messages] of Object.entries(stored)) {
      const lastMessage = conversations.get(userId)?.lastMessage;
      if (lastMessage) {
        // The app can be killed between storing the list and storing a thread.
        this.createThread(userId, mergeMessages(messages, [lastMessage]));
      }
    }
    conversations.store.subscribe((state, previousState) =>
      this.applyChanges(state.conversations, previousState.conversations),
    );
  }

  get(userId: string): Thread {
    const lastMessage = this.conversations.get(userId)?.lastMessage;
    return (
      this.threads.get(userId) ??
      this.createThread(userId, lastMessage ? [lastMessage] : [])
    );
  }

  listOpen(): Thread[] {
    return [...this.threads.values()].filter(thread => thread.isOpen());
  }

  private createThread(userId: string, messages: Message[]): Thread {
    const { http } = this.account;
    const thread = new Thread(userId, messages, http, this.conversations);
    thread.store.subscribe((state, previousState) => {
      if (state.messages !== previousState.messages) {
        this.storeRecentThreads();
      }
    });
    this.threads.set(userId, thread);
    return thread;
  }

  private applyChanges(
    conversations: ConversationMap,
    previousConversations: ConversationMap,
  ): void {
    for (const [userId, thread] of this.threads) {
      const conversation = conversations[userId];
      if (conversation === previousConversations[userId]) {
        continue;
      }
      thread.setRemoved(!conversation);
      if (conversation) {
        thread.addMessage(conversation.lastMessage);
      } else if (!thread.isOpen()) {
        this.threads.delete(userId);
      }
    }
  }

  private storeRecentThreads(): void {
    const entries = [...this.threads.values()]
      .filter(thread => thread.getMessages().length > 0)
      .sort((left, right) => getLastSentAt(right) - getLastSentAt(left))
      .slice(0, STORED_THREAD_COUNT)
      .map(thread => [
        thread.userId,
        thread.getMessages().slice(-RECENT_MESSAGE_COUNT),
      ]);
    const stored = this.account.storage.open(storedThreads);
    runDetached('Storing threads', stored.set(Object.fromEntries(entries)));
  }
}

function getLastSentAt(thread: Thread): number {
  const messages = thread.getMessages();
  return Date.parse(messages[messages.length - 1].sentAt);
}
