import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { BrandMark, Button, ErrorState, Screen } from '../../components';
import { getErrorMessage } from '../../lib/error-messages';
import { refetchAllQueries } from '../../queries/client';
import { useSignOut } from '../../queries/session';
import { useTheme } from '../../theme';

/** Shown while a session's user and the cities load, when neither is cached. */
export function StartupScreen({ error }: { error: Error | null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const signOut = useSignOut();

  if (!error) {
    return (
      <Screen contentStyle={styles.centered}>
        <BrandMark size={72} />
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          variant="text"
          label={t('account.profile.signOut')}
          loading={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
      }
    >
      <ErrorState message={getErrorMessage(error)} onRetry={refetchAllQueries} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', gap: 24 },
});
