import type { HttpClient } from './httpClient';

export async function fetchAccountExport(http: HttpClient): Promise<unknown> {
  return (await http.get('/me/export')).data;
}

export async function deleteAccount(
  http: HttpClient,
  password: string,
): Promise<void> {
  await http.delete('/me', { data: { password } });
}
