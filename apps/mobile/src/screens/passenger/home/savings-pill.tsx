import { useTranslation } from 'react-i18next';

import { StatusPill } from '../../../components';
import { formatPrice } from '../../../lib/format';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { useReferrals } from '../../../queries/referrals';

/** The unused first-ride discount or, after it, the bonus balance. */
export function SavingsPill() {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();
  const { availableDiscount = 0, bonusBalance = 0 } = useReferrals().data ?? {};

  if (availableDiscount === 0 && bonusBalance === 0) {
    return null;
  }
  return (
    <StatusPill
      icon="gift"
      iconColor="success"
      label={
        availableDiscount > 0
          ? t('passenger.home.discount', { amount: formatPrice(-availableDiscount) })
          : t('passenger.home.bonus', { amount: formatPrice(bonusBalance) })
      }
      onPress={() => navigation.navigate('InviteFriends')}
    />
  );
}
