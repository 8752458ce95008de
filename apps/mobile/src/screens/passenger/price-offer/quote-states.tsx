import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, ErrorState, Skeleton } from '../../../components';
import { hasErrorCode } from '../../../lib/api-error';
import { getErrorMessage } from '../../../lib/error-messages';
import { usePassengerNavigation } from '../../../navigation/passenger-routes';
import { BUTTON_HEIGHT, radii } from '../../../theme';

/** As high as the price fields, so that the sheet keeps its height when the quote arrives. */
export function QuoteSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      <Skeleton width={150} height={BUTTON_HEIGHT} radius={radii.control} />
      <Skeleton width={120} height={12} />
      <Skeleton height={48} radius={radii.control} />
      <Skeleton height={36} radius={radii.control} />
    </View>
  );
}

interface QuoteErrorProps {
  error: Error;
  isRetrying: boolean;
  onRetry: () => void;
}

/** A refused route needs another address; any other failure can be retried. */
export function QuoteError({ error, isRetrying, onRetry }: QuoteErrorProps) {
  const { t } = useTranslation();
  const navigation = usePassengerNavigation();

  if (!hasErrorCode(error, 'validation_failed')) {
    return (
      <ErrorState
        isCompact
        title={t('passenger.price.quoteFailed')}
        message={getErrorMessage(error)}
        isRetrying={isRetrying}
        onRetry={onRetry}
      />
    );
  }
  const point = 'pickup' in error.fields ? 'pickup' : 'dropoff';
  return (
    <EmptyState
      isCompact
      icon="trail-sign-outline"
      tone="warning"
      title={t('passenger.price.noRoute')}
      message={getErrorMessage(error)}
      action={{
        label: t(`passenger.price.change.${point}`),
        onPress: () => navigation.navigate('RouteSearch', { point }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: 14 },
});
