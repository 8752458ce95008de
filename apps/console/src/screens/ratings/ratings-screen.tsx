import type { OperatorRating } from '@porukam/api';
import { ListFilter, Star } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/button';
import { DriverFilterChip, SegmentedFilter } from '../../components/filters';
import { ListPage } from '../../components/list-page';
import { Person } from '../../components/person';
import { STAR_VALUES, StarIcon, Stars } from '../../components/stars';
import { Table, TwoLines, type Column } from '../../components/table';
import { useFormatters } from '../../lib/format';
import { getDriverRoute } from '../../lib/routes';
import { setFilter, useUrlState } from '../../lib/use-url-state';
import { useCityLookup } from '../../queries/cities';
import { useRatings } from '../../queries/reports';
import { OrderLink } from '../orders/order-cells';

export function RatingsScreen() {
  const { t } = useTranslation();
  const url = useUrlState();
  const stars = url.getChoice('stars', STAR_VALUES);
  const driverId = url.getText('driverId');
  const ratings = useRatings({
    cityId: url.getText('cityId'),
    stars,
    driverId,
    cursor: url.cursor,
  });

  return (
    <ListPage
      section="ratings"
      emptyIcon={Star}
      query={ratings}
      toolbar={
        <>
          <SegmentedFilter
            name="stars"
            label={t('ratings.stars')}
            value={stars}
            choices={STAR_VALUES}
            getChoiceLabel={(choice) => (
              <>
                {choice}
                <StarIcon />
              </>
            )}
            allLabel={t('common.all')}
          />
          {driverId && <DriverFilterChip driverId={driverId} />}
        </>
      }
    >
      {(rows) => <RatingTable ratings={rows} />}
    </ListPage>
  );
}

function RatingTable({ ratings }: { ratings: OperatorRating[] }) {
  const { t } = useTranslation();
  const { formatDateTime, formatPersonName } = useFormatters();
  const { getCityName, getTimeZone } = useCityLookup();

  const columns: Column<OperatorRating>[] = [
    { header: t('ratings.stars'), renderCell: ({ rating }) => <Stars stars={rating.stars} /> },
    {
      header: t('ratings.comment'),
      isFlexible: true,
      renderCell: ({ rating }) => (
        <p className={rating.comment ? 'wrap-anywhere' : 'text-secondary'}>
          {rating.comment ?? t('ratings.noComment')}
        </p>
      ),
    },
    {
      header: t('common.driver'),
      renderCell({ rating, driverName }) {
        const label = t('ratings.driverRatings', { name: formatPersonName(driverName) });
        return (
          <div className="flex items-center justify-between gap-1">
            <Person name={driverName} href={getDriverRoute(rating.driverId)} />
            <Button
              variant="quiet"
              size="small"
              icon={ListFilter}
              aria-label={label}
              title={label}
              onClick={() => setFilter('driverId', rating.driverId)}
            />
          </div>
        );
      },
    },
    {
      header: t('common.passenger'),
      isOptional: true,
      renderCell: ({ passengerName }) => <Person name={passengerName} />,
    },
    { header: t('common.city'), renderCell: ({ cityId }) => getCityName(cityId) },
    {
      header: t('orders.order'),
      renderCell: ({ rating, orderNumber, cityId }) => (
        <TwoLines note={formatDateTime(rating.createdAt, getTimeZone(cityId))}>
          <OrderLink id={rating.orderId} number={orderNumber} />
        </TwoLines>
      ),
    },
  ];
  return (
    <Table
      label={t('ratings.title')}
      columns={columns}
      rows={ratings}
      getKey={({ rating }) => rating.id}
    />
  );
}
