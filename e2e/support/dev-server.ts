import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';

import { expect } from '@playwright/test';

import { CONSOLE_DIRECTORY, OUTPUT_DIRECTORY, PREVIEW_DIRECTORY, SERVER_BINARY } from './paths';

const DEFAULT_DATABASE_URL = 'postgres://localhost/porukam_dev';
export const START_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const listener = net.createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Keeps the host and credentials of `DATABASE_URL`. The port makes the name unique on this machine. */
function getDatabaseUrl(port: number) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = `${url.pathname.length > 1 ? url.pathname : '/porukam'}_e2e_${port}`;
  return url.href;
}

async function isHealthy(url: string) {
  const response = await fetch(`${url}/healthz`).catch(() => undefined);
  return response?.ok ?? false;
}

/** Starts a dev server with its own database and clock, and no simulated drivers. */
export async function startDevServer(workerIndex: number, geodataDirectory = '') {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const logPath = path.join(OUTPUT_DIRECTORY, `server-${workerIndex}.log`);
  const logFile = fs.openSync(logPath, 'w');

  const server = spawn(SERVER_BINARY, {
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      HTTP_ADDR: `127.0.0.1:${port}`,
      DATABASE_URL: getDatabaseUrl(port),
      DISPOSABLE_DATABASE: '1',
      SIMULATED_DRIVERS: '0',
      DATA_DIR: path.join(OUTPUT_DIRECTORY, 'data'),
      GEODATA_DIR: geodataDirectory,
      PREVIEW_DIR: PREVIEW_DIRECTORY,
      CONSOLE_DIR: CONSOLE_DIRECTORY,
    },
  });
  const exit = once(server, 'exit');
  const hasExited = () => server.exitCode !== null || server.signalCode !== null;

  async function stop() {
    server.kill('SIGTERM');
    await exit;
    fs.closeSync(logFile);
  }

  try {
    await expect
      .poll(async () => hasExited() || isHealthy(url), {
        timeout: START_TIMEOUT_MS,
        intervals: [100],
      })
      .toBe(true);
    expect(hasExited()).toBe(false);
  } catch {
    await stop();
    throw new Error(`The dev server did not start:\n${fs.readFileSync(logPath, 'utf8')}`);
  }
  return { url, stop };
}
