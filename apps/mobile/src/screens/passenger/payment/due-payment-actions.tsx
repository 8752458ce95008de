import type { Order, PaymentCard, PaymentRequest } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, showErrorToast } from '../../../components';
import { formatPrice, useFormatters } from '../../../lib/format';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { usePayOrder } from '../../../queries/payments';
import { useIsOnline } from '../../../stores/connection-store';
import { usePaymentChoice } from './use-payment-choice';

/** Prefers a card other than the one whose charge has just failed. */
function suggestCard(cards: PaymentCard[], { payment }: Order) {
  return cards.find((card) => card.last4 !== payment?.cardLast4) ?? cards[0];
}

/** Pays the due `order` with any linked card, or switches it to cash. */
export function DuePaymentActions({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { formatCard } = useFormatters();
  const navigation = usePassengerNavigation();
  const isOnline = useIsOnline();
  const { cards, cardsEnabled } = usePaymentChoice();
  const payOrder = usePayOrder();
  const [selectedCardId, setSelectedCardId] = useState<string>();
  const card = cards.find(({ id }) => id === selectedCardId) ?? suggestCard(cards, order);
  const pendingMethod = payOrder.isPending ? payOrder.variables.paymentMethod : undefined;
  const isDisabled = !isOnline || payOrder.isPending;
  const amount = formatPrice(order.amountDue ?? 0);

  function submitPayment(request: PaymentRequest) {
    payOrder.mutate({ orderId: order.id, ...request }, { onError: showErrorToast });
  }

  return (
    <View style={styles.actions}>
      {cardsEnabled && (
        <ChipRow>
          {cards.map(({ id, brand, last4 }) => (
            <Chip
              key={id}
              icon="card-outline"
              label={formatCard(brand, last4)}
              selected={id === card?.id}
              onPress={() => setSelectedCardId(id)}
            />
          ))}
          <Chip
            icon="add"
            label={t('passenger.payment.newCard')}
            onPress={() => navigation.navigate('CardForm')}
          />
        </ChipRow>
      )}
      {card && (
        <Button
          label={t('passenger.payment.payByCard', { amount })}
          disabled={isDisabled}
          loading={pendingMethod === 'card'}
          onPress={() => submitPayment({ paymentMethod: 'card', cardId: card.id })}
        />
      )}
      <Button
        variant={card ? 'outline' : 'primary'}
        label={t('passenger.payment.switchToCash')}
        disabled={isDisabled}
        loading={pendingMethod === 'cash'}
        onPress={() => submitPayment({ paymentMethod: 'cash' })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10 },
});
