import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakePlatform } from '../test/fake-platform';
import { buildCompletedOrder, buildErrorBody, buildTrip, buildUser } from '../test/fixtures';
import {
  emitServerEvent,
  failAllRequests,
  getRequestBodies,
  getSocket,
  restoreDefaultRoutes,
  server,
} from '../test/render';
import {
  advanceTime,
  openMenuItem,
  pressButton,
  readDeviceStorage,
  renderApp,
  restartApp,
  changeAppState,
  typeText,
} from '../test/render-app';
import { submitTripAction } from './queries/trip-actions';

jest.useFakeTimers();

const PASSENGER = buildUser();
const REWARD_MESSAGE = {
  title: 'Bonus',
  body: 'You got 50 ₽',
  data: { kind: 'referral_reward' as const },
};

async function signOut() {
  await openMenuItem(/^Profile/);
  await pressButton('Sign out');
  fireEvent.press(screen.getByLabelText('Sign out'));
  await advanceTime();
}

describe('session', () => {
  test('a 401 returns to sign-in and removes the token', async () => {
    server.onGet('/orders/current').reply(401, buildErrorBody('unauthorized'));

    const platform = await renderApp({ user: PASSENGER });

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
    expect(await platform.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('an unauthorized handshake returns to sign-in', async () => {
    await renderApp({ user: PASSENGER });

    await getSocket().simulateHandshakeRejection('unauthorized');

    expect(screen.getByLabelText('Phone number')).toBeOnTheScreen();
  });

  test('sign-out with no connection leaves nothing of the user on the device', async () => {
    server.onGet('/orders').reply(200, { items: [buildCompletedOrder()] });
    await renderApp({ user: PASSENGER });
    failAllRequests();
    act(() => submitTripAction({ orderId: 'order-1', type: 'cancel' }));

    await signOut();

    expect(JSON.stringify(await readDeviceStorage())).not.toMatch(/Ольга|order-1|Есенина/);
    expect(getSocket().active).toBe(false);
  });

  test("the next user gets neither the first user's ride nor their queue", async () => {
    server.onGet('/orders/current').reply(200, buildTrip());
    await renderApp({ user: PASSENGER });
    failAllRequests();
    act(() => submitTripAction({ orderId: 'order-1', type: 'cancel' }));
    await getSocket().simulateHandshakeRejection('unauthorized');
    restoreDefaultRoutes();
    server.resetHistory();
    server.onPost('/auth/code').reply(200, { resendAfterS: 60 });
    server
      .onPost('/auth/verify')
      .reply(200, { token: 'token-2', user: buildUser({ id: 'user-2' }) });

    await typeText('Phone number', '9000000002');
    await pressButton('Get a code');
    await typeText('Code from the SMS', '123456');

    expect(await screen.findByText('Where to?')).toBeOnTheScreen();
    expect(getSocket().options.auth.token).toBe('token-2');
    expect(getRequestBodies('post', '/orders/order-1/cancel')).toEqual([]);
  });

  test('crash reports get the user id and nothing else', async () => {
    const { crashReporter } = await renderApp({ user: PASSENGER });

    expect(crashReporter.setUserId.mock.calls).toEqual([['user-1']]);
  });
});

test('the chosen language survives a restart and reaches the server', async () => {
  server.onPatch('/me').reply(200, buildUser({ language: 'ru' }));
  const platform = await renderApp({ user: PASSENGER });
  await openMenuItem(/^Profile/);
  await pressButton('Language: English');

  fireEvent.press(screen.getByRole('radio', { name: /Русский/ }));
  await restartApp(platform);

  expect(screen.getByRole('button', { name: 'Меню' })).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toContainEqual({ language: 'ru' });
});

test('an invite link tells an existing user that it works only at sign-up', async () => {
  const { device } = await renderApp({ user: PASSENGER });

  act(() => device.receiveUrl('porukam://invite/K7M4QX'));

  expect(screen.getByText(/works only at sign-up/)).toBeOnTheScreen();
});

describe('a referral reward', () => {
  test('shows as a toast in the foreground', async () => {
    const { notifications } = await renderApp({ user: PASSENGER });

    await emitServerEvent('push:message', REWARD_MESSAGE);

    expect(screen.getByText(/You got 50 ₽/)).toBeOnTheScreen();
    expect(notifications.show).not.toHaveBeenCalled();
  });

  test('shows as a notification in the background', async () => {
    const { notifications } = await renderApp({ user: PASSENGER });
    await changeAppState('background');

    await emitServerEvent('push:message', REWARD_MESSAGE);

    expect(notifications.show).toHaveBeenCalledWith({ title: 'Bonus', body: 'You got 50 ₽' });
  });
});

test('a crashed screen is reported and has a way back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const MapView = jest.fn((): ReactElement => {
    throw new Error('The map failed to render');
  });
  const platform = { ...createFakePlatform(), MapView };
  await renderApp({ user: PASSENGER, platform });
  MapView.mockReturnValue(<></>);

  await pressButton('Back to the start');
  await advanceTime();

  expect(platform.crashReporter.captureError).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Where to?')).toBeOnTheScreen();
  consoleError.mockRestore();
});
