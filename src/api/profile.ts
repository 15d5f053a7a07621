import type { HttpClient } from './httpClient';
import type { Me, Schemas } from './types';

export async function setBirthDate(
  http: HttpClient,
  body: Schemas['BirthDateRequest'],
): Promise<Me> {
  return (await http.put<Me>('/me/birth-date', body)).data;
}

export async function updateProfile(
  http: HttpClient,
  body: Schemas['UpdateProfileRequest'],
): Promise<Me> {
  return (await http.put<Me>('/me/profile', body)).data;
}
