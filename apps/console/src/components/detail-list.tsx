import type { PropsWithChildren } from 'react';

export function DetailList({ children }: PropsWithChildren) {
  return <dl className="flex flex-col gap-3">{children}</dl>;
}

/** Renders nothing without a value. */
export function Detail({ label, children }: PropsWithChildren<{ label: string }>) {
  if (!children) {
    return null;
  }
  return (
    <div className="flex items-baseline justify-between gap-4">
      <dt className="shrink-0 text-secondary">{label}</dt>
      <dd className="text-right font-medium wrap-anywhere">{children}</dd>
    </div>
  );
}
