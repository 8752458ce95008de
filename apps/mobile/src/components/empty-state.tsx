import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GUTTER, type Tone } from '../theme';
import { Button, type ButtonProps } from './button';
import { IconCircle, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'loading'>;
  /** For a sheet: a smaller icon, and no growth into free space. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact = false,
}: EmptyStateProps) {
  return (
    <View style={[styles.state, isCompact ? styles.compact : styles.fullSize]}>
      <IconCircle icon={icon} tone={tone} size={isCompact ? 64 : 112} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" align="center" style={styles.message}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="tonal" style={styles.action} {...action} />}
    </View>
  );
}

interface ErrorStateProps extends Pick<EmptyStateProps, 'message' | 'isCompact'> {
  onRetry: () => void;
  title?: string;
  isRetrying?: boolean;
}

export function ErrorState({ title, onRetry, isRetrying, ...stateProps }: ErrorStateProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={title ?? t('common.loadFailed')}
      action={{ label: t('common.retry'), onPress: onRetry, loading: isRetrying }}
      {...stateProps}
    />
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', justifyContent: 'center', gap: 14 },
  compact: { paddingVertical: 6 },
  fullSize: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 56 },
  texts: { alignSelf: 'stretch', gap: 4 },
  message: { fontSize: 15, lineHeight: 21 },
  action: { minWidth: 190 },
});
