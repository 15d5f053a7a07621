import type { HttpClient } from './httpClient';
import type { Schemas, TokenPair } from './types';

export async function requestCode(
  http: HttpClient,
  body: Schemas['CodeRequest'],
): Promise<void> {
  await http.post('/auth/code', body);
}

export async function registerAccount(
  http: HttpClient,
  body: Schemas['NewPasswordRequest'],
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/register', body)).data;
}

export async function resetPassword(
  http: HttpClient,
  body: Schemas['NewPasswordRequest'],
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/password-reset', body)).data;
}

export async function createSession(
  http: HttpClient,
  body: Schemas['LoginRequest'],
): Promise<TokenPair> {
  return (await http.post<TokenPair>('/auth/login', body)).data;
}
