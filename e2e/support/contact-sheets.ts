import fs from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from './chromium';
import { SCREENSHOT_DIRECTORY } from './paths';

const SHEET_WIDTH = 2080;
const GAP = 20;
const ROW_COUNT = 2;

function listDirectories(directory: string) {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
}

function renderSheet(imagePaths: string[], columnCount: number) {
  const figures = imagePaths.map((imagePath) => {
    const stateName = path.basename(imagePath, '.png').replace(/^\d+_/, '');
    return `<div>${stateName}<img src="data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}"></div>`;
  });
  return `<style>
    body { display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: ${GAP}px;
      margin: 0; padding: ${GAP}px; background: #b9c0d0; font: bold 18px/30px sans-serif }
    img { display: block; width: 100%; border-radius: 16px }
  </style>${figures.join('')}`;
}

/** Writes `AREA-VARIANT-N.png`, unless the variant's images are older than its sheets. */
async function writeSheets(page: Page, area: string, variant: string) {
  const directory = path.join(SCREENSHOT_DIRECTORY, area, variant);
  const getSheetPath = (number: number) =>
    path.join(SCREENSHOT_DIRECTORY, `${area}-${variant}-${number}.png`);
  const sheetTimeMs = fs.statSync(getSheetPath(1), { throwIfNoEntry: false })?.mtimeMs ?? 0;
  if (sheetTimeMs > fs.statSync(directory).mtimeMs) {
    return;
  }

  const imagePaths = fs
    .readdirSync(directory)
    .sort()
    .map((name) => path.join(directory, name));
  const imageWidth = parseInt(variant, 10);
  const columnCount = Math.max(2, Math.floor((SHEET_WIDTH - GAP) / (imageWidth + GAP)));
  const imagesPerSheet = columnCount * ROW_COUNT;
  for (let index = 0; index * imagesPerSheet < imagePaths.length; index++) {
    const sheetImagePaths = imagePaths.slice(index * imagesPerSheet, (index + 1) * imagesPerSheet);
    await page.setContent(renderSheet(sheetImagePaths, columnCount));
    await page.screenshot({ path: getSheetPath(index + 1), fullPage: true });
  }
}

export default async function writeContactSheets() {
  if (!fs.existsSync(SCREENSHOT_DIRECTORY)) {
    return;
  }
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
  for (const area of listDirectories(SCREENSHOT_DIRECTORY)) {
    for (const variant of listDirectories(path.join(SCREENSHOT_DIRECTORY, area))) {
      await writeSheets(page, area, variant);
    }
  }
  await browser.close();
  console.log(`Contact sheets are in ${SCREENSHOT_DIRECTORY}`);
}
