import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, radii, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'accent', background: 'accentContainer' },
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  outline: { foreground: 'text', border: 'outline' },
  text: { foreground: 'accent' },
  danger: { foreground: 'onError', background: 'error' },
  dangerOutline: { foreground: 'error', border: 'outline' },
  dangerText: { foreground: 'error' },
} as const satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** Defaults to `medium` for the text variants and to `large` for the others. */
  size?: 'large' | 'medium';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

function getDisabledColors(colors: ButtonColors): ButtonColors {
  return { ...colors, foreground: 'textSecondary', background: colors.background && 'outline' };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'text' || variant === 'dangerText' ? 'medium' : 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background, border }: ButtonColors =
    disabled && !loading ? getDisabledColors(VARIANTS[variant]) : VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'large' ? 'button' : 'bodyStrong'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  large: { minHeight: BUTTON_HEIGHT, paddingHorizontal: 16 },
  medium: { minHeight: MIN_TOUCH_SIZE + 2, paddingHorizontal: 12 },
  label: { flexShrink: 1 },
});
