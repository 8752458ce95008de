import type { Order, OrderStatus, TimelineEntry, TimelineKind } from '@porukam/api';
import clsx from 'clsx';
import {
  Banknote,
  CarFront,
  Check,
  CreditCard,
  Flag,
  Handshake,
  MapPin,
  Plus,
  Radar,
  Route,
  Star,
  Tag,
  Timer,
  TrendingUp,
  Undo2,
  X,
  type LucideIcon,
} from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { TONE_CLASSES, type Tone } from '../../components/badge';
import { Card } from '../../components/card';
import { Stars } from '../../components/stars';
import { useFormatters } from '../../lib/format';
import { STATUS_TONES } from './order-cells';

const KIND_MARKS: Record<TimelineKind, { icon: LucideIcon; tone: Tone }> = {
  created: { icon: Plus, tone: 'accent' },
  price_raised: { icon: TrendingUp, tone: 'neutral' },
  radius_widened: { icon: Radar, tone: 'neutral' },
  offer_made: { icon: Tag, tone: 'neutral' },
  offer_declined: { icon: X, tone: 'neutral' },
  offer_withdrawn: { icon: Undo2, tone: 'neutral' },
  status_changed: { icon: Route, tone: 'accent' },
  payment_started: { icon: CreditCard, tone: 'neutral' },
  payment_paid: { icon: CreditCard, tone: 'success' },
  payment_failed: { icon: CreditCard, tone: 'error' },
  switched_to_cash: { icon: Banknote, tone: 'warning' },
  non_payment_reported: { icon: Flag, tone: 'error' },
  rated: { icon: Star, tone: 'warning' },
};

const STATUS_ICONS: Record<OrderStatus, LucideIcon> = {
  searching: Radar,
  accepted: Handshake,
  driver_arriving: CarFront,
  driver_arrived: MapPin,
  on_trip: Route,
  completed: Check,
  cancelled: X,
  expired: Timer,
};

type OrderTimelineProps = { entries: TimelineEntry[]; order: Order; timeZone?: string };

export function OrderTimeline({ entries, ...context }: OrderTimelineProps) {
  const { t } = useTranslation();
  return (
    <Card title={t('orders.timeline')}>
      <ol aria-label={t('orders.timeline')} className="border-t px-5 pt-5">
        {entries.map((entry, index) => (
          <TimelineItem key={index} entry={entry} {...context} />
        ))}
      </ol>
    </Card>
  );
}

function TimelineItem({
  entry,
  order,
  timeZone,
}: Omit<OrderTimelineProps, 'entries'> & { entry: TimelineEntry }) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatPersonName } = useFormatters();
  const { kind, status, actor, driverName, createdAt } = entry;
  const { icon: Icon, tone } = status
    ? { icon: STATUS_ICONS[status], tone: STATUS_TONES[status] }
    : KIND_MARKS[kind];
  const date = formatDate(createdAt, timeZone);
  const notes = [
    (actor !== 'driver' || driverName === undefined) && t(`orders.actors.${actor}`),
    driverName !== undefined && `${t('common.driver')}: ${formatPersonName(driverName)}`,
    status === 'cancelled' && order.cancelReason && t(`orders.cancelReasons.${order.cancelReason}`),
  ];

  return (
    <li className="group flex gap-4">
      <time
        dateTime={createdAt}
        className="w-16 shrink-0 pt-1.5 text-caption/5 text-secondary tabular-nums"
      >
        {formatTime(createdAt, timeZone)}
        {date !== formatDate(order.createdAt, timeZone) && <span className="block">{date}</span>}
      </time>
      <div className="flex flex-col items-center">
        <span
          className={clsx(
            'grid size-8 shrink-0 place-items-center rounded-full',
            TONE_CLASSES[tone],
          )}
        >
          <Icon size={16} />
        </span>
        <span className="w-0.5 grow bg-outline group-last:hidden" />
      </div>
      <div className="grow pb-5 wrap-anywhere">
        <p className="font-semibold">
          {status ? t(`orders.statuses.${status}`) : t(`orders.events.${kind}`)}
        </p>
        <p className="text-caption text-secondary">{notes.filter(Boolean).join(' · ')}</p>
        {kind === 'rated' && order.rating?.comment && (
          <p className="mt-2 rounded-control bg-surface-variant px-3 py-2">
            {order.rating.comment}
          </p>
        )}
      </div>
      <span className="pt-1.5 font-semibold whitespace-nowrap tabular-nums">
        <EntryAmount {...entry} />
      </span>
    </li>
  );
}

function EntryAmount({ kind, amount }: TimelineEntry) {
  const { formatDistance, formatPrice } = useFormatters();
  if (amount === undefined) {
    return null;
  }
  if (kind === 'rated') {
    return <Stars stars={amount} />;
  }
  return kind === 'radius_widened' ? formatDistance(amount) : formatPrice(amount);
}
