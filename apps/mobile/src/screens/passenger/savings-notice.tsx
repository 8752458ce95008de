import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { formatPrice } from '../../lib/format';

interface SavingsNoticeProps {
  discount: number;
  bonusSpent: number;
  /** Adds the total to the message. */
  amountDue?: number;
}

/** Names the first-ride discount and the spent bonus; nothing when there is neither. */
export function SavingsNotice({ discount, bonusSpent, amountDue }: SavingsNoticeProps) {
  const { t } = useTranslation();
  if (discount === 0 && bonusSpent === 0) {
    return null;
  }
  const sentences = [
    discount > 0 && t('passenger.price.discount', { amount: formatPrice(-discount) }),
    bonusSpent > 0 && t('passenger.price.bonusSpent', { amount: formatPrice(-bonusSpent) }),
    amountDue !== undefined && t('passenger.price.amountDue', { amount: formatPrice(amountDue) }),
  ];
  return <Notice tone="success" icon="gift" message={sentences.filter(Boolean).join('. ')} />;
}
