import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type PageHeaderProps = PropsWithChildren<{
  title: string;
  subtitle: string;
  avatar?: ReactNode;
  badge?: ReactNode;
}>;

/** Also sets the document's title. `children` are the page's controls. */
export function PageHeader({ title, subtitle, avatar, badge, children }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <div className="flex flex-wrap items-center justify-between gap-4">
      <title>{`${title} · ${t('common.brand')}`}</title>
      <div className="flex min-w-0 items-center gap-4">
        {avatar}
        <div>
          <div className="flex flex-wrap items-center gap-x-3">
            <h1 className="text-[1.625rem]/8 font-bold tracking-tight wrap-anywhere">{title}</h1>
            {badge}
          </div>
          <p className="mt-1 text-secondary">{subtitle}</p>
        </div>
      </div>
      <div className="flex flex-wrap items-center gap-3">{children}</div>
    </div>
  );
}
