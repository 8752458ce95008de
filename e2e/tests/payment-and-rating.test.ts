import type { Page } from '@playwright/test';
import type { Order } from '@porukam/api';

import { callDevRoute } from '../support/api-client';
import type { Actor, Backend } from '../support/backend';
import { linkCard } from '../support/cards';
import { expect, test } from '../support/fixtures';
import { findDriver, getButton, getPriceField, openPriceOffer } from '../support/passenger-steps';
import {
  advanceTrip,
  completeRide,
  createOffer,
  createOrder,
  createTrip,
  getCurrentOrder,
  getOrder,
  getReferrals,
} from '../support/rides';

async function listChargedAmounts(backend: Backend, order: Order) {
  const url = `${backend.url}/dev/bank/charges?orderNumber=${order.number}`;
  const { items } = await callDevRoute<{ items: { amount: number }[] }>(url);
  return items.map((charge) => charge.amount);
}

/** Sends the open price offer at `price`, accepts `driver`, and lets the driver complete the trip. */
async function takeRide(page: Page, passenger: Actor, driver: Actor, price: number) {
  await findDriver(page, price);
  const order = await getCurrentOrder(passenger);
  await createOffer(driver, order);
  await getButton(page, `Accept ${price} ₽`).click();
  await expect(page.getByText('Driver on the way')).toBeVisible();
  return advanceTrip(driver, order, 'completed');
}

async function sendRating(page: Page, stars: number) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await getButton(page, 'Send rating').click();
}

test('Acceptance check 7: a linked card is charged the final price once', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const page = await openApp(passenger);
  await openPriceOffer(page);
  await getButton(page, 'Payment method: Cash').click();
  await getButton(page, 'Link a card').click();
  await page.frameLocator('iframe').getByTestId('approve').click();
  await expect(getButton(page, 'Payment method: Mir ·· 4417')).toBeVisible();

  const order = await takeRide(page, passenger, await backend.createDriver(), 260);

  await expect(page.getByText('Paid with Mir ·· 4417')).toBeVisible();
  expect(await listChargedAmounts(backend, order)).toEqual([260]);
});

test('Acceptance check 8: a declined card blocks ordering until the passenger switches to cash', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  await linkCard(passenger, 'decline');
  const page = await openApp(passenger);
  await openPriceOffer(page);

  await takeRide(page, passenger, await backend.createDriver(), 200);
  await expect(page.getByText('Payment due')).toBeVisible();
  await getButton(page, 'Later').click();

  await expect(page.getByText('Pay for your last ride to order again.')).toBeVisible();
  await expect(getButton(page, 'Where to?')).toBeHidden();
  await expect(createOrder(passenger)).rejects.toThrow('payment_due');

  await getButton(page, 'Switch to cash').click();
  await openPriceOffer(page);
  await findDriver(page);
});

test('a due payment is paid with another card in one tap', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  await linkCard(passenger, 'decline');
  const driver = await backend.createDriver();
  const order = await completeRide(passenger, driver, { paymentMethod: 'card' });
  await linkCard(passenger, 'approve');
  const page = await openApp(passenger);

  await getButton(page, 'Pay 200 ₽ by card').click();

  await expect(getButton(page, 'Where to?')).toBeVisible();
  expect(await listChargedAmounts(backend, order)).toEqual([200]);
});

test('Acceptance check 9: an invitee pays 250 for a first ride of 300 and the inviter gets 50', async ({
  backend,
  openApp,
}) => {
  const inviter = await backend.createPassenger();
  const { code } = await getReferrals(inviter);
  const invitee = await backend.createPassenger({ name: 'Денис', referralCode: code });
  await linkCard(invitee);
  const inviterPage = await openApp(inviter);
  const page = await openApp(invitee);
  await openPriceOffer(page);
  await getPriceField(page).fill('300');
  await expect(page.getByText('First ride: −50 ₽. You pay 250 ₽')).toBeVisible();

  const order = await takeRide(page, invitee, await backend.createDriver(), 300);

  await expect(page.getByText('Paid with Mir ·· 4417')).toBeVisible();
  await expect(page.getByRole('heading', { name: '250 ₽' })).toBeVisible();
  expect(await listChargedAmounts(backend, order)).toEqual([250]);
  await expect(getButton(inviterPage, '50 ₽ bonus')).toBeVisible();
});

test('Acceptance check 11: a second rating of the same ride is refused', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  const order = await createTrip(passenger, driver);
  const firstPage = await openApp(passenger);
  const secondPage = await openApp(passenger);
  await expect(firstPage.getByText('Driver on the way')).toBeVisible();
  await expect(secondPage.getByText('Driver on the way')).toBeVisible();
  await advanceTrip(driver, order, 'completed');
  // A rating removes the form from every phone, so the first one is sent while the second is in flight.
  await secondPage.route('**/rating', async (route) => {
    await sendRating(firstPage, 5);
    await expect(getButton(firstPage, 'Where to?')).toBeVisible();
    await route.continue();
  });

  await sendRating(secondPage, 2);

  await expect(secondPage.getByText('You have already rated this ride.')).toBeVisible();
  expect((await getOrder(passenger, order)).rating).toMatchObject({ stars: 5 });
});
