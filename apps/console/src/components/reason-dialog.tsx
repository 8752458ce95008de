import { zodResolver } from '@hookform/resolvers/zod';
import type { ReasonRequest } from '@porukam/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createReasonSchema, MAX_REASON_LENGTH } from '../lib/schemas';
import { ActionDialog, type ActionDialogProps } from './action-dialog';
import { TextAreaField } from './field';

export function ReasonDialog(props: Omit<ActionDialogProps<ReasonRequest>, 'handleSubmit'>) {
  const { t } = useTranslation();
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReasonSchema(t)),
  });
  return (
    <ActionDialog handleSubmit={handleSubmit} {...props}>
      <TextAreaField
        label={t('common.reason')}
        error={formState.errors.reason}
        maxLength={MAX_REASON_LENGTH}
        {...register('reason')}
      />
    </ActionDialog>
  );
}
