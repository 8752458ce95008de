import type { City, OperatorCity } from '@porukam/api';
import { Pencil } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditLog } from '../../components/audit-log';
import { Badge } from '../../components/badge';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { PageHeader } from '../../components/page-header';
import { QueryView } from '../../components/query-view';
import { Table, type Column } from '../../components/table';
import { MISSING_VALUE, useFormatters } from '../../lib/format';
import { useCities } from '../../queries/cities';
import { FareDialog } from './fare-dialog';

export function CitiesScreen() {
  const { t } = useTranslation();
  const { formatCityName, formatDate, formatNumber, formatPrice } = useFormatters();
  const cities = useCities();
  const [editedCity, setEditedCity] = useState<City>();

  const columns: Column<OperatorCity>[] = [
    {
      header: t('common.city'),
      renderCell: ({ city }) => <span className="font-semibold">{formatCityName(city)}</span>,
    },
    { header: t('common.status'), renderCell: (item) => <DatasetBadge {...item} /> },
    {
      header: t('cities.importedAt'),
      renderCell: ({ dataset }) =>
        dataset && !dataset.isDemo ? formatDate(dataset.importedAt) : MISSING_VALUE,
    },
    {
      header: t('cities.roads'),
      isRightAligned: true,
      renderCell: ({ dataset }) => (dataset ? formatNumber(dataset.roadCount) : MISSING_VALUE),
    },
    {
      header: t('cities.addresses'),
      isRightAligned: true,
      renderCell: ({ dataset }) => (dataset ? formatNumber(dataset.addressCount) : MISSING_VALUE),
    },
    {
      header: t('cities.minFare'),
      isRightAligned: true,
      renderCell({ city }) {
        const label = t('cities.editFare', { city: formatCityName(city) });
        return (
          <span className="inline-flex items-center gap-3 font-semibold">
            {formatPrice(city.minFare)}
            <Button
              size="small"
              icon={Pencil}
              aria-label={label}
              title={label}
              onClick={() => setEditedCity(city)}
            />
          </span>
        );
      },
    },
  ];

  return (
    <>
      <PageHeader title={t('cities.title')} subtitle={t('cities.subtitle')} />
      <QueryView query={cities}>
        {({ items, auditLog }) => (
          <div className="grid grid-cols-1 items-start gap-5 min-[90rem]:grid-cols-[minmax(0,1fr)_22rem]">
            <Card>
              <div className="-mt-px">
                <Table
                  label={t('cities.title')}
                  columns={columns}
                  rows={items}
                  getKey={({ city }) => city.id}
                />
              </div>
            </Card>
            <AuditLog entries={auditLog} getCityId={({ subjectId }) => subjectId} />
          </div>
        )}
      </QueryView>
      {editedCity && <FareDialog city={editedCity} onClose={() => setEditedCity(undefined)} />}
    </>
  );
}

function DatasetBadge({ dataset }: OperatorCity) {
  const { t } = useTranslation();
  if (!dataset) {
    return <Badge tone="neutral">{t('cities.closed')}</Badge>;
  }
  return dataset.isDemo ? (
    <Badge tone="warning">{t('cities.demo')}</Badge>
  ) : (
    <Badge tone="success">{t('cities.open')}</Badge>
  );
}
