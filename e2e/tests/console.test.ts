import fs from 'node:fs/promises';

import { readBody } from '../support/api-client';
import type { Backend } from '../support/backend';
import {
  getDriverPath,
  getOperatorCredentials,
  getOrderPath,
  openConsole,
  pressDialogButton,
  runActionWithReason,
} from '../support/console-steps';
import { fillApplication, pressButton } from '../support/driver-steps';
import { expect, test } from '../support/fixtures';
import {
  advanceTrip,
  cancelOrder,
  completeRide,
  createOrder,
  createTrip,
  getReferrals,
  rateOrder,
} from '../support/rides';

/** The service owes the driver the 50-rouble discount of an invitee's first ride. */
async function createOwedDriver(backend: Backend, name: string) {
  const driver = await backend.createDriver({ name });
  const { code } = await getReferrals(await backend.createPassenger());
  const passenger = await backend.createPassenger({ referralCode: code });
  return { driver, passenger, order: await completeRide(passenger, driver) };
}

test('an operator signs in by keyboard and lands on the linked page', async ({ backend, page }) => {
  const { login, password } = await getOperatorCredentials(backend);
  await page.goto('/console/cities/');
  await expect(page.getByLabel('Login')).toBeFocused();

  await page.keyboard.type(login);
  await page.keyboard.press('Tab');
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('table', { name: 'Cities' })).toContainText('Ryazan');
});

test('an expired session returns to the sign-in form', async ({ backend, page }) => {
  await openConsole(page, backend, 'cities/');
  await expect(page.getByRole('table', { name: 'Cities' })).toBeVisible();
  await page.context().clearCookies();

  await page.getByRole('link', { name: 'Payouts' }).click();

  await expect(page.getByLabel('Password')).toBeVisible();
});

test('signing out outlasts a reload', async ({ backend, page }) => {
  await openConsole(page, backend, 'cities/');

  await pressButton(page, 'Sign out');
  await expect(page.getByLabel('Password')).toBeVisible();
  await page.reload();

  await expect(page.getByLabel('Password')).toBeVisible();
});

test('a detail link with a missing or cut id says to check the link', async ({ backend, page }) => {
  for (const path of ['drivers/detail/', 'orders/detail/?id=0194']) {
    await openConsole(page, backend, path);

    await expect(page.getByRole('main').getByRole('alert')).toContainText('link');
  }
});

