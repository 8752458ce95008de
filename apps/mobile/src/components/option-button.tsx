import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface OptionButtonProps {
  selected: boolean;
  onPress: () => void;
  label?: string;
  icon?: IconName;
  /** Required when there is no `label`. */
  accessibilityLabel?: string;
  disabled?: boolean;
}

/** One of a row of mutually exclusive options. The options share the row's width equally. */
export function OptionButton({
  selected,
  onPress,
  label,
  icon,
  accessibilityLabel = label,
  disabled,
}: OptionButtonProps) {
  const styles = useStyles();
  const color = disabled ? 'textSecondary' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, selected && styles.selected]}
    >
      {icon && <Icon name={icon} color={color} />}
      {label !== undefined && (
        <Text
          variant="bodyStrong"
          color={color}
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 4,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
}));
