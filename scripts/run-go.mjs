// Runs `go ARGUMENTS` in server/. Without cgo the build needs no C compiler or zlib headers.
import { spawnSync } from 'node:child_process';

const { status, error } = spawnSync('go', ['-C', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { CGO_ENABLED: '0', ...process.env },
});
if (error) console.error(`Cannot run go; install Go 1.26 and put it on PATH (${error.message})`);
process.exit(status ?? 1);
