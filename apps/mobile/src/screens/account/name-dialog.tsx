import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, FormTextField, type DialogProps } from '../../components';
import { createNameSchema, MAX_NAME_LENGTH } from '../auth/schemas';

type Props = Pick<DialogProps, 'visible' | 'error' | 'onDismiss'> & {
  name: string;
  isSaving: boolean;
  onSave: (values: { name: string }) => void;
};

export function NameDialog({ name, isSaving, onSave, ...dialogProps }: Props) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNameSchema(t)),
    values: { name },
  });
  const submit = handleSubmit((values) => {
    if (!isSaving) onSave(values);
  });

  return (
    <ConfirmDialog
      title={t('auth.signUp.name')}
      confirmLabel={t('common.save')}
      loading={isSaving}
      onConfirm={() => void submit()}
      {...dialogProps}
    >
      <FormTextField
        autoFocus
        isLabelHidden
        control={control}
        name="name"
        label={t('auth.signUp.name')}
        autoCapitalize="words"
        autoComplete="given-name"
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => void submit()}
      />
    </ConfirmDialog>
  );
}
