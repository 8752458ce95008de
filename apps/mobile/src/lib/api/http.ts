import { create, isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import axiosRetry from 'axios-retry';

import { convertToApiError } from '../api-error';
import { synchronizeClock } from '../server-clock';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_COUNT = 2;
const RETRY_DELAY_MS = 300;

export const http = create({ timeout: REQUEST_TIMEOUT_MS });

axiosRetry(http, {
  retries: RETRY_COUNT,
  shouldResetTimeout: true,
  retryCondition: (error) => convertToApiError(error).isTransient,
  retryDelay: (retryNumber) => retryNumber * RETRY_DELAY_MS,
});

type HttpSession = {
  token: string;
  generateId: () => string;
  onUnauthorized: () => void;
};

let session: (HttpSession & { abortController: AbortController }) | undefined;

export function setApiUrl(apiUrl: string) {
  http.defaults.baseURL = apiUrl;
}

/** Replaces the session and aborts the previous one's requests, so that no late response is cached. */
export function setHttpSession(nextSession: HttpSession | undefined) {
  session?.abortController.abort();
  session = nextSession && { ...nextSession, abortController: new AbortController() };
}

/** Sends a request with no idempotency key and returns the response body. Throws `ApiError`. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
  const requestSession = session;
  try {
    const response = await http.request<Body>({
      ...config,
      signal: requestSession?.abortController.signal,
      headers: {
        ...config.headers,
        Authorization: requestSession && `Bearer ${requestSession.token}`,
      },
    });
    readServerTime(response);
    return response.data;
  } catch (cause) {
    if (isAxiosError(cause) && cause.response) {
      readServerTime(cause.response);
    }
    const error = convertToApiError(cause);
    if (error.code === 'unauthorized') {
      requestSession?.onUnauthorized();
    }
    throw error;
  }
}

export function generateIdempotencyKey() {
  if (!session) {
    throw new Error('An idempotency key requires a session');
  }
  return session.generateId();
}

/** Sends a request that changes state. Its retries carry the same idempotency key. */
export function sendCommand<Body = void>(
  config: AxiosRequestConfig,
  idempotencyKey = generateIdempotencyKey(),
) {
  return sendRequest<Body>({
    method: 'POST',
    ...config,
    headers: { ...config.headers, 'Idempotency-Key': idempotencyKey },
  });
}

/** Fetches a resource whose absence is a 204. */
export async function fetchOptional<Body>(url: string) {
  return (await sendRequest<Body | ''>({ url })) || null;
}

/** Fetches a collection that has one page. */
export async function fetchItems<Item>(url: string, params?: object) {
  return (await sendRequest<{ items: Item[] }>({ url, params })).items;
}

function readServerTime(response: AxiosResponse) {
  const serverTime: unknown = response.headers['x-server-time'];
  if (typeof serverTime === 'string') {
    synchronizeClock(serverTime);
  }
}
