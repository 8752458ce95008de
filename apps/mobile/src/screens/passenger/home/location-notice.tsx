import { useTranslation } from 'react-i18next';

import { Notice, showErrorToast } from '../../../components';
import { useFormatters } from '../../../lib/format';
import { useCity, useUpdateUser } from '../../../queries/account';
import type { PassengerLocation } from './use-passenger-location';

interface LocationNoticeProps {
  location: PassengerLocation;
  onEnterAddress: () => void;
}

/** Explains why GPS has not filled the pickup, and offers the next step. */
export function LocationNotice({ location, onEnterAddress }: LocationNoticeProps) {
  const { t } = useTranslation();
  const { formatCityName } = useFormatters();
  const city = useCity();
  const updateUser = useUpdateUser();
  const enterAddress = { label: t('passenger.home.enterAddress'), onPress: onEnterAddress };

  switch (location.status) {
    case 'denied':
      return (
        <Notice
          tone="accent"
          title={t('passenger.home.locationOff')}
          message={t('passenger.home.locationOffHint')}
          action={enterAddress}
        />
      );
    case 'outside':
      return (
        <Notice
          tone="warning"
          title={t('passenger.home.notAvailable')}
          message={t('passenger.home.notAvailableHint', { city: formatCityName(city) })}
          action={enterAddress}
        />
      );
    case 'other_city':
      return (
        <Notice
          tone="accent"
          icon="navigate"
          message={t('passenger.home.otherCity', { city: formatCityName(location.city) })}
          action={{
            label: t('passenger.home.switchCity'),
            loading: updateUser.isPending,
            onPress: () =>
              updateUser.mutate({ cityId: location.city.id }, { onError: showErrorToast }),
          }}
        />
      );
    default:
      return null;
  }
}
