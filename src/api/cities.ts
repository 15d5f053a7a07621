import type { MemberListParams } from './discovery';
import type { HttpClient } from './httpClient';
import type { Schemas } from './types';

export type City = Schemas['City'];

export async function searchCities(
  http: HttpClient,
  query: string,
): Promise<City[]> {
  const params = { q: query };
  return (await http.get<Schemas['CityPage']>('/cities', { params })).data
    .results;
}

export async function fetchCityMembers(
  http: HttpClient,
  cityId: number,
  params: MemberListParams,
): Promise<Schemas['NearbyEntryPage']> {
  return (await http.get(`/city/${cityId}/members`, { params })).data;
}
