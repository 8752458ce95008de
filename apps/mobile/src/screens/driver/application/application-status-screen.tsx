import type { DriverProfile } from '@porukam/api';
import { formatLicenceNo } from '@porukam/api/format';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  EmptyState,
  ListRow,
  MenuButton,
  Notice,
  Plate,
  Screen,
  type ButtonProps,
} from '../../../components';
import { useFormatters } from '../../../lib/format';
import { useContactSupport } from '../../account/use-contact-support';

const APPEARANCES = {
  pending: { icon: 'hourglass-outline', tone: 'warning' },
  rejected: { icon: 'document-text-outline', tone: 'error' },
  suspended: { icon: 'lock-closed-outline', tone: 'error' },
} as const;

function getState({ status, statusReason }: DriverProfile): keyof typeof APPEARANCES {
  if (status === 'suspended') return 'suspended';
  return statusReason ? 'rejected' : 'pending';
}

export function ApplicationStatusScreen({ profile }: { profile: DriverProfile }) {
  const { t } = useTranslation();
  const { formatCar } = useFormatters();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();
  const state = getState(profile);

  const supportButton: ButtonProps = {
    label: t('driver.status.support'),
    variant: state === 'suspended' ? 'primary' : 'text',
    onPress: () => contactSupport(),
  };
  return (
    <Screen
      title=""
      headerLeft={<MenuButton />}
      contentStyle={styles.content}
      footer={
        <>
          {state !== 'suspended' && (
            <Button
              label={t('driver.status.edit')}
              variant={state === 'rejected' ? 'primary' : 'tonal'}
              onPress={() => navigation.navigate('DriverCar')}
            />
          )}
          <Button {...supportButton} />
        </>
      }
    >
      <EmptyState
        isCompact
        {...APPEARANCES[state]}
        title={t(`driver.status.${state}Title`)}
        message={t(`driver.status.${state}Message`)}
      />
      {profile.statusReason ? (
        <Notice tone="error" title={t('driver.status.reason')} message={profile.statusReason} />
      ) : null}
      <Card style={styles.card}>
        <ListRow
          title={formatCar(profile)}
          subtitle={t('driver.status.licence', { number: formatLicenceNo(profile.licenceNo) })}
          right={<Plate plate={profile.plate} />}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  card: { paddingVertical: 4 },
});
