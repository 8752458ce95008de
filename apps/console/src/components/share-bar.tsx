type ShareBarProps = { part: number; total: number; colorClass: string };

/** Decorates a figure that is also given as text. */
export function ShareBar({ part, total, colorClass }: ShareBarProps) {
  return (
    <span className="block h-2 grow overflow-hidden rounded-full bg-outline/70">
      <span
        className={`block h-full rounded-full ${colorClass}`}
        style={{ width: `${(100 * part) / Math.max(total, 1)}%` }}
      />
    </span>
  );
}
