import { api } from '.';
import { buildErrorBody, buildOrder, TEST_DROPOFF, TEST_PICKUP } from '../../../test/fixtures';
import { getRequests, server } from '../../../test/mock-server';
import { getServerTimeMs } from '../server-clock';
import { setHttpSession } from './http';

jest.useFakeTimers();

const onUnauthorized = jest.fn();

function startSession(token: string) {
  let keyCount = 0;
  setHttpSession({ token, generateId: () => `key-${++keyCount}`, onUnauthorized });
}

/** Runs the retry timers and returns the request's result or its error. */
async function settleRequest(request: Promise<unknown>) {
  const result = request.catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return result;
}

function raisePrice() {
  return api.orders.raisePrice('order-1', { offeredPrice: 220 });
}

function getSentKeys() {
  return server.history.post.map(({ headers }) => headers?.['Idempotency-Key']);
}

beforeEach(() => startSession('token-1'));

test('a request carries the session token', async () => {
  await api.service.listCities();

  expect(getRequests('get', '/cities')[0]?.headers?.Authorization).toBe('Bearer token-1');
});

test('a request that times out is retried twice, 10 s each, under one idempotency key', async () => {
  server.onPost().timeout();

  const error = await settleRequest(raisePrice());

  expect(error).toMatchObject({ code: 'timeout' });
  expect(getSentKeys()).toEqual(['key-1', 'key-1', 'key-1']);
  expect(server.history.post.map(({ timeout }) => timeout)).toEqual([10_000, 10_000, 10_000]);
});

test('a retry after a proxy error returns the response', async () => {
  server.onPost().replyOnce(502, '<html>Bad Gateway</html>').onPost().replyOnce(200, buildOrder());

  expect(await settleRequest(raisePrice())).toMatchObject({ id: 'order-1' });
});

test('a refusal is not retried', async () => {
  server.onPost().reply(409, buildErrorBody('order_not_searching'));

  const error = await settleRequest(raisePrice());

  expect(error).toMatchObject({ code: 'order_not_searching', status: 409 });
  expect(server.history.post).toHaveLength(1);
});

test('each command has its own idempotency key', async () => {
  server.onPost().reply(200, buildOrder());

  await raisePrice();
  await raisePrice();

  expect(getSentKeys()).toEqual(['key-1', 'key-2']);
});

test('quotes, positions and code validation carry no idempotency key', async () => {
  server.onPost().reply(200, {});

  await api.orders.createQuote({ pickup: TEST_PICKUP, dropoff: TEST_DROPOFF });
  await api.driver.reportPosition(TEST_PICKUP);
  await api.referrals.validateCode({ referralCode: 'K7M4QX' });

  expect(getSentKeys()).toEqual([undefined, undefined, undefined]);
});

test('a position that failed is not sent again', async () => {
  server.onPost().networkError();

  await settleRequest(api.driver.reportPosition(TEST_PICKUP));

  expect(server.history.post).toHaveLength(1);
});

test('a 401 ends the session', async () => {
  server.onGet('/me').reply(401, buildErrorBody('unauthorized'));

  await settleRequest(api.account.get());

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('the 401 page of a captive portal keeps the session', async () => {
  server.onGet('/me').reply(401, '<html>Sign in to Wi-Fi</html>');

  await settleRequest(api.account.get());

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a response to the previous session is discarded', async () => {
  server.onPost().reply(() => {
    startSession('token-2');
    return [200, buildOrder()];
  });

  expect(await settleRequest(raisePrice())).toBeInstanceOf(Error);
  expect(server.history.post).toHaveLength(1);
});

test('the clock follows X-Server-Time', async () => {
  const serverTime = '2031-05-01T12:00:00.250Z';
  server.onGet('/me').reply(200, {}, { 'x-server-time': serverTime });

  await api.account.get();
  jest.advanceTimersByTime(5_000);

  expect(getServerTimeMs()).toBe(Date.parse(serverTime) + 5_000);
});
