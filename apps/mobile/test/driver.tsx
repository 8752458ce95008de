import type { DriverProfile, DriverStatistics, FeedItem, Order } from '@porukam/api';

import { renderScreen, server } from './render';

import { DriverFlow } from '../src/navigation/driver-flow';
import { DriverShift } from '../src/screens/driver/driver-shift';
import { setAppState } from './app-state';
import type { FakePlatform } from './fake-platform';
import { buildDriverProfile, buildUser } from './fixtures';
import { advanceTime } from './render-app';

export const DRIVER = buildUser({ id: 'driver-1', name: 'Сергей', role: 'driver' });

export function buildStatistics(overrides?: Partial<DriverStatistics>): DriverStatistics {
  const days = [
    { date: '2026-01-04', earnings: 400, rideCount: 1 },
    { date: '2026-01-05', earnings: 600, rideCount: 3 },
  ];
  const amounts = { cashAmount: 700, cardAmount: 250, subsidyAmount: 50 };
  const week = { ...amounts, earnings: 1000, rideCount: 4, days };
  return {
    rating: 4.82,
    ratingCount: 11,
    totalRideCount: 58,
    owedAmount: 5720,
    week,
    month: { ...week, earnings: 14_620 },
    ...overrides,
  };
}

export function mockFeed(...items: FeedItem[]) {
  server.onGet('/driver/orders').reply(200, { items });
}

export function mockDriverProfile(profile: DriverProfile | null) {
  server.onGet('/driver/profile').reply(profile ? 200 : 404, profile ?? { code: 'not_found' });
}

type Options = { profile?: DriverProfile | null; order?: Order; platform?: FakePlatform };

/** Renders the driver's screens, by default online. Requires `jest.useFakeTimers()`. */
export async function renderDriverFlow(options: Options = {}) {
  const { profile = buildDriverProfile({ online: true }), order, platform } = options;
  setAppState('active');
  mockDriverProfile(profile);
  server.onGet('/driver/statistics').reply(200, buildStatistics());
  server.onGet(/\/driver-location$/).reply(204);
  if (order) {
    server.onGet('/orders/current').reply(200, order);
  }
  const result = await renderScreen(
    <>
      <DriverShift />
      <DriverFlow />
    </>,
    { user: DRIVER, platform },
  );
  await advanceTime(0);
  await advanceTime();
  return result;
}
