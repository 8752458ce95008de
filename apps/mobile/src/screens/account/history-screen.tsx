import type { Order } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, EmptyState, RouteCard, Screen, Stars, Text, Touchable } from '../../components';
import { formatPrice, useFormatters } from '../../lib/format';
import { useReturnHome } from '../../navigation/use-return-home';
import { useUser } from '../../queries/account';
import { useHistory } from '../../queries/orders';
import { createThemedStyles, radii } from '../../theme';
import { isRateable, useOrderDateTime } from './order-details';
import { PagedList } from './paged-list';

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const returnHome = useReturnHome();
  const isDriver = useUser().role === 'driver';
  const history = useHistory();

  return (
    <Screen title={t('account.history.title')} onBack={navigation.goBack} scrollable={false}>
      <PagedList
        query={history}
        renderItem={({ item }) => (
          <RideCard
            order={item}
            onPress={() => navigation.navigate('RideDetail', { orderId: item.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="car-outline"
            title={t('account.history.emptyTitle')}
            message={t('account.history.emptyMessage')}
            action={{
              label: t(isDriver ? 'account.history.findOrders' : 'account.history.orderRide'),
              onPress: returnHome,
            }}
          />
        }
      />
    </Screen>
  );
}

function RideCard({ order, onPress }: { order: Order; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRouteLength } = useFormatters();
  const dateTime = useOrderDateTime(order);
  const amount = useUser().role === 'driver' ? order.finalPrice : order.amountDue;

  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" color="textSecondary" style={styles.fill}>
          {dateTime}
        </Text>
        {order.status === 'completed' ? (
          <Text variant="subtitle">{formatPrice(amount ?? 0)}</Text>
        ) : (
          <Badge
            label={t(
              order.status === 'expired' ? 'account.history.expired' : 'account.history.cancelled',
            )}
          />
        )}
      </View>
      <RouteCard pickup={order.pickup} dropoff={order.dropoff} numberOfLines={1} />
      {order.status === 'completed' && (
        <View style={styles.row}>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {formatRouteLength(order)} · {t(`common.${order.paymentMethod}`)}
          </Text>
          <CompletedRideMark order={order} />
        </View>
      )}
    </Touchable>
  );
}

/** The most urgent of an unsettled payment, an open rating and the given rating. */
function CompletedRideMark({ order }: { order: Order }) {
  const { t } = useTranslation();
  if (order.paymentStatus === 'due') {
    return <Badge tone="error" label={t('account.history.paymentDue')} />;
  }
  if (order.paymentStatus === 'pending') {
    return <Badge tone="warning" label={t('account.history.paymentPending')} />;
  }
  if (isRateable(order)) {
    return <Badge tone="accent" icon="star" label={t('account.history.rate')} />;
  }
  return order.rating ? <Stars value={order.rating.stars} size={14} /> : null;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: 4,
    marginVertical: 5,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: { minHeight: 26, flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
}));
