import type { APIRequestContext, Page } from '@playwright/test';
import type { OperatorDriverDetail } from '@porukam/api';

import * as en from '../../apps/mobile/src/i18n/locales/en';
import type * as ru from '../../apps/mobile/src/i18n/locales/ru';
import type { Actor, Backend } from './backend';

type Texts = typeof en | typeof ru;

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Fills the onboarding form as people type it, and takes the preview's sample photo. */
export async function fillApplication(page: Page, plate: string, texts: Texts = en) {
  const labels = texts.driver.application;
  await page.getByLabel(labels.carMake).fill('Kia');
  await page.getByLabel(labels.carModel).fill('Rio');
  await page.getByLabel(labels.plate).fill(plate);
  await page.getByRole('radiogroup', { name: labels.carColor }).getByRole('radio').first().click();
  await page.getByLabel(labels.licenceNo).fill('62 12 345678');
  await pressButton(page, labels.takePhoto);
  await page.getByRole('img', { name: labels.photo }).first().waitFor();
}

/** Rejects or suspends `driver` as the test operator. */
export async function restrictDriver(
  request: APIRequestContext,
  backend: Backend,
  driver: Actor,
  { action, reason }: { action: 'reject' | 'suspend'; reason: string },
) {
  const operator = (await backend.listLogins()).find(({ role }) => role === 'operator');
  const post = (url: string, data: object) => request.post(url, { data, failOnStatusCode: true });
  await post('/operator/session', { login: operator?.login, password: operator?.password });
  const driverPath = `/operator/drivers/${driver.user.id}`;
  if (action === 'suspend') {
    await post(`${driverPath}/suspend`, { reason });
    return;
  }
  const response = await request.get(driverPath, { failOnStatusCode: true });
  const detail = (await response.json()) as OperatorDriverDetail;
  await post(`${driverPath}/reject`, { submittedAt: detail.driver.submittedAt, reason });
}
