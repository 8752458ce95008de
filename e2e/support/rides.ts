import type { Order, OrderRequest, Place, TripStatus } from '@porukam/api';

import { readBody } from './api-client';
import type { Actor } from './backend';

const TRIP_STATUSES: TripStatus[] = ['driver_arriving', 'driver_arrived', 'on_trip', 'completed'];

/** The parameters of a route with `{id}` in its path. */
export function selectById({ id }: { id: string }) {
  return { params: { path: { id } } };
}

export async function findPlace({ api, user }: Actor, query: string): Promise<Place> {
  const params = { query: { cityId: user.cityId, query } };
  const [place] = (await readBody(api.GET('/places/search', { params }))).items;
  if (!place) {
    throw new Error(`No place in ${user.cityId} matches query "${query}"`);
  }
  return { label: place.label, lat: place.lat, lon: place.lon };
}

async function getPickup({ api, user, position }: Actor): Promise<Place> {
  const params = { query: { cityId: user.cityId, ...position } };
  const { label } = await readBody(api.GET('/places/reverse', { params }));
  return { label, ...position };
}

/** By default a cash order at 200 roubles, from the passenger's position to улица Есенина, 12. */
export async function createOrder(passenger: Actor, request: Partial<OrderRequest> = {}) {
  const body: OrderRequest = {
    pickup: request.pickup ?? (await getPickup(passenger)),
    dropoff: request.dropoff ?? (await findPlace(passenger, 'улица Есенина 12')),
    offeredPrice: 200,
    paymentMethod: 'cash',
    ...request,
  };
  return readBody(passenger.api.POST('/orders', { body }));
}

export function getOrder(actor: Actor, order: { id: string }) {
  return readBody(actor.api.GET('/orders/{id}', selectById(order)));
}

export function getCurrentOrder(actor: Actor) {
  return readBody(actor.api.GET('/orders/current'));
}

/** Accepts the passenger's price, or counters it with a higher `price`. */
export function createOffer(
  driver: Actor,
  order: Pick<Order, 'id' | 'offeredPrice'>,
  { price = order.offeredPrice, etaMin = 4 } = {},
) {
  const body = { price, etaMin, offeredPrice: order.offeredPrice };
  return readBody(driver.api.POST('/orders/{id}/offers', { ...selectById(order), body }));
}

export function acceptOffer(passenger: Actor, offer: { id: string }) {
  return readBody(passenger.api.POST('/offers/{id}/accept', selectById(offer)));
}

export function cancelOrder(actor: Actor, order: { id: string }) {
  return readBody(actor.api.POST('/orders/{id}/cancel', { ...selectById(order), body: {} }));
}

/** Sends every status from the order's present one up to `targetStatus`. */
export async function advanceTrip(driver: Actor, { id }: { id: string }, targetStatus: TripStatus) {
  let order = await getOrder(driver, { id });
  const firstIndex = TRIP_STATUSES.findIndex((status) => status === order.status) + 1;
  for (const status of TRIP_STATUSES.slice(firstIndex, TRIP_STATUSES.indexOf(targetStatus) + 1)) {
    order = await readBody(
      driver.api.POST('/orders/{id}/status', { ...selectById(order), body: { status } }),
    );
  }
  return order;
}

/** Returns an order in the status `accepted`, at the passenger's price. */
export async function createTrip(passenger: Actor, driver: Actor, request?: Partial<OrderRequest>) {
  const order = await createOrder(passenger, request);
  return acceptOffer(passenger, await createOffer(driver, order));
}

/** Returns the completed order as the passenger sees it. */
export async function completeRide(
  passenger: Actor,
  driver: Actor,
  request?: Partial<OrderRequest>,
) {
  const order = await createTrip(passenger, driver, request);
  await advanceTrip(driver, order, 'completed');
  return getOrder(passenger, order);
}

export function rateOrder(
  passenger: Actor,
  order: { id: string },
  stars: number,
  comment?: string,
) {
  const body = { stars, comment };
  return readBody(passenger.api.POST('/orders/{id}/rating', { ...selectById(order), body }));
}

export function getReferrals(actor: Actor) {
  return readBody(actor.api.GET('/referrals'));
}
