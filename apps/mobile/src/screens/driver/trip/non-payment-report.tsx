import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, Notice } from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { useReportNonPayment } from '../../../queries/payments';

/** For a completed order that the passenger switched from card to cash. */
export function NonPaymentReport({ order }: { order: Order }) {
  const { t } = useTranslation();
  const report = useReportNonPayment();
  const [isConfirming, setIsConfirming] = useState(false);

  if (order.isNonPaymentReported) {
    return <Notice tone="accent" icon="flag-outline" message={t('driver.summary.reported')} />;
  }
  return (
    <>
      <Button
        variant="dangerText"
        label={t('driver.summary.report')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        visible={isConfirming}
        icon="flag-outline"
        title={t('driver.summary.reportTitle')}
        message={t('driver.summary.reportMessage', { number: order.number })}
        confirmLabel={t('driver.summary.reportConfirm')}
        loading={report.isPending}
        error={report.error ? getErrorMessage(report.error) : undefined}
        onConfirm={() => report.mutate(order.id)}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
