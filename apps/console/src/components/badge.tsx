import clsx from 'clsx';
import type { PropsWithChildren } from 'react';

export const TONE_CLASSES = {
  neutral: 'bg-surface-variant text-secondary',
  accent: 'bg-accent-container text-accent',
  success: 'bg-success-container text-success',
  warning: 'bg-warning-container text-warning',
  error: 'bg-error-container text-error',
};

export type Tone = keyof typeof TONE_CLASSES;

export function Badge({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return (
    <span
      className={clsx(
        'inline-flex h-6 items-center gap-1.5 rounded-full px-2.5 text-xs font-semibold tracking-normal whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      <span className="size-1.5 rounded-full bg-current" />
      {children}
    </span>
  );
}
