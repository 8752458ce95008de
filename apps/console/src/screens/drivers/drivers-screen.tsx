import type { DriverFilter, OperatorDriver } from '@porukam/api';
import clsx from 'clsx';
import { CarFront } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Card, CardToolbar } from '../../components/card';
import { EmptyList } from '../../components/empty-state';
import { CityFilter, SegmentedFilter } from '../../components/filters';
import { PageHeader } from '../../components/page-header';
import { PagedList } from '../../components/paged-list';
import { Person } from '../../components/person';
import { Plate } from '../../components/plate';
import { SearchFilter } from '../../components/search-filter';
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
      renderCell: ({ profile }) => (
        <p className="max-w-32 truncate xl:max-w-56">{formatCar(profile)}</p>
      ),
    },
    { header: t('drivers.plate'), renderCell: ({ profile }) => <Plate plate={profile.plate} /> },
    { header: t('drivers.rating'), renderCell: (driver) => <DriverRating driver={driver} /> },
    { header: t('common.status'), renderCell: (driver) => <DriverStateBadge driver={driver} /> },
  ];

  return (
    <>
      <PageHeader title={t('drivers.title')} subtitle={t('drivers.subtitle')}>
        <SearchFilter label={t('drivers.search')} />
        <CityFilter />
      </PageHeader>
      <Card>
        <CardToolbar>
          <SegmentedFilter
            name="filter"
            label={t('common.status')}
            value={filter}
            options={[
              { value: '', label: t('drivers.filters.all') },
              ...FILTERS.map((value) => ({ value, label: t(`drivers.filters.${value}`) })),
            ]}
          />
        </CardToolbar>
        <PagedList
          query={drivers}
          emptyState={
            <EmptyList icon={CarFront} title={t('drivers.empty')} hint={t('drivers.emptyHint')} />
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
        </PagedList>
      </Card>
    </>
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
