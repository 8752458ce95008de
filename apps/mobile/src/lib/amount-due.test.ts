import fc from 'fast-check';

import { calculateAmountDue } from './amount-due';

const fares = fc.record({
  price: fc.integer({ min: 1, max: 20_000 }),
  availableDiscount: fc.constantFrom(0, 50),
  bonusBalance: fc.nat(5_000),
  useBonus: fc.boolean(),
});

test.each([
  { price: 300, availableDiscount: 50, bonusBalance: 0, useBonus: false, expectedAmountDue: 250 },
  { price: 300, availableDiscount: 0, bonusBalance: 100, useBonus: false, expectedAmountDue: 300 },
  { price: 301, availableDiscount: 0, bonusBalance: 500, useBonus: true, expectedAmountDue: 151 },
  { price: 80, availableDiscount: 50, bonusBalance: 500, useBonus: true, expectedAmountDue: 0 },
])('a price of $price leaves $expectedAmountDue to pay', ({ expectedAmountDue, ...fare }) => {
  expect(calculateAmountDue(fare).amountDue).toBe(expectedAmountDue);
});

test('the amount due is never negative', () => {
  fc.assert(
    fc.property(fares, (fare) => calculateAmountDue(fare).amountDue >= 0),
    { seed: 1 },
  );
});

test('bonus exceeds neither the balance nor half of the price', () => {
  fc.assert(
    fc.property(
      fares,
      (fare) => calculateAmountDue(fare).bonusSpent <= Math.min(fare.bonusBalance, fare.price / 2),
    ),
    { seed: 1 },
  );
});
