import type { Page } from '@playwright/test';
import type { CardSession } from '@porukam/api';

import { openMenuItem } from '../support/app-steps';
import { linkCard } from '../support/cards';
import {
  cancelOrder,
  completeRide,
  createOrder,
  createTrip,
  findPlace,
  getReferrals,
  rateOrder,
} from '../support/rides';
import { expect, scene } from '../support/scenes';

const LONG_NAME = 'Александра Константинопольская-Преображенская';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first().click();
}

scene('new passenger', async ({ backend, openApp, capture, texts }) => {
  const { account, auth, common } = texts;
  const page = await openApp(await backend.createPassenger());
  await pressButton(page, common.menu);
  await expect(page.getByRole('button', { name: account.cards.title })).toBeVisible();
  await capture(page, 'drawer');

  await pressButton(page, account.profile.title);
  await capture(page, 'profile');
  await pressButton(page, `${account.profile.name}:`);
  await capture(page, 'profile-name');
  await pressButton(page, common.cancel);
  await pressButton(page, `${auth.signUp.role}:`);
  await capture(page, 'profile-role');
  await pressButton(page, common.cancel);
  await pressButton(page, account.profile.signOut);
  await capture(page, 'profile-sign-out');
  await pressButton(page, common.cancel);
  await pressButton(page, common.back);

  await openMenuItem(page, account.history.title, texts);
  await expect(page.getByText(account.history.emptyTitle)).toBeVisible();
  await capture(page, 'history-empty');
  await pressButton(page, common.back);

  await openMenuItem(page, account.invite.title, texts);
  await expect(page.getByText(account.invite.noFriends)).toBeVisible();
  await capture(page, 'invite-empty');
  await pressButton(page, account.invite.balance);
  await expect(page.getByText(account.bonuses.emptyTitle)).toBeVisible();
  await capture(page, 'bonuses-empty');
  await pressButton(page, common.back);
  await pressButton(page, common.back);

  await openMenuItem(page, account.about.title, texts);
  await capture(page, 'about');
});

scene('cards', async ({ backend, openApp, capture, texts }) => {
  const { cards } = texts.account;
  const passenger = await backend.createPassenger();
  const page = await openApp(passenger);
  await openMenuItem(page, cards.title, texts);
  await expect(page.getByText(cards.emptyTitle)).toBeVisible();
  await capture(page, 'cards-empty');

  await pressButton(page, cards.link);
  const rejectButton = page.frameLocator('iframe').getByTestId('reject');
  await expect(rejectButton).toBeVisible();
  await capture(page, 'card-form');
  await rejectButton.click();
  await expect(page.getByText(cards.rejectedMessage)).toBeVisible();
  await capture(page, 'card-rejected');
  await pressButton(page, texts.common.back);

  await linkCard(passenger, 'approve');
  await linkCard(passenger, 'approve-second');
  await expect(page.getByRole('button', { name: '4242' })).toBeVisible();
  await capture(page, 'cards');
  await page.getByRole('button', { name: /\d{4}/ }).filter({ hasNotText: cards.default }).click();
  await capture(page, 'card-actions');
});

scene('card limit', async ({ backend, openApp, capture, texts }) => {
  const { cards } = texts.account;
  const page = await openApp(await backend.createPassenger());
  // The fake bank has three cards and the limit is five, so the session's status is stubbed.
  await page.route('**/card-sessions/*', async (route) => {
    const response = await route.fetch();
    const session = (await response.json()) as CardSession;
    await route.fulfill({ response, json: { ...session, status: 'limit_reached' } });
  });
  await openMenuItem(page, cards.title, texts);
  await pressButton(page, cards.link);
  await expect(page.getByText(texts.errors.codes.card_limit_reached)).toBeVisible();
  await capture(page, 'card-limit-reached');
});

scene('referrals and deletion', async ({ backend, openApp, capture, texts }) => {
  const { account, common } = texts;
  const inviter = await backend.createPassenger();
  const driver = await backend.createDriver();
  const { code: referralCode } = await getReferrals(inviter);
  await completeRide(await backend.createPassenger({ name: 'Анна', referralCode }), driver);
  await completeRide(inviter, driver, { useBonus: true });
  const friend = await backend.createPassenger({ name: 'Денис', referralCode });
  await backend.createPassenger({ name: LONG_NAME, referralCode });
  const page = await openApp(inviter);

  await openMenuItem(page, account.invite.title, texts);
  await expect(page.getByText('Денис')).toBeVisible();
  await completeRide(friend, driver);
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'invite-reward');
  await expect(page.getByRole('alert')).toBeHidden();
  await capture(page, 'invite');

  await pressButton(page, account.invite.balance);
  await expect(page.getByText(account.bonuses.reasons.spent)).toBeVisible();
  await capture(page, 'bonuses');
  await pressButton(page, common.back);
  await pressButton(page, common.back);

  await openMenuItem(page, account.profile.title, texts);
  await pressButton(page, account.deletion.title);
  await expect(page.getByText(account.deletion.forfeitTitle)).toBeVisible();
  await capture(page, 'delete-account');
  await pressButton(page, account.deletion.title);
  await capture(page, 'delete-account-confirmation');
});

scene('history', async ({ backend, openApp, capture, texts }) => {
  const { account, common } = texts;
  const { code: referralCode } = await getReferrals(await backend.createPassenger());
  const passenger = await backend.createPassenger({ referralCode });
  const driver = await backend.createDriver({ name: LONG_NAME });
  await linkCard(passenger);
  const station = await findPlace(passenger, 'вокзал');
  await completeRide(passenger, driver, { offeredPrice: 300, dropoff: station });
  const dropoff = await findPlace(passenger, 'Первомайский проспект 7');
  await cancelOrder(driver, await createTrip(passenger, driver, { dropoff }));
  await cancelOrder(passenger, await createOrder(passenger));
  await rateOrder(
    passenger,
    await completeRide(passenger, driver, { dropoff, paymentMethod: 'card' }),
    5,
  );

  const page = await openApp(passenger);
  await openMenuItem(page, account.history.title, texts);
  await expect(page.getByRole('button', { name: /250\s₽/ })).toBeVisible();
  await capture(page, 'history');
  await pressButton(page, account.history.cancelled);
  await capture(page, 'ride-cancelled');
  await pressButton(page, common.back);
  await pressButton(page, /200\s₽/);
  await capture(page, 'ride-rated');
  await pressButton(page, common.back);
  await pressButton(page, /250\s₽/);
  await capture(page, 'ride-discounted');
  await pressButton(page, account.ride.rate);
  await page.getByRole('radio').nth(3).click();
  await capture(page, 'ride-rating');

  const driverPage = await openApp(driver);
  await pressButton(driverPage, common.menu);
  await capture(driverPage, 'drawer-driver');
  await pressButton(driverPage, account.history.title);
  await pressButton(driverPage, /300\s₽/);
  await capture(driverPage, 'ride-driver');
});

scene('loading and failure', async ({ backend, openApp, capture, texts }) => {
  const { account, common } = texts;
  const page = await openApp(await backend.createPassenger());
  await openMenuItem(page, account.invite.title, texts);
  // A route that is never fulfilled keeps the request pending.
  await page.route('**/bonuses*', () => {});
  await pressButton(page, account.invite.balance);
  await capture(page, 'list-loading');

  await page.context().setOffline(true);
  await page.route('**/bonuses*', (route) => route.abort());
  await expect(page.getByText(common.loadFailed)).toBeVisible();
  await capture(page, 'list-offline');
});
