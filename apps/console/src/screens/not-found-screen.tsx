import { MapPinOff } from 'lucide-react';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';

import { getButtonClasses } from '../components/button';
import { Card } from '../components/card';
import { EmptyState } from '../components/empty-state';
import { PageHeader } from '../components/page-header';
import { ROUTES } from '../lib/routes';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('notFound.title')} subtitle={t('notFound.subtitle')} />
      <Card>
        <EmptyState icon={MapPinOff} title={t('notFound.message')} hint={t('notFound.hint')}>
          <Link href={ROUTES.overview} className={getButtonClasses('primary')}>
            {t('notFound.openOverview')}
          </Link>
        </EmptyState>
      </Card>
    </>
  );
}
