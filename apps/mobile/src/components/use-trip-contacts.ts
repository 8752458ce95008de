import type { Order } from '@porukam/api';
import { formatPhone } from '@porukam/api/format';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../lib/format';
import { usePlatform } from '../platform';
import { showToast } from './toast';

/** Returns a function that opens the dialler, or shows `phone` on a device that has none. */
export function useDialPhone() {
  const { t } = useTranslation();
  const { links } = usePlatform();
  return (phone: string) => {
    links
      .openUrl(`tel:${phone}`)
      .catch(() => showToast(t('common.dialFailed', { phone: formatPhone(phone) }), 'warning'));
  };
}

/** Returns a function that opens the share sheet with the car, plate and route of `order`. */
export function useShareTrip(order: Order) {
  const { t } = useTranslation();
  const { formatCar } = useFormatters();
  const { shareText } = usePlatform();

  return () => {
    const { driver, pickup, dropoff } = order;
    // The labels are not formatted: the coordinates of a point with no address help to find it.
    const lines = [
      t('common.safety.shareRoute', { pickup: pickup.label, dropoff: dropoff.label }),
      driver &&
        t('common.safety.shareCar', {
          car: formatCar(driver),
          plate: driver.plate,
          name: driver.name,
        }),
    ];
    shareText(lines.filter(Boolean).join('\n')).catch(() =>
      showToast(t('common.safety.shareFailed'), 'error'),
    );
  };
}
