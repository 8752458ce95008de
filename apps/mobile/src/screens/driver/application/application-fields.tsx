import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FieldMessage, FormTextField, Text } from '../../../components';
import { CarColorField } from './car-color-field';
import { LicencePhotoField } from './licence-photo-field';
import type { ApplicationForm } from './use-application-form';

const NAME_INPUT = {
  maxLength: 40,
  autoCapitalize: 'words',
  autoCorrect: false,
  returnKeyType: 'next',
} as const;
// Older licence numbers contain letters, so neither field can use a numeric keypad.
const CODE_INPUT = { maxLength: 20, autoCapitalize: 'characters', autoCorrect: false } as const;

type FieldsProps = Pick<ApplicationForm, 'form'> & { hasLicencePhoto: boolean };

export function ApplicationFields({ form: { control, setFocus }, hasLicencePhoto }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="heading" variant="subtitle">
        {t('driver.application.carSection')}
      </Text>
      <View style={styles.row}>
        <View style={styles.fill}>
          <FormTextField
            {...NAME_INPUT}
            control={control}
            name="carMake"
            label={t('driver.application.carMake')}
            placeholder="Lada"
            onSubmitEditing={() => setFocus('carModel')}
          />
        </View>
        <View style={styles.fill}>
          <FormTextField
            {...NAME_INPUT}
            control={control}
            name="carModel"
            label={t('driver.application.carModel')}
            placeholder="Vesta"
            onSubmitEditing={() => setFocus('plate')}
          />
        </View>
      </View>
      <FormTextField
        {...CODE_INPUT}
        control={control}
        name="plate"
        label={t('driver.application.plate')}
        placeholder="А 123 ВС 62"
      />
      <CarColorField control={control} />
      <Text role="heading" variant="subtitle">
        {t('driver.application.licenceSection')}
      </Text>
      <FormTextField
        {...CODE_INPUT}
        control={control}
        name="licenceNo"
        label={t('driver.application.licenceNo')}
        placeholder="62 12 345678"
      />
      <LicencePhotoField control={control} isUploaded={hasLicencePhoto} />
    </>
  );
}

/** Says that there are errors, since their fields may be scrolled out of view. */
export function ApplicationFooter({
  form,
  submitForm,
  label,
}: ApplicationForm & { label: string }) {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { t } = useTranslation();
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <>
      {hasErrors && (
        <FieldMessage
          align="center"
          error={errors.root?.message ?? t('driver.application.checkFields')}
        />
      )}
      <Button label={label} loading={isSubmitting} onPress={() => submitForm()} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  fill: { flex: 1 },
});
