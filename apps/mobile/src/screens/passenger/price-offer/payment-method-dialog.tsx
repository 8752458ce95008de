import type { PaymentCard, PaymentMethod } from '@porukam/api';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Dialog, RadioRow } from '../../../components';
import { getErrorMessage } from '../../../lib/error-messages';
import { useFormatters } from '../../../lib/format';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { useSetDefaultCard } from '../../../queries/payments';
import { useOrderPreferencesStore } from '../../../stores/order-preferences-store';
import { usePaymentChoice } from '../payment/use-payment-choice';

interface PaymentMethodDialogProps {
  visible: boolean;
  onDismiss: () => void;
}

export function PaymentMethodDialog({ visible, onDismiss }: PaymentMethodDialogProps) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const navigation = usePassengerNavigation();
  const { cards, selectedCard } = usePaymentChoice();
  const setDefaultCard = useSetDefaultCard();

  function selectMethod(paymentMethod: PaymentMethod) {
    useOrderPreferencesStore.setState({ paymentMethod });
    onDismiss();
  }

  // The server charges the default card, so selecting another card makes it the default.
  function selectCard(card: PaymentCard) {
    if (card.isDefault) {
      selectMethod('card');
    } else {
      setDefaultCard.mutate(card.id, { onSuccess: () => selectMethod('card') });
    }
  }

  function linkCard() {
    selectMethod('card');
    navigation.navigate('CardForm');
  }

  return (
    <Dialog
      visible={visible}
      title={t('passenger.payment.method')}
      onDismiss={onDismiss}
      error={setDefaultCard.error ? getErrorMessage(setDefaultCard.error) : undefined}
      actions={
        <Button
          variant="tonal"
          icon="add"
          label={t('passenger.payment.linkCard')}
          loading={setDefaultCard.isPending}
          onPress={linkCard}
        />
      }
    >
      <View role="radiogroup">
        {cards.map((card) => (
          <RadioRow
            key={card.id}
            icon="card-outline"
            label={formatCard(card.brand, card.last4)}
            selected={card.id === selectedCard?.id}
            disabled={setDefaultCard.isPending}
            onPress={() => selectCard(card)}
          />
        ))}
        <RadioRow
          icon="cash-outline"
          label={t('common.cash')}
          selected={!selectedCard}
          disabled={setDefaultCard.isPending}
          onPress={() => selectMethod('cash')}
        />
      </View>
    </Dialog>
  );
}
