import type { Operator, OperatorCounters } from '@porukam/api';
import clsx from 'clsx';
import {
  Building2,
  CarFront,
  LayoutDashboard,
  LogOut,
  Route,
  Star,
  UserCheck,
  Wallet,
  type LucideIcon,
} from 'lucide-react';
import Link from 'next/link';
import { usePathname } from 'next/navigation';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../components/person';
import { useToast } from '../components/toast';
import { getErrorMessage } from '../lib/error-message';
import { ROUTES } from '../lib/routes';
import { useCounters } from '../queries/reports';
import { useSignOut } from '../queries/session';
import { Brand } from './brand';
import { LanguageSwitch } from './language-switch';

type Section = { name: keyof typeof ROUTES; icon: LucideIcon; counter?: keyof OperatorCounters };

const SECTIONS: Section[] = [
  { name: 'overview', icon: LayoutDashboard },
  { name: 'approvals', icon: UserCheck, counter: 'applicationCount' },
  { name: 'drivers', icon: CarFront, counter: 'flaggedDriverCount' },
  { name: 'ratings', icon: Star },
  { name: 'orders', icon: Route, counter: 'nonPaymentReportCount' },
  { name: 'payouts', icon: Wallet },
  { name: 'cities', icon: Building2 },
];

const ITEM_CLASSES =
  'flex h-10 items-center gap-3 rounded-control px-3 font-medium whitespace-nowrap text-on-sidebar/80 transition-colors hover:bg-on-sidebar/8 hover:text-on-sidebar focus-visible:-outline-offset-2 focus-visible:outline-highlight';

/** A column on a wide screen, and a bar above the page on a narrow one. */
export function Sidebar({ operator }: { operator: Operator }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const signOut = useSignOut();

  return (
    <header className="flex flex-wrap items-center justify-between gap-y-3 bg-sidebar p-3 text-on-sidebar lg:fixed lg:inset-y-0 lg:left-0 lg:w-60 lg:flex-col lg:flex-nowrap lg:items-stretch lg:overflow-y-auto lg:dark:border-r">
      <div className="px-2 lg:py-4">
        <Brand />
      </div>
      <nav
        aria-label={t('common.navigation')}
        className="flex w-full gap-1 overflow-x-auto max-lg:order-last lg:shrink-0 lg:grow lg:flex-col"
      >
        {SECTIONS.map((section) => (
          <SectionLink key={section.name} {...section} />
        ))}
      </nav>
      <div className="flex gap-2 lg:flex-col">
        <LanguageSwitch className={ITEM_CLASSES} />
        <div className="flex items-center border-on-sidebar/15 lg:border-t lg:pt-3 lg:pl-2">
          <div className="flex min-w-0 grow items-center gap-3 max-lg:hidden">
            <Avatar name={operator.name} />
            <div className="min-w-0">
              <p className="line-clamp-2 text-caption font-semibold">{operator.name}</p>
              <p className="truncate text-xs text-on-sidebar/70">{operator.login}</p>
            </div>
          </div>
          <button
            type="button"
            aria-label={t('common.signOut')}
            title={t('common.signOut')}
            disabled={signOut.isPending}
            onClick={() =>
              signOut.mutate(undefined, {
                onError: (error) => showToast(getErrorMessage(t, error)),
              })
            }
            className={ITEM_CLASSES}
          >
            <LogOut size={18} />
          </button>
        </div>
      </div>
    </header>
  );
}

function SectionLink({ name, icon: Icon, counter }: Section) {
  const { t } = useTranslation();
  const { data: counters } = useCounters();
  const pathname = usePathname();
  const isCurrent =
    name === 'overview' ? pathname === ROUTES.overview : pathname.startsWith(ROUTES[name]);
  const count = counter && counters?.[counter];

  return (
    <Link
      href={ROUTES[name]}
      aria-current={isCurrent ? 'page' : undefined}
      className={clsx(
        ITEM_CLASSES,
        'aria-[current]:bg-on-sidebar/14 aria-[current]:text-on-sidebar',
      )}
    >
      <Icon size={18} className={clsx('max-lg:hidden', isCurrent && 'text-highlight')} />
      <span className="grow">{t(`${name}.title`)}</span>
      {counter && Boolean(count) && (
        <span
          title={t(`overview.counters.${counter}`)}
          className="min-w-5.5 rounded-full bg-highlight px-1.5 text-center text-xs/5.5 font-bold text-on-highlight"
        >
          {count}
        </span>
      )}
    </Link>
  );
}
