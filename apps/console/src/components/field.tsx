import { useId, type ComponentProps, type ReactNode } from 'react';
import type { FieldError } from 'react-hook-form';

type FieldProps = { label: string; hint?: string; error?: FieldError };
type ControlProps = { id: string; 'aria-invalid': boolean; 'aria-describedby'?: string };

function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: (props: ControlProps) => ReactNode }) {
  const id = useId();
  const note = error?.message ?? hint;
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="font-medium">
        {label}
      </label>
      {children({ id, 'aria-invalid': Boolean(error), 'aria-describedby': note && `${id}-note` })}
      {note && (
        <p id={`${id}-note`} className={`text-caption ${error ? 'text-error' : 'text-secondary'}`}>
          {note}
        </p>
      )}
    </div>
  );
}

export function TextField({ label, hint, error, ...props }: FieldProps & ComponentProps<'input'>) {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <input autoComplete="off" className="h-12 control text-base" {...controlProps} {...props} />
      )}
    </Field>
  );
}

export function TextAreaField({ label, error, ...props }: FieldProps & ComponentProps<'textarea'>) {
  return (
    <Field label={label} error={error}>
      {(controlProps) => (
        <textarea
          rows={3}
          className="resize-none control py-2.5 text-base"
          {...controlProps}
          {...props}
        />
      )}
    </Field>
  );
}
