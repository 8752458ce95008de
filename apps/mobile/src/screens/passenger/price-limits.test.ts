import fc from 'fast-check';

import { calculateRaisedPrice } from './price-limits';

describe('calculateRaisedPrice', () => {
  it.each([
    [200, 10, 220],
    [200, 20, 240],
    [135, 10, 150],
  ])('raises %i by %i percent to %i', (price, percent, expected) => {
    expect(calculateRaisedPrice(price, percent, 2000)).toBe(expected);
  });

  it('is above the price and at most the maximum', () => {
    const amount = fc.integer({ min: 1, max: 50_000 });
    const property = fc.property(amount, amount, (price, margin) => {
      const actual = calculateRaisedPrice(price, 10, price + margin);
      return actual > price && actual <= price + margin;
    });

    fc.assert(property, { seed: 1 });
  });
});
