import MockAdapter from 'axios-mock-adapter';

import { http } from '../src/lib/api/http';
import { buildReferrals, TEST_CITY } from './fixtures';

export const SUPPORT_EMAIL = 'support@porukam.test';

/** The API of a new user with no data. A test replaces a route by registering it again. */
export const server = new MockAdapter(http, { onNoMatch: 'throwException' });

const EMPTY_COLLECTIONS = [
  '/orders',
  '/cards',
  '/bonuses',
  '/places/hubs',
  '/places/recent',
  '/places/saved',
  '/driver/orders',
];

export function restoreDefaultRoutes() {
  server.resetHandlers();
  server.onGet('/config').reply(200, { supportEmail: SUPPORT_EMAIL, cardsEnabled: true });
  server.onGet('/cities').reply(200, { items: [TEST_CITY] });
  server.onGet('/referrals').reply(200, buildReferrals());
  server.onGet('/orders/current').reply(204);
  server.onGet('/orders/unpaid').reply(204);
  EMPTY_COLLECTIONS.forEach((url) => server.onGet(url).reply(200, { items: [] }));
}

/** Makes every request fail as it does with no network, until `restoreDefaultRoutes`. */
export function failAllRequests() {
  server.resetHandlers();
  server.onAny().networkError();
}

beforeEach(() => {
  server.resetHistory();
  restoreDefaultRoutes();
});

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function getRequests(method: Method, url: string) {
  return server.history[method].filter((request) => request.url === url);
}

/** The parsed JSON bodies that were sent to `url`, oldest first. */
export function getRequestBodies(method: Method, url: string): unknown[] {
  return getRequests(method, url).map(({ data }) => data && JSON.parse(data));
}
