import type { AxiosRequestConfig } from 'axios';

import type {
  Conversation,
  Message,
  Participant,
} from '../../src/api/conversations';
import type { Schemas } from '../../src/api/types';
import { createChat } from '../../src/features/chat/lib/Chat';
import {
  listSection,
  summarizeConversations,
} from '../../src/features/chat/lib/conversationRules';
import { createMessageNotifier } from '../../src/notifications/MessageNotifier';
import type { Account } from '../../src/session/Account';
import type { Runtime } from '../../src/session/runtime';
import type { FakeDevice } from '../gateways';
import { fakeSocket, type SocketRequest } from './fakeSocket';
import {
  buildMe,
  closeRuntime,
  getAccount,
  launchRuntime,
  launchSignedIn,
  server,
  type SignedInOptions,
} from './testRuntime';

const OWN_ID = buildMe().id;
const CONVERSATION_PAGE_SIZE = 30;
const MESSAGE_PAGE_SIZE = 50;

function buildParticipant(displayName: string): Participant {
  const userId = `user-${displayName.toLowerCase()}`;
  const thumbUrl = `https://api.nearish.test/${userId}.jpg`;
  return { userId, displayName, age: 27, thumbUrl, verified: false };
}

export const ANA = buildParticipant('Ana');
export const BRUNO = buildParticipant('Bruno');

function getPage<T>(items: T[], pageSize: number, cursor = '0') {
  const end = Number(cursor) + pageSize;
  return {
    results: items.slice(Number(cursor), end),
    nextCursor: end < items.length ? String(end) : null,
  };
}

/** The chat routes and events as the member of `buildMe` sees them. */
export class FakeChatServer {
  /** With false, every chat route fails as it does without a network. */
  isReachable = true;
  /** With false, changes are stored but their events are lost. */
  emitsEvents = true;
  conversations: Record<string, Conversation> = {};
  /** Oldest first. */
  messages: Message[] = [];

  private readonly removedUserIds = new Set<string>();
  private readonly members = new Map(
    [ANA, BRUNO].map(member => [member.userId, member]),
  );

  constructor() {
    fakeSocket.handleRequest = request => this.handleRequest(request);
    server.onGet(/^\/(conversations|users\/)/).reply(config => {
      if (!this.isReachable) {
        return [503, { code: 'service_unavailable', message: 'Unreachable' }];
      }
      const body = this.handleGet(config);
      return body ? [200, body] : [404, { code: 'not_found', message: '' }];
    });
    server.onPost(/\/ignore$/).reply(({ url }) => {
      if (!this.isReachable) {
        return [503, { code: 'service_unavailable', message: 'Unreachable' }];
      }
      this.update(this.findById(url!.split('/')[2])!, { state: 'ignored' });
      return [204];
    });
  }

  addMember(displayName: string): Participant {
    const member = buildParticipant(displayName);
    this.members.set(member.userId, member);
    return member;
  }

  /** Stores a message from `sender` to the member. */
  receive(sender: Participant, body: string): Message {
    return this.append(sender, { body, isOwn: false, clientId: null });
  }

  /** Stores a message that the member sent to `recipient` on another device. */
  send(recipient: Participant, body: string): Message {
    const clientId = `client-${this.messages.length}`;
    return this.append(recipient, { body, isOwn: true, clientId });
  }

  /** An active conversation: "Hello!" from the member, then "Hi there", read. */
  startConversation(participant: Participant): void {
    this.send(participant, 'Hello!');
    this.receive(participant, 'Hi there');
    const changes = { unreadCount: 0, readSequence: 2 };
    this.update(this.conversations[participant.userId], changes);
  }

  /** Hides the member and the conversation, as a block or a ban does. */
  remove({ userId }: Participant): void {
    const conversationId = this.conversations[userId]?.id;
    this.removedUserIds.add(userId);
    delete this.conversations[userId];
    if (conversationId && this.shouldEmit()) {
      fakeSocket.emit('conversation:remove', { conversationId, userId });
    }
  }

  listOwnBodies(): string[] {
    return this.messages
      .filter(message => message.senderId === OWN_ID)
      .map(message => message.body);
  }

  handleRequest({ name, payload }: SocketRequest): unknown {
    if (name === 'message:send') {
      return this.handleSend(payload);
    }
    const conversation = this.findById(payload.conversationId)!;
    const { sequence } = this.messages.find(
      message => message.id === payload.messageId,
    )!;
    const unreadCount = conversation.lastMessage.sequence - sequence;
    this.update(conversation, { readSequence: sequence, unreadCount });
    return {};
  }

