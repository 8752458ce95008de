import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme';
import { Text } from './text';

interface BrandMarkProps {
  size?: number;
  /** Adds the product's name at the right of the mark. */
  hasName?: boolean;
}

/** A speech bubble that holds the rouble sign. */
export function BrandMark({ size = 40, hasName = false }: BrandMarkProps) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const bubbleStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.36,
    borderBottomLeftRadius: size * 0.08,
    backgroundColor: colors.primary,
  };

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.bubble, bubbleStyle]}>
        <Text
          variant="title"
          color={dark ? 'brand' : 'highlight'}
          allowFontScaling={false}
          style={{ fontSize: size * 0.55, lineHeight: size * 0.8 }}
        >
          ₽
        </Text>
      </View>
      {hasName && <Text variant="title">{t('common.appName')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  bubble: { alignItems: 'center', justifyContent: 'center' },
});
