import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showErrorToast, showToast } from '../../../components';
import { formatPrice } from '../../../lib/format';
import { useRaisePrice } from '../../../queries/orders';
import { useIsOnline } from '../../../stores/connection-store';
import { calculateRaisedPrice, getPriceError } from '../price-limits';

const SUGGESTED_RAISE_PERCENT = 10;

/** The props of the price field and of the button that raise the price of `order`. */
export function usePriceRaise(order: Order, onRaised: () => void) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const raisePrice = useRaisePrice();
  const [typedPrice, setTypedPrice] = useState<number>();
  const { offeredPrice, maxPrice } = order;
  const price = typedPrice ?? calculateRaisedPrice(offeredPrice, SUGGESTED_RAISE_PERCENT, maxPrice);
  const error =
    price <= offeredPrice
      ? t('passenger.waiting.raiseTooLow', { price: formatPrice(offeredPrice) })
      : getPriceError(t, price, offeredPrice, maxPrice);

  function submitPrice() {
    const onSuccess = () => {
      Keyboard.dismiss();
      setTypedPrice(undefined);
      showToast(t('passenger.waiting.raised', { price: formatPrice(price) }), 'success');
      onRaised();
    };
    raisePrice.mutate(
      { orderId: order.id, offeredPrice: price },
      { onSuccess, onError: showErrorToast },
    );
  }

  return {
    canRaise: offeredPrice < maxPrice,
    stepperProps: {
      label: t('passenger.waiting.newPrice'),
      value: price,
      onChange: setTypedPrice,
      min: Math.min(maxPrice, offeredPrice + 10),
      max: maxPrice,
      hint: t('passenger.waiting.shownPrice', { price: formatPrice(offeredPrice) }),
      error,
    },
    buttonProps: {
      label: error
        ? t('passenger.waiting.raise')
        : t('passenger.waiting.raiseTo', { price: formatPrice(price) }),
      disabled: error !== undefined || !isOnline,
      loading: raisePrice.isPending,
      onPress: submitPrice,
    },
  };
}
