import { CAR_COLORS } from '@porukam/api/labels';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMessage, Text, Touchable } from '../../../components';
import { useFormatters } from '../../../lib/format';
import { carPaints, createThemedStyles, MIN_TOUCH_SIZE, radii } from '../../../theme';
import type { ApplicationValues } from './use-application-form';

const COLUMN_COUNT = 6;

export function CarColorField({ control }: { control: Control<ApplicationValues> }) {
  const { t } = useTranslation();
  const { formatCarColor } = useFormatters();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'carColor' });
  const label = t('driver.application.carColor');

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" color="textSecondary">
        {field.value ? `${label} · ${formatCarColor(field.value)}` : label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {CAR_COLORS.map((color) => (
          <View key={color} style={styles.cell}>
            <Touchable
              role="radio"
              aria-label={formatCarColor(color)}
              aria-checked={color === field.value}
              onPress={() => field.onChange(color)}
              style={[styles.option, color === field.value && styles.selected]}
            >
              <View style={[styles.swatch, { backgroundColor: carPaints[color] }]} />
            </Touchable>
          </View>
        ))}
      </View>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: { width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`, alignItems: 'center' },
  option: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
  swatch: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.switchTrack,
  },
}));
