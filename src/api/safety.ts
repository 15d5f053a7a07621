import type { HttpClient } from './httpClient';
import type { Page, Schemas } from './types';

export type TrustedContact = Schemas['TrustedContact'];
export type ServerShare = Schemas['Share'];

export async function fetchTrustedContacts(
  http: HttpClient,
): Promise<TrustedContact[]> {
  const response = await http.get<Page<TrustedContact>>('/trusted-contacts');
  return response.data.results;
}

export async function createTrustedContact(
  http: HttpClient,
  contact: TrustedContact,
): Promise<void> {
  await http.post('/trusted-contacts', contact);
}

export async function deleteTrustedContact(
  http: HttpClient,
  contactId: string,
): Promise<void> {
  await http.delete(`/trusted-contacts/${contactId}`);
}

export async function fetchActiveShares(
  http: HttpClient,
): Promise<ServerShare[]> {
  return (await http.get<Page<ServerShare>>('/shares')).data.results;
}

export async function createShare(
  http: HttpClient,
  share: Schemas['CreateShareRequest'],
): Promise<ServerShare> {
  return (await http.post<ServerShare>('/shares', share)).data;
}

export async function updateShareLocation(
  http: HttpClient,
  shareId: string,
  location: Schemas['ShareLocationRequest'],
): Promise<void> {
  await http.put(`/shares/${shareId}/location`, location);
}

export async function deleteShare(
  http: HttpClient,
  shareId: string,
): Promise<void> {
  await http.delete(`/shares/${shareId}`);
}
