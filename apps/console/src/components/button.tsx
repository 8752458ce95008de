import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-primary text-on-primary hover:bg-primary/88',
  secondary: 'border border-secondary/35 bg-surface hover:bg-surface-variant',
  danger: 'bg-error text-surface hover:bg-error/88',
  dangerOutline: 'border border-error/40 bg-surface text-error hover:bg-error-container',
  quiet: 'text-secondary hover:bg-secondary/10 hover:text-text',
};
const SIZE_CLASSES = {
  small: 'h-8 px-3 text-caption',
  medium: 'h-10 px-4',
  large: 'h-12 px-5 text-base',
};

export type ButtonVariant = keyof typeof VARIANT_CLASSES;
type ButtonSize = keyof typeof SIZE_CLASSES;

/** Also styles links that look like buttons. */
export function getButtonClasses(
  variant: ButtonVariant = 'secondary',
  size: ButtonSize = 'medium',
) {
  return clsx(
    'inline-flex shrink-0 items-center justify-center gap-2 rounded-control font-semibold whitespace-nowrap transition-colors active:opacity-80 disabled:pointer-events-none disabled:opacity-50',
    VARIANT_CLASSES[variant],
    SIZE_CLASSES[size],
  );
}

type ButtonProps = Omit<ComponentProps<'button'>, 'className'> & {
  variant?: ButtonVariant;
  size?: ButtonSize;
  icon?: LucideIcon;
  isBusy?: boolean;
};

export function Button({
  variant,
  size,
  icon: Icon,
  isBusy,
  disabled,
  children,
  ...props
}: ButtonProps) {
  return (
    <button
      type="button"
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      className={getButtonClasses(variant, size)}
      {...props}
    >
      {isBusy ? (
        <LoaderCircle size={16} className="motion-safe:animate-spin" />
      ) : (
        Icon && <Icon size={16} />
      )}
      {children}
    </button>
  );
}
