import { expect, type Page } from '@playwright/test';

import * as en from '../../apps/mobile/src/i18n/locales/en';
import type * as ru from '../../apps/mobile/src/i18n/locales/ru';

type Texts = typeof en | typeof ru;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getPriceField(page: Page, texts: Texts = en) {
  return page.getByRole('textbox', { name: texts.passenger.price.yourPrice });
}

/** Types `query` into the search field `label` and chooses the first result that has `result`. */
export async function searchPlace(page: Page, label: string, query: string, result: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(query);
  await page.getByRole('button', { name: result }).first().click();
}

/** Goes from the map home to the price offer for улица Есенина, 12, in two taps. */
export async function openPriceOffer(page: Page, texts: Texts = en) {
  await getButton(page, texts.passenger.home.whereTo).click();
  await searchPlace(page, texts.common.dropoff, 'есенина 12', 'улица Есенина, 12,');
  await expect(getPriceField(page, texts)).toBeVisible();
}

/** Sends the order of the open price offer, at the suggested fare unless `price` is given. */
export async function findDriver(page: Page, price?: number, texts: Texts = en) {
  if (price !== undefined) {
    await getPriceField(page, texts).fill(String(price));
  }
  await getButton(page, texts.passenger.price.findDriver).click();
  await expect(page.getByRole('heading', { name: texts.passenger.waiting.title })).toBeVisible();
}

/** Sends a counteroffer for the only order in the driver's feed. */
export async function sendCounteroffer(driverPage: Page, price: number) {
  await driverPage.getByRole('button', { name: en.driver.feed.counter }).click();
  const priceField = driverPage.getByRole('textbox', { name: en.driver.counteroffer.priceLabel });
  await priceField.fill(String(price));
  await getButton(driverPage, `Offer ${price} ₽`).click();
}

export async function waitForMap(page: Page) {
  await expect(page.getByTestId('map').last()).not.toHaveAttribute('aria-busy', 'true');
}
