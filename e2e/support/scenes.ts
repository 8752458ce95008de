import fs from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, ViewportSize } from '@playwright/test';
import type { Language } from '@porukam/api';

import * as en from '../../apps/mobile/src/i18n/locales/en';
import * as ru from '../../apps/mobile/src/i18n/locales/ru';
import { expect, test } from './fixtures';
import { SCREENSHOT_DIRECTORY } from './paths';

const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 360, height: 640 },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;
const FAILING_IMPACTS = ['serious', 'critical'];
const STABILITY_INTERVAL_MS = 150;
const MAX_STABILITY_ATTEMPTS = 6;

/** `VARIANT=360x640-dark` keeps only the variants whose name contains that text. */
const VARIANT_FILTER = process.env.VARIANT ?? '';

type SceneFixtures = {
  sizes: ViewportSize[];
  language: Language;
  /** The app's texts in the scene's language. */
  texts: typeof en | typeof ru;
  /** Saves the page's present state in every size and theme, and checks its accessibility. */
  capture: (page: Page, stateName: string) => Promise<void>;
};

/** Waits for two equal frames. A state that never stops moving is taken as it is. */
async function takeStableScreenshot(page: Page) {
  let previousImage = Buffer.alloc(0);
  for (let attempt = 0; attempt < MAX_STABILITY_ATTEMPTS; attempt++) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const image: typeof previousImage = Buffer.from(
      await page.screenshot({ animations: 'disabled' }),
    );
    if (image.equals(previousImage)) {
      break;
    }
    previousImage = image;
  }
  return previousImage;
}

async function checkAccessibility(page: Page, description: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
  expect.soft(seriousViolations, `accessibility of ${description}`).toEqual([]);
}

/** Declares a scene: a test that drives the product through states and captures each. */
export const scene = test.extend<SceneFixtures>({
  sizes: [PHONE_SIZES, { option: true }],
  language: ({ locale }, provide) => provide(locale?.startsWith('ru') ? 'ru' : 'en'),
  texts: ({ language }, provide) => provide(language === 'ru' ? ru : en),

  capture: async ({ sizes, language }, provide, { file, line }) => {
    const area = path.basename(file, '.scenes.ts');
    let captureIndex = 0;

    await provide(async (page, stateName) => {
      // A phone has no hover state.
      await page.mouse.move(0, 0);
      const initialSize = page.viewportSize();
      // The prefix sorts a contact sheet in the order of the scene file.
      const fileName = `${String(line * 100 + captureIndex++).padStart(6, '0')}_${stateName}.png`;

      for (const colorScheme of COLOR_SCHEMES) {
        const variants = sizes
          .map((size) => ({
            size,
            name: `${size.width}x${size.height}-${colorScheme}-${language}`,
          }))
          .filter(({ name }) => name.includes(VARIANT_FILTER));
        await page.emulateMedia({ colorScheme });
        for (const { size, name } of variants) {
          await page.setViewportSize(size);
          saveImage(
            path.join(SCREENSHOT_DIRECTORY, area, name),
            fileName,
            await takeStableScreenshot(page),
          );
        }
        if (variants.length > 0) {
          await checkAccessibility(page, `${stateName} (${colorScheme})`);
        }
      }

      await page.emulateMedia({ colorScheme: 'light' });
      if (initialSize) {
        await page.setViewportSize(initialSize);
      }
    });
  },
});

/** Replaces the state's earlier image, whose prefix changes when the scene file is edited. */
function saveImage(directory: string, fileName: string, image: Buffer) {
  const suffix = fileName.slice(fileName.indexOf('_'));
  fs.mkdirSync(directory, { recursive: true });
  fs.readdirSync(directory)
    .filter((name) => name.endsWith(suffix))
    .forEach((name) => fs.rmSync(path.join(directory, name)));
  fs.writeFileSync(path.join(directory, fileName), image);
}

export { expect };
