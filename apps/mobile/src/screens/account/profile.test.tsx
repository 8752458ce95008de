import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePlatform } from '../../../test/fake-platform';
import { buildErrorBody, buildUser } from '../../../test/fixtures';
import {
  getRequestBodies,
  getRequests,
  renderScreen,
  server,
  SUPPORT_EMAIL,
} from '../../../test/render';
import { advanceTime, pressButton } from '../../../test/render-app';
import { useSessionStore } from '../../stores/session-store';
import { AboutScreen } from './about-screen';
import { DeleteAccountScreen } from './delete-account-screen';
import { ProfileScreen } from './profile-screen';

jest.useFakeTimers();

describe('profile', () => {
  test('a new name is saved', async () => {
    server.onPatch('/me').reply(200, buildUser({ name: 'Анна' }));
    await renderScreen(<ProfileScreen />);

    await pressButton('Name: Ольга');
    fireEvent.changeText(screen.getByDisplayValue('Ольга'), 'Анна ');
    await pressButton('Save');

    expect(getRequestBodies('patch', '/me')).toEqual([{ name: 'Анна' }]);
  });

  test('a refused role change shows the reason', async () => {
    server.onPatch('/me').reply(409, buildErrorBody('payment_due'));
    await renderScreen(<ProfileScreen />);

    await pressButton('Role: Passenger');
    fireEvent.press(screen.getByRole('radio', { name: /Driver/ }));

    expect(await screen.findByText('Pay for your last ride first.')).toBeOnTheScreen();
  });

  test('"Contact support" opens the mail app', async () => {
    const { platform } = await renderScreen(<ProfileScreen />);
    await advanceTime();

    await pressButton(/Contact support/);

    expect(platform.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining(`mailto:${SUPPORT_EMAIL}?`),
    );
  });

  test('without a mail app the support address is copied', async () => {
    const platform = createFakePlatform();
    platform.links.openUrl.mockRejectedValue(new Error('No application handles mailto'));
    await renderScreen(<ProfileScreen />, { platform });
    await advanceTime();

    await pressButton(/Contact support/);

    expect(platform.copyText).toHaveBeenCalledWith(SUPPORT_EMAIL);
  });
});

describe('account deletion', () => {
  async function confirmDeletion() {
    await renderScreen(<DeleteAccountScreen />);
    await advanceTime();
    await pressButton('Delete account');
    await pressButton('Delete for good');
  }

  beforeEach(() => {
    server.onGet('/me/deletion-preview').reply(200, { bonusBalance: 100, unpaidEarnings: 1840 });
  });

  test('the bonus and the earnings that would be forfeited are named', async () => {
    await renderScreen(<DeleteAccountScreen />);

    expect(
      await screen.findByText('Bonus balance: 100 ₽ Earnings not yet paid out: 1 840 ₽'),
    ).toBeOnTheScreen();
  });

  test('deletion is disabled until its consequences have loaded', async () => {
    server.onGet('/me/deletion-preview').networkError();

    await renderScreen(<DeleteAccountScreen />);
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  test('a confirmed deletion ends the session', async () => {
    server.onDelete('/me').reply(204);

    await confirmDeletion();

    expect(getRequests('delete', '/me')).toHaveLength(1);
    expect(useSessionStore.getState().token).toBeNull();
  });

  test('a refused deletion shows the reason', async () => {
    server.onDelete('/me').reply(409, buildErrorBody('active_order_exists'));

    await confirmDeletion();

    expect(screen.getByText('Finish or cancel your current ride first.')).toBeOnTheScreen();
  });
});

test('the about screen links to the OpenStreetMap copyright', async () => {
  const { platform } = await renderScreen(<AboutScreen />);

  await pressButton(/© OpenStreetMap contributors/);

  expect(platform.links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});
