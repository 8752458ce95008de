import { zodResolver } from '@hookform/resolvers/zod';
import type { City } from '@porukam/api';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, Screen, showErrorToast } from '../../components';
import { getLanguage } from '../../i18n';
import { getFieldErrorMessage } from '../../lib/error-messages';
import { useSignUp } from '../../queries/account';
import { useSignOut } from '../../queries/session';
import { usePreferencesStore } from '../../stores/preferences-store';
import { CityField } from './city-field';
import { ReferralCodeField } from './referral-code-field';
import { RolePicker } from './role-picker';
import { createSignUpSchema, MAX_NAME_LENGTH, type SignUpValues } from './schemas';

const SERVER_VALIDATED_FIELDS = ['name', 'cityId', 'referralCode'] as const;

export function SignUpScreen({ cities }: { cities: City[] }) {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const signOut = useSignOut();
  const inviteCode = usePreferencesStore((preferences) => preferences.inviteCode);
  const { control, handleSubmit, setError, setValue } = useForm<SignUpValues>({
    resolver: zodResolver(createSignUpSchema(t)),
    defaultValues: { name: '', role: 'passenger', cityId: '', referralCode: inviteCode ?? '' },
  });

  useEffect(() => {
    if (inviteCode) setValue('referralCode', inviteCode);
  }, [inviteCode, setValue]);

  function showRefusal(error: Error) {
    const field = SERVER_VALIDATED_FIELDS.find((name) => getFieldErrorMessage(error, name));
    if (field) {
      setError(field, { message: getFieldErrorMessage(error, field) }, { shouldFocus: true });
    } else {
      showErrorToast(error);
    }
  }

  const submit = handleSubmit(({ referralCode, ...values }) =>
    signUp.mutate(
      { ...values, referralCode: referralCode || undefined, language: getLanguage() },
      { onError: showRefusal },
    ),
  );

  return (
    <Screen
      title={t('auth.signUp.title')}
      onBack={() => signOut.mutate()}
      footer={
        <Button
          label={t('auth.signUp.submit')}
          loading={signUp.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('auth.signUp.name')}
        placeholder={t('auth.signUp.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="given-name"
        maxLength={MAX_NAME_LENGTH}
      />
      <CityField control={control} cities={cities} />
      <ReferralCodeField control={control} />
    </Screen>
  );
}
