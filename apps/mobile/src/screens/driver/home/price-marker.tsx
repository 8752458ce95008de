import type { FeedItem } from '@porukam/api';
import { View } from 'react-native';

import { MapLabel } from '../../../components';
import { formatPrice } from '../../../lib/format';
import type { MapMarker } from '../../../platform';
import { createThemedStyles } from '../../../theme';

function PricePin({ price }: { price: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pin}>
      <MapLabel tone="highlight" label={formatPrice(price)} />
      <View style={styles.stem} />
      <View style={styles.dot} />
    </View>
  );
}

export function createPriceMarker({ id, pickup, offeredPrice }: FeedItem): MapMarker {
  return {
    id: `${id}/${offeredPrice}`,
    coordinate: pickup,
    anchor: 'bottom',
    content: <PricePin price={offeredPrice} />,
  };
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: { alignItems: 'center' },
  stem: { width: 2, height: 5, backgroundColor: colors.highlight },
  dot: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    backgroundColor: colors.pickup,
  },
}));
