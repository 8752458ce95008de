import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Notice, TextField } from '../../components';
import { getFieldErrorMessage } from '../../lib/error-messages';
import { formatPrice } from '../../lib/format';
import { useDebouncedValue } from '../../lib/use-debounced-value';
import { useReferralCodeValidation } from '../../queries/referrals';
import { MAX_REFERRAL_CODE_LENGTH, type SignUpValues } from './schemas';

const REFERRAL_CODE_LENGTH = 6;
const VALIDATION_DELAY_MS = 300;

/** Validates the code once it is complete, or when the user leaves the field. */
export function ReferralCodeField({ control }: { control: Control<SignUpValues> }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'referralCode' });

  const compactCode = value.replace(/\s/g, '');
  const code = !isFocused || compactCode.length >= REFERRAL_CODE_LENGTH ? compactCode : '';
  const debouncedCode = useDebouncedValue(code, VALIDATION_DELAY_MS);
  const validation = useReferralCodeValidation(code === debouncedCode ? code : '');
  // Other failures show nothing here, since sign-up validates the code again.
  const error = fieldState.error?.message ?? getFieldErrorMessage(validation.error, 'referralCode');
  const discount = error ? undefined : validation.data?.discount;
  const hint = t(
    validation.isLoading ? 'auth.signUp.referralChecking' : 'auth.signUp.referralHint',
  );

  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t('auth.signUp.referralCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_REFERRAL_CODE_LENGTH}
        style={styles.input}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={error}
        hint={discount === undefined ? hint : undefined}
        right={discount !== undefined && <Icon name="checkmark-circle" size={22} color="success" />}
      />
      {discount !== undefined && (
        <Notice
          tone="success"
          icon="gift"
          message={t('auth.signUp.referralAccepted', { discount: formatPrice(discount) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { letterSpacing: 2 },
});
