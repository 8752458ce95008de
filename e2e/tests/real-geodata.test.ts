import { execFileSync } from 'node:child_process';
import path from 'node:path';

import polyline from '@mapbox/polyline';
import type { Page } from '@playwright/test';
import type { Route } from '@porukam/api';

import { readBody } from '../support/api-client';
import type { Actor } from '../support/backend';
import { START_TIMEOUT_MS, startDevServer } from '../support/dev-server';
import { expect, test as base } from '../support/fixtures';
import { moveNorth } from '../support/geography';
import { findDriver, getButton, searchPlace, sendCounteroffer } from '../support/passenger-steps';
import { OUTPUT_DIRECTORY, ROOT_DIRECTORY } from '../support/paths';
import { findPlace, getCurrentOrder, getOrder, selectById } from '../support/rides';

const EXTRACT_DIRECTORY = process.env.GEODATA_TEST_DIR;
const DRIVER_DISTANCE_M = 2000;

function importObninsk(outputDirectory: string) {
  const extractPath = path.resolve(EXTRACT_DIRECTORY ?? '', 'obninsk.osm.pbf');
  const command = ['geodata', 'import', '--city', 'obninsk', '--output-directory', outputDirectory];
  execFileSync('go', ['run', './cmd/porukam', ...command, extractPath], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, CGO_ENABLED: '0' },
    stdio: 'pipe',
  });
}

const test = base.extend({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, { workerIndex }) => {
      const geodataDirectory = path.join(OUTPUT_DIRECTORY, 'geodata');
      importObninsk(geodataDirectory);
      const server = await startDevServer(workerIndex, geodataDirectory);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS * 2 },
  ],
});

test.skip(!EXTRACT_DIRECTORY, 'GEODATA_TEST_DIR is not set to a directory with obninsk.osm.pbf');

async function getRemainingRoute(passenger: Actor, order: { id: string }) {
  const request = passenger.api.GET('/orders/{id}/driver-location', selectById(order));
  return (await readBody(request)).route;
}

/** Moves the driver's GPS to the vertex at `ratio` of `route`. */
async function moveAlongRoute(driverPage: Page, route: Pick<Route, 'polyline'>, ratio: number) {
  const points = polyline.decode(route.polyline);
  const [latitude = 0, longitude = 0] = points[Math.floor((points.length - 1) * ratio)] ?? [];
  await driverPage.context().setGeolocation({ latitude, longitude });
}

test('a counteroffer ride runs along the real streets of Obninsk', async ({ backend, openApp }) => {
  const passenger = await backend.createPassenger({ cityId: 'obninsk' });
  const { lat, lon } = await findPlace(passenger, 'проспект Маркса 70');
  const pickup = { lat, lon };
  const driverPosition = moveNorth(pickup, -DRIVER_DISTANCE_M);
  const driver = await backend.createDriver({ cityId: 'obninsk', position: driverPosition });
  const page = await openApp({ ...passenger, position: pickup });
  const driverPage = await openApp(driver);

  await getButton(page, 'Where to?').click();
  await searchPlace(page, 'Destination', 'ленина 91', 'проспект Ленина, 91,');
  await findDriver(page, 200);
  await sendCounteroffer(driverPage, 260);
  await getButton(page, 'Accept 260 ₽').click();
  await expect(page.getByText('Driver on the way')).toBeVisible();

  const order = await getCurrentOrder(passenger);
  expect(order.pickup.label).toContain('проспект Маркса');
  expect((await getRemainingRoute(passenger, order))?.distanceM).toBeGreaterThan(DRIVER_DISTANCE_M);

  await moveAlongRoute(driverPage, order, 0);
  await expect(page.getByText('Arrives in 1 min')).toBeVisible();
  await getButton(driverPage, 'Arrived').click();
  await getButton(driverPage, 'Start trip').click();
  await expect(page.getByText('On trip')).toBeVisible();

  await moveAlongRoute(driverPage, order, 0.9);
  await expect(page.getByText(/^[12]\smin to go$/)).toBeVisible();
  await getButton(driverPage, 'Complete').click();

  await expect(page.getByRole('heading', { name: '260 ₽' })).toBeVisible();
  expect(await getOrder(passenger, order)).toMatchObject({ status: 'completed', finalPrice: 260 });
});
