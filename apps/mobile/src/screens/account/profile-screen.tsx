import type { Language, UserUpdate } from '@porukam/api';
import { formatPhone } from '@porukam/api/format';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Card,
  ConfirmDialog,
  Divider,
  ListRow,
  Screen,
  Text,
  type IconName,
} from '../../components';
import { getLanguage } from '../../i18n';
import { getErrorMessage } from '../../lib/error-messages';
import { useFormatters } from '../../lib/format';
import { useCities, useCity, useUpdateUser, useUser } from '../../queries/account';
import { useSignOut } from '../../queries/session';
import { usePreferencesStore } from '../../stores/preferences-store';
import { useTripActionStore } from '../../stores/trip-action-store';
import { ChoiceDialog } from '../auth/choice-dialog';
import { CityDialog } from '../auth/city-dialog';
import { ROLES } from '../auth/role-picker';
import { NameDialog } from './name-dialog';
import { useContactSupport } from './use-contact-support';

type DialogName = 'name' | 'city' | 'role' | 'language' | 'signOut';

/** Each language is named in itself, so that it can be found from the other one. */
const LANGUAGE_NAMES: Record<Language, string> = { ru: 'Русский', en: 'English' };
const LANGUAGES: Language[] = ['ru', 'en'];

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCityName } = useFormatters();
  const user = useUser();
  const city = useCity();
  const contactSupport = useContactSupport();
  const [openDialog, setOpenDialog] = useState<DialogName>();

  return (
    <Screen title={t('account.profile.title')} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <Avatar name={user.name} size={80} />
        <Text variant="title" align="center" style={styles.name}>
          {user.name}
        </Text>
        <Text color="textSecondary">{formatPhone(user.phone)}</Text>
      </View>
      <Card style={styles.group}>
        <SettingRow
          icon="person-outline"
          label={t('account.profile.name')}
          value={user.name}
          onPress={() => setOpenDialog('name')}
        />
        <Divider />
        <SettingRow
          icon="location-outline"
          label={t('auth.signUp.city')}
          value={formatCityName(city)}
          onPress={() => setOpenDialog('city')}
        />
        <Divider />
        <SettingRow
          icon="swap-horizontal-outline"
          label={t('auth.signUp.role')}
          value={t(`auth.roles.${user.role}`)}
          onPress={() => setOpenDialog('role')}
        />
        <Divider />
        <SettingRow
          icon="language-outline"
          label={t('account.profile.language')}
          value={LANGUAGE_NAMES[getLanguage()]}
          onPress={() => setOpenDialog('language')}
        />
      </Card>
      <Card style={styles.group}>
        <ListRow
          icon="mail-outline"
          title={t('account.support.contact')}
          onPress={() => contactSupport()}
        />
        <Divider />
        <ListRow
          icon="log-out-outline"
          title={t('account.profile.signOut')}
          onPress={() => setOpenDialog('signOut')}
        />
        <Divider />
        <ListRow
          icon="trash-outline"
          iconTone="error"
          titleColor="error"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      <ProfileDialogs openDialog={openDialog} onClose={() => setOpenDialog(undefined)} />
    </Screen>
  );
}

type SettingRowProps = { icon: IconName; label: string; value: string; onPress: () => void };

function SettingRow({ label, value, ...rowProps }: SettingRowProps) {
  return (
    <ListRow
      hasChevron
      aria-label={`${label}: ${value}`}
      iconTone="accent"
      title={label}
      right={
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      }
      {...rowProps}
    />
  );
}

function ProfileDialogs({ openDialog, onClose }: { openDialog?: DialogName; onClose: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const cities = useCities().data ?? [];
  const updateUser = useUpdateUser();
  const signOut = useSignOut();
  const hasUnsentActions = useTripActionStore(({ actions }) => actions.length > 0);

  function closeDialog() {
    updateUser.reset();
    onClose();
  }

  function saveUpdate(update: UserUpdate) {
    updateUser.mutate(update, { onSuccess: closeDialog });
  }

  function selectLanguage(language: Language) {
    usePreferencesStore.setState({ language });
    onClose();
  }

  const savingProps = {
    isSaving: updateUser.isPending,
    error: updateUser.error ? getErrorMessage(updateUser.error) : undefined,
    onDismiss: closeDialog,
  };

  return (
    <>
      <NameDialog
        visible={openDialog === 'name'}
        name={user.name}
        onSave={saveUpdate}
        {...savingProps}
      />
      <CityDialog
        visible={openDialog === 'city'}
        cities={cities}
        selectedValue={user.cityId}
        onSelect={(cityId) => saveUpdate({ cityId })}
        {...savingProps}
      />
      <ChoiceDialog
        visible={openDialog === 'role'}
        title={t('auth.signUp.role')}
        message={t('account.profile.roleHint')}
        choices={ROLES.map(({ role, icon }) => ({
          value: role,
          icon,
          label: t(`auth.roles.${role}`),
        }))}
        selectedValue={user.role}
        onSelect={(role) => saveUpdate({ role })}
        {...savingProps}
      />
      <ChoiceDialog
        visible={openDialog === 'language'}
        title={t('account.profile.language')}
        choices={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
        selectedValue={getLanguage()}
        onSelect={selectLanguage}
        onDismiss={onClose}
      />
      <ConfirmDialog
        visible={openDialog === 'signOut'}
        icon="log-out-outline"
        title={t('account.profile.signOutTitle')}
        message={t(
          hasUnsentActions ? 'account.profile.signOutUnsent' : 'account.profile.signOutMessage',
        )}
        isDestructive={hasUnsentActions}
        confirmLabel={t('account.profile.signOut')}
        loading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onDismiss={onClose}
      />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingBottom: 4 },
  name: { marginTop: 10 },
  group: { gap: 0, paddingVertical: 2 },
  value: { maxWidth: '45%' },
});
