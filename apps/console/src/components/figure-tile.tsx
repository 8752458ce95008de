import type { LucideIcon } from 'lucide-react';

type FigureTileProps = { icon: LucideIcon; label: string; value: string; note?: string };

export function FigureTile({ icon: Icon, label, value, note }: FigureTileProps) {
  return (
    <div role="group" aria-label={label} className="rounded-card border bg-surface p-5">
      <p className="flex items-center justify-between gap-2 font-medium text-secondary">
        {label}
        <Icon size={18} />
      </p>
      <p className="mt-2 flex flex-wrap items-baseline gap-x-2.5">
        <span className="text-[2rem]/10 font-bold tracking-tight">{value}</span>
        <span className="text-caption text-secondary">{note}</span>
      </p>
    </div>
  );
}
