import { zodResolver } from '@hookform/resolvers/zod';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BrandMark,
  Button,
  KeyboardAvoidingArea,
  Notice,
  Text,
  TextField,
  useBottomPadding,
} from '../../components';
import { hasErrorCode } from '../../lib/api-error';
import { getErrorMessage } from '../../lib/error-messages';
import type { AuthRoutes } from '../../navigation/routes';
import { useRequestCode } from '../../queries/session';
import { usePreferencesStore } from '../../stores/preferences-store';
import { createThemedStyles, fontFamilies, GUTTER } from '../../theme';
import { formatPhoneInput } from './phone-input';
import { createPhoneSchema } from './schemas';
import { WelcomeIllustration } from './welcome-illustration';

const NARROW_SCREEN_WIDTH = 380;
const RESEND_INTERVAL_S = 60;

export function PhoneScreen({ navigation }: NativeStackScreenProps<AuthRoutes, 'Phone'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  const isInvited = usePreferencesStore(({ inviteCode }) => inviteCode !== null);
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createPhoneSchema(t)),
    defaultValues: { phone: '' },
  });

  function handleRefusal(error: Error, phone: string) {
    // Within the resend interval a code is already on its way, so the user may enter it.
    const retryAfterS = hasErrorCode(error, 'rate_limited')
      ? Number(error.params.retryAfterS)
      : NaN;
    if (retryAfterS <= RESEND_INTERVAL_S) {
      navigation.navigate('Code', { phone, resendAfterS: retryAfterS });
    } else {
      setError('phone', { message: getErrorMessage(error) });
    }
  }

  const submit = handleSubmit(({ phone }) => {
    if (requestCode.isPending) return;
    requestCode.mutate(
      { phone },
      {
        onSuccess: ({ resendAfterS }) => navigation.navigate('Code', { phone, resendAfterS }),
        onError: (error) => handleRefusal(error, phone),
      },
    );
  });

  return (
    <KeyboardAvoidingArea style={styles.screen}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grow}
      >
        <View style={[styles.grow, { minHeight: topInset }]}>
          <WelcomeIllustration />
        </View>
        <View style={styles.content}>
          <BrandMark hasName />
          <Text role="heading" variant="headline" style={isNarrow && styles.narrowHeadline}>
            {t('auth.phone.headline')}
            {'\n'}
            <Text variant="headline" color="accent" style={isNarrow && styles.narrowHeadline}>
              {t('auth.phone.headlineAccent')}
            </Text>
          </Text>
          {isInvited ? (
            <Notice tone="success" icon="gift" message={t('auth.phone.invited')} />
          ) : (
            <Text color="textSecondary">{t('auth.phone.tagline')}</Text>
          )}
          <Controller
            control={control}
            name="phone"
            render={({ field, fieldState }) => (
              <TextField
                isLabelHidden
                label={t('auth.phone.label')}
                prefix="+7"
                placeholder="900 000-00-00"
                inputMode="tel"
                autoComplete="tel"
                style={styles.phone}
                value={field.value}
                onChangeText={(text) => field.onChange(formatPhoneInput(text))}
                onSubmitEditing={() => void submit()}
                error={fieldState.error?.message}
              />
            )}
          />
        </View>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom }]}>
        <Button
          label={t('auth.phone.submit')}
          loading={requestCode.isPending}
          onPress={() => void submit()}
        />
      </View>
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  grow: { flexGrow: 1 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 22 },
  narrowHeadline: { fontSize: 28, lineHeight: 34 },
  phone: { fontFamily: fontFamilies.semiBold, fontSize: 20 },
  footer: { paddingHorizontal: GUTTER, paddingTop: 16 },
}));
