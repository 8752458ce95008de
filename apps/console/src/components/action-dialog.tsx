import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useRef, type FormEvent, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../lib/error-message';
import { Button, type ButtonVariant } from './button';
import { Notice } from './notice';
import { useToast } from './toast';

export type ActionDialogProps<Values> = {
  title: string;
  description: string;
  submitLabel: string;
  submitVariant?: ButtonVariant;
  successMessage: string;
  /** Calls `onValid` when the fields are valid, as `handleSubmit` of react-hook-form does. */
  handleSubmit: (onValid: (values: Values) => void) => (event: FormEvent) => unknown;
  runAction: (values: Values) => Promise<unknown>;
  onClose: () => void;
};

/** A modal form, open while mounted. A failed action leaves it open with what was typed. */
export function ActionDialog<Values>({
  title,
  description,
  submitLabel,
  submitVariant = 'primary',
  successMessage,
  handleSubmit,
  runAction,
  onClose,
  children,
}: PropsWithChildren<ActionDialogProps<Values>>) {
  const { t } = useTranslation();
  const id = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const showToast = useToast();
  const queryClient = useQueryClient();
  const action = useMutation({
    mutationFn: runAction,
    onSuccess() {
      showToast(successMessage);
      dialogRef.current?.close();
    },
    // A refusal often means that the page is out of date, so it refreshes too.
    onSettled: () => void queryClient.invalidateQueries(),
  });

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={`${id}-title`}
      aria-describedby={`${id}-description`}
      onCancel={(event) => action.isPending && event.preventDefault()}
      onClose={onClose}
      className="m-auto w-[29rem] max-w-[calc(100vw-2rem)] rounded-dialog border bg-surface text-text shadow-2xl backdrop:bg-scrim/55"
    >
      <form
        noValidate
        onSubmit={handleSubmit((values) => action.mutate(values))}
        className="flex flex-col gap-5 p-7"
      >
        <div>
          <h2 id={`${id}-title`} className="text-xl font-bold tracking-tight">
            {title}
          </h2>
          <p id={`${id}-description`} className="mt-2 wrap-anywhere text-secondary">
            {description}
          </p>
        </div>
        {children}
        {action.error && (
          <Notice role="alert" tone="error">
            {getErrorMessage(t, action.error)}
          </Notice>
        )}
        <div className="mt-1 flex flex-wrap justify-end gap-3">
          <Button disabled={action.isPending} onClick={() => dialogRef.current?.close()}>
            {t('common.cancel')}
          </Button>
          <Button type="submit" variant={submitVariant} isBusy={action.isPending}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </dialog>
  );
}
