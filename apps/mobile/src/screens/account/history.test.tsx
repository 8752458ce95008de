import type { Order } from '@porukam/api';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCompletedOrder,
  buildErrorBody,
  buildTrip,
  buildUser,
  getTimeFromNow,
} from '../../../test/fixtures';
import { getRequestBodies, renderScreen, server } from '../../../test/render';
import { advanceTime, pressButton } from '../../../test/render-app';
import { HistoryScreen } from './history-screen';
import { RideDetailScreen } from './ride-detail-screen';

jest.useFakeTimers();

const DRIVER = buildUser({ role: 'driver' });
const DISCOUNTED_RIDE = buildCompletedOrder({ finalPrice: 300, discount: 50, amountDue: 250 });

describe('history', () => {
  test('a new user sees "No rides yet"', async () => {
    await renderScreen(<HistoryScreen />);

    expect(await screen.findByText('No rides yet')).toBeOnTheScreen();
  });

  test.each([
    { user: buildUser(), expectedAmount: '250 ₽' },
    { user: DRIVER, expectedAmount: '300 ₽' },
  ])(
    'a $user.role sees $expectedAmount for a discounted ride',
    async ({ user, expectedAmount }) => {
      server.onGet('/orders').reply(200, { items: [DISCOUNTED_RIDE] });

      await renderScreen(<HistoryScreen />, { user });

      expect(await screen.findByText(expectedAmount)).toBeOnTheScreen();
    },
  );

  test('the end of the list loads the next page', async () => {
    server
      .onGet('/orders')
      .reply(({ params }) =>
        params.cursor === 'page-2'
          ? [200, { items: [buildCompletedOrder({ id: 'order-2', amountDue: 777 })] }]
          : [200, { items: [DISCOUNTED_RIDE], nextCursor: 'page-2' }],
      );

    await renderScreen(<HistoryScreen />);

    expect(await screen.findByText('777 ₽')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    server.onGet('/orders').reply(500, buildErrorBody('internal_error'));
    await renderScreen(<HistoryScreen />);
    await screen.findByText('Could not load');
    server.onGet('/orders').reply(200, { items: [DISCOUNTED_RIDE] });

    await pressButton('Try again');

    expect(screen.getByText('250 ₽')).toBeOnTheScreen();
  });

  test('a ride opens its detail', async () => {
    server.onGet('/orders').reply(200, { items: [DISCOUNTED_RIDE] });
    const { getRoute } = await renderScreen(<HistoryScreen />);

    await pressButton(/улица Есенина/);

    expect(getRoute()).toMatchObject({ name: 'RideDetail', params: { orderId: 'order-1' } });
  });
});

describe('ride detail', () => {
  async function renderRide(order: Order, user = buildUser()) {
    server.onGet('/orders/order-1').reply(200, order);
    const result = await renderScreen(<RideDetailScreen />, {
      user,
      params: { orderId: order.id },
    });
    await advanceTime();
    return result;
  }

  async function sendRating() {
    await pressButton('Rate the ride');
    fireEvent.press(screen.getByRole('radio', { name: '4 stars' }));
    await pressButton('Send rating');
  }

  test('the passenger sees the discount in the breakdown', async () => {
    await renderRide(DISCOUNTED_RIDE);

    expect(screen.getByText('−50 ₽')).toBeOnTheScreen();
  });

  test('the driver sees what the service added', async () => {
    await renderRide(DISCOUNTED_RIDE, DRIVER);

    expect(screen.getByText('Added by the service')).toBeOnTheScreen();
  });

  test('a cancelled ride says who cancelled it', async () => {
    await renderRide(buildTrip({ status: 'cancelled', cancelledBy: 'driver' }));

    expect(screen.getByText('Cancelled by the driver')).toBeOnTheScreen();
  });

  test('a ride can be rated from the history', async () => {
    server.onPost('/orders/order-1/rating').reply(201, {});
    await renderRide(DISCOUNTED_RIDE);

    await sendRating();

    expect(getRequestBodies('post', '/orders/order-1/rating')).toEqual([{ stars: 4 }]);
  });

  test('a second rating is refused with the reason', async () => {
    server.onPost('/orders/order-1/rating').reply(409, buildErrorBody('already_rated'));
    await renderRide(DISCOUNTED_RIDE);

    await sendRating();

    expect(screen.getByText('You have already rated this ride.')).toBeOnTheScreen();
  });

  test('no rating is offered after 24 hours', async () => {
    await renderRide(buildCompletedOrder({ rateableUntil: getTimeFromNow(-1) }));

    expect(screen.queryByRole('button', { name: 'Rate the ride' })).not.toBeOnTheScreen();
  });

  test('the support mail names the order number', async () => {
    const { platform } = await renderRide(DISCOUNTED_RIDE);

    await pressButton(/Get help with this ride/);

    expect(platform.links.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:.*1042$/));
  });

  test('a ride in another city cannot be ordered again', async () => {
    await renderRide(buildCompletedOrder({ cityId: 'obninsk' }));

    expect(screen.queryByRole('button', { name: 'Order again' })).not.toBeOnTheScreen();
  });
});
