import type { Order } from '@porukam/api';

import { useFormatters } from '../../lib/format';
import { getServerTimeMs } from '../../lib/server-clock';
import { useCities } from '../../queries/account';

export function isRateable({ rateableUntil }: Order) {
  return rateableUntil !== undefined && Date.parse(rateableUntil) > getServerTimeMs();
}

/** When `order` was placed, in the time zone of its city. */
export function useOrderDateTime(order: Order) {
  const { formatDateTime } = useFormatters();
  const city = useCities().data?.find(({ id }) => id === order.cityId);
  return formatDateTime(order.createdAt, city?.timeZone);
}
