import type { Page } from '@playwright/test';

import type { Actor, Backend } from './backend';
import { pressButton } from './driver-steps';

export const DESKTOP_SIZE = { width: 1440, height: 900 };

export async function getOperatorCredentials(backend: Backend) {
  const operator = (await backend.listLogins()).find(({ role }) => role === 'operator');
  return { login: operator?.login ?? '', password: operator?.password ?? '' };
}

/** Signs the test operator in through the API, and opens `path` under /console/. */
export async function openConsole(page: Page, backend: Backend, path = '') {
  const data = await getOperatorCredentials(backend);
  await page.request.post('/operator/session', { data, failOnStatusCode: true });
  await page.setViewportSize(DESKTOP_SIZE);
  await page.goto(`/console/${path}`);
}

export function getDriverPath(driver: Actor) {
  return `drivers/detail/?id=${driver.user.id}`;
}

export function getOrderPath(order: { id: string }) {
  return `orders/detail/?id=${order.id}`;
}

export function pressDialogButton(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Runs an action whose button has the same name on the page and in its dialog. */
export async function runActionWithReason(page: Page, buttonName: string, reason: string) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').getByRole('textbox').fill(reason);
  await pressDialogButton(page, buttonName);
}
