import type { Page } from '@playwright/test';

import { openMenuItem } from '../support/app-steps';
import { linkCard } from '../support/cards';
import { moveNorth, RYAZAN_CENTER } from '../support/geography';
import {
  getButton,
  getPriceField,
  openPriceOffer,
  searchPlace,
  waitForMap,
} from '../support/passenger-steps';
import { cancelOrder, completeRide, createOrder, findPlace, getReferrals } from '../support/rides';
import { expect, scene } from '../support/scenes';

const MOSCOW = { lat: 55.7558, lon: 37.6173 };
const SALEKHARD_CENTER = { lat: 66.53, lon: 66.60194 };
const SOUTH_DISTRICT = { lat: 54.6105, lon: 39.7425 };
const FIELD_NEAR_RYAZAN = { lat: 54.47, lon: 39.62 };

scene('map home and search', async ({ backend, openApp, capture, texts }) => {
  const { home, places, savedPlaces } = texts.passenger;
  const passenger = await backend.createPassenger();
  const driver = await backend.createDriver({ position: moveNorth(RYAZAN_CENTER, -120) });
  await backend.createDriver({ position: { lat: 54.6258, lon: 39.7326 } });
  await completeRide(passenger, driver, { dropoff: await findPlace(passenger, 'гагарина 7') });
  await completeRide(passenger, driver, { dropoff: await findPlace(passenger, 'советская 18') });
  const page = await openApp(passenger);
  await expect(getButton(page, /улица Гагарина, 7/)).toBeVisible();

  await openMenuItem(page, savedPlaces.title, texts);
  await page.getByRole('button', { name: savedPlaces.home.name }).last().click();
  await capture(page, 'saved-place-search');
  await searchPlace(page, savedPlaces.home.address, 'первомайский 10', 'проспект, 10,');
  await expect(getButton(page, savedPlaces.home.remove)).toBeVisible();
  await expect(page.getByText(savedPlaces.home.saved)).toBeHidden();
  await capture(page, 'saved-places');

  await getButton(page, texts.common.back).click();
  await waitForMap(page);
  await capture(page, 'map-home');

  await getButton(page, home.whereTo).click();
  await capture(page, 'search-recent');

  const dropoffField = page.getByRole('textbox', { name: texts.common.dropoff, exact: true });
  await dropoffField.fill('есенина 1');
  await expect(getButton(page, /^улица Есенина, 1,/)).toBeVisible();
  await capture(page, 'search-results');

  await dropoffField.fill('ъъъъъъ');
  await expect(page.getByText(places.noResults)).toBeVisible();
  await capture(page, 'search-no-results');

  await getButton(page, places.chooseOnMap).click();
  await expect(getButton(page, texts.common.done)).toBeEnabled();
  await capture(page, 'choose-on-map');
});

scene('map home without a pickup', async ({ backend, openApp, capture, texts }) => {
  const { home } = texts.passenger;
  const passenger = await backend.createPassenger();
  const deniedPage = await openApp({ ...passenger, isLocationDenied: true });
  await expect(deniedPage.getByText(home.locationOff)).toBeVisible();
  await waitForMap(deniedPage);
  await capture(deniedPage, 'location-denied');

  const page = await openApp({ ...passenger, position: MOSCOW });
  await expect(page.getByText(home.notAvailable)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'service-not-available');

  // A GPS receiver that has not reported yet.
  await page.addInitScript('navigator.geolocation.getCurrentPosition = () => {}');
  await page.reload();
  await expect(page.getByText(home.locating)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'locating');
});

