import { expect, type Page } from '@playwright/test';

import * as en from '../../apps/mobile/src/i18n/locales/en';
import type * as ru from '../../apps/mobile/src/i18n/locales/ru';
import type { Backend } from './backend';

type Texts = typeof en | typeof ru;

export async function requestCode(page: Page, phone: string, texts: Texts = en) {
  await page.getByLabel(texts.auth.phone.label).fill(phone);
  await page.getByRole('button', { name: texts.auth.phone.submit }).click();
  await expect(page.getByLabel(texts.auth.code.label)).toBeVisible();
}

/** Goes through the phone and code screens. */
export async function signInByPhone(page: Page, backend: Backend, phone = backend.generatePhone()) {
  await requestCode(page, phone);
  await page.getByLabel(en.auth.code.label).fill(await backend.getSignInCode(phone));
}

export async function openMenuItem(page: Page, name: string, texts: Texts = en) {
  await page.getByRole('button', { name: texts.common.menu, exact: true }).click();
  await page.getByRole('button', { name }).click();
}
