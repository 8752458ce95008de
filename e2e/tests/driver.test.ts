import { openMenuItem } from '../support/app-steps';
import { fillApplication, pressButton } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import { moveNorth, RYAZAN_CENTER } from '../support/geography';
import { completeRide, createOrder, rateOrder, selectById } from '../support/rides';

const FEED_DELIVERY_LIMIT_MS = 3000;

test('Acceptance check 3: an order reaches an online driver 2 km away within 3 seconds', async ({
  backend,
  openApp,
}) => {
  const position = moveNorth(RYAZAN_CENTER, 2000);
  const driverPage = await openApp(await backend.createDriver({ position, stage: 'approved' }));
  const passengerPage = await openApp(await backend.createPassenger());
  await pressButton(driverPage, 'Go online');
  await expect(driverPage.getByText('Looking for orders')).toBeVisible();
  await pressButton(passengerPage, 'Where to?');
  await passengerPage.getByPlaceholder('Where to?').fill('Есенина 12');
  await passengerPage.getByText('улица Есенина, 12', { exact: true }).click();

  await pressButton(passengerPage, 'Find driver');

  await expect(driverPage.getByRole('group', { name: /^Order to/ })).toContainText('2 km away', {
    timeout: FEED_DELIVERY_LIMIT_MS,
  });
});

test('Acceptance check 5: a counteroffer of 700 on an order of 200 is rejected', async ({
  backend,
  openApp,
}) => {
  const driver = await backend.createDriver();
  const page = await openApp(driver);
  const order = await createOrder(await backend.createPassenger(), { offeredPrice: 200 });
  await pressButton(page, 'Offer my price');

  await page.getByLabel('Your price').fill('700');
  const { error } = await driver.api.POST('/orders/{id}/offers', {
    ...selectById(order),
    body: { price: 700, offeredPrice: 200, etaMin: 5 },
  });

  await expect(page.getByText('The limit is 600 ₽, 3× the passenger’s price')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Offer 700' })).toBeDisabled();
  expect(error?.fields?.price).toMatchObject({ code: 'too_high', params: { max: 600 } });
});

test('Acceptance check 10: ten 5-star ratings and a 3-star one display as 4.82', async ({
  backend,
  openApp,
}) => {
  const driver = await backend.createDriver();
  async function rateNewRide(stars: number) {
    const passenger = await backend.createPassenger();
    await rateOrder(passenger, await completeRide(passenger, driver), stars);
  }
  for (let index = 0; index < 10; index++) {
    await rateNewRide(5);
  }
  const passenger = await backend.createPassenger();
  const order = await completeRide(passenger, driver);
  const page = await openApp(driver);
  await expect(page.getByRole('button', { name: /Rating 5\.00/ })).toBeVisible();

  await rateOrder(passenger, order, 3);
  await openMenuItem(page, 'Statistics');

  const ratingTile = page.getByText('11 ratings', { exact: true }).locator('..');
  await expect(ratingTile.filter({ hasText: 'Rating' }).last()).toContainText('4.82');
});

test('an application typed in Latin letters is approved live', async ({ backend, openApp }) => {
  const driver = await backend.createDriver({ stage: 'signed_up' });
  const page = await openApp(driver);

  await fillApplication(page, 'a 777 bc 162');
  await pressButton(page, 'Send for approval');
  await expect(page.getByText('Pending approval')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Plate А777ВС162' })).toBeVisible();
  await backend.approveDriver(driver);

  await expect(page.getByRole('button', { name: 'Go online' })).toBeVisible();
});

test('a driver who switches to offline receives no order', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createDriver());

  await page.getByRole('switch', { name: 'Online' }).click();

  await expect(page.getByText('You are offline')).toBeVisible();
  expect((await createOrder(await backend.createPassenger())).recipientCount).toBe(0);
});

test('an order still arrives while the driver is on another screen', async ({
  backend,
  openApp,
}) => {
  const driver = await backend.createDriver();
  const page = await openApp(driver);
  await openMenuItem(page, 'Statistics');
  await expect(page.getByText('Earned')).toBeVisible();

  await createOrder(await backend.createPassenger());

  await expect(page.getByText('New order: 200 ₽')).toBeVisible();
});
