import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Button, Card, FieldMessage, ListRow, Notice, showToast } from '../../../components';
import { usePlatform } from '../../../platform';
import { radii } from '../../../theme';
import type { ApplicationValues } from './use-application-form';

const LICENCE_ASPECT_RATIO = 85.6 / 54;

type Props = { control: Control<ApplicationValues>; isUploaded: boolean };

export function LicencePhotoField({ control, isUploaded }: Props) {
  const { t } = useTranslation();
  const { pickImage, links } = usePlatform();
  const { field, fieldState } = useController({ control, name: 'photo' });
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPhoto(source: 'camera' | 'library') {
    try {
      const result = await pickImage(source);
      setIsCameraDenied(result.status === 'denied');
      if (result.status === 'picked') field.onChange(result.image);
    } catch {
      showToast(t('driver.application.photoFailed'), 'error');
    }
  }

  return (
    <Card>
      {field.value ? (
        <Image
          accessible
          aria-label={t('driver.application.photo')}
          source={{ uri: field.value.uri }}
          style={styles.photo}
        />
      ) : (
        <View style={styles.description}>
          <ListRow
            icon={isUploaded ? 'checkmark' : 'id-card-outline'}
            iconTone={isUploaded ? 'success' : 'accent'}
            title={t('driver.application.photo')}
            subtitle={t(
              isUploaded ? 'driver.application.photoUploaded' : 'driver.application.photoHint',
            )}
          />
        </View>
      )}
      <FieldMessage error={fieldState.error?.message} />
      {isCameraDenied && (
        <Notice
          tone="warning"
          message={t('driver.application.cameraDenied')}
          action={{ label: t('driver.openSettings'), onPress: links.openSettings }}
        />
      )}
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          size="medium"
          icon="camera-outline"
          label={t('driver.application.takePhoto')}
          onPress={() => pickPhoto('camera')}
          style={styles.button}
        />
        <Button
          variant="neutral"
          size="medium"
          icon="images-outline"
          label={t('driver.application.choosePhoto')}
          onPress={() => pickPhoto('library')}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: LICENCE_ASPECT_RATIO, borderRadius: radii.control },
  description: { marginTop: -10, marginBottom: -6 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1 },
});
