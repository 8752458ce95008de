import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 900 } });

test('one click in the side panel switches to another test login', async ({ page }) => {
  const phone = page.frameLocator('iframe');
  await page.goto('/');
  await page.getByRole('button', { name: 'passenger' }).click();
  await expect(phone.getByRole('button', { name: 'Where to?' })).toBeVisible();

  await page.getByRole('button', { name: 'driver' }).first().click();

  await expect(phone.getByRole('button', { name: 'Go online' })).toBeVisible();
});

test('the side panel shows the last sign-in code', async ({ page, backend }) => {
  const phone = page.frameLocator('iframe');
  const phoneNumber = backend.generatePhone();
  await page.goto('/');

  await phone.getByRole('textbox').fill(phoneNumber);
  await phone.getByRole('button', { name: 'Get a code' }).click();

  await expect(phone.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(await backend.getSignInCode(phoneNumber));
});
