import fc from 'fast-check';

import { buildFeedItem } from '../../../../test/fixtures';
import { getMinutesUntil, suggestEtas, suggestPrices } from './counteroffer-options';

test('suggested prices are about 10% apart', () => {
  expect(suggestPrices(buildFeedItem())).toEqual([220, 240, 260]);
});

test('suggested prices stay below a declined offer', () => {
  expect(suggestPrices(buildFeedItem({ maxCounterPrice: 239 }))).toEqual([220]);
});

test('any price gets three round suggestions above it', () => {
  const property = fc.property(fc.integer({ min: 20, max: 100_000 }), (offeredPrice) => {
    const limits = { minCounterPrice: offeredPrice + 1, maxCounterPrice: 3 * offeredPrice };
    const prices = suggestPrices(buildFeedItem({ offeredPrice, ...limits }));
    return prices.length === 3 && prices.every((price) => price > offeredPrice && price % 10 === 0);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  [3, [3, 5, 10]],
  [5, [5, 10, 15]],
  [118, [118, 120]],
])('a driving time of %i minutes suggests %j', (etaMin, expectedEtas) => {
  expect(suggestEtas(etaMin)).toEqual(expectedEtas);
});

test('an arrival time after midnight belongs to the next day', () => {
  expect(getMinutesUntil(new Date(2026, 0, 5, 0, 10), new Date(2026, 0, 5, 23, 55))).toBe(15);
});
