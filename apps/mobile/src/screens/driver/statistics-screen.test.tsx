import type { DriverStatistics } from '@porukam/api';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildStatistics, DRIVER } from '../../../test/driver';
import { buildErrorBody } from '../../../test/fixtures';
import { renderScreen, server } from '../../../test/render';
import { StatisticsScreen } from './statistics-screen';

jest.useFakeTimers();

async function renderStatistics(overrides?: Partial<DriverStatistics>) {
  server.onGet('/driver/statistics').reply(200, buildStatistics(overrides));
  await renderScreen(<StatisticsScreen />, { user: DRIVER });
  await screen.findByText('Earned');
}

test('30 days shows the earnings of the month', async () => {
  await renderStatistics();

  fireEvent.press(screen.getByRole('radio', { name: '30 days' }));

  expect(screen.getByText('14 620 ₽')).toBeOnTheScreen();
});

test('each bar names its day and earnings to a screen reader', async () => {
  await renderStatistics();

  expect(screen.getByLabelText(/^5 Jan.*: 600 ₽$/)).toBeOnTheScreen();
});

test('a driver with no rating yet is New', async () => {
  await renderStatistics({ rating: undefined, ratingCount: 4 });

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a failure offers a retry', async () => {
  server.onGet('/driver/statistics').reply(500, buildErrorBody('internal_error'));

  await renderScreen(<StatisticsScreen />, { user: DRIVER });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
