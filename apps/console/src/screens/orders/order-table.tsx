import type { OperatorOrder } from '@porukam/api';
import { Flag } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Person } from '../../components/person';
import { Table, TwoLines, type Column } from '../../components/table';
import { MISSING_VALUE, useFormatters } from '../../lib/format';
import { getDriverRoute } from '../../lib/routes';
import { useCityLookup } from '../../queries/cities';
import { OrderLink, OrderStatusBadge, RouteLines } from './order-cells';

export function OrderTable({
  orders,
  showsParties,
}: {
  orders: OperatorOrder[];
  showsParties?: boolean;
}) {
  const { t } = useTranslation();
  const { formatDateTime, formatPrice } = useFormatters();
  const { getCityName, getTimeZone } = useCityLookup();

  const partyColumns: Column<OperatorOrder>[] = [
    {
      header: t('common.passenger'),
      isOptional: true,
      renderCell: (order) => <Person name={order.passengerName} phone={order.passengerPhone} />,
    },
    {
      header: t('common.driver'),
      renderCell: ({ driverId, driverName = '', driverPhone }) =>
        driverId ? (
          <Person name={driverName} phone={driverPhone} href={getDriverRoute(driverId)} />
        ) : (
          <span className="text-secondary">{MISSING_VALUE}</span>
        ),
    },
  ];
  const columns: Column<OperatorOrder>[] = [
    {
      header: t('orders.order'),
      renderCell: ({ id, number, cityId, createdAt }) => (
        <TwoLines note={formatDateTime(createdAt, getTimeZone(cityId))}>
          <OrderLink id={id} number={number} />
          {showsParties && (
            <span className="text-caption text-secondary"> · {getCityName(cityId)}</span>
          )}
        </TwoLines>
      ),
    },
    {
      header: t('orders.route'),
      isFlexible: true,
      renderCell: (order) => <RouteLines isTruncated {...order} />,
    },
    ...(showsParties ? partyColumns : []),
    {
      header: t('orders.price'),
      isRightAligned: true,
      renderCell: ({ price, paymentMethod }) => (
        <TwoLines note={t(`orders.paymentMethods.${paymentMethod}`)}>
          <span className="font-semibold">{formatPrice(price)}</span>
        </TwoLines>
      ),
    },
    { header: t('common.status'), renderCell: (order) => <StatusCell {...order} /> },
  ];
  return (
    <Table label={t('orders.title')} columns={columns} rows={orders} getKey={({ id }) => id} />
  );
}

function StatusCell({ status, flags }: OperatorOrder) {
  const { t } = useTranslation();
  return (
    <>
      <OrderStatusBadge status={status} />
      {flags
        .filter((flag) => flag !== 'active')
        .map((flag) => (
          <p
            key={flag}
            className="mt-1 flex w-max items-center gap-1 text-xs font-medium text-warning"
          >
            <Flag size={12} />
            {t(`orders.flags.${flag}`)}
          </p>
        ))}
    </>
  );
}
