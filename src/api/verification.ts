import type { HttpClient } from './httpClient';
import type { Me } from './types';

/** Idempotent on `selfieId`. */
export async function requestVerification(
  http: HttpClient,
  selfieId: string,
): Promise<Me> {
  return (await http.post('/verification', { selfieId })).data;
}
