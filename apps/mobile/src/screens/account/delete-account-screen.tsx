import type { DeletionPreview } from '@porukam/api';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ConfirmDialog,
  IconCircle,
  Notice,
  QueryPlaceholder,
  Screen,
  showToast,
  Text,
} from '../../components';
import { getErrorMessage } from '../../lib/error-messages';
import { formatPrice } from '../../lib/format';
import { useDeletionPreview } from '../../queries/account';
import { useDeleteAccount } from '../../queries/session';
import { useContactSupport } from './use-contact-support';

const CONSEQUENCES = [
  { key: 'erased', icon: 'person-remove-outline' },
  { key: 'cards', icon: 'card-outline' },
  { key: 'orders', icon: 'receipt-outline' },
  { key: 'phone', icon: 'finger-print-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contactSupport = useContactSupport();
  const preview = useDeletionPreview();
  const deleteAccount = useDeleteAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation() {
    deleteAccount.reset();
    setIsConfirming(true);
  }

  // `mutate` would skip its callback, since deletion unmounts this screen. The dialog shows a failure.
  function confirmDeletion() {
    deleteAccount.mutateAsync().then(
      () => showToast(t('account.deletion.done'), 'success'),
      () => undefined,
    );
  }

  return (
    <Screen
      title={t('account.deletion.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon="mail-outline"
            label={t('account.support.contact')}
            onPress={() => contactSupport()}
          />
          <Button
            variant="dangerText"
            label={t('account.deletion.title')}
            disabled={!preview.data}
            onPress={openConfirmation}
          />
        </>
      }
    >
      {preview.data ? (
        <>
          <Text color="textSecondary">{t('account.deletion.intro')}</Text>
          <ForfeitNotice {...preview.data} />
          {CONSEQUENCES.map(({ key, icon }) => (
            <View key={key} style={styles.row}>
              <IconCircle icon={icon} />
              <View style={styles.texts}>
                <Text variant="bodyStrong">{t(`account.deletion.${key}Title`)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t(`account.deletion.${key}`)}
                </Text>
              </View>
            </View>
          ))}
          <ConfirmDialog
            isDestructive
            visible={isConfirming}
            icon="trash-outline"
            title={t('account.deletion.confirmTitle')}
            message={t('account.deletion.confirmMessage')}
            confirmLabel={t('account.deletion.confirm')}
            loading={deleteAccount.isPending}
            error={deleteAccount.error ? getErrorMessage(deleteAccount.error) : undefined}
            onConfirm={confirmDeletion}
            onDismiss={() => setIsConfirming(false)}
          >
            <ForfeitNotice {...preview.data} />
          </ConfirmDialog>
        </>
      ) : (
        <QueryPlaceholder query={preview} />
      )}
    </Screen>
  );
}

function ForfeitNotice({ bonusBalance, unpaidEarnings }: DeletionPreview) {
  const { t } = useTranslation();
  const lines = [
    bonusBalance > 0 && t('account.deletion.forfeitBonus', { amount: formatPrice(bonusBalance) }),
    unpaidEarnings > 0 &&
      t('account.deletion.forfeitEarnings', { amount: formatPrice(unpaidEarnings) }),
  ].filter(Boolean);

  return lines.length > 0 ? (
    <Notice
      tone="warning"
      icon="wallet-outline"
      title={t('account.deletion.forfeitTitle')}
      message={lines.join('\n')}
    />
  ) : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  texts: { flex: 1, gap: 2 },
});
