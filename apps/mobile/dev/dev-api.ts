import type { City, CityList } from '@porukam/api';
import axios from 'axios';

export type RoadClass = 'motorway' | 'primary' | 'secondary' | 'street' | 'service' | 'ferry';
export type AreaKind = 'water' | 'park' | 'building';

export type CityMap = {
  isDemo: boolean;
  roads: { class: RoadClass; name: string; polyline: string }[];
  areas: { kind: AreaKind; polyline: string }[];
};

export type TestLogin = {
  role: 'passenger' | 'driver' | 'operator';
  name: string;
  phone?: string;
  login?: string;
  password?: string;
};

export type SmsMessage = { phone: string; code: string };

/** Metro serves the preview on its own port; an exported preview is served by the dev server. */
const DEFAULT_API_URL = __DEV__ ? `http://${location.hostname}:8080` : location.origin;

export const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;

const client = axios.create({ baseURL: `${apiUrl}/dev` });

export async function fetchCities(): Promise<City[]> {
  return (await client.get<CityList>('/cities')).data.items;
}

export async function fetchCityMap(cityId: string): Promise<CityMap> {
  return (await client.get<CityMap>(`/map/${cityId}`)).data;
}

export async function fetchTestLogins(): Promise<TestLogin[]> {
  return (await client.get<{ items: TestLogin[] }>('/logins')).data.items;
}

/** Resolves to null until the first code has been sent. */
export async function fetchLastSms(): Promise<SmsMessage | null> {
  const response = await client.get<SmsMessage>('/sms', {
    validateStatus: (status) => status < 300 || status === 404,
  });
  return response.status === 200 ? response.data : null;
}

export async function createSessionToken(phone: string): Promise<string> {
  return (await client.post<{ token: string }>('/sessions', { phone })).data.token;
}
