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

/** An inline message on a tinted background, with an optional action at its right. */
export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const textColor = tone === 'neutral' ? 'text' : foreground;
  useAnnouncement(tone === 'error' ? message : undefined);

  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live={tone === 'error' ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <View style={styles.texts}>
        {title !== undefined && (
          <Text variant="label" color={textColor}>
            {title}
          </Text>
        )}
        <Text variant="caption" color={textColor} style={title === undefined && styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          aria-label={action.label}
          disabled={action.loading}
          onPress={action.onPress}
          style={[styles.action, { backgroundColor: colors.surface }]}
        >
          {action.loading ? (
            <ActivityIndicator aria-hidden color={colors[textColor]} />
          ) : (
            <Text variant="label" color={textColor} align="center" maxFontSizeMultiplier={1.5}>
              {action.label}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: radii.control,
  },
  texts: { flex: 1, paddingVertical: 10 },
  message: { fontSize: 14, lineHeight: 20 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
    marginVertical: 5,
    marginRight: -7,
    paddingHorizontal: 12,
    borderRadius: radii.control - 4,
  },
});
