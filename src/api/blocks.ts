import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type BlockedUser = Schemas['BlockedUser'];

export async function fetchBlocks(
  http: HttpClient,
  cursor?: string,
): Promise<Schemas['BlockedUserPage']> {
  return (await http.get('/blocks', { params: { cursor } })).data;
}

export async function createBlock(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.post('/blocks', { userId });
}

export async function deleteBlock(
  http: HttpClient,
  userId: string,
): Promise<void> {
  await http.delete(`/blocks/${userId}`);
}
