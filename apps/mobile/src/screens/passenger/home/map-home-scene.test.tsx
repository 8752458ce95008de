import { act, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../../test/fake-platform';
import { buildReferrals, TEST_CITY, TEST_DROPOFF, TEST_PICKUP } from '../../../../test/fixtures';
import {
  buildPlaceResult,
  getMapProps,
  mockNearbyDrivers,
  pressControl,
  renderPassengerFlow,
} from '../../../../test/passenger';
import { getRequestBodies, server } from '../../../../test/render';

jest.useFakeTimers();

const MOSCOW = { lat: 55.75, lon: 37.62 };
const PIN = { lat: 54.635, lon: 39.74 };

function dragMap(center: { lat: number; lon: number }) {
  return act(async () => getMapProps().onUserMoveEnd?.(center));
}

it('fills the pickup from GPS and counts the nearby cars', async () => {
  await renderPassengerFlow();

  expect(await screen.findByLabelText('Pickup · 3 cars nearby: улица Ленина, 5')).toBeOnTheScreen();
});

it('says that no car is within 6 km', async () => {
  mockNearbyDrivers(0);

  await renderPassengerFlow();

  expect(await screen.findByText('Pickup · no cars within 6 km')).toBeOnTheScreen();
});

it('recentres on a late GPS position', async () => {
  const platform = createFakePlatform({ position: null });
  await renderPassengerFlow({ platform });
  await screen.findByText('Finding your location…');

  await act(async () => platform.device.setPosition(PIN));

  expect(getMapProps().camera).toMatchObject({ center: PIN });
});

it('keeps the pin that the passenger moved when a late GPS position arrives', async () => {
  const platform = createFakePlatform({ position: null });
  await renderPassengerFlow({ platform });
  await dragMap(PIN);

  await act(async () => platform.device.setPosition(TEST_PICKUP));

  expect(getMapProps().camera).toMatchObject({ center: PIN });
});

it('keeps the address of the newer pin when the older address arrives last', async () => {
  let resolveOlderAddress = () => {};
  const olderAddress = new Promise<void>((resolve) => (resolveOlderAddress = resolve));
  server.onGet('/places/reverse').reply(async ({ params }) => {
    if (params.lat === PIN.lat) return [200, buildPlaceResult(TEST_DROPOFF)];
    await olderAddress;
    return [200, buildPlaceResult(TEST_PICKUP)];
  });
  await renderPassengerFlow();
  await dragMap(PIN);
  await screen.findByText(TEST_DROPOFF.label);

  await act(async () => resolveOlderAddress());

  expect(screen.getByText(TEST_DROPOFF.label)).toBeOnTheScreen();
});

it('does not give the cached address to a distant pin when the lookup fails', async () => {
  await renderPassengerFlow();
  await screen.findByText(TEST_PICKUP.label);
  server.onGet('/places/reverse').reply(500);

  await dragMap(PIN);

  expect(await screen.findByText('Point on the map', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('orders a recent place in two taps at the suggested fare', async () => {
  server.onGet('/places/recent').reply(200, { items: [{ place: TEST_DROPOFF, lastPrice: 160 }] });
  await renderPassengerFlow();

  await pressControl(/Last time 160/);
  await pressControl('Find driver');

  expect(getRequestBodies('post', '/orders')).toMatchObject([
    { pickup: TEST_PICKUP, dropoff: TEST_DROPOFF, offeredPrice: 135, paymentMethod: 'cash' },
  ]);
});

it('opens the price offer from the chip of a station', async () => {
  const station = { ...TEST_DROPOFF, label: 'Рязань-1' };
  const hub = buildPlaceResult(station, { kind: 'railway_station' });
  server.onGet('/places/hubs').reply(200, { items: [hub] });
  await renderPassengerFlow();

  await pressControl('Рязань-1');

  expect(await screen.findByLabelText('Destination: Рязань-1')).toBeOnTheScreen();
});

it('asks for the pickup after a destination is chosen without location permission', async () => {
  server.onGet('/places/saved').reply(200, { items: [{ kind: 'home', place: TEST_DROPOFF }] });
  const platform = createFakePlatform({ permission: 'denied' });
  const { getRoute } = await renderPassengerFlow({ platform });
  await screen.findByText('Location is off');

  await pressControl('Home');

  expect(getRoute()).toMatchObject({ name: 'RouteSearch', params: { point: 'pickup' } });
});

it('asks for location permission once when the passenger dismisses the prompt', async () => {
  const platform = createFakePlatform({ permission: 'undetermined' });
  platform.location.requestPermission.mockResolvedValue('undetermined');

  await renderPassengerFlow({ platform });

  await screen.findByText('Location is off');
  expect(platform.location.requestPermission).toHaveBeenCalledTimes(1);
});

it('shows "Service not available here" outside every city zone', async () => {
  await renderPassengerFlow({ platform: createFakePlatform({ position: MOSCOW }) });

  expect(await screen.findByText('Service not available here')).toBeOnTheScreen();
});

it("offers to switch to the city whose zone holds the device's position", async () => {
  const center = { centerLat: MOSCOW.lat, centerLon: MOSCOW.lon };
  const otherCity = { ...TEST_CITY, ...center, id: 'obninsk', nameEn: 'Obninsk' };
  server.onGet('/cities').reply(200, { items: [TEST_CITY, otherCity] });

  await renderPassengerFlow({ platform: createFakePlatform({ position: MOSCOW }) });

  expect(await screen.findByText('You seem to be in Obninsk')).toBeOnTheScreen();
});

it('shows the unused first-ride discount', async () => {
  server.onGet('/referrals').reply(200, buildReferrals({ availableDiscount: 50 }));

  await renderPassengerFlow();

  expect(await screen.findByText('−50 ₽ first ride')).toBeOnTheScreen();
});
