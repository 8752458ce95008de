'use client';

import dynamic from 'next/dynamic';

/** The session, the language and the filters exist only in the browser, so nothing is prerendered. */
export const BrowserApp = dynamic(async () => (await import('./app')).App, { ssr: false });
