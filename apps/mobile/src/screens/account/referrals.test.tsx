import type { Invitee } from '@porukam/api';
import { screen } from '@testing-library/react-native';

import { buildReferrals } from '../../../test/fixtures';
import { emitServerEvent, renderScreen, server } from '../../../test/render';
import { pressButton } from '../../../test/render-app';
import { BonusHistoryScreen } from './bonus-history-screen';
import { InviteFriendsScreen } from './invite-friends-screen';

jest.useFakeTimers();

const JOINED_FRIEND: Invitee = {
  id: 'friend-1',
  name: 'Денис',
  status: 'joined',
  rewardPaid: false,
  joinedAt: '2025-01-07T22:30:00Z',
};

test('a tap copies the code', async () => {
  const { platform } = await renderScreen(<InviteFriendsScreen />);

  await pressButton('Copy the code K7M4QX');

  expect(platform.copyText).toHaveBeenCalledWith('K7M4QX');
});

test('the invitation holds the code, the discount, the download page and the link', async () => {
  const { platform } = await renderScreen(<InviteFriendsScreen />);

  await pressButton('Share invitation');

  expect(platform.shareText).toHaveBeenCalledWith(
    expect.stringMatching(
      /K7M4QX.*50\s₽.*https:\/\/porukam\.test\/app.*porukam:\/\/invite\/K7M4QX$/s,
    ),
  );
});

test("a friend's date is in the city's time zone", async () => {
  server
    .onGet('/referrals')
    .reply(200, buildReferrals({ inviteeCount: 1, invitees: [JOINED_FRIEND] }));

  await renderScreen(<InviteFriendsScreen />);

  expect(await screen.findByText('Joined 8 Jan 2025')).toBeOnTheScreen();
});

test("a friend's first ride shows its reward at once", async () => {
  server
    .onGet('/referrals')
    .reply(200, buildReferrals({ inviteeCount: 1, invitees: [JOINED_FRIEND] }));
  await renderScreen(<InviteFriendsScreen />);
  await screen.findByText('No rides yet');
  const invitees = [{ ...JOINED_FRIEND, status: 'first_ride_done' as const, rewardPaid: true }];
  server
    .onGet('/referrals')
    .reply(200, buildReferrals({ bonusBalance: 50, inviteeCount: 1, invitees }));

  await emitServerEvent('account:changed', { resource: 'referrals' });

  expect(await screen.findByText('+50 ₽')).toBeOnTheScreen();
});

test('the balance opens the bonus history', async () => {
  const { getRoute } = await renderScreen(<InviteFriendsScreen />);

  await pressButton(/Bonus balance/);

  expect(getRoute()?.name).toBe('BonusHistory');
});

test('the bonus history shows credits and debits', async () => {
  const createdAt = '2025-01-08T09:00:00Z';
  server.onGet('/bonuses').reply(200, {
    items: [
      { id: 'entry-2', amount: -30, reason: 'spent', createdAt },
      { id: 'entry-1', amount: 50, reason: 'referral_reward', createdAt },
    ],
  });

  await renderScreen(<BonusHistoryScreen />);

  expect(await screen.findByText('−30 ₽')).toBeOnTheScreen();
  expect(screen.getByText('+50 ₽')).toBeOnTheScreen();
});
