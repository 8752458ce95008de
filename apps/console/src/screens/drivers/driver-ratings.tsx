import type { OperatorRating } from '@porukam/api';
import Link from 'next/link';
import { useTranslation } from 'react-i18next';

import { Card, CardPlaceholder } from '../../components/card';
import { QueryView } from '../../components/query-view';
import { ShareBar } from '../../components/share-bar';
import { STAR_VALUES, StarIcon, Stars } from '../../components/stars';
import { useFormatters } from '../../lib/format';
import { ROUTES } from '../../lib/routes';
import { useCityLookup } from '../../queries/cities';
import { useRatings } from '../../queries/reports';
import { OrderLink } from '../orders/order-cells';

const LATEST_RATING_COUNT = 4;

export function DriverRatings({
  driverId,
  starCounts,
}: {
  driverId: string;
  starCounts: number[];
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const ratings = useRatings({ driverId, limit: LATEST_RATING_COUNT });
  const ratingCount = starCounts.reduce((sum, count) => sum + count);
  const listRoute = `${ROUTES.ratings}?driverId=${driverId}`;

  if (ratingCount === 0) {
    return (
      <Card title={t('ratings.title')}>
        <CardPlaceholder>{t('drivers.noRatings')}</CardPlaceholder>
      </Card>
    );
  }
  return (
    <Card
      title={t('ratings.title')}
      action={
        <Link href={listRoute} className="link">
          {t('drivers.allRatings', { value: formatNumber(ratingCount) })}
        </Link>
      }
    >
      <div className="grid grid-cols-1 border-t sm:grid-cols-[15rem_minmax(0,1fr)]">
        <div className="p-3 sm:border-r">
          {STAR_VALUES.toReversed().map((stars) => {
            const count = starCounts[stars - 1] ?? 0;
            return (
              <Link
                key={stars}
                href={`${listRoute}&stars=${stars}`}
                aria-label={`${t('common.stars', { stars })}: ${count}`}
                className="flex h-9 items-center gap-2 rounded-lg px-2 tabular-nums hover:bg-surface-variant"
              >
                {stars}
                <StarIcon />
                <ShareBar part={count} total={Math.max(...starCounts)} colorClass="bg-star" />
                <span className="w-9 text-right text-secondary">{formatNumber(count)}</span>
              </Link>
            );
          })}
        </div>
        <div>
          <QueryView query={ratings}>
            {({ items }) => (
              <ul className="divide-y">
                {items.map((item) => (
                  <LatestRating key={item.rating.id} {...item} />
                ))}
              </ul>
            )}
          </QueryView>
        </div>
      </div>
    </Card>
  );
}

function LatestRating({ rating, orderNumber, passengerName, cityId }: OperatorRating) {
  const { formatDateTime, formatPersonName } = useFormatters();
  const timeZone = useCityLookup().getTimeZone(cityId);
  return (
    <li className="px-5 py-3">
      <p className="flex items-center gap-3 text-caption whitespace-nowrap text-secondary">
        <Stars stars={rating.stars} />
        <span className="grow truncate">
          {formatPersonName(passengerName)} · {formatDateTime(rating.createdAt, timeZone)}
        </span>
        <OrderLink id={rating.orderId} number={orderNumber} />
      </p>
      {rating.comment && <p className="mt-1.5 wrap-anywhere">{rating.comment}</p>}
    </li>
  );
}
