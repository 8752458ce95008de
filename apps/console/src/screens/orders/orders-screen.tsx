import type { OrderFlag, OrderStatus } from '@porukam/api';
import { Route } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { Card, CardToolbar } from '../../components/card';
import { EmptyList } from '../../components/empty-state';
import {
  CityFilter,
  DriverFilterChip,
  SegmentedFilter,
  SelectFilter,
} from '../../components/filters';
import { PageHeader } from '../../components/page-header';
import { PagedList } from '../../components/paged-list';
import { SearchFilter } from '../../components/search-filter';
import { useUrlState } from '../../lib/use-url-state';
import { useOrders } from '../../queries/reports';
import { STATUS_TONES } from './order-cells';
import { OrderTable } from './order-table';

const FLAGS: OrderFlag[] = ['active', 'payment_due', 'non_payment', 'driven_by_inviter'];
const STATUSES = Object.keys(STATUS_TONES) as OrderStatus[];

export function OrdersScreen() {
  const { t } = useTranslation();
  const url = useUrlState();
  const query = url.getText('query');
  const flag = url.getChoice('flag', FLAGS);
  const status = url.getChoice('status', STATUSES);
  const driverId = url.getText('driverId');
  const orders = useOrders({
    query,
    flag,
    status,
    driverId,
    cityId: url.getText('cityId'),
    cursor: url.cursor,
  });

  return (
    <>
      <PageHeader title={t('orders.title')} subtitle={t('orders.subtitle')}>
        <SearchFilter label={t('orders.search')} />
        <CityFilter />
      </PageHeader>
      <Card>
        <CardToolbar>
          <SegmentedFilter
            name="flag"
            label={t('orders.flag')}
            value={flag}
            options={[
              { value: '', label: t('orders.allFlags') },
              ...FLAGS.map((value) => ({ value, label: t(`orders.flags.${value}`) })),
            ]}
          />
          <SelectFilter
            name="status"
            label={t('common.status')}
            value={status}
            options={[
              { value: '', label: t('orders.allStatuses') },
              ...STATUSES.map((value) => ({ value, label: t(`orders.statuses.${value}`) })),
            ]}
          />
          {driverId && <DriverFilterChip driverId={driverId} />}
        </CardToolbar>
        <PagedList
          query={orders}
          emptyState={
            <EmptyList
              icon={Route}
              title={t('orders.empty')}
              hint={t('orders.emptyHint')}
              noMatchesHint={query && t('orders.searchHint')}
            />
          }
        >
          {(rows) => <OrderTable orders={rows} showsParties />}
        </PagedList>
      </Card>
    </>
  );
}
