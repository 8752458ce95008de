import { zodResolver } from '@hookform/resolvers/zod';
import type { DriverBalance } from '@porukam/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionDialog } from '../../components/action-dialog';
import { TextField } from '../../components/field';
import { useFormatters } from '../../lib/format';
import { createPayoutSchema, MAX_REASON_LENGTH } from '../../lib/schemas';
import { recordPayout } from '../../queries/actions';

/** Holds the balance that the operator saw. The server refuses any other, so a repeated request records one payout. */
export type Payee = Pick<DriverBalance, 'driverId' | 'name' | 'owedAmount'>;

export function PayoutDialog({ payee, onClose }: { payee: Payee; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber, formatPrice } = useFormatters();
  const { driverId, name, owedAmount } = payee;
  const amountMessage = t('common.amountRange', { max: formatNumber(owedAmount) });
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(createPayoutSchema(owedAmount, amountMessage)),
    defaultValues: { amount: String(owedAmount), reason: '' },
  });

  return (
    <ActionDialog<{ amount: number; reason: string }>
      title={t('payouts.record')}
      description={t('payouts.recordDescription', { name, amount: formatPrice(owedAmount) })}
      submitLabel={t('payouts.record')}
      successMessage={t('payouts.recorded')}
      handleSubmit={handleSubmit}
      runAction={(values) => recordPayout(driverId, { ...values, owedAmount })}
      onClose={onClose}
    >
      <TextField
        label={t('payouts.amount')}
        error={formState.errors.amount}
        inputMode="numeric"
        {...register('amount')}
      />
      <TextField
        label={t('payouts.note')}
        hint={t('payouts.noteHint')}
        maxLength={MAX_REASON_LENGTH}
        {...register('reason')}
      />
    </ActionDialog>
  );
}
