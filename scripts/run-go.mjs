// Runs `go ARGUMENTS` in server/. Without cgo the build needs no C compiler or zlib headers;
// RACE_DETECTOR=1 turns on the race detector, which needs both.
import { spawnSync } from 'node:child_process';

const buildSettings = process.env.RACE_DETECTOR
  ? { CGO_ENABLED: '1', GOFLAGS: `${process.env.GOFLAGS ?? ''} -race`, GORACE: 'atexit_sleep_ms=0' }
  : { CGO_ENABLED: '0' };

const { status, error } = spawnSync('go', ['-C', 'server', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, ...buildSettings },
});
if (error) console.error(`Cannot run go; install Go 1.26 and put it on PATH (${error.message})`);
process.exit(status ?? 1);
