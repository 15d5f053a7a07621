import type { Chat } from '../../src/features/chat/lib/Chat';
import { selectSummary } from '../../src/features/chat/lib/ConversationList';
import { advanceTime, ANA, launchChat, type FakeChatServer } from './chat';

/** The bodies that `FakeChatServer.startConversation` stores. */
export const HISTORY = ['Hello!', 'Hi there'];

export async function launchWithOpenThread() {
  const launch = await launchChat();
  const thread = launch.chat.threads.get(ANA.userId);
  const closeThread = thread.open();
  await advanceTime();
  return { ...launch, thread, closeThread };
}

export function getBodies(chat: Chat, userId = ANA.userId) {
  return chat.threads
    .get(userId)
    .getMessages()
    .map(message => message.body);
}

export function getUnreadCount(chat: Chat) {
  return selectSummary(chat.conversations.store.getState()).unreadCount;
}

export function receiveMessages(chatServer: FakeChatServer, count: number) {
  return Array.from(
    { length: count },
    (_, index) => chatServer.receive(ANA, `Message ${index + 1}`).body,
  );
}

export function makeServerUnreachable(chatServer: FakeChatServer) {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  chatServer.isReachable = false;
}
