import { hasErrorCode } from './ApiError';
import type { HttpClient } from './httpClient';
import type { Page, Schemas } from './types';

export type Conversation = Schemas['Conversation'];
export type ConversationSummary = Schemas['ConversationSummary'];
export type Message = Schemas['Message'];
export type Participant = Schemas['ConversationParticipant'];

/** `requests` holds received requests; `chats` holds active and sent ones. */
export type ConversationSection = 'chats' | 'requests';

export async function fetchConversations(
  http: HttpClient,
  section: ConversationSection,
  cursor?: string,
): Promise<Page<Conversation>> {
  const params = {
    section: section === 'requests' ? section : undefined,
    cursor,
  };
  return (await http.get('/conversations', { params })).data;
}

export async function fetchConversationSummary(
  http: HttpClient,
): Promise<ConversationSummary> {
  return (await http.get('/conversations/summary')).data;
}

/** Resolves to null when the pair has no conversation that the member may see. */
export async function fetchConversationWith(
  http: HttpClient,
  userId: string,
): Promise<Conversation | null> {
  try {
    return (await http.get(`/conversations/with/${userId}`)).data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      return null;
    }
    throw error;
  }
}

/** Newest first. */
export async function fetchMessages(
  http: HttpClient,
  conversationId: string,
  params: { afterSequence?: number; cursor?: string },
): Promise<Page<Message>> {
  const path = `/conversations/${conversationId}/messages`;
  return (await http.get(path, { params })).data;
}

export async function ignoreRequest(
  http: HttpClient,
  conversationId: string,
): Promise<void> {
  await http.post(`/conversations/${conversationId}/ignore`);
}
