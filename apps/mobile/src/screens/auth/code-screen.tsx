import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone } from '@porukam/api/format';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Button,
  Notice,
  Screen,
  showErrorToast,
  showToast,
  Text,
  useServerTimeMs,
} from '../../components';
import { hasErrorCode } from '../../lib/api-error';
import { getErrorMessage } from '../../lib/error-messages';
import { formatTimer } from '../../lib/format';
import { getServerTimeMs } from '../../lib/server-clock';
import type { AuthRoutes } from '../../navigation/routes';
import { usePlatform } from '../../platform';
import { useRequestCode, useVerifyCode } from '../../queries/session';
import { useTheme } from '../../theme';
import { CodeInput } from './code-input';
import { CODE_LENGTH, codeSchema } from './schemas';

export function CodeScreen({ navigation, route }: NativeStackScreenProps<AuthRoutes, 'Code'>) {
  const { phone, resendAfterS } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playHaptic } = usePlatform();
  const verifyCode = useVerifyCode();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(codeSchema),
    defaultValues: { code: '' },
  });
  const { field } = useController({ control, name: 'code' });
  const isCodeRefused = hasErrorCode(verifyCode.error, 'validation_failed');

  function handleRefusal(error: Error) {
    playHaptic('error');
    // After a connection failure the typed code may still be right, so it stays for a retry.
    if (hasErrorCode(error, 'validation_failed')) reset();
  }

  const submit = handleSubmit(({ code }) =>
    verifyCode.mutate({ phone, code }, { onError: handleRefusal }),
  );

  function changeCode(code: string) {
    if (verifyCode.isPending) return;
    field.onChange(code);
    verifyCode.reset();
    if (code.length === CODE_LENGTH) void submit();
  }

  return (
    <Screen
      onBack={navigation.goBack}
      footer={
        <ResendButton phone={phone} resendAfterS={resendAfterS} onResent={() => changeCode('')} />
      }
    >
      <View style={styles.texts}>
        <Text role="heading" variant="headline">
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">
          {t('auth.code.sentTo')}
          {'\n'}
          <Text variant="bodyStrong">{formatPhone(phone)}</Text>
        </Text>
      </View>
      <CodeInput
        label={t('auth.code.label')}
        value={field.value}
        onChange={changeCode}
        isInvalid={isCodeRefused}
      />
      {verifyCode.isPending && (
        <ActivityIndicator aria-label={t('auth.code.checking')} color={colors.accent} />
      )}
      {verifyCode.error && (
        <Notice
          tone="error"
          icon="alert-circle"
          message={getErrorMessage(verifyCode.error)}
          action={
            isCodeRefused ? undefined : { label: t('common.retry'), onPress: () => void submit() }
          }
        />
      )}
    </Screen>
  );
}

type ResendButtonProps = AuthRoutes['Code'] & { onResent: () => void };

function ResendButton({ phone, resendAfterS, onResent }: ResendButtonProps) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const [allowedAtMs, setAllowedAtMs] = useState(() => getServerTimeMs() + resendAfterS * 1000);
  const remainingS = Math.round((allowedAtMs - useServerTimeMs()) / 1000);

  function resendCode() {
    requestCode.mutate(
      { phone },
      {
        onSuccess: (result) => {
          setAllowedAtMs(getServerTimeMs() + result.resendAfterS * 1000);
          showToast(t('auth.code.resent'), 'success');
          onResent();
        },
        onError: showErrorToast,
      },
    );
  }

  return (
    <Button
      variant="tonal"
      label={
        remainingS > 0
          ? t('auth.code.resendIn', { time: formatTimer(remainingS) })
          : t('auth.code.resend')
      }
      disabled={remainingS > 0}
      loading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}

const styles = StyleSheet.create({
  texts: { gap: 8, paddingBottom: 8 },
});
