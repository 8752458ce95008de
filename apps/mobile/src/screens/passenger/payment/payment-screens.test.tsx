import type { Order, Payment } from '@porukam/api';
import { screen } from '@testing-library/react-native';

import { buildCard, buildCompletedOrder, buildErrorBody } from '../../../../test/fixtures';
import {
  findPickupPin,
  pressControl,
  renderFinishedOrder,
  renderPassengerFlow,
  typeText,
} from '../../../../test/passenger';
import { emitServerEvent, getRequestBodies, server } from '../../../../test/render';

jest.useFakeTimers();

const PAYMENT: Payment = {
  id: 'payment-1',
  orderId: 'order-1',
  amount: 260,
  status: 'paid',
  cardBrand: 'mir',
  cardLast4: '4417',
};
const DUE_ORDER = buildCompletedOrder({
  paymentMethod: 'card',
  paymentStatus: 'due',
  payment: { ...PAYMENT, status: 'failed', failure: 'insufficient_funds' },
});

describe('ride summary', () => {
  it.each<[string, Partial<Order>]>([
    ['Paid with Mir ·· 4417', { paymentMethod: 'card', payment: PAYMENT }],
    ['Pay the driver in cash', { paymentMethod: 'cash' }],
    ['Waiting for the bank to confirm', { paymentMethod: 'card', paymentStatus: 'pending' }],
    ['Not enough money on Mir ·· 4417', DUE_ORDER],
    ['Nothing to pay this time', { paymentMethod: 'card', amountDue: 0 }],
  ])('shows "%s"', async (expectedText, overrides) => {
    await renderFinishedOrder(buildCompletedOrder(overrides));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the discount in the receipt', async () => {
    await renderFinishedOrder(buildCompletedOrder({ discount: 50, amountDue: 210 }));

    expect(await screen.findByText('First ride discount')).toBeOnTheScreen();
    expect(screen.getByText('−50 ₽')).toBeOnTheScreen();
  });

  it('sends the rating and returns to the map home', async () => {
    server.onPost('/orders/order-1/rating').reply(201, {});
    await renderFinishedOrder(buildCompletedOrder());

    await pressControl('4 stars', 'radio');
    await typeText('Comment (optional)', 'Спасибо');
    await pressControl('Send rating');

    expect(await findPickupPin()).toBeOnTheScreen();
    expect(getRequestBodies('post', '/orders/order-1/rating')).toEqual([
      { stars: 4, comment: 'Спасибо' },
    ]);
  });

  it('has no rating form for a rated ride', async () => {
    await renderFinishedOrder(buildCompletedOrder({ rateableUntil: undefined }));

    await screen.findByRole('button', { name: 'Back to map' });
    expect(screen.queryByText('How was the ride?')).toBeNull();
  });

  it('keeps the comment when the rating fails', async () => {
    server.onPost('/orders/order-1/rating').reply(429, buildErrorBody('rate_limited'));
    await renderFinishedOrder(buildCompletedOrder());
    await pressControl('4 stars', 'radio');
    await typeText('Comment (optional)', 'Спасибо');

    await pressControl('Send rating');

    await screen.findByText(/Too many attempts/);
    expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Спасибо');
  });
});

describe('map home with an unpaid order', () => {
  beforeEach(() => {
    server.onGet('/orders/unpaid').reply(200, DUE_ORDER);
    server.onGet('/cards').reply(200, { items: [buildCard()] });
    server.onPost('/orders/order-1/payment').reply(() => {
      server.onGet('/orders/unpaid').reply(204);
      return [200, { ...DUE_ORDER, paymentStatus: 'paid', version: 7 }];
    });
  });

  it('blocks ordering', async () => {
    await renderPassengerFlow();

    await screen.findByText('Pay for your last ride to order again.');
    expect(screen.queryByText('Where to?')).toBeNull();
  });

  it('allows ordering after a switch to cash', async () => {
    await renderPassengerFlow();

    await pressControl('Switch to cash');

    expect(await findPickupPin()).toBeOnTheScreen();
  });

  it('pays with a card other than the declined one by default', async () => {
    const otherCard = buildCard({ id: 'card-2', last4: '1111', isDefault: false });
    server.onGet('/cards').reply(200, { items: [buildCard(), otherCard] });
    await renderPassengerFlow();

    await pressControl('Pay 260 ₽ by card');

    expect(getRequestBodies('post', '/orders/order-1/payment')).toEqual([
      { paymentMethod: 'card', cardId: 'card-2' },
    ]);
  });

  it('confirms the payment when the bank answers', async () => {
    await renderPassengerFlow();
    await screen.findByText('Payment due');
    const order: Order = { ...DUE_ORDER, paymentStatus: 'paid', version: 8 };

    await emitServerEvent('order:status', { ...order, orderId: order.id, order });

    expect(await screen.findByText('Paid 260 ₽ by card')).toBeOnTheScreen();
  });

  it('offers no second attempt while the charge is pending', async () => {
    server.onGet('/orders/unpaid').reply(200, { ...DUE_ORDER, paymentStatus: 'pending' });

    await renderPassengerFlow();

    await screen.findByText('Waiting for the bank to confirm');
    expect(screen.queryByRole('button', { name: /Pay|cash/ })).toBeNull();
  });
});
