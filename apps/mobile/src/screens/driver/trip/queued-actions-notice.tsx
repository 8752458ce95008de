import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useQueuedTripActions } from '../../../queries/trip-actions';
import { useIsOnline } from '../../../stores/connection-store';

export function QueuedActionsNotice({ orderId }: { orderId: string }) {
  const { t } = useTranslation();
  const isConnected = useIsOnline();
  const count = useQueuedTripActions(orderId).length;
  if (isConnected || count === 0) return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      message={t('driver.trip.queued', { count })}
    />
  );
}
