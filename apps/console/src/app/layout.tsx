import '@fontsource-variable/inter/index.css';
import './theme.css';

import type { Metadata } from 'next';
import type { PropsWithChildren } from 'react';

import { BrowserApp } from '../shell/browser-app';

export const metadata: Metadata = { robots: { index: false } };

export default function RootLayout({ children }: PropsWithChildren) {
  return (
    <html lang="ru">
      <body>
        <BrowserApp>{children}</BrowserApp>
      </body>
    </html>
  );
}
