import type { DriverProfile } from '@porukam/api';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice, QueryPlaceholder, Screen, showToast } from '../../components';
import { useDriverProfile } from '../../queries/driver';
import { ApplicationFields, ApplicationFooter } from './application/application-fields';
import { useApplicationForm } from './application/use-application-form';

function VehicleForm({ profile }: { profile: DriverProfile | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const application = useApplicationForm(profile);
  const { isDirty, isSubmitSuccessful } = useFormState({ control: application.form.control });
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isApplicant = !profile || profile.status === 'pending';

  usePreventRemove(isDirty && !isSubmitSuccessful, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (!isSubmitSuccessful) return;
    showToast(t('driver.application.saved'), 'success');
    navigation.goBack();
  }, [isSubmitSuccessful, navigation, t]);

  return (
    <Screen
      title={t('driver.application.carTitle')}
      onBack={navigation.goBack}
      footer={
        <ApplicationFooter
          {...application}
          label={t(isApplicant ? 'driver.application.submit' : 'common.save')}
        />
      }
    >
      {profile?.status === 'approved' && (
        <Notice
          tone="accent"
          icon="information-circle-outline"
          message={t('driver.application.reapproval')}
        />
      )}
      {profile?.statusReason ? (
        <Notice tone="error" title={t('driver.status.reason')} message={profile.statusReason} />
      ) : null}
      <ApplicationFields
        form={application.form}
        hasLicencePhoto={profile?.hasLicencePhoto ?? false}
      />
      <ConfirmDialog
        isDestructive
        visible={blockedAction !== undefined}
        title={t('driver.application.discardTitle')}
        confirmLabel={t('driver.application.discard')}
        dismissLabel={t('driver.application.keepEditing')}
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(undefined)}
      />
    </Screen>
  );
}

export function VehicleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDriverProfile();

  if (query.data === undefined) {
    return (
      <Screen title={t('driver.application.carTitle')} onBack={navigation.goBack}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return <VehicleForm profile={query.data} />;
}
