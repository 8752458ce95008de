import type { OrderFlag, OrderStatus } from '@porukam/api';
import { Route } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { DriverFilterChip, SegmentedFilter, SelectFilter } from '../../components/filters';
import { ListPage } from '../../components/list-page';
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
    <ListPage
      section="orders"
      emptyIcon={Route}
      query={orders}
      searchLabel={t('orders.search')}
      noMatchesHint={query && t('orders.searchHint')}
      toolbar={
        <>
          <SegmentedFilter
            name="flag"
            label={t('orders.flag')}
            value={flag}
            choices={FLAGS}
            getChoiceLabel={(choice) => t(`orders.flags.${choice}`)}
            allLabel={t('common.all')}
          />
          <SelectFilter
            name="status"
            label={t('common.status')}
            value={status}
            choices={STATUSES}
            getChoiceLabel={(choice) => t(`orders.statuses.${choice}`)}
            allLabel={t('orders.allStatuses')}
          />
          {driverId && <DriverFilterChip driverId={driverId} />}
        </>
      }
    >
      {(rows) => <OrderTable orders={rows} showsParties />}
    </ListPage>
  );
}