  private handleSend({ clientId, recipientId, body }: Schemas['SendMessage']) {
    const original = this.messages.find(item => item.clientId === clientId);
    if (!original && this.removedUserIds.has(recipientId)) {
      return { error: { code: 'recipient_unavailable', message: '' } };
    }
    const recipient = this.members.get(recipientId)!;
    const { id, conversationId, sequence, sentAt } =
      original ?? this.append(recipient, { body, isOwn: true, clientId });
    return { messageId: id, conversationId, sequence, sentAt };
  }

  private handleGet({ url = '', params = {} }: AxiosRequestConfig): unknown {
    const [, resource, id, subpath] = url.split('/');
    if (resource === 'users') {
      const member = !this.removedUserIds.has(id) && this.members.get(id);
      const profile = { bio: 'Runs every day.', interests: ['Coffee'] };
      return member && { ...member, ...profile, photos: [member] };
    }
    if (id === undefined) {
      const section = listSection(
        this.conversations,
        params.section ?? 'chats',
      );
      return getPage(section, CONVERSATION_PAGE_SIZE, params.cursor);
    }
    if (id === 'summary') {
      return summarizeConversations(this.conversations);
    }
    if (id === 'with') {
      return this.conversations[subpath];
    }
    const messages = this.messages
      .filter(({ conversationId }) => conversationId === id)
      .filter(({ sequence }) => sequence > (params.afterSequence ?? 0))
      .reverse();
    return (
      this.findById(id) && getPage(messages, MESSAGE_PAGE_SIZE, params.cursor)
    );
  }

  private append(
    participant: Participant,
    fields: { body: string; isOwn: boolean; clientId: string | null },
  ): Message {
    const { userId } = participant;
    const { body, clientId, isOwn } = fields;
    const known: Conversation | undefined = this.conversations[userId];
    const lastMessage: Message = {
      id: `message-${this.messages.length + 1}`,
      conversationId: `conversation-${userId}`,
      senderId: isOwn ? OWN_ID : userId,
      recipientId: isOwn ? userId : OWN_ID,
      clientId,
      sequence: (known?.lastMessage.sequence ?? 0) + 1,
      body,
      sentAt: new Date(Date.now() + this.messages.length).toISOString(),
    };
    this.messages.push(lastMessage);
    const request: Conversation = {
      id: lastMessage.conversationId,
      state: 'request',
      isInitiator: isOwn,
      participant,
      lastMessage,
      unreadCount: 0,
      readSequence: 0,
      peerReadSequence: 0,
    };
    this.update(known ?? request, {
      lastMessage,
      state: known ? 'active' : 'request',
      unreadCount: (known?.unreadCount ?? 0) + (isOwn ? 0 : 1),
    });
    if (this.shouldEmit()) {
      fakeSocket.emit('message:new', lastMessage);
    }
    return lastMessage;
  }

  private update(known: Conversation, changes: Partial<Conversation>): void {
    const conversation = { ...known, ...changes };
    this.conversations[known.participant.userId] = conversation;
    if (this.shouldEmit()) {
      fakeSocket.emit('conversation:update', conversation);
    }
  }

  private findById(id: string): Conversation | undefined {
    return Object.values(this.conversations).find(item => item.id === id);
  }

  private shouldEmit(): boolean {
    return this.emitsEvents && fakeSocket.isConnected();
  }
}

export function startChatServer(): FakeChatServer {
  return new FakeChatServer();
}

/** Runs pending promises, and the timers due in `durationMs`. Needs fake timers. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

async function startChat(account: Account) {
  const chat = account.getService(createChat);
  chat.start();
  account.getService(createMessageNotifier);
  await advanceTime();
  return chat;
}

/** Signs in and starts chat and its notifications, without a screen. */
export async function launchChat(options?: SignedInOptions) {
  const signedIn = await launchSignedIn(options);
  return { ...signedIn, chat: await startChat(signedIn.account) };
}

/** Kills the app, then starts it again on the same device. */
export async function relaunchChat(previous: {
  device: FakeDevice;
  runtime: Runtime;
}) {
  closeRuntime(previous.runtime);
  const runtime = await launchRuntime(previous.device);
  const account = getAccount(runtime);
  const { device } = previous;
  return { device, runtime, account, chat: await startChat(account) };
}
