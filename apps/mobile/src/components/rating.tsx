import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../lib/format';
import { radii } from '../theme';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** A driver's mean rating, or "New" while the API sends no `rating`. */
export function RatingLabel({ rating }: { rating: number | undefined }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();

  if (rating === undefined) {
    return (
      <View style={styles.row}>
        <Star isFilled={false} size={14} />
        <Text variant="label" color="textSecondary">
          {t('common.rating.new')}
        </Text>
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.value', { rating: formatRating(rating) })}
      style={styles.row}
    >
      <Star isFilled size={14} />
      <Text variant="label" color="textSecondary">
        {formatRating(rating)}
      </Text>
    </View>
  );
}

function Star({ isFilled, size }: { isFilled: boolean; size: number }) {
  return (
    <Icon
      name={isFilled ? 'star' : 'star-outline'}
      size={size}
      color={isFilled ? 'star' : 'textSecondary'}
    />
  );
}

/** The read-only stars of one rating. */
export function Stars({ value, size = 20 }: { value: number; size?: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.rating.stars', { count: value })}
      style={styles.row}
    >
      {STAR_COUNTS.map((count) => (
        <Star key={count} isFilled={count <= value} size={size} />
      ))}
    </View>
  );
}

interface StarPickerProps {
  /** 0 while nothing is selected. */
  value: number;
  onChange: (stars: number) => void;
}

export function StarPicker({ value, onChange }: StarPickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('common.rating.picker')} style={styles.picker}>
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('common.rating.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.starButton}
        >
          <Star isFilled={count <= value} size={42} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  picker: { flexDirection: 'row', justifyContent: 'center' },
  starButton: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
