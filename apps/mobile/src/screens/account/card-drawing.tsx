import type { PaymentCard } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { createThemedStyles, radii } from '../../theme';

/** The default card, drawn as a bank card. */
export function CardDrawing({ card }: { card: PaymentCard }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.circle} />
      <View aria-hidden style={styles.header}>
        <View style={styles.chip} />
        <Text variant="subtitle" color="onBrand">
          {t(`common.cardBrands.${card.brand}`)}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="title" color="onBrand" style={styles.number}>
          •••• {card.last4}
        </Text>
        <Text variant="caption" color="onBrandSecondary">
          {t('account.cards.defaultHint')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: 176,
    justifyContent: 'space-between',
    gap: 20,
    padding: 20,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colors.brand,
  },
  circle: {
    position: 'absolute',
    top: -130,
    right: -70,
    width: 240,
    height: 240,
    borderRadius: 120,
    backgroundColor: colors.brandContainer,
  },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  chip: { width: 42, height: 30, borderRadius: 7, backgroundColor: colors.highlight },
  texts: { gap: 4 },
  number: { letterSpacing: 2 },
}));
