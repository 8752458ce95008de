import type { OrderStatus } from '@porukam/api';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';

import { Badge, type Tone } from '../../components/badge';
import { getOrderRoute } from '../../lib/routes';

export const STATUS_TONES: Record<OrderStatus, Tone> = {
  searching: 'warning',
  accepted: 'accent',
  driver_arriving: 'accent',
  driver_arrived: 'accent',
  on_trip: 'accent',
  completed: 'success',
  cancelled: 'error',
  expired: 'neutral',
};

export function OrderLink({ id, number }: { id: string; number: number }) {
  const { t } = useTranslation();
  return (
    <Link href={getOrderRoute(id)} prefetch={false} className="link">
      {t('orders.number', { number })}
    </Link>
  );
}

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]}>{t(`orders.statuses.${status}`)}</Badge>;
}

type RouteLinesProps = { pickupLabel: string; dropoffLabel: string; isTruncated?: boolean };

export function RouteLines({ pickupLabel, dropoffLabel, isTruncated }: RouteLinesProps) {
  const { t } = useTranslation();
  const lines = [
    { name: t('orders.pickup'), label: pickupLabel, markClasses: 'rounded-full bg-accent' },
    { name: t('orders.dropoff'), label: dropoffLabel, markClasses: 'rounded-xs bg-error' },
  ];
  return lines.map(({ name, label, markClasses }) => (
    <p key={name} className="flex items-baseline gap-2.5">
      <span role="img" aria-label={name} className={`size-2 shrink-0 ${markClasses}`} />
      <span title={label} className={isTruncated ? 'truncate' : 'font-medium wrap-anywhere'}>
        {label}
      </span>
    </p>
  ));
}
