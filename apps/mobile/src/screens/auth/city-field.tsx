import type { City } from '@porukam/api';
import { useEffect, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { FieldMessage, Icon, Notice, Text, Touchable } from '../../components';
import { useFormatters } from '../../lib/format';
import { BUTTON_HEIGHT, createThemedStyles, fontFamilies, radii } from '../../theme';
import { CityDialog } from './city-dialog';
import type { SignUpValues } from './schemas';
import { useDetectedCity } from './use-detected-city';

/** The sign-up form's city. The device's position fills it in unless the user has chosen one. */
export function CityField({ control, cities }: { control: Control<SignUpValues>; cities: City[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCityName } = useFormatters();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const {
    field: { value: cityId, onChange },
    fieldState: { error },
  } = useController({ control, name: 'cityId' });
  const detection = useDetectedCity(cities);
  const detectedCityId = detection.status === 'found' ? detection.cityId : undefined;

  useEffect(() => {
    if (!cityId && detectedCityId) onChange(detectedCityId);
  }, [cityId, detectedCityId, onChange]);

  const city = cities.find(({ id }) => id === cityId);
  const placeholder = t(
    detection.status === 'locating' ? 'auth.signUp.locating' : 'auth.signUp.chooseCity',
  );
  const text = city ? formatCityName(city) : placeholder;

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogOpen(true);
  }

  function selectCity(selectedCityId: string) {
    onChange(selectedCityId);
    setIsDialogOpen(false);
  }

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {t('auth.signUp.city')}
      </Text>
      <Touchable
        aria-label={`${t('auth.signUp.city')}: ${text}`}
        onPress={openDialog}
        style={[styles.box, error && styles.invalid]}
      >
        <Text color={city ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      <FieldMessage
        error={error?.message}
        hint={cityId === detectedCityId ? t('auth.signUp.cityDetected') : undefined}
      />
      {detection.status === 'out_of_zone' && !city && (
        <Notice
          tone="warning"
          icon="location-outline"
          title={t('auth.signUp.outOfZone')}
          message={t('auth.signUp.outOfZoneHint')}
        />
      )}
      <CityDialog
        visible={isDialogOpen}
        cities={cities}
        selectedValue={cityId}
        onSelect={selectCity}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1, fontFamily: fontFamilies.medium, fontSize: 17 },
}));
