import type { HttpClient } from './httpClient';
import type { Me, TokenPair } from './types';

export async function refreshTokens(
  http: HttpClient,
  refresh: string,
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/refresh', { refresh })).data;
}

export async function revokeSession(
  http: HttpClient,
  refresh: string,
): Promise<void> {
  await http.post('/auth/logout', { refresh });
}

/** `accessToken` is for a client that attaches none. */
export async function fetchMe(
  http: HttpClient,
  accessToken?: string,
): Promise<Me> {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  return (await http.get<Me>('/me', { headers })).data;
}
