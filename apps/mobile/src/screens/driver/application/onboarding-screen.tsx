import type { DriverProfile } from '@porukam/api';
import { useTranslation } from 'react-i18next';

import { MenuButton, Screen, Text } from '../../../components';
import { ApplicationFields, ApplicationFooter } from './application-fields';
import { useApplicationForm } from './use-application-form';

/** `profile` exists when the details were saved and the photo was not. */
export function OnboardingScreen({ profile }: { profile: DriverProfile | null }) {
  const { t } = useTranslation();
  const application = useApplicationForm(profile);

  return (
    <Screen
      title={t('driver.application.title')}
      headerLeft={<MenuButton />}
      footer={<ApplicationFooter {...application} label={t('driver.application.submit')} />}
    >
      <Text color="textSecondary">{t('driver.application.intro')}</Text>
      <ApplicationFields form={application.form} hasLicencePhoto={false} />
    </Screen>
  );
}
