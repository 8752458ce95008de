import type { LucideIcon } from 'lucide-react';
import type { PropsWithChildren } from 'react';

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
