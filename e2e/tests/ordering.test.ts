import { readBody } from '../support/api-client';
import { expect, test } from '../support/fixtures';
import {
  findDriver,
  getButton,
  getPriceField,
  openPriceOffer,
  searchPlace,
} from '../support/passenger-steps';
import { completeRide, findPlace, getCurrentOrder } from '../support/rides';

const VOLGOGRAD_CENTER = { lat: 48.707, lon: 44.51703 };
const RYAZAN_ZONE_RADIUS_M = 25_000;

test('Acceptance check 2: a price below the minimum disables "Find driver"', async ({
  backend,
  openApp,
}) => {
  const page = await openApp(await backend.createPassenger());
  await openPriceOffer(page);

  await getPriceField(page).fill('40');

  await expect(page.getByText('The minimum fare is 120 ₽')).toBeVisible();
  await expect(getButton(page, 'Find driver')).toBeDisabled();
});

test('a recent place is ordered in two taps', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const { dropoff } = await completeRide(passenger, await backend.createDriver());
  const page = await openApp(passenger);

  await getButton(page, `${dropoff.label} Last time 200 ₽`).click();
  await findDriver(page);

  expect(await getCurrentOrder(passenger)).toMatchObject({ pickup: passenger.position, dropoff });
});

test('a saved place is ordered in two taps', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const home = await findPlace(passenger, 'улица Гагарина 7');
  const params = { path: { kind: 'home' as const } };
  await readBody(passenger.api.PUT('/places/saved/{kind}', { params, body: home }));
  const page = await openApp(passenger);

  await getButton(page, 'Home').click();
  await findDriver(page);

  expect(await getCurrentOrder(passenger)).toMatchObject({ dropoff: home });
});

test('a new address is ordered in three taps plus typing', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const page = await openApp(passenger);

  await getButton(page, 'Where to?').click();
  await expect(page.getByRole('textbox', { name: 'Destination' })).toBeFocused();
  await page.keyboard.insertText('гагарина 7');
  await getButton(page, /^улица Гагарина, 7,/).click();
  await findDriver(page);

  expect((await getCurrentOrder(passenger)).dropoff.label).toBe('улица Гагарина, 7');
});

test('a ride is ordered from the airport', async ({ backend, openApp }) => {
  const options = { cityId: 'volgograd', position: VOLGOGRAD_CENTER };
  const passenger = await backend.createPassenger(options);
  const page = await openApp(passenger);

  await getButton(page, /^Pickup/).click();
  await searchPlace(page, 'Pickup', 'airport', 'Аэропорт Волгоград (Гумрак),');
  await searchPlace(page, 'Destination', 'ленина 5', 'улица Ленина, 5,');
  await findDriver(page);

  expect((await getCurrentOrder(passenger)).pickup.label).toBe('Аэропорт Волгоград (Гумрак)');
});

test('an out-of-town trip is ordered', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const page = await openApp(passenger);

  await getButton(page, 'Where to?').click();
  await searchPlace(page, 'Destination', 'спасск', 'Спасск-Рязанский');
  await findDriver(page);

  expect((await getCurrentOrder(passenger)).distanceM).toBeGreaterThan(RYAZAN_ZONE_RADIUS_M);
});

test('a ride is ordered with location denied', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger();
  const page = await openApp({ ...passenger, isLocationDenied: true });

  await getButton(page, 'Enter address').click();
  await searchPlace(page, 'Pickup', 'ленина 5', 'улица Ленина, 5,');
  await searchPlace(page, 'Destination', 'есенина 12', 'улица Есенина, 12,');
  await findDriver(page);

  expect((await getCurrentOrder(passenger)).pickup.label).toBe('улица Ленина, 5');
});

test('the entrance of an address is remembered after a restart', async ({ backend, openApp }) => {
  const page = await openApp(await backend.createPassenger());
  await openPriceOffer(page);
  await getButton(page, 'Entrance').click();
  await page.getByRole('textbox', { name: 'Entrance number' }).fill('3');
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();

  await page.reload();
  await openPriceOffer(page);

  await expect(getButton(page, 'Entrance 3')).toBeVisible();
});
