import type { Offer, Order, Place, PlaceResult, Quote } from '@porukam/api';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { PassengerFlow } from '../src/navigation/passenger-flow';
import type { MapViewProps } from '../src/platform';
import { queryClient } from '../src/queries/client';
import { queryKeys } from '../src/queries/keys';
import { setDraftRoute } from '../src/stores/order-draft-store';
import { buildOrder, buildQuote, TEST_DROPOFF, TEST_PICKUP } from './fixtures';
import { renderScreen, server } from './render';

type RenderOptions = Parameters<typeof renderScreen>[1];

export function buildPlaceResult(place: Place, overrides?: Partial<PlaceResult>): PlaceResult {
  return { ...place, kind: 'address', description: 'Рязань', distanceM: 1900, ...overrides };
}

export function mockNearbyDrivers(driverCount: number) {
  const items = Array.from({ length: driverCount }, () => ({ lat: 54.63, lon: 39.74 }));
  server.onGet('/drivers/nearby').reply(200, { items, driverCount, radiusM: 6000 });
}

export function mockOffers(offers: Offer[]) {
  server.onGet('/orders/order-1/offers').reply(200, { items: offers });
}

beforeEach(() => {
  mockNearbyDrivers(3);
  mockOffers([]);
  server.onGet('/places/reverse').reply(200, buildPlaceResult(TEST_PICKUP));
  server.onGet('/orders/order-1/driver-location').reply(204);
  server.onPost('/quotes').reply(200, buildQuote());
  server.onPost('/orders').reply(201, buildOrder({ id: 'order-2' }));
  server.onGet('/orders/order-2/offers').reply(200, { items: [] });
});

export function renderPassengerFlow(options?: RenderOptions) {
  return renderScreen(<PassengerFlow />, options);
}

/** Renders the price offer from TEST_PICKUP to TEST_DROPOFF, and waits for `quote`. */
export async function renderPriceOffer(quote: Quote = buildQuote()) {
  server.onPost('/quotes').reply(200, quote);
  setDraftRoute({ pickup: TEST_PICKUP, dropoff: TEST_DROPOFF });
  const result = await renderPassengerFlow();
  await screen.findByLabelText('Your price');
  return result;
}

/** Renders the screen that the status of `order` selects. */
export async function renderOrder(order: Order, options?: RenderOptions) {
  server.onGet('/orders/current').reply(200, order);
  server.onGet(`/orders/${order.id}`).reply(200, order);
  return renderPassengerFlow(options);
}

/** Renders the final screen of `order`, which only an order that the app follows has. */
export async function renderFinishedOrder(order: Order) {
  queryClient.setQueryData(queryKeys.currentOrder, order);
  server.onGet(`/orders/${order.id}`).reply(200, order);
  return renderPassengerFlow();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export async function typeText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function getMapProps() {
  return screen.getByTestId('map').props as MapViewProps;
}

/** Resolves once the map home has filled its pickup from GPS. */
export function findPickupPin() {
  return screen.findByLabelText(`Pickup · 3 cars nearby: ${TEST_PICKUP.label}`);
}
