import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/.output');
export const SERVER_BINARY = path.join(OUTPUT_DIRECTORY, 'dev-server');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile/dev/dist');
export const CONSOLE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/console/out');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
