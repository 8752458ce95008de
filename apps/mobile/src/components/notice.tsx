import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, tones, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void; loading?: boolean };
}

/** An inline message on a tinted background. `action` is at its right or, with `title`, below. */
export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const textColor = tone === 'neutral' ? 'text' : foreground;
  const hasTitle = title !== undefined;
  useAnnouncement(tone === 'error' ? message : undefined);

  const actionButton = action && (
    <Touchable
      aria-label={action.label}
      disabled={action.loading}
      onPress={action.onPress}
      style={[
        styles.action,
        hasTitle ? styles.bottomAction : styles.rightAction,
        { backgroundColor: colors.surface },
      ]}
    >
      {action.loading ? (
        <ActivityIndicator aria-hidden color={colors[textColor]} />
      ) : (
        <Text variant="label" color={textColor} align="center" maxFontSizeMultiplier={1.5}>
          {action.label}
        </Text>
      )}
    </Touchable>
  );

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <View style={styles.row}>
        {icon && <Icon name={icon} size={18} color={foreground} />}
        <View style={styles.texts}>
          {hasTitle && (
            <Text variant="label" color={textColor}>
              {title}
            </Text>
          )}
          <Text variant="caption" color={textColor} style={!hasTitle && styles.message}>
            {message}
          </Text>
        </View>
        {!hasTitle && actionButton}
      </View>
      {hasTitle && actionButton}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12 },
  texts: { flex: 1, paddingVertical: 10 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.control - 4,
  },
  rightAction: { maxWidth: '45%', marginVertical: 5, marginRight: -7 },
  bottomAction: { marginHorizontal: 5, marginBottom: 5 },
});
