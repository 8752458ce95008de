import type { TFunction } from 'i18next';

import { formatPrice } from '../../lib/format';

const RAISE_STEP = 10;

/** Returns the message for a `price` outside the range from `min` to `max`. */
export function getPriceError(t: TFunction, price: number, min: number, max: number) {
  if (price < min) {
    return t('passenger.price.tooLow', { min: formatPrice(min) });
  }
  if (price > max) {
    return t('passenger.price.tooHigh', { max: formatPrice(max) });
  }
  return undefined;
}

/** Raises `price` by `percent`, rounded up to a multiple of RAISE_STEP and capped at `max`. */
export function calculateRaisedPrice(price: number, percent: number, max: number): number {
  const stepCount = Math.ceil((price * (100 + percent)) / (100 * RAISE_STEP));
  return Math.min(max, stepCount * RAISE_STEP);
}
