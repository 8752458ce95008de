import type { DriverSummary, OperatorOrder, Order } from '@porukam/api';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/badge';
import { Card, CardBody } from '../../components/card';
import { Detail, DetailList } from '../../components/detail-list';
import { Person } from '../../components/person';
import { Plate } from '../../components/plate';
import { useFormatters } from '../../lib/format';
import { getDriverRoute, ROUTES } from '../../lib/routes';
import { RouteLines } from './order-cells';

const PAYMENT_TONES = { pending: 'warning', paid: 'success', due: 'error' } as const;

export function RouteCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <Card
      title={t('orders.route')}
      action={<span className="text-secondary">{formatDistance(order.distanceM)}</span>}
    >
      <CardBody>
        <div className="flex flex-col gap-2">
          <RouteLines pickupLabel={order.pickup.label} dropoffLabel={order.dropoff.label} />
        </div>
        {(order.entranceNumber || order.comment) && (
          <DetailList>
            <Detail label={t('orders.entrance')}>{order.entranceNumber}</Detail>
            <Detail label={t('orders.comment')}>{order.comment}</Detail>
          </DetailList>
        )}
      </CardBody>
    </Card>
  );
}

export function PartyCards({
  summary,
  driver,
}: {
  summary: OperatorOrder;
  driver?: DriverSummary;
}) {
  const { t } = useTranslation();
  const { formatCar } = useFormatters();
  const { passengerName, passengerPhone, driverPhone } = summary;
  const passengerOrdersLink = passengerPhone && (
    <Link
      href={`${ROUTES.orders}?${new URLSearchParams({ query: passengerPhone })}`}
      className="link"
    >
      {t('orders.allOrders')}
    </Link>
  );
  return (
    <>
      <Card title={t('common.passenger')} action={passengerOrdersLink}>
        <CardBody>
          <Person hasAvatar name={passengerName} phone={passengerPhone} />
        </CardBody>
      </Card>
      {driver && (
        <Card
          title={t('common.driver')}
          action={<span className="truncate text-secondary">{formatCar(driver)}</span>}
        >
          <CardBody>
            <div className="flex items-center justify-between gap-3">
              <Person
                hasAvatar
                name={driver.name}
                phone={driverPhone}
                href={getDriverRoute(driver.id)}
              />
              <Plate plate={driver.plate} />
            </div>
          </CardBody>
        </Card>
      )}
    </>
  );
}

export function PaymentCard({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { paymentMethod, paymentStatus, payment, discount, bonusSpent, finalPrice, amountDue } =
    order;
  // The switch to cash marks an order as paid, which a non-payment report disputes.
  const statusBadge = paymentStatus && !order.isNonPaymentReported && (
    <Badge tone={PAYMENT_TONES[paymentStatus]}>
      {t(`orders.paymentStatuses.${paymentStatus}`)}
    </Badge>
  );
  return (
    <Card title={t('orders.payment')} action={statusBadge}>
      <CardBody>
        <DetailList>
          <Detail label={t('orders.paymentMethod')}>
            {t(`orders.paymentMethods.${paymentMethod}`)}
            {paymentMethod === 'card' && payment && ` ·· ${payment.cardLast4}`}
          </Detail>
          <Detail label={t('orders.suggestedFare')}>{formatPrice(order.suggestedFare)}</Detail>
          <Detail label={t('orders.offeredPrice')}>{formatPrice(order.offeredPrice)}</Detail>
          <Detail label={t('orders.finalPrice')}>{finalPrice && formatPrice(finalPrice)}</Detail>
          <Detail label={t('orders.discount')}>
            {discount > 0 && `−${formatPrice(discount)}`}
          </Detail>
          <Detail label={t('orders.bonus')}>
            {bonusSpent > 0 && `−${formatPrice(bonusSpent)}`}
          </Detail>
        </DetailList>
        {amountDue !== undefined && order.status !== 'cancelled' && (
          <p className="flex items-baseline justify-between border-t pt-4 font-semibold">
            {t('orders.amountDue')}
            <span className="text-xl font-bold">{formatPrice(amountDue)}</span>
          </p>
        )}
      </CardBody>
    </Card>
  );
}
