import type { HttpClient } from './httpClient';
import type { Me, Schemas } from './types';

export type NearbyEntry = Schemas['NearbyEntry'];
export type MemberProfile = Schemas['MemberProfile'];

export interface MemberListParams {
  cursor?: string;
  minAge?: number;
  maxAge?: number;
  verified?: boolean;
  interest?: string[];
}

export async function updatePresence(
  http: HttpClient,
  presence: Schemas['PresenceRequest'],
): Promise<Schemas['PresenceResult']> {
  return (await http.put('/presence', presence)).data;
}

export async function fetchNearby(
  http: HttpClient,
  params: MemberListParams,
): Promise<Schemas['NearbyPage']> {
  return (await http.get('/nearby', { params })).data;
}

export async function fetchMemberProfile(
  http: HttpClient,
  userId: string,
): Promise<MemberProfile> {
  return (await http.get(`/users/${userId}`)).data;
}

export async function updateHidden(
  http: HttpClient,
  hidden: boolean,
): Promise<Me> {
  return (await http.put('/me/hidden', { hidden })).data;
}

export async function updateGeofenceUse(
  http: HttpClient,
  usesGeofences: boolean,
): Promise<void> {
  await http.put('/me/geofences', { usesGeofences });
}
