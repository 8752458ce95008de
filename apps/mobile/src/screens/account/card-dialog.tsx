import type { PaymentCard } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, showToast } from '../../components';
import { getErrorMessage } from '../../lib/error-messages';
import { useFormatters } from '../../lib/format';
import { useRemoveCard, useSetDefaultCard } from '../../queries/payments';

export function CardDialog({ card, onClose }: { card: PaymentCard; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const setDefaultCard = useSetDefaultCard();
  const removeCard = useRemoveCard();
  const error = removeCard.error ?? setDefaultCard.error;

  function handleRemoval() {
    showToast(t('account.cards.removed'), 'success');
    onClose();
  }

  return (
    <Dialog
      visible
      icon="card-outline"
      title={formatCard(card.brand, card.last4)}
      message={card.isDefault ? t('account.cards.defaultHint') : undefined}
      error={error ? getErrorMessage(error) : undefined}
      onDismiss={onClose}
      actions={
        <>
          {!card.isDefault && (
            <Button
              label={t('account.cards.makeDefault')}
              loading={setDefaultCard.isPending}
              disabled={removeCard.isPending}
              onPress={() => setDefaultCard.mutate(card.id, { onSuccess: onClose })}
            />
          )}
          <Button
            variant="dangerOutline"
            label={t('account.cards.remove')}
            loading={removeCard.isPending}
            disabled={setDefaultCard.isPending}
            onPress={() => removeCard.mutate(card.id, { onSuccess: handleRemoval })}
          />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    />
  );
}
