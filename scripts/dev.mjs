// Starts the dev server, the browser preview and Metro for a phone, and builds the console.
import concurrently from 'concurrently';
import waitOn from 'wait-on';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;
const serverUrl = `http://${process.env.HTTP_ADDR ?? '127.0.0.1:8080'}`
  .replace('//:', '//127.0.0.1:')
  .replace('//0.0.0.0:', '//127.0.0.1:');

const env = {
  // The project uses no Expo account or hosted service.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  NEXT_TELEMETRY_DISABLED: '1',
  BROWSER: 'none',
  ...process.env,
};

const { result } = concurrently(
  [
    { name: 'server', command: 'node scripts/run-go.mjs run ./dev' },
    {
      name: 'preview',
      command: `npm start -s -w @porukam/preview -- --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: serverUrl },
    },
    { name: 'phone', command: `npm start -s -w @porukam/mobile -- --port ${PHONE_PORT}` },
    { name: 'console', command: 'npm run build -s -w @porukam/console' },
  ].map((command) => ({ ...command, env: { ...command.env, ...env } })),
  { killOthersOn: ['failure'], prefixColors: ['auto'], padPrefix: true },
);
// Exits explicitly, because `waitForUrls` may still be polling. Each command prints its own error.
result.then(
  () => process.exit(0),
  () => process.exit(1),
);

console.log('Starting Porukam. The first start compiles everything and can take a few minutes.');
await waitForUrls(previewUrl);
// A failure is not fatal: the browser requests the bundle again.
await buildPreviewBundle().catch((error) =>
  console.warn(`The preview bundle was not built in advance: ${error.message}`),
);
await waitForUrls(previewUrl, `${serverUrl}/healthz`, `${serverUrl}/console/`);
console.log(`
  Porukam is running.

  App in the browser   ${previewUrl}   (test logins and sign-in codes are beside the phone)
  Operator console     ${serverUrl}/console/
  Metro for a phone    port ${PHONE_PORT}, see docs/phone-app.md
`);

function waitForUrls(...urls) {
  return waitOn({ resources: urls.map((url) => url.replace('http:', 'http-get:')) });
}

/** Metro builds on the first request, which would otherwise leave the browser blank for a while. */
async function buildPreviewBundle() {
  const page = await (await fetch(previewUrl)).text();
  const [, bundlePath] = page.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, previewUrl))).arrayBuffer();
}
