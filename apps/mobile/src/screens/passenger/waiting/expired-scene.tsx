import type { Order } from '@porukam/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PriceStepper } from '../../../components';
import { formatPrice } from '../../../lib/format';
import { useCity } from '../../../queries/account';
import { calculateRaisedPrice, getPriceError } from '../price-limits';
import { RepeatOrderScene } from '../repeat-order-scene';

const SUGGESTED_RAISE_PERCENT = 20;

export function ExpiredScene({ order }: { order: Order }) {
  const { t } = useTranslation();
  const { minFare } = useCity();
  const [price, setPrice] = useState(
    calculateRaisedPrice(order.offeredPrice, SUGGESTED_RAISE_PERCENT, order.maxPrice),
  );
  const priceError = getPriceError(t, price, minFare, order.maxPrice);

  return (
    <RepeatOrderScene
      order={order}
      changes={{ offeredPrice: price }}
      actionLabel={t('passenger.expired.findDriverFor', { price: formatPrice(price) })}
      disabled={priceError !== undefined}
    >
      <EmptyState
        isCompact
        icon="hourglass-outline"
        tone="warning"
        title={t('passenger.expired.title', { price: formatPrice(order.offeredPrice) })}
        message={t('passenger.expired.message')}
      />
      <PriceStepper
        label={t('passenger.waiting.newPrice')}
        value={price}
        onChange={setPrice}
        min={minFare}
        max={order.maxPrice}
        error={priceError}
      />
    </RepeatOrderScene>
  );
}
