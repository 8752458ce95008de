import type { CityOverview } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/card';
import { ShareBar } from '../../components/share-bar';
import { Table, type Column } from '../../components/table';
import { useFormatters } from '../../lib/format';
import { setFilter } from '../../lib/use-url-state';
import { useCityLookup } from '../../queries/cities';

function selectCity(cityId: string) {
  setFilter('cityId', cityId);
  window.scrollTo({ top: 0 });
}

export function CityTable({ cities }: { cities: CityOverview[] }) {
  const { t } = useTranslation();
  const { formatNumber, formatShare, formatSeconds } = useFormatters();
  const { getCityName } = useCityLookup();

  const columns: Column<CityOverview>[] = [
    {
      header: t('common.city'),
      renderCell: ({ cityId }) => (
        <button type="button" onClick={() => selectCity(cityId)} className="link">
          {getCityName(cityId)}
        </button>
      ),
    },
    {
      header: t('overview.onlineDrivers'),
      isRightAligned: true,
      renderCell: ({ figures }) => formatNumber(figures.onlineDriverCount),
    },
    {
      header: t('overview.orders'),
      isRightAligned: true,
      renderCell: ({ figures }) => formatNumber(figures.orderCount),
    },
    {
      header: t('overview.matchedShare'),
      isRightAligned: true,
      renderCell: ({ figures }) => (
        <span className="ml-auto flex w-44 items-center gap-2">
          <ShareBar part={figures.matchedCount} total={figures.orderCount} colorClass="bg-accent" />
          <span className="w-12">{formatShare(figures.matchedCount, figures.orderCount)}</span>
        </span>
      ),
    },
    {
      header: t('overview.firstOffer'),
      isRightAligned: true,
      renderCell: ({ figures }) => formatSeconds(figures.medianFirstOfferS),
    },
  ];
  const rows = cities.toSorted(
    (first, second) => second.figures.orderCount - first.figures.orderCount,
  );

  return (
    <Card title={t('overview.cities')}>
      <Table
        label={t('overview.cities')}
        columns={columns}
        rows={rows}
        getKey={({ cityId }) => cityId}
      />
    </Card>
  );
}
