import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { advanceTrip, createTrip, getOrder } from '../support/rides';
import { readBody } from '../support/api-client';

/**
 * Restarts the app with no connection to the API. The preview's own files stay reachable, as a
 * phone's installed bundle would. Returns a function that restores the connection.
 */
async function restartWithoutApi(page: Page) {
  let isBlocked = true;
  await page.route('**/*', (route) =>
    isBlocked && route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  await page.context().setOffline(false);
  await page.reload();
  return () => (isBlocked = false);
}

test('Acceptance check 12: offline, a banner shows and "Find driver" is disabled', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createPassenger());
  await page.getByRole('button', { name: 'Where to?' }).click();
  await page.getByPlaceholder('Where to?').fill('Есенина 12');
  await page.getByRole('button', { name: 'Есенина, 12' }).first().click();
  const findDriverButton = page.getByRole('button', { name: 'Find driver' });
  await expect(findDriverButton).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expect(findDriverButton).toBeDisabled();

  await page.context().setOffline(false);

  await expect(page.getByText('No connection', { exact: true })).toBeHidden();
  await expect(findDriverButton).toBeEnabled();
});

test('the map home keeps its pickup address across an offline restart', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createPassenger());
  const pickupAddress = page.getByText('улица Ленина, 5');
  await expect(pickupAddress).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('lastAddress'));

  await restartWithoutApi(page);

  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expect(pickupAddress).toBeVisible();
});

test('a trip that is completed offline, across a restart, settles once', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver();
  const order = await advanceTrip(driver, await createTrip(passenger, driver), 'driver_arriving');
  const page = await openApp(driver);
  await expect(page.getByRole('button', { name: 'Arrived' })).toBeVisible();
  await page.waitForFunction((id) => localStorage.getItem('query-cache')?.includes(id), order.id);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Arrived' }).click();
  await page.getByRole('button', { name: 'Start trip' }).click();
  const restoreConnection = await restartWithoutApi(page);
  await page.getByRole('button', { name: 'Complete' }).click();
  await expect(page.getByText('Trip completed')).toBeVisible();
  expect((await getOrder(passenger, order)).status).toBe('driver_arriving');

  restoreConnection();

  await expect.poll(async () => (await getOrder(passenger, order)).status).toBe('completed');
  const { week } = await readBody(driver.api.GET('/driver/statistics'));
  expect(week).toMatchObject({ rideCount: 1, earnings: 200 });
});
