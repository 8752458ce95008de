import { exec, execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import {
  CONSOLE_DIRECTORY,
  OUTPUT_DIRECTORY,
  PREVIEW_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_BINARY,
} from './paths';

type Build = { name: string; command: string; inputs: string[]; output: string };

const BUILDS: Build[] = [
  {
    name: 'server',
    command: `go -C server build -o "${SERVER_BINARY}" ./dev`,
    inputs: ['server'],
    output: SERVER_BINARY,
  },
  {
    name: 'preview',
    command: 'npm run build --workspace @porukam/preview',
    inputs: ['apps/mobile', 'packages', 'package-lock.json', ':!*.test.*', ':!apps/mobile/test'],
    output: PREVIEW_DIRECTORY,
  },
  {
    name: 'console',
    command: 'npm run build --workspace @porukam/console',
    inputs: ['apps/console', 'packages', 'package-lock.json'],
    output: CONSOLE_DIRECTORY,
  },
];

const BUILD_ENVIRONMENT = {
  CGO_ENABLED: '0',
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NEXT_TELEMETRY_DISABLED: '1',
};

/** Hashes the files, not ignored by Git, that match the pathspecs `inputs`. */
function hashInputs(inputs: string[]) {
  const fileList = execFileSync('git', ['ls-files', '-coz', '--exclude-standard', ...inputs], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  const hash = createHash('sha256');
  for (const file of fileList.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    hash.update(file).update(fs.existsSync(filePath) ? fs.readFileSync(filePath) : '');
  }
  return hash.digest('hex');
}

async function buildIfChanged({ name, command, inputs, output }: Build) {
  const hashPath = path.join(OUTPUT_DIRECTORY, `${name}.sha256`);
  const inputHash = hashInputs(inputs);
  const isBuilt = fs.existsSync(output) && fs.existsSync(hashPath);
  if (isBuilt && fs.readFileSync(hashPath, 'utf8') === inputHash) {
    return;
  }
  console.log(`Building the ${name}`);
  await promisify(exec)(command, { cwd: ROOT_DIRECTORY, env: BUILD_ENVIRONMENT });
  fs.writeFileSync(hashPath, inputHash);
}

/** Builds what has changed. `SKIP_BUILDS=console,preview` keeps those outputs as they are. */
export default async function buildAll() {
  const skippedNames = process.env.SKIP_BUILDS?.split(',') ?? [];
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all(BUILDS.filter(({ name }) => !skippedNames.includes(name)).map(buildIfChanged));
}
