import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

import { ErrorState } from '../components/query-view';
import { ToastProvider } from '../components/toast';
import { i18n } from '../i18n';
import { queryClient } from '../queries/client';
import { useOperator } from '../queries/session';
import { BrandMark } from './brand';
import { Sidebar } from './sidebar';
import { SignInScreen } from './sign-in-screen';

export function App({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <SessionGate>{children}</SessionGate>
        </ToastProvider>
      </QueryClientProvider>
    </I18nextProvider>
  );
}

/** The sign-in form replaces the page at its own URL, so a link still opens its page afterwards. */
function SessionGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { data: operator, error, refetch } = useOperator();

  if (operator === null) {
    return <SignInScreen />;
  }
  if (operator === undefined) {
    return (
      <main className="grid min-h-dvh place-items-center">
        <title>{t('common.console')}</title>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <div role="status" aria-label={t('common.loading')} className="motion-safe:animate-pulse">
            <BrandMark size={48} />
          </div>
        )}
      </main>
    );
  }
  return (
    <div className="min-h-dvh lg:pl-60">
      <a
        href="#content"
        className="fixed top-3 left-3 z-20 rounded-control bg-surface px-4 py-2 font-semibold not-focus:sr-only"
      >
        {t('common.skipToContent')}
      </a>
      <Sidebar operator={operator} />
      <main id="content" className="mx-auto flex max-w-[90rem] flex-col gap-5 p-4 lg:px-8 lg:py-7">
        {children}
      </main>
    </div>
  );
}
