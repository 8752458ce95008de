import type { DriverFilter, OperatorDriver } from '@porukam/api';
import clsx from 'clsx';
import { CarFront } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { SegmentedFilter } from '../../components/filters';
import { ListPage } from '../../components/list-page';
import { Person } from '../../components/person';
import { Plate } from '../../components/plate';
import { StarIcon } from '../../components/stars';
import { Table, type Column } from '../../components/table';
import { useFormatters } from '../../lib/format';
import { getDriverRoute } from '../../lib/routes';
import { useUrlState } from '../../lib/use-url-state';
import { useCityLookup } from '../../queries/cities';
import { useDrivers } from '../../queries/reports';
import { DriverStateBadge } from './driver-state';

const FILTERS: DriverFilter[] = [
  'online',
  'flagged',
  'approved',
  'application',
  'rejected',
  'suspended',
];

export function DriversScreen() {
  const { t } = useTranslation();
  const { formatCar } = useFormatters();
  const { getCityName } = useCityLookup();
  const url = useUrlState();
  const filter = url.getChoice('filter', FILTERS);
  const drivers = useDrivers({
    query: url.getText('query'),
    cityId: url.getText('cityId'),
    filter,
    cursor: url.cursor,
  });

  const columns: Column<OperatorDriver>[] = [
    {
      header: t('common.driver'),
      renderCell: ({ name, phone, profile }) => (
        <Person hasAvatar name={name} phone={phone} href={getDriverRoute(profile.userId)} />
      ),
    },
    { header: t('common.city'), renderCell: ({ cityId }) => getCityName(cityId) },
    {
      header: t('common.car'),
      isOptional: true,
      renderCell: ({ profile }) => <p className="max-w-56 truncate">{formatCar(profile)}</p>,
    },
    { header: t('drivers.plate'), renderCell: ({ profile }) => <Plate plate={profile.plate} /> },
    { header: t('drivers.rating'), renderCell: (driver) => <DriverRating driver={driver} /> },
    { header: t('common.status'), renderCell: (driver) => <DriverStateBadge driver={driver} /> },
  ];

  return (
    <ListPage
      section="drivers"
      emptyIcon={CarFront}
      query={drivers}
      searchLabel={t('drivers.search')}
      toolbar={
        <SegmentedFilter
          name="filter"
          label={t('common.status')}
          value={filter}
          choices={FILTERS}
          getChoiceLabel={(choice) => t(`drivers.filters.${choice}`)}
          allLabel={t('common.all')}
        />
      }
    >
      {(rows) => (
        <Table
          label={t('drivers.title')}
          columns={columns}
          rows={rows}
          getKey={({ profile }) => profile.userId}
        />
      )}
    </ListPage>
  );
}

function DriverRating({ driver: { profile, isFlagged } }: { driver: OperatorDriver }) {
  const { t } = useTranslation();
  const { formatRating, formatNumber } = useFormatters();
  if (profile.rating === undefined) {
    return <span className="text-secondary">{t('drivers.newDriver')}</span>;
  }
  return (
    <span className="flex items-center gap-1.5">
      <StarIcon />
      <span className={clsx('font-semibold tabular-nums', isFlagged && 'text-error')}>
        {formatRating(profile.rating)}
      </span>
      <span className="text-caption text-secondary">({formatNumber(profile.ratingCount)})</span>
    </span>
  );
}
