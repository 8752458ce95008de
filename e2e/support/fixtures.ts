import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { Backend } from './backend';
import { START_TIMEOUT_MS, startDevServer } from './dev-server';
import { RYAZAN_CENTER, type Point } from './geography';

type AppOptions = {
  /** The session to start with. An `Actor` supplies it, with the position. */
  token?: string;
  position?: Point;
  isLocationDenied?: boolean;
  /** The link that launches the app, such as `porukam://invite/CODE`. */
  link?: string;
};

type TestFixtures = {
  backend: Backend;
  /** Opens the preview in a new browser context, as one more phone. */
  openApp: (options?: AppOptions) => Promise<Page>;
};

function buildLocalStorage({ token, isLocationDenied }: AppOptions) {
  return [
    ...(token ? [{ name: 'sessionToken', value: token }] : []),
    ...(isLocationDenied ? [{ name: 'preview:locationPermission', value: 'denied' }] : []),
  ];
}

export const test = base.extend<TestFixtures, { serverUrl: string }>({
  serverUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide, { workerIndex }) => {
      const server = await startDevServer(workerIndex);
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: START_TIMEOUT_MS * 2 },
  ],

  baseURL: ({ serverUrl }, provide) => provide(serverUrl),

  backend: async ({ serverUrl }, provide) => {
    const backend = new Backend(serverUrl);
    await provide(backend);
    await backend.cleanUp();
  },

  // Depends on `backend`, so that the pages close before it takes the drivers offline.
  openApp: async ({ browser, backend }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provide(async (options = {}) => {
      const { position = RYAZAN_CENTER, link } = options;
      const context = await browser.newContext({
        geolocation: { latitude: position.lat, longitude: position.lon },
        permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
        storageState: {
          cookies: [],
          origins: [{ origin: backend.url, localStorage: buildLocalStorage(options) }],
        },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await page.goto(link ? `/?${new URLSearchParams({ link })}` : '/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
