import type { CancelReason } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from './dialog';
import { RadioRow } from './list-row';

interface CancelOrderDialogProps {
  visible: boolean;
  reasons: readonly CancelReason[];
  /** `reason` is undefined when the user selected none. */
  onConfirm: (reason: CancelReason | undefined) => void;
  onDismiss: () => void;
  loading?: boolean;
  error?: string;
}

export function CancelOrderDialog({ reasons, onConfirm, ...dialogProps }: CancelOrderDialogProps) {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<CancelReason>();

  return (
    <ConfirmDialog
      isDestructive
      title={t('common.cancelOrder.title')}
      message={t('common.cancelOrder.message')}
      confirmLabel={t('common.cancelOrder.confirm')}
      dismissLabel={t('common.cancelOrder.keep')}
      onConfirm={() => onConfirm(selectedReason)}
      {...dialogProps}
    >
      <View role="radiogroup">
        {reasons.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`common.cancelReasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </View>
    </ConfirmDialog>
  );
}
