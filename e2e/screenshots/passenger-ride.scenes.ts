import type { Order } from '@porukam/api';

import { readBody } from '../support/api-client';
import { linkCard } from '../support/cards';
import { moveNorth, RYAZAN_CENTER } from '../support/geography';
import { getButton, waitForMap } from '../support/passenger-steps';
import {
  acceptOffer,
  advanceTrip,
  cancelOrder,
  createOffer,
  createOrder,
  createTrip,
  getOrder,
  getReferrals,
  selectById,
} from '../support/rides';
import { expect, scene } from '../support/scenes';

const STATION = { label: 'Рязань-II', lat: 54.62836, lon: 39.6988 };

scene('waiting for offers', async ({ backend, openApp, capture, texts }) => {
  const { expired, offers, waiting } = texts.passenger;
  const passenger = await backend.createPassenger();
  const firstDriver = await backend.createDriver({ position: moveNorth(RYAZAN_CENTER, 1400) });
  const secondDriver = await backend.createDriver({
    name: 'Константин Александрович',
    position: { lat: 54.6195, lon: 39.7125 },
    car: { carMake: 'Volkswagen', carModel: 'Polo Liftback', carColor: 'silver' },
  });
  const thirdDriver = await backend.createDriver({
    name: 'Марина',
    position: { lat: 54.6145, lon: 39.752 },
    car: { carMake: 'Lada', carModel: 'Vesta', carColor: 'grey' },
  });
  const order = await createOrder(passenger, { dropoff: STATION });
  const page = await openApp(passenger);
  await expect(page.getByText(waiting.title)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'waiting-3-km');

  // One step of 60 s would make the drivers' positions stale.
  await backend.advanceClock(30);
  await backend.advanceClock(30);
  await expect(page.getByRole('status').filter({ hasText: /6\s(km|км)/ })).toBeVisible();
  await capture(page, 'waiting-6-km');

  await createOffer(firstDriver, order);
  const counteroffer = await createOffer(secondDriver, order, { price: 260, etaMin: 2 });
  await createOffer(thirdDriver, order, { price: 230, etaMin: 7 });
  await expect(page.getByText(offers.best)).toBeVisible();
  await capture(page, 'offers');

  await secondDriver.api.POST('/offers/{id}/withdraw', selectById(counteroffer));
  await expect(page.getByText(offers.withdrawn)).toBeVisible();
  await capture(page, 'offer-no-longer-available');

  await getButton(page, waiting.cancelShort).click();
  await capture(page, 'cancel-order');
  await getButton(page, waiting.keepWaiting).click();

  await backend.advanceClock(300);
  await expect(page.getByText(expired.message)).toBeVisible();
  await capture(page, 'expired');
});

scene('ride paid by card', async ({ backend, openApp, capture, texts }) => {
  const { ride } = texts.passenger;
  const { code } = await getReferrals(await backend.createPassenger());
  const passenger = await backend.createPassenger({ referralCode: code });
  await linkCard(passenger);
  const driver = await backend.createDriver({ position: moveNorth(RYAZAN_CENTER, 1200) });
  const request = {
    dropoff: STATION,
    offeredPrice: 300,
    paymentMethod: 'card' as const,
    entranceNumber: '2',
  };
  const order = await createTrip(passenger, driver, request);
  const page = await openApp(passenger);
  await expect(page.getByText(ride.arriving.status)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'driver-on-the-way');

  await getButton(page, ride.cancel).click();
  await page.getByRole('radio').first().click();
  await capture(page, 'cancel-ride');
  await getButton(page, texts.common.cancelOrder.keep).click();

  // The camera fits the car's last two positions.
  for (const distanceM of [90, 60]) {
    await backend.advanceClock(4);
    await readBody(
      driver.api.POST('/driver/position', { body: moveNorth(RYAZAN_CENTER, distanceM) }),
    );
  }
  await advanceTrip(driver, order, 'driver_arrived');
  await expect(page.getByText(ride.arrived.status)).toBeVisible();
  await capture(page, 'driver-arrived');

  await advanceTrip(driver, order, 'on_trip');
  await expect(page.getByText(ride.onTrip.status)).toBeVisible();
  await capture(page, 'on-trip');

  await getButton(page, texts.common.safety.title).click();
  await capture(page, 'safety');

  await advanceTrip(driver, order, 'completed');
  await page.getByRole('radio').nth(3).click();
  await expect(page.getByText('4417')).toBeVisible();
  await capture(page, 'paid-and-rating');
});

scene('cancelled ride and cash ride', async ({ backend, openApp, capture, texts }) => {
  const { cancelled, payment, ride } = texts.passenger;
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  const cancelledOrder = await createOrder(passenger, { dropoff: STATION });
  await acceptOffer(
    passenger,
    await createOffer(driver, cancelledOrder, { price: 220, etaMin: 17 }),
  );
  const page = await openApp(passenger);
  await expect(page.getByText(ride.arriving.status)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'driver-promised-time');

  await cancelOrder(driver, cancelledOrder);
  await expect(page.getByText(cancelled.byDriver.title)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'cancelled-by-driver');

  await advanceTrip(driver, await createTrip(passenger, driver), 'completed');
  await expect(page.getByText(payment.outcomes.cash)).toBeVisible();
  await capture(page, 'cash');
});

scene('unpaid ride', async ({ backend, openApp, capture, texts }) => {
  const { payment, rating, ride } = texts.passenger;
  const passenger = await backend.createPassenger();
  await linkCard(passenger, 'decline');
  const driver = await backend.createDriver();
  const order = await createTrip(passenger, driver, { dropoff: STATION, paymentMethod: 'card' });
  const page = await openApp(passenger);
  await expect(page.getByText(ride.arriving.status)).toBeVisible();
  await advanceTrip(driver, order, 'completed');
  await expect(page.getByText(payment.outcomes.due)).toBeVisible();
  await capture(page, 'payment-due');

  await getButton(page, rating.later).click();
  await expect(page.getByText(payment.blockedByDue)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'map-home-payment-due');

  // The fake bank answers at once, so the response of a slow bank is substituted.
  const pendingOrder: Order = { ...(await getOrder(passenger, order)), paymentStatus: 'pending' };
  await page.route('**/orders/unpaid', (route) => route.fulfill({ json: pendingOrder }));
  await page.reload();
  await expect(page.getByText(payment.blockedByPending)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'payment-pending');
});
