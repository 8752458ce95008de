import { act, screen } from '@testing-library/react-native';

import {
  buildCard,
  buildFieldErrorBody,
  buildQuote,
  TEST_DROPOFF,
  TEST_PICKUP,
} from '../../../../test/fixtures';
import {
  pressControl,
  renderPassengerFlow,
  renderPriceOffer,
  typeText,
} from '../../../../test/passenger';
import { getRequestBodies, server } from '../../../../test/render';
import { setDraftRoute } from '../../../stores/order-draft-store';

jest.useFakeTimers();

function getFindDriverButton() {
  return screen.getByRole('button', { name: 'Find driver' });
}

async function submitOrder() {
  await pressControl('Find driver');
  return getRequestBodies('post', '/orders').at(-1);
}

it.each([
  ['40', 'The minimum fare is 120 ₽'],
  ['', 'The minimum fare is 120 ₽'],
  ['1351', 'The maximum for this route is 1 350 ₽'],
])('a price of "%s" disables "Find driver" and says "%s"', async (price, expectedMessage) => {
  await renderPriceOffer();

  await typeText('Your price', price);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getFindDriverButton()).toBeDisabled();
});

it('disables "Find driver" without a connection', async () => {
  const { platform } = await renderPriceOffer();

  await act(async () => platform.device.setConnected(false));

  expect(getFindDriverButton()).toBeDisabled();
});

it('updates the total after the discount as the price changes', async () => {
  await renderPriceOffer(buildQuote({ availableDiscount: 50 }));

  await typeText('Your price', '300');

  expect(screen.getByText('First ride: −50 ₽. You pay 250 ₽')).toBeOnTheScreen();
});

it('spends bonus up to half the price once the passenger opts in', async () => {
  await renderPriceOffer(buildQuote({ bonusBalance: 150 }));
  await typeText('Your price', '200');

  await pressControl(/Use my bonus/, 'switch');

  expect(screen.getByText('Bonus: −100 ₽. You pay 100 ₽')).toBeOnTheScreen();
  expect(await submitOrder()).toMatchObject({ useBonus: true });
});

it('sends the auto-accept choice', async () => {
  await renderPriceOffer();

  await pressControl('Auto-accept a driver at my price', 'switch');

  expect(await submitOrder()).toMatchObject({ autoAccept: true });
});

it('fills the comment from its chips', async () => {
  await renderPriceOffer();
  await pressControl('Comment');

  await pressControl('Child seat', 'checkbox');
  await pressControl('Luggage', 'checkbox');
  await pressControl('Done');

  expect(await submitOrder()).toMatchObject({ comment: 'Child seat, Luggage' });
});

describe('entrance', () => {
  beforeEach(async () => {
    await renderPriceOffer();
    await pressControl('Entrance');
    await typeText('Entrance number', ' 3 ');
    await pressControl('Done');
  });

  it('is sent again for the same address', async () => {
    await act(async () => setDraftRoute({ pickup: { ...TEST_PICKUP, lat: 54.6293 } }));

    expect(await submitOrder()).toMatchObject({ entranceNumber: '3' });
  });

  it('is not sent for another address', async () => {
    await act(async () => setDraftRoute({ pickup: TEST_DROPOFF, dropoff: TEST_PICKUP }));

    expect(await submitOrder()).not.toHaveProperty('entranceNumber');
  });
});

describe('with a linked card', () => {
  beforeEach(() => {
    server.onGet('/cards').reply(200, { items: [buildCard()] });
  });

  it('pays by card by default', async () => {
    await renderPriceOffer();

    expect(await submitOrder()).toMatchObject({ paymentMethod: 'card' });
  });

  it('pays in cash when the passenger chooses it', async () => {
    await renderPriceOffer();

    await pressControl(/^Payment method/);
    await pressControl('Cash', 'radio');

    expect(await submitOrder()).toMatchObject({ paymentMethod: 'cash' });
  });

  it('offers only cash when the service has no payment provider', async () => {
    server.onGet('/config').reply(200, { supportEmail: '', cardsEnabled: false });

    await renderPriceOffer();

    expect(screen.queryByRole('button', { name: /^Payment method/ })).toBeNull();
    expect(await submitOrder()).toMatchObject({ paymentMethod: 'cash' });
  });
});

it('labels a route that uses a ferry', async () => {
  await renderPriceOffer(buildQuote({ usesFerry: true }));

  expect(screen.getByText('Ferry crossing')).toBeOnTheScreen();
});

it('offers to change the pickup when no road is near it', async () => {
  server.onPost('/quotes').reply(422, buildFieldErrorBody('pickup', 'off_road'));
  setDraftRoute({ pickup: TEST_PICKUP, dropoff: TEST_DROPOFF });

  await renderPassengerFlow();

  expect(await screen.findByText(/There is no road near this point/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Change pickup' })).toBeOnTheScreen();
});

it("shows the server's limit and keeps the price when the order is refused", async () => {
  server.onPost('/orders').reply(422, buildFieldErrorBody('offeredPrice', 'too_low', { min: 150 }));
  await renderPriceOffer();
  await typeText('Your price', '140');

  await submitOrder();

  expect(await screen.findByText('The minimum fare is 150 ₽')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your price')).toHaveDisplayValue('140');
});
