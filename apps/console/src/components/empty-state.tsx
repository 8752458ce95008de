import { SearchX, type LucideIcon } from 'lucide-react';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { clearFilters, useUrlState } from '../lib/use-url-state';
import { Button } from './button';

type EmptyStateProps = { icon: LucideIcon; title: string; hint: string };

export function EmptyState({
  icon: Icon,
  title,
  hint,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <div className="flex flex-col items-center px-6 py-16 text-center">
      <span className="grid size-14 place-items-center rounded-full bg-accent-container text-accent">
        <Icon size={26} />
      </span>
      <p className="mt-4 text-base font-semibold">{title}</p>
      <p className="mt-1 max-w-sm text-balance text-secondary">{hint}</p>
      {children && <div className="mt-5">{children}</div>}
    </div>
  );
}

/** Shows the given texts for a list with no rows at all, and offers to clear any filters otherwise. */
export function EmptyList({
  noMatchesHint,
  ...props
}: EmptyStateProps & { noMatchesHint?: string }) {
  const { t } = useTranslation();
  if (!useUrlState().hasFilters) {
    return <EmptyState {...props} />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches')}
      hint={noMatchesHint ?? t('common.noMatchesHint')}
    >
      <Button onClick={clearFilters}>{t('common.clearFilters')}</Button>
    </EmptyState>
  );
}
