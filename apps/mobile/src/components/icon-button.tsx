import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  BUTTON_HEIGHT,
  createShadow,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  radii,
  useTheme,
  type ColorName,
} from '../theme';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

export const MAP_BUTTON_SIZE = 48;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  /** `outline` and `tonal` match the height of a large Button; `map` is round, with a shadow. */
  variant?: 'filled' | 'outline' | 'tonal' | 'plain' | 'map';
  color?: ColorName;
  loading?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  color = variant === 'tonal' ? 'accent' : 'text',
  loading = false,
  disabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[variant === 'map' && styles.shadow, style]}>
      <Touchable
        aria-label={label}
        aria-busy={loading}
        disabled={disabled || loading}
        onPress={onPress}
        style={[styles.button, styles[variant]]}
      >
        {loading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          <Icon name={icon} size={22} color={disabled ? 'textSecondary' : color} />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, dark }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  outline: {
    width: BUTTON_HEIGHT,
    height: BUTTON_HEIGHT,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  tonal: { width: BUTTON_HEIGHT, height: BUTTON_HEIGHT, backgroundColor: colors.accentContainer },
  plain: { borderRadius: radii.pill },
  map: {
    width: MAP_BUTTON_SIZE,
    height: MAP_BUTTON_SIZE,
    borderRadius: radii.pill,
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
  },
  shadow: { borderRadius: radii.pill, ...createShadow(colors) },
}));
