import type { UseQueryResult } from '@tanstack/react-query';
import { ArrowLeft } from 'lucide-react';
import Link from 'next/link';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../lib/routes';
import { QueryView } from './query-view';

type DetailPageProps<Data> = {
  section: keyof typeof ROUTES;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** The page of one record, with a link to its section. */
export function DetailPage<Data>({ section, query, children }: DetailPageProps<Data>) {
  const { t } = useTranslation();
  return (
    <>
      {query.data === undefined && <title>{t(`${section}.title`)}</title>}
      <Link href={ROUTES[section]} className="-mb-1 flex items-center gap-1.5 self-start link">
        <ArrowLeft size={16} />
        {t(`${section}.title`)}
      </Link>
      <QueryView query={query}>{children}</QueryView>
    </>
  );
}

export function DetailColumns({ aside, children }: PropsWithChildren<{ aside: ReactNode }>) {
  return (
    <div className="grid grid-cols-1 items-start gap-5 *:flex *:flex-col *:gap-5 xl:grid-cols-[minmax(0,1fr)_24rem]">
      <div>{children}</div>
      <div>{aside}</div>
    </div>
  );
}
