import type { NextConfig } from 'next';

// The Go server serves the export at /console/, on the same origin as the API.
const config: NextConfig = {
  output: 'export',
  basePath: '/console',
  trailingSlash: true,
  // `npm run typecheck` checks the types.
  typescript: { ignoreBuildErrors: true },
};

export default config;