test('a record that does not exist offers no retry', async ({ backend, page }) => {
  await openConsole(page, backend, getOrderPath({ id: crypto.randomUUID() }));

  await expect(page.getByText('There is no such record')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeHidden();
});

test('an unknown address gives a 404 page that links to the overview', async ({
  backend,
  page,
}) => {
  await openConsole(page, backend);

  const response = await page.goto('/console/unknown/');

  expect(response?.status()).toBe(404);
  expect(response?.headers()['content-security-policy']).toContain("default-src 'self'");
  await page.getByRole('link', { name: 'Go to the overview' }).click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
});

test('a driver applies, the operator approves, and the app moves on without a restart', async ({
  backend,
  openApp,
  page,
}) => {
  const app = await openApp(
    await backend.createDriver({ name: 'Тимофей', cityId: 'kasimov', stage: 'signed_up' }),
  );
  await fillApplication(app, 'k 505 mh 62');
  await pressButton(app, 'Send for approval');
  await expect(app.getByText('Pending approval')).toBeVisible();
  await openConsole(page, backend, 'approvals/?cityId=kasimov');
  await expect(page.getByRole('article')).toContainText('К 505 МН');
  await expect(page.getByRole('img', { name: 'Licence photo' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await pressButton(page, 'Approve');
  await pressDialogButton(page, 'Approve');

  await expect(app.getByRole('button', { name: 'Go online' })).toBeVisible();
  await expect(page.getByRole('article')).toBeHidden();
});

test('an application under review stays on the page after a reconnection', async ({
  backend,
  page,
}) => {
  const driver = await backend.createDriver({ name: 'Глеб', cityId: 'smolensk', stage: 'pending' });
  await openConsole(page, backend, 'approvals/?cityId=smolensk');
  await expect(page.getByRole('heading', { name: 'Глеб' })).toBeVisible();
  await backend.approveDriver(driver);
  await page.context().setOffline(true);
  const refreshedCounters = page.waitForResponse('/operator/counters');

  await page.context().setOffline(false);
  await refreshedCounters;

  const queueRequests = (await page.requests()).filter((request) =>
    request.url().includes('filter=application'),
  );
  expect(queueRequests).toHaveLength(1);
  await expect(page.getByRole('heading', { name: 'Глеб' })).toBeVisible();
});

test('a suspended driver goes offline at once and receives no order', async ({
  backend,
  openApp,
  page,
}) => {
  const driver = await backend.createDriver();
  const app = await openApp(driver);
  await expect(app.getByText('Looking for orders')).toBeVisible();
  await openConsole(page, backend, getDriverPath(driver));

  await runActionWithReason(page, 'Suspend', 'Rude to passengers');

  await expect(app.getByText('Account suspended')).toBeVisible();
  await expect(app.getByText('Rude to passengers')).toBeVisible();
  expect((await readBody(driver.api.GET('/driver/profile'))).online).toBe(false);
  expect((await createOrder(await backend.createPassenger())).recipientCount).toBe(0);
});

test('markup in a name and a comment stays text', async ({ backend, page }) => {
  const name = '<img src=x>';
  const comment = '<script>document.body.remove()</script><b>{{stars}}</b>';
  const { driver, passenger, order } = await createOwedDriver(backend, name);
  await rateOrder(passenger, order, 2, comment);

  await openConsole(page, backend, getDriverPath(driver));

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText(comment)).toBeVisible();
  await pressButton(page, 'Suspend');
  await expect(page.getByRole('dialog')).toContainText(`${name} goes offline`);
});

test('a formula in a name stays text in the downloaded CSV', async ({ backend, page }) => {
  await createOwedDriver(backend, '=1+1');
  await openConsole(page, backend, 'payouts/');
  const download = page.waitForEvent('download');

  await page.getByRole('link', { name: 'Download CSV' }).click();

  expect(await fs.readFile(await (await download).path(), 'utf8')).toContain("\r\n'=1+1;8 (901)");
});

test('an operator finds a stuck order by phone and closes it', async ({
  backend,
  openApp,
  page,
}) => {
  const [passenger, driver] = [await backend.createPassenger(), await backend.createDriver()];
  const order = await advanceTrip(driver, await createTrip(passenger, driver), 'on_trip');
  const app = await openApp(passenger);
  await expect(app.getByText(driver.user.name).first()).toBeVisible();
  await openConsole(page, backend, 'orders/');
  await page.getByRole('searchbox').fill(passenger.user.phone.replace('+7', '8 '));
  await expect(page).toHaveURL(/query=8/);
  await page.getByRole('link', { name: `#${order.number}` }).click();

  await runActionWithReason(page, 'Close order', 'The driver’s phone is broken');

  await expect(page.getByRole('list', { name: 'Operator actions' })).toContainText(
    'The driver’s phone is broken',
  );
  await expect(app.getByText('Support closed this order')).toBeVisible();
});

test('a refused action says why and keeps the typed reason', async ({ backend, page }) => {
  const passenger = await backend.createPassenger();
  const order = await createOrder(passenger);
  await openConsole(page, backend, getOrderPath(order));
  await pressButton(page, 'Close order');
  await page.getByLabel('Reason').fill('Stuck');
  await cancelOrder(passenger, order);

  await pressDialogButton(page, 'Close order');

  await expect(page.getByRole('dialog')).toContainText('The order has already ended.');
  await expect(page.getByLabel('Reason')).toHaveValue('Stuck');
});

test('a recorded payout lowers the balance and appears on the driver’s page', async ({
  backend,
  page,
}) => {
  await createOwedDriver(backend, 'Аркадий');
  await openConsole(page, backend, 'payouts/');
  const row = page.getByRole('row', { name: 'Аркадий' });
  await row.getByRole('button', { name: 'Record payout' }).click();
  await page.getByLabel('Amount').fill('30,00 ₽');
  await page.getByLabel('Note').fill('Transfer 17');

  await pressDialogButton(page, 'Record payout');

  await expect(row.getByRole('cell', { name: '20 ₽' })).toBeVisible();
  await row.getByRole('link').click();
  await expect(page.getByRole('list', { name: 'Operator actions' })).toContainText(
    /30\s₽Transfer 17Марина Орлова/,
  );
});

test('a fare change appears with its author on the cities page', async ({ backend, page }) => {
  await openConsole(page, backend, 'cities/');
  await pressButton(page, 'Change the minimum fare: Shadrinsk');
  await page.getByRole('dialog').getByRole('textbox').fill('150');

  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('list', { name: 'Operator actions' })).toContainText(
    /Minimum fare: Shadrinsk150\s₽Марина Орлова/,
  );
});

test('an amount is accepted as the console writes it', async ({ backend, page }) => {
  await openConsole(page, backend, 'cities/');
  await pressButton(page, 'Change the minimum fare: Salekhard');
  await page.getByRole('dialog').getByRole('textbox').fill('1,500 ₽');

  await pressDialogButton(page, 'Save');

  await expect(page.getByRole('row', { name: 'Salekhard' })).toContainText('1,500 ₽');
});

test('filters and the page survive a reload', async ({ backend, page }) => {
  for (let index = 1; index <= 9; index++) {
    await backend.createDriver({ name: `Applicant ${index}`, cityId: 'obninsk', stage: 'pending' });
  }
  await openConsole(page, backend, 'approvals/');
  await page.getByLabel('City').selectOption('Obninsk');
  await expect(page.getByRole('heading', { name: 'Applicant 1' })).toBeVisible();
  await pressButton(page, 'Next');

  await page.reload();

  await expect(page.getByLabel('City')).toHaveValue('obninsk');
  await expect(page.getByRole('heading', { name: 'Applicant 9' })).toBeVisible();
  await pressButton(page, 'Previous');
  await expect(page.getByRole('heading', { name: 'Applicant 1' })).toBeVisible();
});
