import { defineConfig } from '@playwright/test';

import testConfig from './playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: 'screenshots',
  testMatch: '*.scenes.ts',
  globalTeardown: './support/contact-sheets.ts',
  timeout: 600_000,
  projects: [
    { name: 'en', use: { locale: 'en-US' } },
    { name: 'ru', use: { locale: 'ru-RU' } },
  ],
});
