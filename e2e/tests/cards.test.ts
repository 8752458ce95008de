import { readBody } from '../support/api-client';
import { openMenuItem } from '../support/app-steps';
import { linkCard } from '../support/cards';
import { expect, test } from '../support/fixtures';

test("a card linked in the bank's form becomes the default", async ({ backend, openApp }) => {
  const page = await openApp(await backend.createPassenger());

  await openMenuItem(page, 'Payment methods');
  await page.getByRole('button', { name: 'Link a card' }).click();
  await page.frameLocator('iframe').getByTestId('approve').click();

  await expect(page.getByRole('button', { name: 'Mir ·· 4417 Default' })).toBeVisible();
});

test('removing the default card leaves the other one as the default', async ({
  backend,
  openApp,
}) => {
  const passenger = await backend.createPassenger();
  await linkCard(passenger, 'approve');
  await linkCard(passenger, 'approve-second');
  const page = await openApp(passenger);

  await openMenuItem(page, 'Payment methods');
  await page.getByRole('button', { name: 'Default' }).click();
  await page.getByRole('button', { name: 'Remove card' }).click();

  await expect(page.getByText('Card removed')).toBeVisible();
  expect((await readBody(passenger.api.GET('/cards'))).items).toMatchObject([{ isDefault: true }]);
});
