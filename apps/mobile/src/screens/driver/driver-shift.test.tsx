import { act, waitFor } from '@testing-library/react-native';

import { setAppState } from '../../../test/app-state';
import { DRIVER, mockDriverProfile } from '../../../test/driver';
import { createFakePlatform, RYAZAN_CENTER } from '../../../test/fake-platform';
import { buildDriverProfile, buildFeedItem } from '../../../test/fixtures';
import {
  emitServerEvent,
  getRequestBodies,
  getSocket,
  renderScreen,
  server,
} from '../../../test/render';
import { i18n } from '../../i18n';
import { DriverShift, PING_INTERVAL_MS } from './driver-shift';

async function renderShift(platform = createFakePlatform()) {
  await renderScreen(<DriverShift />, { user: DRIVER, platform });
  await waitFor(() => expect(platform.location.getPermission).toHaveBeenCalled());
  await getSocket().simulateConnect();
  return platform;
}

beforeEach(() => {
  jest.useFakeTimers();
  setAppState('active');
  mockDriverProfile(buildDriverProfile({ online: true }));
});

afterEach(() => jest.useRealTimers());

test('a parked driver sends the position every four seconds', async () => {
  await renderShift();

  await act(() => jest.advanceTimersByTimeAsync(2 * PING_INTERVAL_MS));

  expect(getSocket().emit.mock.calls).toEqual([
    ['driver:ping', RYAZAN_CENTER],
    ['driver:ping', RYAZAN_CENTER],
  ]);
});

test('the socket sends no position in the background', async () => {
  await renderShift();

  await act(async () => setAppState('background'));
  await act(() => jest.advanceTimersByTimeAsync(PING_INTERVAL_MS));

  expect(getSocket().emit).not.toHaveBeenCalled();
});

test('a position from before a background period is not sent after it', async () => {
  const { location } = await renderShift();
  await act(async () => setAppState('background'));
  // The device has not found its new position yet.
  jest.spyOn(location, 'watchPosition').mockReturnValue(jest.fn());

  await act(async () => setAppState('active'));
  await act(() => jest.advanceTimersByTimeAsync(PING_INTERVAL_MS));

  expect(getSocket().emit).not.toHaveBeenCalled();
});

test('background updates start only once the app is in the foreground', async () => {
  setAppState('background');
  const { location } = await renderShift();
  expect(location.startBackgroundUpdates).not.toHaveBeenCalled();

  await act(async () => setAppState('active'));

  expect(location.startBackgroundUpdates).toHaveBeenCalledTimes(1);
});

test('background updates stop when the driver goes offline', async () => {
  const { location } = await renderShift();
  mockDriverProfile(buildDriverProfile({ online: false }));

  await emitServerEvent('account:changed', { resource: 'driver_profile' });

  await waitFor(() => expect(location.stopBackgroundUpdates).toHaveBeenCalled());
});

test('a change of language does not interrupt background updates', async () => {
  const { location } = await renderShift();

  await act(() => i18n.changeLanguage('ru'));

  expect(location.stopBackgroundUpdates).not.toHaveBeenCalled();
});

test('a revoked permission takes the driver offline', async () => {
  server.onPut('/driver/presence').reply(204);

  await renderShift(createFakePlatform({ permission: 'denied' }));

  await waitFor(() =>
    expect(getRequestBodies('put', '/driver/presence')[0]).toEqual({ online: false }),
  );
});

test('a new order in the background raises a notification', async () => {
  const { notifications } = await renderShift();
  await act(async () => setAppState('background'));

  await emitServerEvent('order:new', buildFeedItem());

  expect(notifications.show).toHaveBeenCalledWith({
    title: 'New order: 200\u00A0₽',
    body: 'улица Ленина, 5 → улица Есенина, 12',
  });
});
