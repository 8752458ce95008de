import type { Order } from '@porukam/api';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createDropoffMarker, createPickupMarker, decodePolyline, Text } from '../../../components';
import { formatPlace, useFormatters } from '../../../lib/format';
import { useLocationPermission } from '../../../platform';
import { createShadow, createThemedStyles, GUTTER, radii } from '../../../theme';
import { DriverMapScene } from '../driver-map-scene';
import { NavigatorButton } from './navigator-button';
import { useTripLeg } from './use-trip-leg';

const CARD_MARGIN = 10;

function getLegTitleKey({ status }: Order) {
  if (status === 'on_trip') return 'driver.trip.toDropoff';
  return status === 'driver_arrived' ? 'driver.trip.atPickup' : 'driver.trip.toPickup';
}

type Props = { order: Order; footer: ReactNode; children: ReactNode };

/** The route and the destination card. A new location re-renders neither `children` nor `footer`. */
export function TripMapScene({ order, ...sheetProps }: Props) {
  const { t } = useTranslation();
  const { formatRouteLength } = useFormatters();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + CARD_MARGIN;
  const [cardHeight, setCardHeight] = useState(0);
  const { permission } = useLocationPermission();
  const { destination, route } = useTripLeg(order);
  const polyline = route?.polyline;
  const path = useMemo(() => (polyline ? decodePolyline(polyline) : []), [polyline]);
  const isOnTrip = order.status === 'on_trip';

  const destinationCard = (
    <View
      style={[styles.card, { top }]}
      onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
    >
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {[t(getLegTitleKey(order)), route && formatRouteLength(route)]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <Text
          role="heading"
          variant="subtitle"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.address}
        >
          {formatPlace(t, destination)}
        </Text>
        {!isOnTrip && order.entranceNumber ? (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('common.entrance', { number: order.entranceNumber })}
          </Text>
        ) : null}
      </View>
      <NavigatorButton destination={destination} />
    </View>
  );

  return (
    <DriverMapScene
      hasLocationPermission={permission === 'granted'}
      cameraKey={order.status}
      focus={[destination, ...path]}
      route={path}
      markers={[isOnTrip ? createDropoffMarker(destination) : createPickupMarker(destination)]}
      topBar={destinationCard}
      topInset={top + cardHeight}
      {...sheetProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    ...createShadow(colors),
  },
  // Tabular figures also widen the hyphen in an address.
  address: { fontVariant: ['proportional-nums'] },
  texts: { flex: 1, gap: 1 },
}));
