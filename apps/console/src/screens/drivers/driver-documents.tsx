import type { OperatorDriver } from '@porukam/api';
import { formatLicenceNo } from '@porukam/api/format';
import { useTranslation } from 'react-i18next';

import { Detail, DetailList } from '../../components/detail-list';
import { Plate } from '../../components/plate';
import { getLicencePhotoUrl } from '../../lib/api';
import { useFormatters } from '../../lib/format';
import { useCityLookup } from '../../queries/cities';
import { LicencePhoto } from './licence-photo';

/** The photo and the details to compare with it. The parent lays the two out. */
export function DriverDocuments({ driver }: { driver: OperatorDriver }) {
  const { t } = useTranslation();
  const { formatCar, formatDateTime } = useFormatters();
  const timeZone = useCityLookup().getTimeZone(driver.cityId);
  const { profile } = driver;
  const photoUrl = getLicencePhotoUrl(driver);

  return (
    <>
      {profile.hasLicencePhoto && <LicencePhoto key={photoUrl} url={photoUrl} />}
      <DetailList>
        <Detail label={t('drivers.licenceNo')}>{formatLicenceNo(profile.licenceNo)}</Detail>
        <Detail label={t('common.car')}>{formatCar(profile)}</Detail>
        <Detail label={t('drivers.plate')}>
          {profile.plate && <Plate plate={profile.plate} />}
        </Detail>
        <Detail label={t('drivers.submittedAt')}>
          {formatDateTime(driver.submittedAt, timeZone)}
        </Detail>
        <Detail label={t('drivers.lastSeenAt')}>
          {profile.lastSeenAt && formatDateTime(profile.lastSeenAt, timeZone)}
        </Detail>
      </DetailList>
    </>
  );
}
