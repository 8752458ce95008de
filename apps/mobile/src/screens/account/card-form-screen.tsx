import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  Screen,
  showToast,
  SkeletonRows,
  useBottomPadding,
} from '../../components';
import { hasErrorCode } from '../../lib/api-error';
import { getErrorMessage } from '../../lib/error-messages';
import { usePlatform } from '../../platform';
import { useCardSession, useCreateCardSession } from '../../queries/payments';
import { createThemedStyles, GUTTER } from '../../theme';

/** Links a card in the provider's hosted form, then goes back. */
export function CardFormScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playHaptic } = usePlatform();
  const { mutate: createSession, data: session, error } = useCreateCardSession();
  const status = useCardSession(session?.id).data?.status;

  const finishLinking = useEffectEvent(() => {
    playHaptic('success');
    showToast(t('account.cards.linked'), 'success');
    navigation.goBack();
  });

  useEffect(() => createSession(), [createSession]);
  useEffect(() => {
    if (status === 'linked') finishLinking();
  }, [status]);

  function renderContent() {
    if (status === 'limit_reached' || hasErrorCode(error, 'card_limit_reached')) {
      return (
        <EmptyState
          icon="card-outline"
          tone="warning"
          title={t('account.cards.limitTitle')}
          message={t('errors.codes.card_limit_reached')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      );
    }
    if (error) {
      return <ErrorState message={getErrorMessage(error)} onRetry={() => createSession()} />;
    }
    if (status === 'rejected') {
      return (
        <EmptyState
          icon="card-outline"
          tone="error"
          title={t('account.cards.rejectedTitle')}
          message={t('account.cards.rejectedMessage')}
          action={{ label: t('common.retry'), onPress: () => createSession() }}
        />
      );
    }
    return session ? <HostedForm key={session.id} url={session.formUrl} /> : <FormSkeleton />;
  }

  return (
    <Screen title={t('account.cards.formTitle')} onBack={navigation.goBack} scrollable={false}>
      {renderContent()}
    </Screen>
  );
}

function HostedForm({ url }: { url: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { WebView } = usePlatform();
  const marginBottom = useBottomPadding();
  const [state, setState] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (state === 'failed') {
    return (
      <ErrorState
        title={t('account.cards.formFailed')}
        message={t('errors.codes.network_error')}
        onRetry={() => setState('loading')}
      />
    );
  }
  return (
    <View style={[styles.form, { marginBottom }]}>
      <WebView
        url={url}
        accessibilityLabel={t('account.cards.formLabel')}
        onLoadEnd={() => setState((current) => (current === 'failed' ? current : 'loaded'))}
        onError={() => setState('failed')}
      />
      {state === 'loading' && <FormSkeleton />}
    </View>
  );
}

function FormSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      <SkeletonRows rowCount={3} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  form: { flex: 1 },
  skeleton: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.background,
  },
}));
