import type { RatingRequest } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../platform';
import { StarPicker } from './rating';
import { TextField } from './text-field';

const MAX_COMMENT_LENGTH = 500;

/** `stars` is 0 until the passenger selects a rating. */
export const EMPTY_RATING: RatingRequest = { stars: 0 };

interface RatingFieldsProps {
  value: RatingRequest;
  onChange: (value: RatingRequest) => void;
}

export function RatingFields({ value, onChange }: RatingFieldsProps) {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();

  function selectStars(stars: number) {
    playHaptic('selection');
    onChange({ ...value, stars });
  }

  return (
    <View style={styles.fields}>
      <StarPicker value={value.stars} onChange={selectStars} />
      <TextField
        isLabelHidden
        multiline
        label={t('common.rating.comment')}
        placeholder={t('common.rating.comment')}
        maxLength={MAX_COMMENT_LENGTH}
        value={value.comment ?? ''}
        onChangeText={(comment) => onChange({ ...value, comment: comment || undefined })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12 },
});
