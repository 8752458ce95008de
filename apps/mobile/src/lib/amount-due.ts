type Fare = {
  price: number;
  availableDiscount: number;
  bonusBalance: number;
  useBonus: boolean;
};

/** Repeats the server's formula, so that the total follows the price field without a request. */
export function calculateAmountDue({ price, availableDiscount, bonusBalance, useBonus }: Fare) {
  const discount = Math.min(availableDiscount, price);
  const bonusSpent = useBonus ? Math.min(bonusBalance, Math.floor(price / 2), price - discount) : 0;
  return { discount, bonusSpent, amountDue: price - discount - bonusSpent };
}
