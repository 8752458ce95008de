import type { Page } from '@playwright/test';

import { en } from '../../apps/console/src/i18n/en';
import { ru } from '../../apps/console/src/i18n/ru';
import { createConsoleData } from '../support/console-data';
import {
  DESKTOP_SIZE,
  getDriverPath,
  getOrderPath,
  openConsole,
  pressDialogButton,
  runActionWithReason,
} from '../support/console-steps';
import { pressButton } from '../support/driver-steps';
import { expect, scene } from '../support/scenes';

const TEXTS = { en, ru };

// Playwright would read a bare array of two as a value and its options.
scene.use({ sizes: [[DESKTOP_SIZE, { width: 820, height: 1100 }], { scope: 'test' }] });

async function openPage(page: Page, path: string) {
  await page.goto(`/console/${path}`);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.locator('[role=status][aria-label]')).toHaveCount(0);
}

scene('sign-in and list states', async ({ backend, page, capture, language }) => {
  const { common, signIn, ratings, payouts } = TEXTS[language];
  await openPage(page, '');
  await capture(page, 'sign-in');
  await page.getByLabel(signIn.login).fill('marina');
  await page.getByLabel(signIn.password).fill('wrong');
  await pressButton(page, signIn.submit);
  await expect(page.getByText(common.errorCodes.invalid_credentials)).toBeVisible();
  await capture(page, 'sign-in-refused');

  await openConsole(page, backend);
  await openPage(page, '?cityId=shadrinsk');
  await capture(page, 'overview-empty');
  // An earlier scene of the same worker may have left a balance.
  await page.route('/operator/payouts*', (route) =>
    route.fulfill({ json: { items: [], totalOwedAmount: 0 } }),
  );
  await openPage(page, 'payouts/');
  await expect(page.getByText(payouts.empty)).toBeVisible();
  await capture(page, 'payouts-empty');
  await openPage(page, 'orders/?query=999999');
  await capture(page, 'no-matches');
  await page.goto('/console/orders/detail/');
  await expect(page.getByText(common.errorCodes.not_found)).toBeVisible();
  await capture(page, 'not-found');
  await openPage(page, 'unknown/');
  await capture(page, 'unknown-address');

  await openPage(page, 'drivers/');
  await page.context().setOffline(true);
  await page.evaluate(() => window.dispatchEvent(new Event('visibilitychange')));
  await expect(page.getByText(common.refreshFailed)).toBeVisible();
  await capture(page, 'offline');
  await page.context().setOffline(false);

  await page.route('/operator/ratings*', () => {});
  await page.getByRole('link', { name: ratings.title }).click();
  await expect(page.getByRole('status', { name: common.loading })).toBeVisible();
  await capture(page, 'loading');
  await page.route('/operator/ratings*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText(common.loadFailed)).toBeVisible();
  await capture(page, 'error');
});

scene('pages', async ({ backend, page, capture, language }) => {
  const { common, audit, approvals, drivers, orders, payouts, cities } = TEXTS[language];
  const { flaggedDriver, disputedOrder, activeOrder } = await createConsoleData(
    backend,
    page.request,
  );
  await openConsole(page, backend);
  for (const section of ['', 'drivers/', 'ratings/', 'orders/', 'approvals/']) {
    await openPage(page, section);
    await capture(page, section.replace('/', '') || 'overview');
  }
  await pressButton(page, drivers.decisions.reject.button);
  await pressDialogButton(page, drivers.decisions.reject.button);
  await expect(page.getByText(common.reasonRequired)).toBeVisible();
  await capture(page, 'reject-without-reason');
  await pressDialogButton(page, common.cancel);
  await page.getByRole('link', { name: approvals.openDriver }).click();
  await expect(page.getByText(drivers.noRides)).toBeVisible();
  await capture(page, 'driver-applicant');

  await openPage(page, getDriverPath(flaggedDriver));
  await capture(page, 'driver-flagged');
  await runActionWithReason(
    page,
    drivers.decisions.suspend.button,
    'Жалобы на опоздания и курение',
  );
  await page.getByRole('button', { name: drivers.decisions.reinstate.button }).waitFor();
  await capture(page, 'driver-suspended');
  await openPage(page, 'ratings/');
  await pressButton(page, common.nextPage);
  await expect(page.getByRole('button', { name: common.nextPage })).toBeDisabled();
  await page.getByRole('navigation', { name: common.pages }).scrollIntoViewIfNeeded();
  await capture(page, 'ratings-last-page');

  await openPage(page, getOrderPath(disputedOrder));
  await capture(page, 'order-disputed');
  await page.getByText(orders.amountDue).scrollIntoViewIfNeeded();
  await capture(page, 'order-disputed-payment');
  await openPage(page, getOrderPath(activeOrder));
  await pressButton(page, orders.close);
  await capture(page, 'order-close');
  await page.getByLabel(common.reason).fill('У водителя сломался телефон');
  await pressDialogButton(page, orders.close);
  await page.getByRole('list', { name: audit.title }).waitFor();
  await capture(page, 'order-closed');

  await openPage(page, 'payouts/');
  await capture(page, 'payouts');
  await page.getByRole('button', { name: payouts.record }).first().click();
  await capture(page, 'payout-record');

  await openPage(page, 'cities/');
  await capture(page, 'cities');
  await page.getByRole('table').getByRole('button').first().click();
  await page.getByLabel(cities.minFareField).fill('0');
  await pressDialogButton(page, common.save);
  await capture(page, 'fare-invalid');
  await page.getByLabel(cities.minFareField).fill('150');
  await pressDialogButton(page, common.save);
  await page.getByRole('list', { name: audit.title }).waitFor();
  await capture(page, 'fare-changed');
});
