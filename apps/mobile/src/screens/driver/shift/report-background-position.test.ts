import type { Shift } from '@porukam/api';

import { setAppState } from '../../../../test/app-state';
import { createFakePlatform, RYAZAN_CENTER } from '../../../../test/fake-platform';
import { buildFeedItem, buildTrip } from '../../../../test/fixtures';
import { getRequestBodies, server, TEST_TOKEN } from '../../../../test/render';
import { TOKEN_KEY } from '../../../queries/session';
import { reportBackgroundPosition } from './report-background-position';

const POSITION_URL = '/driver/position';

let platform = createFakePlatform();
let clockMs = 0;

/** Runs the task `delayMs` after its previous run, with `shift` as the server's response. */
function runTask(shift: Partial<Shift> = {}, delayMs = 4000) {
  clockMs += delayMs;
  server.onPost(POSITION_URL).reply(200, { online: true, feed: [], ...shift });
  return reportBackgroundPosition(platform, RYAZAN_CENTER);
}

const getNotificationTitles = () =>
  platform.notifications.show.mock.calls.map(([{ title }]) => title);

beforeEach(async () => {
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
  platform = createFakePlatform();
  await platform.secureStorage.setItem(TOKEN_KEY, TEST_TOKEN);
  setAppState('background');
});

test('posts the position with the stored token and no React tree', async () => {
  await runTask();

  expect(getRequestBodies('post', POSITION_URL)).toEqual([RYAZAN_CENTER]);
  expect(server.history.post[0]?.headers?.Authorization).toBe(`Bearer ${TEST_TOKEN}`);
});

test('leaves reporting to the socket in the foreground', async () => {
  setAppState('active');

  await runTask();

  expect(server.history.post).toEqual([]);
});

test('skips a position that follows the previous one by a second', async () => {
  await runTask();
  await runTask({}, 1000);

  expect(server.history.post).toHaveLength(1);
});

test('announces an order once for each price', async () => {
  await runTask({ feed: [buildFeedItem()] });
  await runTask({ feed: [buildFeedItem()] });
  await runTask({ feed: [buildFeedItem({ offeredPrice: 250 })] });

  expect(getNotificationTitles()).toEqual(['New order: 200\u00A0₽', 'New order: 250\u00A0₽']);
});

test('announces an accepted offer once', async () => {
  await runTask({ currentOrder: buildTrip({ status: 'accepted' }) });
  await runTask({ currentOrder: buildTrip({ status: 'accepted' }) });

  expect(getNotificationTitles()).toEqual(['The passenger accepted your offer']);
});

test('announces a cancellation by the passenger once', async () => {
  const cancelledOrder = buildTrip({ status: 'cancelled', cancelledBy: 'passenger', version: 4 });
  server.onGet('/orders/order-1').reply(200, cancelledOrder);
  await runTask({ currentOrder: buildTrip() });

  await runTask();
  await runTask();

  expect(getNotificationTitles()).toEqual(['The ride was cancelled']);
});

test('stops when the server has taken the driver offline', async () => {
  await runTask({ online: false });

  expect(platform.location.stopBackgroundUpdates).toHaveBeenCalled();
});

test('continues while an offline driver finishes a trip', async () => {
  await runTask({ online: false, currentOrder: buildTrip() });

  expect(platform.location.stopBackgroundUpdates).not.toHaveBeenCalled();
});

test('stops when nobody is signed in', async () => {
  await platform.secureStorage.removeItem(TOKEN_KEY);

  await runTask();

  expect(platform.location.stopBackgroundUpdates).toHaveBeenCalled();
});

test('drops a position that the network lost', async () => {
  server.onPost(POSITION_URL).networkError();
  clockMs += 4000;

  await reportBackgroundPosition(platform, RYAZAN_CENTER);

  expect(server.history.post).toHaveLength(1);
  expect(platform.crashReporter.captureError).not.toHaveBeenCalled();
});
