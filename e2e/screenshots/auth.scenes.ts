import { requestCode } from '../support/app-steps';
import { getReferrals } from '../support/rides';
import { expect, scene } from '../support/scenes';

const MOSCOW = { lat: 55.7558, lon: 37.6173 };
const WRONG_CODE = '000000';
const MAX_ATTEMPT_COUNT = 5;

scene('phone and code', async ({ backend, openApp, capture, texts }) => {
  const page = await openApp();
  const phoneField = page.getByLabel(texts.auth.phone.label);
  await expect(phoneField).toBeVisible();
  await capture(page, 'phone');

  await phoneField.fill('+7 800 000-00-01');
  await phoneField.press('Enter');
  await expect(page.getByText(texts.errors.fields.not_mobile_phone)).toBeVisible();
  await capture(page, 'phone-refused');

  await requestCode(page, backend.generatePhone(), texts);
  const codeField = page.getByLabel(texts.auth.code.label);
  await codeField.fill('481');
  await capture(page, 'code-resend-timer');

  async function enterWrongCode() {
    await Promise.all([page.waitForResponse('**/auth/verify'), codeField.fill(WRONG_CODE)]);
    await expect(codeField).toBeEmpty();
  }
  await enterWrongCode();
  await capture(page, 'code-wrong');

  for (let attempt = 1; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await enterWrongCode();
  }
  await expect(page.getByText(texts.errors.fields.too_many_attempts)).toBeVisible();
  await capture(page, 'code-too-many-attempts');
});

scene('expired code', async ({ backend, openApp, capture, texts }) => {
  const page = await openApp();
  const phone = backend.generatePhone();
  await requestCode(page, phone, texts);
  await backend.advanceClock(301);
  await page.getByLabel(texts.auth.code.label).fill(await backend.getSignInCode(phone));
  await expect(page.getByText(texts.errors.fields.code_expired)).toBeVisible();
  await expect(page.getByRole('button', { name: texts.auth.code.resend })).toBeEnabled();
  await capture(page, 'code-expired');
});

scene('sign-up', async ({ backend, openApp, capture, texts }) => {
  const { code } = await getReferrals(await backend.createPassenger());
  const link = `porukam://invite/${code}`;
  const signInPage = await openApp({ link });
  await expect(signInPage.getByText(texts.auth.phone.invited)).toBeVisible();
  await capture(signInPage, 'phone-invited');

  const page = await openApp({ token: await backend.createSession(), link });
  await page.getByLabel(texts.auth.signUp.name).fill('Ольга');
  await expect(page.getByText(texts.auth.signUp.cityDetected)).toBeVisible();
  await expect(page.getByText(/50\s₽/)).toBeVisible();
  await capture(page, 'sign-up');

  await page.getByLabel(texts.auth.signUp.referralCode).fill('AAAAAA');
  await expect(page.getByText(texts.errors.fields.unknown_referral_code)).toBeVisible();
  await capture(page, 'sign-up-invalid-code');
});

scene('outside every city', async ({ backend, openApp, capture, texts }) => {
  const page = await openApp({ token: await backend.createSession(), position: MOSCOW });
  await expect(page.getByText(texts.auth.signUp.outOfZone)).toBeVisible();
  await capture(page, 'sign-up-service-not-available');

  await page.getByRole('button', { name: texts.auth.signUp.chooseCity }).click();
  await capture(page, 'sign-up-cities');
});
