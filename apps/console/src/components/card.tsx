import type { PropsWithChildren, ReactNode } from 'react';

type CardProps = PropsWithChildren<{ title?: string; action?: ReactNode }>;

/** Its content reaches the edges; wrap text in `CardBody`. */
export function Card({ title, action, children }: CardProps) {
  return (
    <section className="min-w-0 overflow-hidden rounded-card border bg-surface">
      {title && (
        <div className="flex min-h-14 flex-wrap items-center justify-between gap-x-3 px-5 py-2">
          <h2 className="text-base font-semibold">{title}</h2>
          {action}
        </div>
      )}
      {children}
    </section>
  );
}

export function CardBody({ children }: PropsWithChildren) {
  return <div className="flex flex-col gap-4 px-5 pb-5">{children}</div>;
}

/** Replaces the content of a card that has nothing to list. */
export function CardPlaceholder({ children }: PropsWithChildren) {
  return <p className="px-5 pb-5 text-secondary">{children}</p>;
}
