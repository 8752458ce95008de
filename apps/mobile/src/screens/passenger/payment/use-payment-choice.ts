import type { PaymentMethod } from '@porukam/api';

import { useServiceConfig } from '../../../queries/account';
import { useCards } from '../../../queries/payments';
import { useOrderPreferencesStore } from '../../../stores/order-preferences-store';

/** The linked cards, and how the next order is paid: by the default card, unless cash is chosen. */
export function usePaymentChoice() {
  const config = useServiceConfig();
  const linkedCards = useCards();
  const preferredMethod = useOrderPreferencesStore((preferences) => preferences.paymentMethod);
  const cardsEnabled = config.data?.cardsEnabled ?? false;
  const cards = cardsEnabled ? (linkedCards.data ?? []) : [];
  const defaultCard = cards.find((card) => card.isDefault);
  const selectedCard = preferredMethod === 'card' ? defaultCard : undefined;
  const paymentMethod: PaymentMethod = selectedCard ? 'card' : 'cash';
  const isLoading = config.isPending || linkedCards.isPending;

  return { cardsEnabled, cards, defaultCard, selectedCard, paymentMethod, isLoading };
}
