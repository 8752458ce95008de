import type { paths } from '@porukam/api';
import createClient, { type Client } from 'openapi-fetch';

export type ApiClient = Client<paths>;

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  return createClient<paths>({ baseUrl, headers: { Authorization: token && `Bearer ${token}` } });
}

type ApiResult<Body> = { data?: Body; error?: unknown; response: Response };

/** Returns the body of a successful response, and throws the error of any other. */
export async function readBody<Body>(request: Promise<ApiResult<Body>>) {
  const { data, error, response } = await request;
  if (!response.ok) {
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  }
  return data as NonNullable<Body>;
}

/** Calls a `/dev` route, which the contract does not describe. A `body` makes it a POST. */
export async function callDevRoute<Body = void>(url: string, body?: object) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${url} returned ${response.status}: ${text}`);
  }
  return (text ? JSON.parse(text) : undefined) as Body;
}