scene('map home offline', async ({ backend, openApp, capture, texts }) => {
  const { code: referralCode } = await getReferrals(await backend.createPassenger());
  const passenger = await backend.createPassenger({ referralCode });
  // A cancelled order adds a recent place to the sheet and keeps the first-ride discount.
  for (const query of ['гагарина 7', 'советская 18']) {
    const dropoff = await findPlace(passenger, query);
    await cancelOrder(passenger, await createOrder(passenger, { dropoff }));
  }

  async function disconnectAfterLoad(page: Page) {
    await expect(getButton(page, /улица Гагарина, 7/)).toBeVisible();
    await expect(getButton(page, /50\s₽/)).toBeVisible();
    await waitForMap(page);
    await page.context().setOffline(true);
    await expect(page.getByText(texts.errors.offline)).toBeVisible();
  }
  const page = await openApp(passenger);
  await expect(getButton(page, /6\s(km|км)/)).toBeVisible();
  await disconnectAfterLoad(page);
  await capture(page, 'map-home-offline');

  const deniedPage = await openApp({ ...passenger, isLocationDenied: true });
  await expect(deniedPage.getByText(texts.passenger.home.locationOff)).toBeVisible();
  await disconnectAfterLoad(deniedPage);
  await capture(deniedPage, 'location-denied-offline');
});

scene('price offer', async ({ backend, openApp, capture, texts }) => {
  const { comment, entrance, payment, price } = texts.passenger;
  const driver = await backend.createDriver();
  const inviter = await backend.createPassenger({ position: SOUTH_DISTRICT });
  const invitee = await backend.createPassenger({
    position: SOUTH_DISTRICT,
    referralCode: (await getReferrals(inviter)).code,
  });
  await linkCard(invitee);
  const page = await openApp(invitee);
  const dialog = page.getByRole('dialog');
  await waitForMap(page);
  await expect(getButton(page, /50/)).toBeVisible();
  await capture(page, 'map-home-discount');

  async function enterPrice(price: string) {
    await getPriceField(page, texts).fill(price);
    await getPriceField(page, texts).blur();
  }
  await openPriceOffer(page, texts);
  await enterPrice('200');
  await capture(page, 'price-discount');
  await enterPrice('40');
  await capture(page, 'price-too-low');
  await enterPrice('25000');
  await capture(page, 'price-too-high');
  await enterPrice('200');

  await getButton(page, entrance.title).click();
  await dialog.getByRole('textbox').fill('3');
  await capture(page, 'entrance');
  await dialog.getByRole('button', { name: texts.common.done }).click();

  await getButton(page, comment.title).click();
  await page.getByRole('checkbox', { name: comment.childSeat }).click();
  await capture(page, 'comment');
  await dialog.getByRole('button', { name: texts.common.done }).click();

  await page.getByRole('button', { name: payment.method }).click();
  await capture(page, 'payment-method');
  await page.getByRole('radio', { name: texts.common.cash }).click();

  await page.context().setOffline(true);
  await expect(getButton(page, price.findDriver)).toBeDisabled();
  await capture(page, 'price-offline');

  await backend.setOnline(driver);
  await completeRide(invitee, driver);
  const inviterPage = await openApp(inviter);
  await openPriceOffer(inviterPage, texts);
  await inviterPage.getByRole('switch').first().click();
  await waitForMap(inviterPage);
  await capture(inviterPage, 'price-bonus');
});

scene('ferry and no cars', async ({ backend, openApp, capture, texts }) => {
  const options = { cityId: 'salekhard', position: SALEKHARD_CENTER };
  const page = await openApp(await backend.createPassenger(options));
  await expect(getButton(page, /6\s(km|км)/)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'no-cars-nearby');

  await getButton(page, /Лабытнанги/).click();
  await expect(page.getByText(texts.common.ferry)).toBeVisible();
  await capture(page, 'price-ferry');
});

scene('no route', async ({ backend, openApp, capture, texts }) => {
  const page = await openApp(await backend.createPassenger({ position: FIELD_NEAR_RYAZAN }));
  await getButton(page, 'Рязань-I').click();
  await expect(page.getByText(texts.errors.fields.off_road)).toBeVisible();
  await waitForMap(page);
  await capture(page, 'price-no-route');
});
