import clsx from 'clsx';
import { Banknote, ChevronRight, Star, UserCheck } from 'lucide-react';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';

import { TONE_CLASSES } from '../../components/badge';
import { Card } from '../../components/card';
import { MISSING_VALUE } from '../../lib/format';
import { ROUTES } from '../../lib/routes';
import { useCounters } from '../../queries/reports';

const QUEUES = [
  { counter: 'applicationCount', icon: UserCheck, tone: 'accent', href: ROUTES.approvals },
  {
    counter: 'flaggedDriverCount',
    icon: Star,
    tone: 'warning',
    href: `${ROUTES.drivers}?filter=flagged`,
  },
  {
    counter: 'nonPaymentReportCount',
    icon: Banknote,
    tone: 'error',
    href: `${ROUTES.orders}?flag=non_payment`,
  },
] as const;

export function WorkQueues() {
  const { t } = useTranslation();
  const { data: counters } = useCounters();
  return (
    <Card title={t('overview.queues')}>
      {QUEUES.map(({ counter, icon: Icon, tone, href }) => (
        <Link
          key={counter}
          href={href}
          className="flex h-22 items-center gap-4 border-t px-5 hover:bg-surface-variant/60 focus-visible:-outline-offset-2"
        >
          <span
            className={clsx(
              'grid size-11 shrink-0 place-items-center rounded-xl',
              TONE_CLASSES[counters?.[counter] ? tone : 'neutral'],
            )}
          >
            <Icon size={20} />
          </span>
          <span className="grow">
            <span className="block text-xl font-bold">{counters?.[counter] ?? MISSING_VALUE}</span>
            <span className="text-caption text-secondary">{t(`overview.counters.${counter}`)}</span>
          </span>
          <ChevronRight size={18} className="text-secondary" />
        </Link>
      ))}
    </Card>
  );
}
