import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, getButtonClasses } from '../components/button';
import { TextField } from '../components/field';
import { Notice } from '../components/notice';
import { getErrorMessage } from '../lib/error-message';
import { createSignInSchema } from '../lib/schemas';
import { useSignIn } from '../queries/session';
import { Brand } from './brand';
import { LanguageSwitch } from './language-switch';

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(createSignInSchema(t)),
  });

  return (
    <div className="grid min-h-dvh grid-rows-[auto_1fr] bg-surface lg:grid-cols-2 lg:grid-rows-1 dark:bg-page">
      <title>{`${t('signIn.title')} · ${t('common.brand')}`}</title>
      <header className="flex flex-col justify-between gap-8 bg-sidebar p-5 text-on-sidebar lg:p-12">
        <Brand />
        <RouteIllustration />
        <p className="max-w-md text-3xl/10 font-bold tracking-tight max-lg:hidden">
          {t('signIn.tagline')}
        </p>
      </header>
      <main className="relative grid place-items-center px-6 py-20">
        <form
          noValidate
          onSubmit={handleSubmit((credentials) => signIn.mutate(credentials))}
          className="flex w-full max-w-sm flex-col gap-5"
        >
          <div>
            <h1 className="text-[2rem]/10 font-bold tracking-tight">{t('signIn.title')}</h1>
            <p className="mt-2 text-secondary">{t('signIn.subtitle')}</p>
          </div>
          <TextField
            label={t('signIn.login')}
            error={formState.errors.login}
            autoComplete="username"
            autoCapitalize="none"
            autoFocus
            maxLength={100}
            {...register('login')}
          />
          <TextField
            label={t('signIn.password')}
            error={formState.errors.password}
            type="password"
            autoComplete="current-password"
            maxLength={72}
            {...register('password')}
          />
          {signIn.error && (
            <Notice role="alert" tone="error">
              {getErrorMessage(t, signIn.error)}
            </Notice>
          )}
          <Button type="submit" variant="primary" size="large" isBusy={signIn.isPending}>
            {t('signIn.submit')}
          </Button>
        </form>
        <LanguageSwitch className={`${getButtonClasses('quiet')} absolute top-5 right-5`} />
      </main>
    </div>
  );
}

function RouteIllustration() {
  return (
    <svg aria-hidden viewBox="0 0 560 360" className="max-h-[46dvh] w-full max-lg:hidden">
      <g className="fill-on-sidebar/6">
        {[0, 1, 2, 3].flatMap((column) =>
          [0, 1, 2].map((row) => (
            <rect
              key={`${column}-${row}`}
              x={12 + column * 140}
              y={12 + row * 120}
              width={116}
              height={96}
              rx={18}
            />
          )),
        )}
      </g>
      <path
        d="M70 240h186a24 24 0 0 0 24-24v-72a24 24 0 0 1 24-24h186"
        strokeWidth={8}
        strokeLinecap="round"
        className="fill-none stroke-highlight"
      />
      <circle cx={70} cy={240} r={30} className="fill-on-sidebar/15" />
      <circle cx={70} cy={240} r={12} strokeWidth={6} className="fill-accent stroke-on-sidebar" />
      <rect
        x={478}
        y={108}
        width={24}
        height={24}
        rx={6}
        strokeWidth={6}
        className="fill-error stroke-on-sidebar"
      />
      <rect x={228} y={156} width={104} height={48} rx={24} className="fill-highlight" />
      <text x={280} y={188} textAnchor="middle" className="fill-on-highlight text-[22px] font-bold">
        260 ₽
      </text>
    </svg>
  );
}
