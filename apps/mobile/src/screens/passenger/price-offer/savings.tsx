import type { Quote } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../../components';
import { calculateAmountDue } from '../../../lib/amount-due';
import { formatPrice } from '../../../lib/format';
import { updateDraft, useOrderDraftStore } from '../../../stores/order-draft-store';
import { SavingsNotice } from '../savings-notice';

interface SavingsProps {
  quote: Quote;
  /** Undefined while the typed price is invalid. */
  price: number | undefined;
}

/** The bonus switch, and the live total after the first-ride discount and the bonus. */
export function Savings({ quote, price = 0 }: SavingsProps) {
  const { t } = useTranslation();
  const useBonus = useOrderDraftStore((draft) => draft.useBonus);
  const savings = calculateAmountDue({ ...quote, price, useBonus });

  return (
    <>
      <SavingsNotice {...savings} />
      {quote.bonusBalance > 0 && (
        <SwitchRow
          label={t('passenger.price.useBonus', { balance: formatPrice(quote.bonusBalance) })}
          value={useBonus}
          onValueChange={(value) => updateDraft({ useBonus: value })}
        />
      )}
    </>
  );
}
