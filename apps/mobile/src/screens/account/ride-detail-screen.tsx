import type { Order } from '@porukam/api';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  Card,
  ListRow,
  Notice,
  Plate,
  QueryPlaceholder,
  RouteBadges,
  RouteCard,
  Screen,
  Text,
  useRouteMap,
} from '../../components';
import { formatPrice, useFormatters } from '../../lib/format';
import { isActiveOrder } from '../../lib/order-status';
import { prepareRepeatOrder } from '../../navigation/passenger-flow';
import type { RootRoutes } from '../../navigation/routes';
import { useReturnHome } from '../../navigation/use-return-home';
import { usePlatform } from '../../platform';
import { useUser } from '../../queries/account';
import { useCurrentOrder, useOrder } from '../../queries/orders';
import { radii } from '../../theme';
import { useOrderDateTime } from './order-details';
import { DriverReceipt, PassengerReceipt } from './ride-receipts';
import { RideRating } from './ride-rating';
import { useContactSupport } from './use-contact-support';

export function RideDetailScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { orderId } = useRoute<RouteProp<RootRoutes, 'RideDetail'>>().params;
  const returnHome = useReturnHome();
  const user = useUser();
  const currentOrder = useCurrentOrder();
  const contactSupport = useContactSupport();
  const query = useOrder(orderId);
  const order = query.data;

  if (!order) {
    return (
      <Screen title={t('account.ride.untitled')} onBack={navigation.goBack}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  function repeatOrder(pastOrder: Order) {
    prepareRepeatOrder(pastOrder);
    returnHome();
  }

  const hasActiveOrder = currentOrder !== null && isActiveOrder(currentOrder);
  const canRepeat = user.role === 'passenger' && order.cityId === user.cityId && !hasActiveOrder;

  return (
    <Screen
      title={t('account.ride.title', { orderNumber: order.number })}
      onBack={navigation.goBack}
      footer={
        canRepeat && (
          <Button
            icon="repeat"
            label={t('account.ride.orderAgain')}
            onPress={() => repeatOrder(order)}
          />
        )
      }
    >
      <RouteOverview order={order} />
      <OtherParty order={order} />
      <RideOutcome order={order} />
      <ListRow
        hasChevron
        icon="help-buoy-outline"
        title={t('account.ride.help')}
        onPress={() => contactSupport(order.number)}
      />
    </Screen>
  );
}

function RouteOverview({ order }: { order: Order }) {
  const { MapView } = usePlatform();
  const { formatRouteLength } = useFormatters();
  const mapProps = useRouteMap({ ...order, durationS: undefined });
  const dateTime = useOrderDateTime(order);

  return (
    <>
      <View aria-hidden pointerEvents="none" style={styles.map}>
        <MapView {...mapProps} isInteractive={false} />
      </View>
      <View style={styles.route}>
        <Text variant="caption" color="textSecondary">
          {dateTime} · {formatRouteLength(order)}
        </Text>
        <RouteCard pickup={order.pickup} dropoff={order.dropoff} numberOfLines={3} />
        <RouteBadges route={order} />
      </View>
    </>
  );
}

function RideOutcome({ order }: { order: Order }) {
  const { t } = useTranslation();
  const isDriver = useUser().role === 'driver';

  if (order.status === 'expired') {
    return (
      <Notice
        icon="hourglass-outline"
        title={t('account.history.expired')}
        message={t('account.ride.expiredMessage', { price: formatPrice(order.offeredPrice) })}
      />
    );
  }
  if (order.status === 'cancelled') {
    return (
      <Notice
        icon="close-circle-outline"
        title={t(`account.ride.cancelledBy.${order.cancelledBy ?? 'system'}`)}
        message={
          order.cancelReason
            ? t(`common.cancelReasons.${order.cancelReason}`)
            : t('account.ride.noCharge')
        }
      />
    );
  }
  return isDriver ? <DriverReceipt order={order} /> : <PassengerReceipt order={order} />;
}

function OtherParty({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatCar, formatPersonName } = useFormatters();
  const isDriver = useUser().role === 'driver';
  const { driver, passenger } = order;

  if (isDriver) {
    return passenger ? (
      <ListRow
        left={<Avatar name={passenger.name} />}
        title={formatPersonName(passenger.name)}
        subtitle={t('account.ride.passenger')}
      />
    ) : null;
  }
  return driver ? (
    <Card style={styles.driver}>
      <ListRow
        left={<Avatar name={driver.name} />}
        title={formatPersonName(driver.name)}
        subtitle={formatCar(driver)}
        right={driver.plate ? <Plate plate={driver.plate} /> : null}
      />
      <RideRating order={order} />
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  map: { height: 200, overflow: 'hidden', borderRadius: radii.dialog },
  route: { gap: 4 },
  driver: { gap: 0, paddingVertical: 4 },
});
