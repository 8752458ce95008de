import type { FeedItem } from '@porukam/api';

const PRICE_STEP = 10;
const MARKUP_STEP = 0.1;
const ETA_STEP_MIN = 5;
const MINUTES_PER_DAY = 24 * 60;

/** The API's limit for `etaMin`. */
export const MAX_ETA_MIN = 120;

/** Up to three round prices, about 10% apart, within the counteroffer limits of `item`. */
export function suggestPrices({ offeredPrice, minCounterPrice, maxCounterPrice }: FeedItem) {
  const step = Math.max(1, Math.round((offeredPrice * MARKUP_STEP) / PRICE_STEP)) * PRICE_STEP;
  const basePrice = Math.round(offeredPrice / PRICE_STEP) * PRICE_STEP;
  return [1, 2, 3]
    .map((stepCount) => basePrice + stepCount * step)
    .filter((price) => price >= minCounterPrice && price <= maxCounterPrice);
}

/** The driving time to the pickup, then the next two multiples of five minutes. */
export function suggestEtas(etaMin: number) {
  const nextEtaMin = (Math.floor(etaMin / ETA_STEP_MIN) + 1) * ETA_STEP_MIN;
  return [etaMin, nextEtaMin, nextEtaMin + ETA_STEP_MIN].filter((eta) => eta <= MAX_ETA_MIN);
}

/** Minutes from `now` until a clock next shows the hours and minutes of `time`. */
export function getMinutesUntil(time: Date, now: Date) {
  const getMinuteOfDay = (date: Date) => date.getHours() * 60 + date.getMinutes();
  return (getMinuteOfDay(time) - getMinuteOfDay(now) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}
