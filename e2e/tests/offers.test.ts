import { readBody } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import {
  findDriver,
  getButton,
  openPriceOffer,
  sendCounteroffer,
} from '../support/passenger-steps';
import {
  cancelOrder,
  createOffer,
  createOrder,
  createTrip,
  getCurrentOrder,
  getOrder,
  selectById,
} from '../support/rides';

const ORDER_LIFETIME_S = 300;

test('Acceptance check 4: an accepted counteroffer sets the final price and withdraws the others', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const otherDriver = await backend.createDriver({ name: 'Марина' });
  const passengerPage = await openApp(passenger);
  const driverPage = await openApp(await backend.createDriver());
  await openPriceOffer(passengerPage);
  await findDriver(passengerPage, 200);
  const order = await getCurrentOrder(passenger);
  await createOffer(otherDriver, order, { price: 300 });

  await sendCounteroffer(driverPage, 260);
  await getButton(passengerPage, 'Accept 260 ₽').click();

  await expect(passengerPage.getByText('Driver on the way')).toBeVisible();
  await expect(getButton(driverPage, 'Arrived')).toBeVisible();
  expect(await getOrder(passenger, order)).toMatchObject({ finalPrice: 260 });
  const offers = await readBody(passenger.api.GET('/orders/{id}/offers', selectById(order)));
  expect(offers.items).toMatchObject([
    { price: 300, status: 'withdrawn' },
    { price: 260, status: 'accepted' },
  ]);
});

test('Acceptance check 6: an order expires after 5 minutes and prompts a higher price', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const order = await createOrder(passenger);
  const page = await openApp(passenger);
  await expect(page.getByText('Waiting for offers')).toBeVisible();

  await backend.advanceClock(ORDER_LIFETIME_S);

  await expect(page.getByText('Raise the price and we will send the order again.')).toBeVisible();
  await expect(getButton(page, 'Find driver for 240 ₽')).toBeEnabled();
  expect((await getOrder(passenger, order)).status).toBe('expired');
});

test('a declined counteroffer closes for the passenger and the driver', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  await createOffer(driver, await createOrder(passenger), { price: 260 });
  const passengerPage = await openApp(passenger);
  const driverPage = await openApp(driver);

  await getButton(passengerPage, 'Decline').click();

  await expect(passengerPage.getByText('You declined this offer')).toBeVisible();
  await expect(driverPage.getByText('The passenger declined 260 ₽')).toBeVisible();
});

test('auto-accept assigns the first driver who accepts the price', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  const page = await openApp(passenger);
  await openPriceOffer(page);
  await page.getByRole('switch', { name: 'Auto-accept' }).click();
  await findDriver(page);

  await createOffer(driver, await getCurrentOrder(passenger));

  await expect(page.getByText('Driver on the way')).toBeVisible();
});

test('reopening the app returns to the current order', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  const page = await openApp(passenger);
  await openPriceOffer(page);
  await findDriver(page, 200);
  const appUrl = page.url();
  await page.goto('about:blank');
  await createOffer(driver, await getCurrentOrder(passenger), { price: 260 });

  await page.goto(appUrl);

  await expect(getButton(page, 'Accept 260 ₽')).toBeVisible();
});

test('after a driver cancels, one tap sends the order to the other drivers', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  const order = await createTrip(passenger, driver);
  await backend.createDriver({ name: 'Марина' });
  const page = await openApp(passenger);
  await expect(page.getByText('Driver on the way')).toBeVisible();

  await cancelOrder(driver, order);
  await getButton(page, 'Find another driver').click();

  await expect(page.getByText('Sent to 1 driver nearby')).toBeVisible();
  expect((await readBody(driver.api.GET('/driver/orders'))).items).toEqual([]);
});
