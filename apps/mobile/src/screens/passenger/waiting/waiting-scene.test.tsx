import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  buildDriverSummary,
  buildErrorBody,
  buildOffer,
  buildOrder,
  buildTrip,
} from '../../../../test/fixtures';
import {
  findPickupPin,
  mockOffers,
  pressControl,
  renderFinishedOrder,
  renderOrder,
  typeText,
} from '../../../../test/passenger';
import { emitServerEvent, getRequestBodies, getRequests, server } from '../../../../test/render';

jest.useFakeTimers();

const COUNTEROFFER = buildOffer({ price: 260 });
const BEST_OFFER = buildOffer({
  id: 'offer-2',
  price: 200,
  kind: 'accept',
  isBest: true,
  driver: buildDriverSummary({ name: 'Марина' }),
});

function listOfferLabels() {
  return screen.getAllByLabelText(/^Offer from/).map((card) => card.props['aria-label']);
}

it('shows the real recipient count and radius', async () => {
  await renderOrder(buildOrder({ recipientCount: 5, radiusM: 6000 }));

  expect(await screen.findByText('Sent to 5 drivers nearby')).toBeOnTheScreen();
  expect(screen.getByText('Searching within 6 km')).toBeOnTheScreen();
});

it.each([
  [3000, 12.25],
  [6000, 11.25],
])('shows a radius of %i m at zoom %d, whatever the height of the map', async (radiusM, zoom) => {
  const order = buildOrder({ radiusM });

  await renderOrder(order);

  await screen.findByText('Waiting for offers');
  expect(screen.getByTestId('map').props.camera).toEqual({ center: order.pickup, zoom });
});

it('appends a better offer and marks it as the best', async () => {
  mockOffers([COUNTEROFFER]);
  await renderOrder(buildOrder());
  await screen.findByText('1 offer');

  mockOffers([COUNTEROFFER, BEST_OFFER]);
  await emitServerEvent('offer:new', BEST_OFFER);

  const newCard = await screen.findByLabelText('Offer from Марина');
  expect(listOfferLabels()).toEqual(['Offer from Сергей', 'Offer from Марина']);
  expect(within(newCard).getByText('Best offer')).toBeOnTheScreen();
});

it('plays a haptic for a new offer', async () => {
  const { platform } = await renderOrder(buildOrder());
  await screen.findByText('Waiting for offers');

  await emitServerEvent('offer:new', COUNTEROFFER);

  expect(platform.playHaptic).toHaveBeenCalledWith('success');
});

it('keeps a withdrawn offer at its index, without buttons', async () => {
  mockOffers([{ ...COUNTEROFFER, status: 'withdrawn' }, BEST_OFFER]);

  await renderOrder(buildOrder());

  const withdrawnCard = within(await screen.findByLabelText('Offer from Сергей'));
  expect(listOfferLabels()).toEqual(['Offer from Сергей', 'Offer from Марина']);
  expect(withdrawnCard.getByText('Offer no longer available')).toBeOnTheScreen();
  expect(withdrawnCard.queryByRole('button')).toBeNull();
});

it('opens the ride once an offer is accepted', async () => {
  mockOffers([COUNTEROFFER]);
  server.onPost('/offers/offer-1/accept').reply(200, buildTrip());
  await renderOrder(buildOrder());

  await pressControl('Accept 260 ₽');

  expect(await screen.findByText('Driver on the way')).toBeOnTheScreen();
});

it('disables every offer while one is being accepted', async () => {
  mockOffers([COUNTEROFFER, BEST_OFFER]);
  server.onPost('/offers/offer-1/accept').reply(() => new Promise(() => {}));
  await renderOrder(buildOrder());
  await pressControl('Accept 260 ₽');

  const otherButton = await screen.findByRole('button', { name: 'Accept 200 ₽', disabled: true });
  await act(async () => fireEvent.press(otherButton));

  expect(getRequests('post', '/offers/offer-2/accept')).toEqual([]);
});

it('says that the accepted offer is no longer available', async () => {
  mockOffers([COUNTEROFFER]);
  server.onPost('/offers/offer-1/accept').reply(409, buildErrorBody('offer_unavailable'));
  await renderOrder(buildOrder());

  await pressControl('Accept 260 ₽');

  expect(await screen.findByText('This offer is no longer available.')).toBeOnTheScreen();
});

it('raises the price by the suggested step', async () => {
  server.onPost('/orders/order-1/price').reply(200, buildOrder({ offeredPrice: 220, version: 2 }));
  await renderOrder(buildOrder());

  await pressControl('Raise price to 220 ₽');

  expect(getRequestBodies('post', '/orders/order-1/price')).toEqual([{ offeredPrice: 220 }]);
  expect(await screen.findByText('New price. Drivers see 220 ₽ now')).toBeOnTheScreen();
});

it('refuses a new price that is not above the current one', async () => {
  await renderOrder(buildOrder());

  await typeText('New price', '200');

  expect(screen.getByText('Enter more than 200 ₽')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Raise price' })).toBeDisabled();
});

it('returns to the map home after a cancellation', async () => {
  const cancelledOrder = buildOrder({ status: 'cancelled', cancelledBy: 'passenger', version: 2 });
  server.onPost('/orders/order-1/cancel').reply(200, cancelledOrder);
  await renderOrder(buildOrder());

  await pressControl('Cancel order');
  await pressControl('Yes, cancel');

  expect(await findPickupPin()).toBeOnTheScreen();
});

it('sends an expired order again at a higher price with one tap', async () => {
  const order = buildOrder({ status: 'expired', comment: 'Pet', entranceNumber: '2' });
  await renderFinishedOrder(order);

  await pressControl('Find driver for 240 ₽');

  expect(getRequestBodies('post', '/orders')).toMatchObject([
    { offeredPrice: 240, dropoff: order.dropoff, comment: 'Pet', entranceNumber: '2' },
  ]);
});
