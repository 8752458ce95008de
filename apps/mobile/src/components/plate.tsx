import { splitPlate } from '@porukam/api/format';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Text } from './text';

interface PlateProps {
  plate: string;
  size?: 'small' | 'large';
}

/** A Russian number plate. It renders nothing for the empty `plate` of a deleted account. */
export function Plate({ plate, size = 'small' }: PlateProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { serial, region } = splitPlate(plate);
  const fontSize = size === 'large' ? 17 : 14;
  if (plate === '') {
    return null;
  }

  const textProps = { variant: 'subtitle', color: 'onPlate', maxFontSizeMultiplier: 1.3 } as const;
  return (
    <View accessible role="img" aria-label={t('common.plate', { plate })} style={styles.plate}>
      <View style={[styles.part, size === 'large' && styles.largePart]}>
        <Text {...textProps} style={{ fontSize }}>
          {serial}
        </Text>
      </View>
      {region !== undefined && (
        <View style={[styles.part, styles.region]}>
          <Text {...textProps} style={{ fontSize: fontSize - 3 }}>
            {region}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  plate: {
    flexDirection: 'row',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.onPlate,
    backgroundColor: colors.plate,
  },
  part: { justifyContent: 'center', paddingHorizontal: 7 },
  largePart: { paddingHorizontal: 9, paddingVertical: 3 },
  region: { paddingHorizontal: 6, borderLeftWidth: 1.5, borderColor: colors.onPlate },
}));
