import Link from 'next/link';
import { useTranslation } from 'react-i18next';

import { Card, CardPlaceholder } from '../../components/card';
import { QueryView } from '../../components/query-view';
import { ROUTES } from '../../lib/routes';
import { useOrders } from '../../queries/reports';
import { OrderTable } from '../orders/order-table';

const LATEST_ORDER_COUNT = 5;

export function DriverOrders({ driverId }: { driverId: string }) {
  const { t } = useTranslation();
  const orders = useOrders({ driverId, limit: LATEST_ORDER_COUNT });
  const listLink = orders.data?.nextCursor && (
    <Link href={`${ROUTES.orders}?driverId=${driverId}`} className="link">
      {t('orders.allOrders')}
    </Link>
  );
  return (
    <Card title={t('drivers.rides')} action={listLink}>
      <QueryView query={orders}>
        {({ items }) =>
          items.length > 0 ? (
            <OrderTable orders={items} />
          ) : (
            <CardPlaceholder>{t('drivers.noRides')}</CardPlaceholder>
          )
        }
      </QueryView>
    </Card>
  );
}
