import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { useCancelOrder } from '../../../queries/orders';

interface CancelSearchDialogProps {
  orderId: string;
  visible: boolean;
  onDismiss: () => void;
}

export function CancelSearchDialog({ orderId, ...dialogProps }: CancelSearchDialogProps) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useCancelOrder();
  return (
    <ConfirmDialog
      isDestructive
      icon="close"
      title={t('passenger.waiting.cancelTitle')}
      message={t('passenger.waiting.cancelMessage')}
      confirmLabel={t('common.cancelOrder.confirm')}
      dismissLabel={t('passenger.waiting.keepWaiting')}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate({ orderId })}
      {...dialogProps}
    />
  );
}
