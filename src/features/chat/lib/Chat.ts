import { isRetryable } from '../../../api/ApiError';
import {
  ignoreRequest,
  type Conversation,
  type Message,
  type Participant,
} from '../../../api/conversations';
import { createSocketClient, type SocketClient } from '../../../api/socket';
import type { Schemas } from '../../../api/types';
import { logError, runDetached } from '../../../lib/logError';
import { SECOND_MS } from '../../../lib/time';
import type { Account } from '../../../session/Account';
import { ConversationList } from './ConversationList';
import { getDraft, isSendable, normalizeBody, saveDraft } from './drafts';
import { Outbox, type OutboxEntry } from './Outbox';
import { ReadTracker } from './ReadTracker';
import { ThreadCache } from './ThreadCache';

export const CATCH_UP_RETRY_DELAY_MS = 10 * SECOND_MS;
/** Every client gets `sync:required` at once, so each waits a random time. */
export const MAX_SYNC_DELAY_MS = 3 * SECOND_MS;

/** The account's chat state, and the events that change it. */
export class Chat {
  readonly conversations: ConversationList;
  readonly threads: ThreadCache;
  readonly outbox: Outbox;
  readonly reads: ReadTracker;

  private readonly socket: SocketClient;
  private isStarted = false;
  private catchUpTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly account: Account) {
    this.socket = account.getService(createSocketClient);
    this.conversations = new ConversationList(account);
    this.threads = new ThreadCache(account, this.conversations);
    this.reads = new ReadTracker(account, this.socket, this.conversations);
    this.outbox = new Outbox(account, this.socket, {
      onAck: (entry, ack) => this.handleAck(entry, ack),
      // A refusal can mean that the conversation changed without an event.
      onRefusal: ({ recipient }) => this.refreshConversation(recipient.userId),
    });
  }

  /** Idempotent. Chat then runs until the account closes. */
  start(): void {
    const { account, conversations, socket } = this;
    socket.start();
    if (this.isStarted) {
      return;
    }
    this.isStarted = true;
    socket.on('conversation:update', item => conversations.update(item));
    socket.on('conversation:remove', item => conversations.remove(item.userId));
    socket.on('message:new', message => this.handleMessage(message));
    socket.on('message:read', receipt => this.handleReceipt(receipt));
    socket.on('connect', () => this.catchUp());
    socket.on('visibility:update', () => this.catchUp());
    socket.on('sync:required', () =>
      this.scheduleCatchUp(Math.random() * MAX_SYNC_DELAY_MS),
    );
    account.onResume(() => this.catchUp());
    account.onClose(() => {
      this.isStarted = false;
      clearTimeout(this.catchUpTimer);
    });
    this.catchUp();
  }

  /** Moves the draft to the outbox. Returns false if it is empty or too long. */
  sendDraft(recipient: Participant): boolean {
    const draft = getDraft(this.account, recipient.userId);
    if (!isSendable(draft)) {
      return false;
    }
    this.outbox.enqueue(recipient, normalizeBody(draft));
    saveDraft(this.account, recipient.userId, '');
    return true;
  }

  /** Moves an unsent message back to the composer, ahead of any draft. */
  moveToDraft({ clientId, recipient, body }: OutboxEntry): void {
    const draft = getDraft(this.account, recipient.userId);
    saveDraft(this.account, recipient.userId, `${body}\n${draft}`.trim());
    this.outbox.remove(clientId);
  }

  async ignoreRequest(conversation: Conversation): Promise<void> {
    await ignoreRequest(this.account.http, conversation.id);
    this.conversations.update({ ...conversation, state: 'ignored' });
  }

  /** After a block. Unsent messages join the draft, which an unblock shows again. */
  removeMember(userId: string): void {
    this.conversations.remove(userId);
    for (const entry of this.outbox.listEntries(userId).reverse()) {
      this.moveToDraft(entry);
    }
  }

  /** Fetches whatever the socket may have missed. */
  private catchUp(): void {
    clearTimeout(this.catchUpTimer);
    Promise.all([
      this.reads.flush(),
      this.conversations.refresh(),
      ...this.threads.listOpen().map(thread => thread.sync()),
    ]).catch(error => {
      logError('Catching up', error);
      // While disconnected, the next `connect` event retries instead.
      if (isRetryable(error) && this.isStarted && this.socket.isConnected()) {
        this.scheduleCatchUp(CATCH_UP_RETRY_DELAY_MS);
      }
    });
  }

  private scheduleCatchUp(delayMs: number): void {
    clearTimeout(this.catchUpTimer);
    this.catchUpTimer = setTimeout(() => this.catchUp(), delayMs);
  }

  private handleMessage(message: Message): void {
    const { senderId, recipientId } = message;
    const userId = senderId === this.account.id ? recipientId : senderId;
    const conversation = this.conversations.get(userId);
    if (conversation || senderId === this.account.id) {
      this.threads.get(userId).addMessage(message);
    }
    // The `conversation:update` that precedes each message was lost.
    if (!conversation || conversation.lastMessage.sequence < message.sequence) {
      this.refreshConversation(userId);
    }
  }

  private refreshConversation(userId: string): void {
    runDetached(
      'Refreshing a conversation',
      this.conversations.refreshConversationWith(userId),
    );
  }

  private handleReceipt(receipt: Schemas['ReadReceipt']): void {
    const conversation = this.conversations.findById(receipt.conversationId);
    if (conversation) {
      const peerReadSequence = receipt.sequence;
      this.conversations.update({ ...conversation, peerReadSequence });
    }
  }

  /** The ack can precede the message's events, or replace them if they are lost. */
  private handleAck(
    { clientId, recipient, body }: OutboxEntry,
    { messageId, ...ack }: Schemas['SendMessageAck'],
  ): void {
    const lastMessage: Message = {
      ...ack,
      id: messageId,
      senderId: this.account.id,
      recipientId: recipient.userId,
      clientId,
      body,
    };
    const known = this.conversations.get(recipient.userId);
    if (known && known.lastMessage.sequence < ack.sequence) {
      this.conversations.update({ ...known, lastMessage, state: 'active' });
    } else if (!known && ack.sequence === 1) {
      this.conversations.update(buildSentRequest(recipient, lastMessage));
      // The server repeats a lost ack even after a block has hidden the request.
      this.refreshConversation(recipient.userId);
    }
    this.handleMessage(lastMessage);
  }
}

function buildSentRequest(
  participant: Participant,
  lastMessage: Message,
): Conversation {
  return {
    id: lastMessage.conversationId,
    state: 'request',
    isInitiator: true,
    participant,
    lastMessage,
    unreadCount: 0,
    readSequence: 0,
    peerReadSequence: 0,
  };
}

export function createChat(account: Account): Chat {
  return new Chat(account);
}
